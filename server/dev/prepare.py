"""Checks PostgreSQL and Redis, then creates and migrates the database: `python -m dev.prepare`.

With `--recreate`, the database is dropped first.
"""

import sys

import psycopg
import redis
from sqlalchemy import make_url

from dev.database import connect_to_server, drop_database, prepare_database
from dev.settings import DevSettings


def check_services(settings: DevSettings) -> None:
    """Exit with one line that names the service to start."""
    try:
        with connect_to_server(settings.database_url):
            pass
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rsplit(":", 1)[-1].strip()
        address = make_url(settings.database_url)
        sys.exit(f"Start PostgreSQL at {address}, or set DATABASE_URL ({cause}).")
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError:
        sys.exit(f"Start Redis at {make_url(settings.redis_url)}, or set REDIS_URL.")


def main() -> None:
    settings = DevSettings()
    check_services(settings)
    if "--recreate" in sys.argv:
        drop_database(settings.database_url)
    prepare_database(settings.database_url)


if __name__ == "__main__":
    main()
