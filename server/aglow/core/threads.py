"""Thread pools for processor-heavy work in the API."""

import os
import sys
from concurrent.futures import ThreadPoolExecutor

NICE_INCREMENT = 10


def lower_thread_priority() -> None:
    # Only Linux keeps a nice value for each thread; elsewhere this would slow the whole process.
    if sys.platform == "linux":
        os.nice(NICE_INCREMENT)


def create_low_priority_pool(thread_count: int, name: str) -> ThreadPoolExecutor:
    """Its threads yield their cores to the event loop, so a burst delays no light request."""
    return ThreadPoolExecutor(thread_count, name, initializer=lower_thread_priority)
