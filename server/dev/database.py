"""Create, migrate and drop development and test databases on an existing PostgreSQL server."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from canoplan.config import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql+psycopg:///canoplan_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL` or the local default, optionally with another `database_name`."""
    settings = DatabaseSettings(database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = make_url(settings.database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, then apply all migrations."""
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            name = quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name}"))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
