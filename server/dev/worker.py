"""Development worker entry point: `python -m dev.worker`."""

import logging

from aglow.worker import run_worker
from dev.dependencies import create_dev_dependencies

if __name__ == "__main__":
    run_worker(create_dev_dependencies, scan_process_count=2, log_level=logging.WARNING)
