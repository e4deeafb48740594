"""The production entry points on disposable services, for system tests.

with open_stack() as stack:
    api = stack.add_api(API_PROCESS_COUNT="2")
    worker = stack.add_worker(WORKER_PROCESS_COUNT="2")
    stack.start()
    httpx.get(f"{api.url}/ready")
"""

import secrets
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import boto3

from dev.database import prepare_database
from dev.processes import (
    HOST,
    ApiProcess,
    ServerProcess,
    allocate_port,
    create_api_process,
    create_worker_process,
)
from dev.services import (
    S3_ACCESS_KEY_ID,
    create_mailpit,
    create_minio,
    create_postgres,
    create_redis,
    get_database_url,
)
from dev.settings import DevSettings

BUCKET_NAME = "photos"


class Stack:
    def __init__(self, directory: Path) -> None:
        secret_access_key = secrets.token_hex(16)
        smtp_port = allocate_port()
        self.directory = directory
        self.postgres = create_postgres(directory)
        self.redis = create_redis(directory)
        self.minio = create_minio(directory, secret_access_key)
        self.mailpit = create_mailpit(directory, smtp_port)
        self.processes = [self.postgres, self.redis, self.minio, self.mailpit]
        self.database_url = get_database_url(self.postgres.port)
        s3_session = boto3.Session(S3_ACCESS_KEY_ID, secret_access_key, region_name="us-east-1")
        self.bucket = s3_session.resource("s3", endpoint_url=self.minio.url).Bucket(BUCKET_NAME)
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "MODELS_DIRECTORY": str(DevSettings().models_directory),
            "OPERATOR_NAME": "Aglow Test",
            "OPERATOR_EMAIL": "privacy@example.com",
            "S3_ENDPOINT_URL": self.minio.url,
            "S3_BUCKET": BUCKET_NAME,
            "S3_ACCESS_KEY_ID": S3_ACCESS_KEY_ID,
            "S3_SECRET_ACCESS_KEY": secret_access_key,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_STARTTLS": "false",
            "MAIL_SENDER": "hello@example.com",
            # Tests poll, and send dozens of requests as one member.
            "MEMBER_REQUESTS_PER_SECOND": "1000",
            "WORKER_PROCESS_COUNT": "1",
            # The metrics directory of a killed process is then removed with the stack's.
            "TMPDIR": str(directory),
        }

    def add_api(self, module: str = "aglow.main", **variables: str) -> ApiProcess:
        api = create_api_process(self.environment | variables, self.directory, module)
        self.processes.append(api)
        return api

    def add_worker(self, **variables: str) -> ServerProcess:
        worker = create_worker_process(self.environment | variables, self.directory)
        self.processes.append(worker)
        return worker

    def remove(self, process: ServerProcess) -> None:
        process.kill()
        self.processes.remove(process)

    def start(self) -> None:
        """Start every process that is not running, and wait until all are ready."""
        for process in self.processes:
            process.launch()
        for process in self.processes:
            process.start()


@contextmanager
def open_stack() -> Iterator[Stack]:
    """Start the four services, with a migrated database and a bucket; kill everything on exit."""
    with tempfile.TemporaryDirectory(prefix="aglow-stack-") as directory_name:
        directory = Path(directory_name)
        # The postgres user must reach its data directory.
        directory.chmod(0o711)
        stack = Stack(directory)
        try:
            stack.start()
            prepare_database(stack.database_url)
            stack.bucket.create()
            yield stack
        finally:
            for process in reversed(stack.processes):
                process.kill()
