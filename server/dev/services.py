"""Disposable PostgreSQL, Redis, MinIO and Mailpit servers on loopback, from binaries on PATH."""

import os
import shutil
import signal
import subprocess
from pathlib import Path

import psycopg

from dev.database import connect_to_server
from dev.processes import HOST, ServerProcess, allocate_port, fetch_text, is_listening

REQUIRED_PROGRAMS = ("initdb", "postgres", "pg_dump", "redis-server", "minio", "mailpit")
S3_ACCESS_KEY_ID = "aglow-test"


def list_missing_programs() -> list[str]:
    return [program for program in REQUIRED_PROGRAMS if shutil.which(program) is None]


def get_database_url(port: int) -> str:
    return f"postgresql://postgres@{HOST}:{port}/aglow"


def is_accepting_connections(database_url: str) -> bool:
    try:
        with connect_to_server(database_url):
            return True
    except psycopg.OperationalError:
        return False


def create_postgres(directory: Path) -> ServerProcess:
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    data_directory = directory / "postgres"
    data_directory.mkdir(mode=0o700)
    if user is not None:
        shutil.chown(data_directory, user)
    initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
    subprocess.run(
        ["initdb", "--no-sync", *initdb_options, "."],
        cwd=data_directory,
        user=user,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    port = allocate_port()
    return ServerProcess(
        # -F skips fsync, which only a power failure would expose.
        command=["postgres", "-D", ".", "-h", HOST, "-p", str(port), "-k", "", "-F", "-N", "300"],
        port=port,
        log_file=directory / "postgres.log",
        is_ready=lambda: is_accepting_connections(get_database_url(port)),
        environment={"LC_ALL": "C"},
        directory=data_directory,
        user=user,
        # An immediate shutdown, with crash recovery at the next start. Backends leave the
        # process group, so SIGKILL would miss them.
        kill_signal=signal.SIGQUIT,
    )


def create_redis(directory: Path) -> ServerProcess:
    """The server persists nothing, so a restart empties it."""
    port = allocate_port()
    return ServerProcess(
        command=["redis-server", "--bind", HOST, "--port", str(port), "--save", ""],
        port=port,
        log_file=directory / "redis.log",
        is_ready=lambda: is_listening(port),
        directory=directory,
    )


def create_minio(directory: Path, secret_access_key: str) -> ServerProcess:
    port = allocate_port()
    return ServerProcess(
        command=["minio", "server", "--address", f"{HOST}:{port}", "minio"],
        port=port,
        log_file=directory / "minio.log",
        is_ready=lambda: fetch_text(f"http://{HOST}:{port}/minio/health/cluster") is not None,
        environment={
            "HOME": str(directory),
            "MINIO_BROWSER": "off",
            "MINIO_UPDATE": "off",
            "MINIO_ROOT_USER": S3_ACCESS_KEY_ID,
            "MINIO_ROOT_PASSWORD": secret_access_key,
        },
        directory=directory,
    )


def create_mailpit(directory: Path, smtp_port: int) -> ServerProcess:
    """Accepts recipients at example.com only. `url` serves its API; mail outlasts a restart."""
    port = allocate_port()
    return ServerProcess(
        command=["mailpit", "--disable-version-check", "--smtp-disable-rdns"],
        port=port,
        log_file=directory / "mailpit.log",
        is_ready=lambda: is_listening(port) and is_listening(smtp_port),
        environment={
            "MP_DATABASE": "mailpit.db",
            "MP_SMTP_ALLOWED_RECIPIENTS": "@example[.]com$",
            "MP_SMTP_BIND_ADDR": f"{HOST}:{smtp_port}",
            "MP_UI_BIND_ADDR": f"{HOST}:{port}",
        },
        directory=directory,
    )
