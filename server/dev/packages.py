"""Runs before any third-party import, so it uses the standard library only."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def exit_on_missing_package() -> Iterator[None]:
    try:
        yield
    except ModuleNotFoundError as error:
        sys.exit(f"Server package {error.name!r} is missing: run `poetry -C server install`")
