from sqlalchemy import select

from canoplan.database import Base


def dump_database(database):
    """Return the rows of every table as one string."""
    return str([database.execute(select(table)).all() for table in Base.metadata.sorted_tables])
