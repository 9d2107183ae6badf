"""The cleanup after an account deletion, run by a real Celery worker on the PostgreSQL broker."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager

import pytest
from sqlalchemy import NullPool, create_engine, func, make_url, select, text

from canoplan.photos.models import PhotoCleanupJob
from tests.support.photos import build_jpeg_bytes, list_files

TIMEOUT_SECONDS = 300
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_worker(settings):
    """Run the worker for the duration of the block, then send it SIGKILL."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "DEV_DATABASE_NAME": make_url(settings.database_url).database,
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "PHOTO_CLEANUP_INTERVAL_SECONDS": "0.2",
    }
    with subprocess.Popen([sys.executable, "-m", "dev.worker"], env=environment) as worker:
        try:
            yield
        finally:
            worker.kill()


def count_jobs(database):
    return database.scalar(select(func.count()).select_from(PhotoCleanupJob))


def is_worker_blocked(database):
    return database.scalar(
        text(
            "SELECT count(*) > 0 FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock' "
            "AND query LIKE 'DELETE FROM photo_cleanup_jobs%'"
        )
    )


@pytest.fixture(autouse=True)
async def deleted_account_with_photos(client, session):
    for key in ("first", "second"):
        (await client.put(f"/photos/{key}", content=build_jpeg_bytes())).raise_for_status()
    (await client.delete("/account")).raise_for_status()


def test_worker_removes_the_photos_of_a_deleted_account(settings, database):
    with run_worker(settings):
        wait_until(lambda: count_jobs(database) == 0)

    assert list_files(settings.photo_directory) == []


def test_second_worker_finishes_the_job_of_a_killed_worker(settings, database, database_url):
    # A SHARE lock lets the worker claim the job, and blocks it before it can mark the job done.
    with create_engine(database_url, poolclass=NullPool).begin() as blocker:
        blocker.execute(text("LOCK TABLE photo_cleanup_jobs IN SHARE MODE"))
        with run_worker(settings):
            wait_until(lambda: is_worker_blocked(database))
    account_id = database.execute(select(PhotoCleanupJob.account_id)).scalar_one()
    remaining_photo = settings.photo_directory / str(account_id) / "second.jpg"
    remaining_photo.parent.mkdir()
    remaining_photo.write_bytes(build_jpeg_bytes())

    with run_worker(settings):
        wait_until(lambda: count_jobs(database) == 0)

    assert list_files(settings.photo_directory) == []
