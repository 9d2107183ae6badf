from contextlib import contextmanager

from sqlalchemy import make_url, select, text

from canoplan.database import Base
from dev.database import connect_to_maintenance_database, quote_database_name


def dump_database(database):
    """Return the rows of every table as one string."""
    return str([database.execute(select(table)).all() for table in Base.metadata.sorted_tables])


@contextmanager
def disable_database(database_url):
    """End the test database's connections and refuse new ones for the duration of the block."""
    with connect_to_maintenance_database(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        try:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 30000) "
                    "FROM pg_stat_activity WHERE datname = :name"
                ),
                {"name": make_url(database_url).database},
            )
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))
