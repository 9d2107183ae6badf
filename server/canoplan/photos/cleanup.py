"""The worker's jobs on photo files. Each is idempotent."""

import logging
import shutil
import time
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from canoplan.photos.models import PhotoCleanupJob
from canoplan.photos.storage import get_account_directory, get_staging_directory

logger = logging.getLogger(__name__)

MAX_STAGED_FILE_AGE_SECONDS = 60 * 60


def run_photo_cleanup_jobs(engine: Engine, photo_directory: Path) -> None:
    """Remove the photos of deleted accounts. A job that fails stays pending for the next run."""
    # Without the API's staging directory, an absent account directory proves nothing.
    if not get_staging_directory(photo_directory).is_dir():
        logger.error("PHOTO_DIRECTORY=%s is not the API's photo directory", photo_directory)
        return
    with Session(engine) as session:
        account_ids = session.scalars(select(PhotoCleanupJob.account_id)).all()
    for account_id in account_ids:
        try:
            run_photo_cleanup_job(engine, photo_directory, account_id)
        except OSError:
            logger.exception("Photo cleanup failed for account_id=%s", account_id)


def run_photo_cleanup_job(engine: Engine, photo_directory: Path, account_id: UUID) -> None:
    """The row is deleted only after the files, so a killed worker leaves the job pending."""
    with Session(engine) as session, session.begin():
        job = session.get(PhotoCleanupJob, account_id, with_for_update={"skip_locked": True})
        if job is None:
            return
        account_directory = get_account_directory(photo_directory, account_id)
        if account_directory.exists():
            shutil.rmtree(account_directory)
        session.delete(job)


def remove_stale_staged_files(photo_directory: Path) -> None:
    """Remove the partial uploads that a killed API process left behind."""
    oldest_allowed = time.time() - MAX_STAGED_FILE_AGE_SECONDS
    for path in get_staging_directory(photo_directory).glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < oldest_allowed:
                path.unlink()
