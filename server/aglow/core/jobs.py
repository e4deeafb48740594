"""Background job plumbing.

A job is a function `job(context, *ids)`. PostgreSQL holds the state; a message only triggers
work and may be lost or repeated, so jobs are idempotent and periodic jobs republish stale work.
"""

import asyncio
import contextvars
import ssl
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from typing import TypeVar

import structlog
from celery import Celery
from kombu import Queue
from kombu.exceptions import OperationalError

from aglow.core.redis_clients import TIMEOUT_OPTIONS
from aglow.core.settings import Settings

logger = structlog.get_logger()

Job = Callable[..., None]
JobT = TypeVar("JobT", bound=Job)

PUBLISH_WAIT_SECONDS = 0.5
PUBLISHING_POOL = ThreadPoolExecutor(4, "job_publishing")


class QueueName(StrEnum):
    """Each queue has its own process, so a service that hangs delays only the jobs that call it."""

    SCANS = "scans"
    MAIL = "mail"
    BILLING = "billing"
    ERASURE = "erasure"
    STORAGE = "storage"
    # Processor-heavy work that no member waits for.
    BACKGROUND = "background"
    # The default, for short jobs that call no outside service.
    MAINTENANCE = "maintenance"


QUEUE_NAMES: dict[Job, QueueName] = {}


def use_queue(queue_name: QueueName) -> Callable[[JobT], JobT]:
    def assign_queue(job: JobT) -> JobT:
        QUEUE_NAMES[job] = queue_name
        return job

    return assign_queue


def get_queue_name(job: Job) -> QueueName:
    return QUEUE_NAMES.get(job, QueueName.MAINTENANCE)


def get_heartbeat_key(settings: Settings) -> str:
    """Return the Redis key that exists while some worker runs jobs on all its queues."""
    return f"{settings.redis_key_prefix}:worker_heartbeat"


def create_broker_queue(name: str) -> Queue:
    # Undeclared, it is a plain Redis list, which leaves no key behind once it is empty.
    return Queue(name, no_declare=True)


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("aglow", broker=settings.redis_url)
    app.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            # An acknowledgement sent to Redis can time out, and its prefetch slot is then never
            # freed. Lost messages are republished from PostgreSQL instead.
            "ack_emulation": False,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            "socket_keepalive": True,
            **TIMEOUT_OPTIONS,
        },
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
    )
    if settings.redis_url.startswith("rediss://"):
        # Celery's default accepts any certificate. Options in the URL replace this one.
        app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return app


class JobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)

    def publish(self, job: Job, *arguments: str) -> None:
        """Queue `job`. Blocks on Redis. Routes and jobs use `publish_after_commit`."""
        self.send_message(job, arguments, get_queue_name(job))

    async def publish_async(self, job: Job, *arguments: str) -> None:
        """If Redis is slow, return after PUBLISH_WAIT_SECONDS and let the thread carry on."""
        future = asyncio.get_running_loop().run_in_executor(
            PUBLISHING_POOL, contextvars.copy_context().run, self.publish, job, *arguments
        )
        await asyncio.wait([future], timeout=PUBLISH_WAIT_SECONDS)

    def send_message(
        self,
        job: Job,
        arguments: tuple[str, ...],
        queue_name: str,
        expiry_seconds: float | None = None,
    ) -> bool:
        """Return whether Redis accepted the message."""
        headers = {
            "request_id": structlog.contextvars.get_contextvars().get("request_id"),
            "published_at": time.time(),
        }
        try:
            self._celery_app.send_task(
                job.__name__,
                arguments,
                argsrepr="()",
                headers=headers,
                queue=create_broker_queue(queue_name),
                expires=expiry_seconds,
            )
        except OperationalError:
            logger.warning("job_publish_failed", job=job.__name__)
            return False
        return True
