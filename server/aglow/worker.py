"""Production worker entry point: `python -m aglow.worker`."""

import tempfile
from collections.abc import Callable
from functools import cache
from pathlib import Path

from aglow.dependencies import Dependencies
from aglow.job_registry import JOBS, PERIODIC_JOBS
from aglow.jobs import Job, JobContext, create_celery_app, create_job_context
from aglow.logs import configure_logging
from aglow.production import create_production_dependencies


def run_worker(create_dependencies: Callable[[], Dependencies], concurrency: int | None) -> None:
    """Run the Celery worker and its scheduler until the process is told to stop."""
    configure_logging()
    app = create_celery_app(create_dependencies().settings)

    @cache
    def get_context() -> JobContext:
        # First called in a pool process, so no connection is shared across a fork.
        return create_job_context(create_dependencies())

    def register_job(job: Job) -> None:
        def run_job(*arguments: str) -> None:
            job(get_context(), *arguments)

        app.task(name=job.__name__)(run_job)

    for job in [*JOBS, *PERIODIC_JOBS]:
        register_job(job)
    app.conf.beat_schedule = {
        job.__name__: {"task": job.__name__, "schedule": seconds, "options": {"expires": seconds}}
        for job, seconds in PERIODIC_JOBS.items()
    }
    with tempfile.TemporaryDirectory() as schedule_directory:
        app.Worker(
            concurrency=concurrency,
            beat=True,
            schedule_filename=str(Path(schedule_directory) / "schedule"),
            quiet=True,
            without_gossip=True,
            without_heartbeat=True,
            without_mingle=True,
            redirect_stdouts=False,
        ).start()


if __name__ == "__main__":
    run_worker(create_production_dependencies, concurrency=None)
