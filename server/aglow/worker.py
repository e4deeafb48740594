"""Production worker entry point: `python -m aglow.worker`."""

import sys
import tempfile
import time
from collections.abc import Callable
from functools import cache
from pathlib import Path

import structlog
from celery import Celery, Task
from celery.beat import EmbeddedService
from celery.signals import worker_process_init
from celery.worker.consumer import Consumer
from celery.worker.state import maybe_shutdown
from kombu import Connection

from aglow.analysis.model_files import MODEL_FILES, ModelsNotInstalledError
from aglow.core.jobs import Job, create_celery_app
from aglow.core.logs import configure_logging
from aglow.core.metrics import get_metrics, serve_metrics
from aglow.job_registry import JOBS, PERIODIC_JOBS
from aglow.production import create_production_dependencies, load_settings_or_exit
from aglow.runtime.dependencies import Dependencies
from aglow.runtime.job_context import JobContext, create_job_context

logger = structlog.get_logger()

MODEL_LOADING_TIMEOUT_SECONDS = 60
RECONNECT_INTERVAL_SECONDS = 2


class ReconnectingConsumer(Consumer):  # type: ignore[misc]
    """Retries Redis at a fixed interval. Celery's backoff grows to 30 s and has no setting."""

    def ensure_connected(self, connection: Connection) -> Connection:
        return connection.ensure_connection(
            errback=lambda error, interval: logger.warning("broker_unavailable"),
            interval_start=RECONNECT_INTERVAL_SECONDS,
            interval_step=0,
            callback=maybe_shutdown,
        )


def exit_unless_models_installed(models_directory: Path) -> None:
    try:
        for model_file in MODEL_FILES:
            model_file.get_verified_path(models_directory)
    except ModelsNotInstalledError as error:
        sys.exit(str(error))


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


def register_jobs(app: Celery, create_dependencies: Callable[[], Dependencies]) -> None:
    @cache
    def get_context() -> JobContext:
        # First called in a pool process, so no connection or model is shared across a fork.
        return create_job_context(create_dependencies())

    def load_models(**signal_arguments: object) -> None:
        get_context().dependencies.get_analyser()

    def register_job(job: Job) -> None:
        def handle_message(task: Task, *arguments: str) -> None:
            # The scheduler's messages have neither header.
            request_id = task.request.get("request_id")
            if published_at := task.request.get("published_at"):
                queue_seconds = time.time() - published_at
                get_metrics().job_queue_time.labels(job.__name__).observe(queue_seconds)
            with structlog.contextvars.bound_contextvars(job=job.__name__, request_id=request_id):
                run_job(job, get_context(), arguments)

        app.task(name=job.__name__, bind=True)(handle_message)

    worker_process_init.connect(load_models, weak=False)
    for job in [*JOBS, *PERIODIC_JOBS]:
        register_job(job)
    app.conf.beat_schedule = {
        job.__name__: {"task": job.__name__, "schedule": seconds, "options": {"expires": seconds}}
        for job, seconds in PERIODIC_JOBS.items()
    }


def run_worker(create_dependencies: Callable[[], Dependencies], concurrency: int | None) -> None:
    """Run the Celery worker and its scheduler until the process is told to stop."""
    settings = create_dependencies().settings
    exit_unless_models_installed(settings.models_directory)
    app = create_celery_app(settings)
    app.conf.worker_proc_alive_timeout = MODEL_LOADING_TIMEOUT_SECONDS
    app.conf.worker_consumer = ReconnectingConsumer
    register_jobs(app, create_dependencies)
    # Forking is unsafe on macOS, and a spawned child would lack the registered jobs.
    # There the jobs run in this process, and the scheduler in a thread.
    can_fork = sys.platform == "linux"
    with tempfile.TemporaryDirectory() as schedule_directory:
        schedule_filename = str(Path(schedule_directory) / "schedule")
        if not can_fork:
            EmbeddedService(app, thread=True, schedule_filename=schedule_filename).start()
        app.Worker(
            pool="prefork" if can_fork else "solo",
            concurrency=concurrency if can_fork else 1,
            beat=can_fork,
            schedule_filename=schedule_filename,
            quiet=True,
            without_gossip=True,
            without_heartbeat=True,
            without_mingle=True,
            redirect_stdouts=False,
        ).start()


def main() -> None:
    configure_logging()
    settings = load_settings_or_exit()
    with serve_metrics(settings.metrics_host, settings.worker_metrics_port):
        run_worker(create_production_dependencies, settings.worker_process_count)


if __name__ == "__main__":
    main()
