"""Production worker entry point: `python -m aglow.worker`."""

import sys
import tempfile
from collections.abc import Callable
from functools import cache
from pathlib import Path

from celery import Celery
from celery.beat import EmbeddedService
from celery.signals import worker_process_init

from aglow.analysis.model_files import MODEL_FILES, ModelsNotInstalledError
from aglow.dependencies import Dependencies
from aglow.job_registry import JOBS, PERIODIC_JOBS
from aglow.jobs import Job, JobContext, create_celery_app, create_job_context
from aglow.logs import configure_logging
from aglow.production import create_production_dependencies

MODEL_LOADING_TIMEOUT_SECONDS = 60


def exit_unless_models_installed(models_directory: Path) -> None:
    try:
        for model_file in MODEL_FILES:
            model_file.get_verified_path(models_directory)
    except ModelsNotInstalledError as error:
        sys.exit(str(error))


def register_jobs(app: Celery, create_dependencies: Callable[[], Dependencies]) -> None:
    @cache
    def get_context() -> JobContext:
        # First called in a pool process, so no connection or model is shared across a fork.
        return create_job_context(create_dependencies())

    def load_models(**signal_arguments: object) -> None:
        get_context().dependencies.get_analyser()

    def register_job(job: Job) -> None:
        def run_job(*arguments: str) -> None:
            job(get_context(), *arguments)

        app.task(name=job.__name__)(run_job)

    worker_process_init.connect(load_models, weak=False)
    for job in [*JOBS, *PERIODIC_JOBS]:
        register_job(job)
    app.conf.beat_schedule = {
        job.__name__: {"task": job.__name__, "schedule": seconds, "options": {"expires": seconds}}
        for job, seconds in PERIODIC_JOBS.items()
    }


def run_worker(create_dependencies: Callable[[], Dependencies], concurrency: int | None) -> None:
    """Run the Celery worker and its scheduler until the process is told to stop."""
    configure_logging()
    settings = create_dependencies().settings
    exit_unless_models_installed(settings.models_directory)
    app = create_celery_app(settings)
    app.conf.worker_proc_alive_timeout = MODEL_LOADING_TIMEOUT_SECONDS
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


if __name__ == "__main__":
    run_worker(create_production_dependencies, concurrency=None)
