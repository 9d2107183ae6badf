"""The Celery application factory.

Every task is periodic and idempotent, and finds its work in PostgreSQL or on disk. A message that
the broker loses therefore delays the work by one interval and never drops it.
"""

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer

from canoplan.config import WorkerSettings
from canoplan.database import create_unpooled_engine
from canoplan.photos.cleanup import remove_stale_staged_files, run_photo_cleanup_jobs
from canoplan.pruning import delete_consumed_messages, delete_expired_rows

PRUNE_INTERVAL_SECONDS = 10 * 60


class ReconnectingScheduler(Scheduler):
    """Connects for each message, since beat's own producer stays closed after a broker outage."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection, auto_declare=False))


def create_worker(settings: WorkerSettings) -> Celery:
    engine = create_unpooled_engine(settings.database_url)
    app = Celery("canoplan", broker=settings.broker_url or f"sqla+{settings.database_url}")
    app.conf.beat_scheduler = "canoplan.worker:ReconnectingScheduler"
    app.conf.worker_cancel_long_running_tasks_on_connection_loss = True

    @app.task(name="clean_up_photos", shared=False)
    def clean_up_photos() -> None:
        run_photo_cleanup_jobs(engine, settings.photo_directory)

    @app.task(name="prune_expired_data", shared=False)
    def prune_expired_data() -> None:
        delete_expired_rows(engine)
        remove_stale_staged_files(settings.photo_directory)
        if settings.broker_url is None:
            delete_consumed_messages(engine)

    app.add_periodic_task(settings.photo_cleanup_interval_seconds, clean_up_photos.s())
    app.add_periodic_task(PRUNE_INTERVAL_SECONDS, prune_expired_data.s())
    return app
