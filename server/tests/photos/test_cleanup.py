import os
from uuid import uuid4

from sqlalchemy import insert, select

from canoplan.photos.cleanup import remove_stale_staged_files, run_photo_cleanup_jobs
from canoplan.photos.models import PhotoCleanupJob
from tests.support.accounts import sign_in
from tests.support.photos import build_jpeg_bytes, list_files


async def test_cleanup_keeps_other_accounts_photos(client, inbox, session, database, settings):
    await client.put("/photos/kept", content=build_jpeg_bytes())
    await sign_in(client, inbox, "ben@example.com")
    await client.put("/photos/removed", content=build_jpeg_bytes())
    await client.delete("/account")

    run_photo_cleanup_jobs(database.engine, settings.photo_directory)

    assert [path.name for path in list_files(settings.photo_directory)] == ["kept.jpg"]


def test_failing_job_stays_pending_and_blocks_no_other(database, tmp_path):
    failing_id, other_id = uuid4(), uuid4()
    database.execute(
        insert(PhotoCleanupJob), [{"account_id": failing_id}, {"account_id": other_id}]
    )
    (tmp_path / "incoming").mkdir()
    (tmp_path / str(failing_id)).write_text("a file where a directory is expected")

    run_photo_cleanup_jobs(database.engine, tmp_path)

    assert database.scalars(select(PhotoCleanupJob.account_id)).all() == [failing_id]


def test_job_stays_pending_while_the_storage_is_not_mounted(database, tmp_path):
    account_id = uuid4()
    database.execute(insert(PhotoCleanupJob).values(account_id=account_id))

    run_photo_cleanup_jobs(database.engine, tmp_path)

    assert database.scalars(select(PhotoCleanupJob.account_id)).all() == [account_id]


def test_only_stale_staged_files_are_removed(tmp_path):
    staging_directory = tmp_path / "incoming"
    staging_directory.mkdir()
    (staging_directory / "fresh").touch()
    (staging_directory / "stale").touch()
    os.utime(staging_directory / "stale", (0, 0))

    remove_stale_staged_files(tmp_path)

    assert [path.name for path in list_files(tmp_path)] == ["fresh"]
