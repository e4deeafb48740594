"""Prometheus metrics, summed over the processes of one API or worker instance.

prometheus_client chooses between memory and shared files when it is imported. Only this module
imports it, and inside functions, so that `serve_metrics` can name the shared directory first.
"""

import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from prometheus_client import Histogram

BUCKET_SECONDS = (0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30)


@dataclass(frozen=True)
class Metrics:
    request_duration: "Histogram"
    job_duration: "Histogram"
    job_queue_time: "Histogram"


@cache
def get_metrics() -> Metrics:
    from prometheus_client import Histogram

    return Metrics(
        request_duration=Histogram(
            "aglow_request_duration_seconds",
            "Time from a request's headers to the end of its response",
            ["method", "route", "status"],
            buckets=BUCKET_SECONDS,
        ),
        job_duration=Histogram(
            "aglow_job_duration_seconds",
            "Time that a job ran for",
            ["name", "outcome"],
            buckets=BUCKET_SECONDS,
        ),
        job_queue_time=Histogram(
            "aglow_job_queue_seconds",
            "Time from a job's publication to its start",
            ["name"],
            buckets=BUCKET_SECONDS,
        ),
    )


@contextmanager
def serve_metrics(host: str, port: int) -> Iterator[None]:
    """Serve the metrics of this process and of the processes that it starts inside the block."""
    with tempfile.TemporaryDirectory(prefix="aglow-metrics-") as directory:
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        from prometheus_client import CollectorRegistry, start_http_server
        from prometheus_client.multiprocess import MultiProcessCollector

        registry = CollectorRegistry()
        MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
        server, _ = start_http_server(port, host, registry)
        try:
            yield
        finally:
            server.shutdown()
