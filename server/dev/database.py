"""Create, migrate and drop development and test databases on an existing PostgreSQL server."""

import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from pydantic_settings import SettingsConfigDict
from sqlalchemy import Connection, make_url, text
from sqlalchemy.exc import DBAPIError

from canoplan.config import DatabaseSettings
from canoplan.database import create_unpooled_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


class DevDatabaseSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=None)

    database_url: str = "postgresql+psycopg:///canoplan_dev"
    dev_database_name: str | None = None


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL` or the local default, optionally with another `database_name`."""
    url = make_url(DevDatabaseSettings().database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    return create_unpooled_engine(url).connect().execution_options(isolation_level="AUTOCOMMIT")


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


def create_and_migrate_database(database_url: str) -> None:
    """Create the database if it is missing, then apply all migrations.

    The API and the worker start together, so an advisory lock serializes them.
    """
    parameters = {"name": make_url(database_url).database}
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), parameters)
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, parameters):
            name = quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name}"))
        command.upgrade(build_alembic_config(database_url), "head")


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_dev_database(database_name: str | None = None) -> str:
    """Prepare the database and return its URL, or exit with a one-line remedy."""
    database_url = get_database_url(database_name or DevDatabaseSettings().dev_database_name)
    try:
        create_and_migrate_database(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            "Cannot use the database: start PostgreSQL and run "
            f"`sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL ({reason})"
        )
    return database_url


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
