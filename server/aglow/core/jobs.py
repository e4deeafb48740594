"""Background job plumbing.

A job is a function `job(context, *ids)`. PostgreSQL holds the state; a message only triggers
work and may be lost or repeated, so jobs are idempotent and periodic jobs republish stale work.
"""

import asyncio
import time
from collections.abc import Callable
from enum import StrEnum
from typing import TypeVar

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from aglow.core.settings import Settings

logger = structlog.get_logger()

Job = Callable[..., None]
JobT = TypeVar("JobT", bound=Job)


class QueueName(StrEnum):
    """Each queue has its own workers, so a service that hangs delays only the jobs that call it."""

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


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("aglow", broker=settings.redis_url)
    app.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": 2,
            "socket_keepalive": True,
            "socket_timeout": 5,
        },
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        task_reject_on_worker_lost=True,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    return app


class JobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)

    def publish(self, job: Job, *arguments: str) -> None:
        """Queue `job`. Blocks on Redis. Routes and jobs use `publish_after_commit`."""
        headers = {
            "request_id": structlog.contextvars.get_contextvars().get("request_id"),
            "published_at": time.time(),
        }
        try:
            self._celery_app.send_task(job.__name__, arguments, argsrepr="()", headers=headers)
        except OperationalError:
            logger.warning("job_publish_failed", job=job.__name__)

    async def publish_async(self, job: Job, *arguments: str) -> None:
        await asyncio.to_thread(self.publish, job, *arguments)
