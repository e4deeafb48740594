"""Thread pools for blocking work in the API."""

import asyncio
import os
import sys
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

NICE_INCREMENT = 10

ResultT = TypeVar("ResultT")


def lower_thread_priority() -> None:
    # Only Linux keeps a nice value for each thread; elsewhere this would slow the whole process.
    if sys.platform == "linux":
        os.nice(NICE_INCREMENT)


def create_low_priority_pool(thread_count: int, name: str) -> ThreadPoolExecutor:
    """Its threads yield their cores to the event loop, so a burst delays no light request."""
    return ThreadPoolExecutor(thread_count, name, initializer=lower_thread_priority)


class BoundedThreadPool:
    """For calls to a service that can hang. It refuses a call instead of queueing it."""

    def __init__(self, thread_count: int, name: str) -> None:
        self._name = name
        self._executor = ThreadPoolExecutor(thread_count, name)
        self._semaphore = threading.Semaphore(thread_count)

    async def run(self, function: Callable[..., ResultT], *arguments: object) -> ResultT:
        """Raises OSError while every thread is busy."""
        if not self._semaphore.acquire(blocking=False):
            raise OSError(f"every {self._name} thread is busy")
        future = self._executor.submit(function, *arguments)
        future.add_done_callback(lambda _: self._semaphore.release())
        return await asyncio.wrap_future(future)
