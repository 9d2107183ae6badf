"""Alembic environment. A caller can pass `database_url` in `Config.attributes`."""

from alembic import context

import canoplan.main  # noqa: F401  (the routers import every model)
from canoplan.config import DatabaseSettings
from canoplan.database import Base, create_unpooled_engine


def include_name(name: str | None, type_: str, _parent_names: object) -> bool:
    """Leave out the tables that Celery's SQLAlchemy transport creates."""
    return not (type_ == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_unpooled_engine(database_url).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
