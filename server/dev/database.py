"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must end with a database name")
    return name


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection[Any]]:
    server_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(server_url, autocommit=True, connect_timeout=5) as connection:
        yield connection


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_database(database_url: str, template_name: str = "template1") -> None:
    """Does nothing if the database exists."""
    name = get_database_name(database_url)
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
    with connect_to_server(database_url) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if rows.fetchone() is None:
            connection.execute(statement.format(*map(sql.Identifier, (name, template_name))))


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is missing, and migrate it to `revision`."""
    create_database(database_url)
    command.upgrade(create_alembic_config(database_url), revision)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
