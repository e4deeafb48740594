"""The declarative base and the engines: async for routes, sync for jobs and migrations."""

import time
from datetime import datetime
from typing import Any, ClassVar

import psycopg
from pydantic_core import from_json
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, event, exc, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

# A refused or lost connection, or none free in the pool. The same request can succeed later.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

# Shorter than a restart or a failover of PostgreSQL.
MAX_UNCHECKED_IDLE_SECONDS = 0.25

ENGINE_OPTIONS: dict[str, Any] = {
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


def ping_idle_connections(engine: Engine) -> None:
    """Like `pool_pre_ping`, without the round trip for a connection that was just in use."""

    @event.listens_for(engine, "checkin")
    def record_release_time(connection: DBAPIConnection, entry: ConnectionPoolEntry) -> None:
        entry.info["released_at"] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: DBAPIConnection, entry: ConnectionPoolEntry, _: object) -> None:
        now = time.monotonic()
        if now - entry.info.get("released_at", now) > MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.Error as error:
                raise exc.InvalidatePoolError from error


def create_api_engine(database_url: str, pool_size: int) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(database_url), pool_size=pool_size, max_overflow=0, **ENGINE_OPTIONS
    )
    ping_idle_connections(engine.sync_engine)
    return engine


def create_sync_engine(database_url: str) -> Engine:
    return create_engine(parse_database_url(database_url), pool_pre_ping=True, **ENGINE_OPTIONS)
