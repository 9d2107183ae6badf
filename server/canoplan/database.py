"""The declarative base, the engines and the per-request session."""

from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

CONNECT_ARGUMENTS = {"connect_timeout": 10}
POOL_TIMEOUT_SECONDS = 15
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)
NAMING_CONVENTION = {
    "ix": "ix_%(column_0_label)s",
    "uq": "uq_%(table_name)s_%(column_0_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=20),
        },
    )


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args=CONNECT_ARGUMENTS,
    )


def create_unpooled_engine(database_url: str | URL) -> Engine:
    return create_engine(
        database_url, poolclass=NullPool, hide_parameters=True, connect_args=CONNECT_ARGUMENTS
    )


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session. Services commit; uncommitted work is rolled back."""
    async with AsyncSession(connection.app.state.engine, expire_on_commit=False) as session:
        yield session


EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
