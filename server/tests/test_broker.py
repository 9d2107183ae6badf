"""Beat and the pruning task on Celery's PostgreSQL transport."""

import pytest
from sqlalchemy import text

from canoplan.config import WorkerSettings
from canoplan.worker import ReconnectingScheduler, create_worker
from tests.support.database import disable_database

# Kombu's own models use a deprecated SQLAlchemy loader.
pytestmark = pytest.mark.filterwarnings("ignore:The ``noload`` loader")


@pytest.fixture
def worker(database_url, database, tmp_path):
    worker = create_worker(
        WorkerSettings(_env_file=None, database_url=database_url, photo_directory=tmp_path)
    )
    with worker.connection_for_write() as connection, connection.SimpleQueue("test") as queue:
        # The first message creates the transport's tables.
        queue.put("first")
    database.execute(text("DELETE FROM kombu_message"))
    return worker


def test_pruning_deletes_only_consumed_messages(worker, database):
    with worker.connection_for_write() as connection, connection.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

    worker.tasks["prune_expired_data"]()

    assert database.scalars(text("SELECT visible FROM kombu_message")).all() == [True]


def test_beat_publishes_again_after_a_database_outage(worker, database, database_url):
    scheduler = ReconnectingScheduler(worker)
    entry = scheduler.schedule["clean_up_photos()"]
    scheduler.apply_entry(entry, scheduler.producer)
    database.close()
    with disable_database(database_url):
        scheduler.apply_entry(entry, scheduler.producer)

    scheduler.apply_entry(entry, scheduler.producer)

    with database.engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM kombu_message")) == 2
