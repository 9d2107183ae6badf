"""The development API: `python -m dev`."""

from dev.packages import exit_on_missing_package

with exit_on_missing_package():
    from dev.api import run_dev_api

if __name__ == "__main__":
    run_dev_api()
