"""The declarative base and the engines: async for routes, sync for jobs and migrations."""

from datetime import datetime
from typing import Any, ClassVar

from pydantic_core import from_json
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

# A refused or lost connection, or none free in the pool. The same request can succeed later.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

ENGINE_OPTIONS: dict[str, Any] = {
    "pool_pre_ping": True,
    "hide_parameters": True,
    "json_deserializer": from_json,
    # Without these, a host that stops answering blocks a connection for minutes.
    "connect_args": {"connect_timeout": 5, "keepalives_idle": 10, "tcp_user_timeout": 15_000},
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_api_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url), pool_size=pool_size, max_overflow=0, **ENGINE_OPTIONS
    )


def create_sync_engine(database_url: str) -> Engine:
    return create_engine(parse_database_url(database_url), **ENGINE_OPTIONS)
