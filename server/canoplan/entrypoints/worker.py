"""The production worker: `celery --app canoplan.entrypoints.worker worker`, and `… beat`."""

from canoplan.config import WorkerSettings
from canoplan.worker import create_worker

app = create_worker(WorkerSettings())
