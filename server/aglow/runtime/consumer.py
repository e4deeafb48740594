"""A process of the worker: a Celery worker that runs the jobs of one queue."""

import os
import signal
import sys
import time
from collections.abc import Callable, Sequence
from ctypes import c_double
from dataclasses import dataclass
from functools import cache

import structlog
from celery import Celery, Task
from celery.signals import worker_process_init
from celery.worker.consumer import Consumer
from celery.worker.state import maybe_shutdown
from kombu import Connection

from aglow.core.jobs import Job, QueueName, create_broker_queue, create_celery_app
from aglow.core.logs import configure_logging
from aglow.core.metrics import get_metrics
from aglow.core.processes import signal_on_parent_exit
from aglow.core.settings import Settings
from aglow.runtime.dependencies import Dependencies
from aglow.runtime.job_context import JobContext, create_job_context

logger = structlog.get_logger()

STARTUP_TIMEOUT_SECONDS = 60.0
RECONNECT_INTERVAL_SECONDS = 2
THREAD_COUNT = 4
LOWEST_PRIORITY = 19


@dataclass(frozen=True)
class WorkerOptions:
    settings: Settings
    create_dependencies: Callable[[], Dependencies]
    jobs: Sequence[Job]
    # None starts one process per core.
    scan_process_count: int | None
    log_level: int


class ReconnectingConsumer(Consumer):  # type: ignore[misc]
    """Retries Redis at a fixed interval. Celery's backoff grows to 30 s and has no setting."""

    def ensure_connected(self, connection: Connection) -> Connection:
        return connection.ensure_connection(
            errback=lambda error, interval: logger.warning("broker_unavailable"),
            interval_start=RECONNECT_INTERVAL_SECONDS,
            interval_step=0,
            callback=maybe_shutdown,
        )


def confirm_heartbeat(context: JobContext) -> None:
    """Does nothing. Its start tells the supervisor that this process receives messages."""


def run_job(job: Job, context: JobContext, arguments: tuple[str, ...]) -> None:
    """Run and time `job`. A failure is logged here, because Celery would log its message."""
    start_time = time.perf_counter()
    outcome = "succeeded"
    try:
        job(context, *arguments)
    except Exception:
        outcome = "failed"
        logger.exception("job_failed")
    duration_seconds = time.perf_counter() - start_time
    get_metrics().job_duration.labels(job.__name__, outcome).observe(duration_seconds)


def register_job(
    app: Celery, job: Job, get_context: Callable[[], JobContext], last_job_time: c_double
) -> None:
    def handle_message(task: Task, *arguments: str) -> None:
        last_job_time.value = time.monotonic()
        queue_seconds = time.time() - task.request.published_at
        get_metrics().job_queue_time.labels(job.__name__).observe(queue_seconds)
        request_id = task.request.request_id
        with structlog.contextvars.bound_contextvars(job=job.__name__, request_id=request_id):
            run_job(job, get_context(), arguments)

    app.task(name=job.__name__, bind=True)(handle_message)


def get_pool_options(queue_name: QueueName, scan_process_count: int | None) -> dict[str, object]:
    # Forking is unsafe on macOS, so scans run one at a time there.
    if queue_name == QueueName.SCANS and sys.platform == "linux":
        return {"pool": "prefork", "concurrency": scan_process_count, "prefetch_multiplier": 1}
    if queue_name in (QueueName.SCANS, QueueName.BACKGROUND):
        return {"pool": "solo", "concurrency": 1, "prefetch_multiplier": 1}
    # With a prefetch limit, a thread that ends its job waits up to a second for the next.
    return {"pool": "threads", "concurrency": THREAD_COUNT, "prefetch_multiplier": 0}


def run_consumer(
    options: WorkerOptions,
    queue_name: QueueName,
    heartbeat_queue_name: str,
    last_job_time: c_double,
) -> None:
    """Run until SIGTERM. `last_job_time` is shared memory, which the supervisor reads."""
    signal.signal(signal.SIGTERM, signal.SIG_DFL)
    signal_on_parent_exit(signal.SIGKILL)
    configure_logging(options.log_level)
    if queue_name == QueueName.BACKGROUND:
        os.nice(LOWEST_PRIORITY)

    @cache
    def get_context() -> JobContext:
        # First called where the jobs run, so no connection or model is shared across a fork.
        return create_job_context(options.create_dependencies())

    def load_models(**signal_arguments: object) -> None:
        get_context().dependencies.get_analyser()

    if queue_name == QueueName.SCANS:
        worker_process_init.connect(load_models, weak=False)
    else:
        # Created before the pool's threads can race to create them.
        get_context()
        get_metrics()
    app = create_celery_app(options.settings)
    app.conf.update(
        task_queues=[create_broker_queue(queue_name), create_broker_queue(heartbeat_queue_name)],
        # A busy process then takes no scan that another instance could start.
        task_acks_late=queue_name == QueueName.SCANS,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_consumer=ReconnectingConsumer,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_proc_alive_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    for job in (*options.jobs, confirm_heartbeat):
        register_job(app, job, get_context, last_job_time)
    app.Worker(
        **get_pool_options(queue_name, options.scan_process_count),
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
        redirect_stdouts=False,
    ).start()
