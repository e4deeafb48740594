"""The declarative base and the engines: async for routes, sync for jobs and migrations."""

from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase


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
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_sync_engine(database_url: str) -> Engine:
    return create_engine(parse_database_url(database_url), pool_pre_ping=True, hide_parameters=True)
