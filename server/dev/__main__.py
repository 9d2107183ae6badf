"""The development API: `python -m dev`."""

from dev.packages import exit_on_missing_package

# The PDF renderer's child process imports this module too, and needs none of the API.
if __name__ == "__main__":
    with exit_on_missing_package():
        from dev.api import run_dev_api

    run_dev_api()
