"""Every job that the worker runs."""

from aglow.jobs import Job

JOBS: list[Job] = []

# Maps each periodic job to its interval in seconds.
PERIODIC_JOBS: dict[Job, float] = {}
