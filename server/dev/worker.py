"""Development worker entry point: `python -m dev.worker`."""

import logging

from aglow.core.logs import configure_logging
from aglow.worker import run_worker
from dev.dependencies import create_dev_dependencies

if __name__ == "__main__":
    configure_logging(logging.WARNING)
    run_worker(create_dev_dependencies, concurrency=2)
