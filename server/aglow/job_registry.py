"""Every job that the worker runs."""

from aglow.jobs import Job
from aglow.scans.photo_deletion import delete_due_photos

JOBS: list[Job] = []

# Maps each periodic job to its interval in seconds.
PERIODIC_JOBS: dict[Job, float] = {
    delete_due_photos: 10,
}
