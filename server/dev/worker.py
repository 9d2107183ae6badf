"""The development worker, with beat in the same process: `python -m dev.worker`."""

from threading import Thread

from dev.packages import exit_on_missing_package

with exit_on_missing_package():
    from celery.beat import Service

    from canoplan.worker import create_worker
    from dev.database import prepare_dev_database
    from dev.settings import DevWorkerSettings


def run_dev_worker() -> None:
    app = create_worker(DevWorkerSettings(database_url=prepare_dev_database()))
    beat = Service(app, scheduler_cls=app.conf.beat_scheduler)
    # Beat runs in a thread, since `worker --beat` does not run on Windows.
    Thread(target=beat.start, daemon=True).start()
    app.worker_main(["--quiet", "worker", "--pool=solo", "--loglevel=WARNING"])


if __name__ == "__main__":
    run_dev_worker()
