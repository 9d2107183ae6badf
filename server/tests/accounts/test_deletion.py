from datetime import timedelta

import pytest
from sqlalchemy import update

from canoplan.auth.models import DeviceSession
from canoplan.photos.cleanup import run_photo_cleanup_jobs
from canoplan.pruning import delete_expired_rows
from tests.support.accounts import EMAIL, refresh_session, sign_in
from tests.support.database import dump_database
from tests.support.photos import build_jpeg_bytes, list_files
from tests.support.responses import get_error

ACCOUNT_DELETED = (401, "account_deleted")


async def test_repeated_deletion_confirms_the_first(client, session):
    assert (await client.delete("/account")).status_code == 204

    assert get_error(await client.delete("/account")) == ACCOUNT_DELETED


async def test_every_device_learns_of_the_deletion(client, inbox, session):
    await sign_in(client, inbox)

    await client.delete("/account")

    assert get_error(await refresh_session(client, session)) == ACCOUNT_DELETED


@pytest.mark.parametrize(
    ("age_days", "expected_code"), [(364, "account_deleted"), (366, "invalid_refresh_token")]
)
async def test_tombstone_lasts_a_year(client, session, database, age_days, expected_code):
    await client.delete("/account")
    expires_at = DeviceSession.expires_at - timedelta(days=age_days)
    database.execute(update(DeviceSession).values(expires_at=expires_at))

    delete_expired_rows(database.engine)

    assert get_error(await refresh_session(client, session)) == (401, expected_code)


async def test_old_token_does_not_open_a_new_account_of_the_same_email(client, inbox, session):
    await client.delete("/account")

    await sign_in(client, inbox)

    assert get_error(await refresh_session(client, session)) == ACCOUNT_DELETED


async def test_no_row_names_a_deleted_account(client, premium_session, database, settings):
    await client.put("/photos/leaf", content=build_jpeg_bytes())
    await client.get("/weather", params={"lat": 0, "lon": 0})

    await client.delete("/account")
    run_photo_cleanup_jobs(database.engine, settings.photo_directory)

    dump = dump_database(database)
    assert EMAIL not in dump
    assert premium_session["account"]["id"] not in dump


async def test_upload_in_flight_during_the_deletion_leaves_no_file(client, session, settings):
    async def stream_body():
        yield build_jpeg_bytes()
        await client.delete("/account")

    response = await client.put("/photos/leaf", content=stream_body())

    assert get_error(response) == ACCOUNT_DELETED
    assert list_files(settings.photo_directory) == []
