"""The worker's main process: it schedules the periodic jobs and keeps a consumer on each queue.

A consumer whose Redis connection goes silent waits for ever without an error. Each therefore gets
heartbeat jobs on a queue of its own, and is restarted if it starts no job for too long.
"""

import multiprocessing
import signal
import threading
import time
from collections.abc import Mapping
from ctypes import c_double
from uuid import uuid4

import structlog
from redis.exceptions import RedisError

from aglow.core.jobs import Job, JobQueue, QueueName, get_heartbeat_key, get_queue_name
from aglow.core.redis_clients import create_sync_redis
from aglow.runtime.consumer import (
    STARTUP_TIMEOUT_SECONDS,
    WorkerOptions,
    confirm_heartbeat,
    run_consumer,
)

logger = structlog.get_logger()

TICK_SECONDS = 1
HEARTBEATS_PER_STALL_TIMEOUT = 12
SHUTDOWN_TIMEOUT_SECONDS = 25


class ConsumerProcess:
    def __init__(self, options: WorkerOptions, queue_name: QueueName) -> None:
        self.queue_name = queue_name
        self.heartbeat_queue_name = f"heartbeat.{uuid4().hex}"
        self._options = options
        self._last_job_time = multiprocessing.RawValue(c_double, 0)
        self._stall_timeout_seconds = options.settings.worker_stall_timeout_seconds
        self._start()

    def has_started_job_recently(self) -> bool:
        job_time: float = self._last_job_time.value
        return job_time > max(self._start_time, time.monotonic() - self._stall_timeout_seconds)

    def is_stalled(self, broker_failure_time: float) -> bool:
        """Time in which Redis accepted no heartbeat does not count."""
        if self._last_job_time.value < self._start_time:
            progress_time, timeout_seconds = self._start_time, STARTUP_TIMEOUT_SECONDS
        else:
            progress_time, timeout_seconds = self._last_job_time.value, self._stall_timeout_seconds
        return time.monotonic() - max(progress_time, broker_failure_time) > timeout_seconds

    def restart(self, reason: str) -> None:
        logger.error("consumer_restarted", queue=self.queue_name, reason=reason)
        self.process.kill()
        self.process.join()
        self._start()

    def _start(self) -> None:
        self._start_time = time.monotonic()
        arguments = (self._options, self.queue_name, self.heartbeat_queue_name, self._last_job_time)
        self.process = multiprocessing.Process(target=run_consumer, args=arguments)
        self.process.start()
        logger.info("consumer_started", queue=self.queue_name, pid=self.process.pid)


class Supervisor:
    def __init__(self, options: WorkerOptions, periodic_jobs: Mapping[Job, float]) -> None:
        self._settings = options.settings
        self._periodic_jobs = periodic_jobs
        self._job_queue = JobQueue(options.settings)
        self._redis = create_sync_redis(options.settings.redis_url)
        self._due_times = dict.fromkeys([confirm_heartbeat, *periodic_jobs], 0.0)
        self._broker_failure_time = 0.0
        self._consumers = [ConsumerProcess(options, queue_name) for queue_name in QueueName]

    def run(self) -> None:
        """Run until SIGTERM or SIGINT, then let the consumers finish their running jobs."""
        stop_event = threading.Event()
        for signal_number in (signal.SIGTERM, signal.SIGINT):
            signal.signal(signal_number, lambda number, frame: stop_event.set())
        try:
            while not stop_event.is_set():
                if not (self._send_heartbeats() and self._publish_periodic_jobs()):
                    self._broker_failure_time = time.monotonic()
                self._restart_failed_consumers()
                self._report_health()
                time.sleep(TICK_SECONDS)
        finally:
            self._stop_consumers()

    def _send_heartbeats(self) -> bool:
        queue_names = [consumer.heartbeat_queue_name for consumer in self._consumers]
        interval = self._settings.worker_stall_timeout_seconds / HEARTBEATS_PER_STALL_TIMEOUT
        return self._publish_if_due(confirm_heartbeat, queue_names, interval, None)

    def _publish_periodic_jobs(self) -> bool:
        return all(
            # A message that has waited for a whole interval is replaced by the next.
            self._publish_if_due(job, [get_queue_name(job)], interval, interval)
            for job, interval in self._periodic_jobs.items()
        )

    def _publish_if_due(
        self, job: Job, queue_names: list[str], interval: float, expiry_seconds: float | None
    ) -> bool:
        """Return False if Redis refused a message; the job then stays due."""
        if time.monotonic() < self._due_times[job]:
            return True
        for queue_name in queue_names:
            if not self._job_queue.send_message(job, (), queue_name, expiry_seconds):
                return False
        self._due_times[job] = time.monotonic() + interval
        return True

    def _restart_failed_consumers(self) -> None:
        for consumer in self._consumers:
            if not consumer.process.is_alive():
                consumer.restart("exited")
            elif consumer.is_stalled(self._broker_failure_time):
                consumer.restart("stalled")

    def _report_health(self) -> None:
        if not all(consumer.has_started_job_recently() for consumer in self._consumers):
            return
        lifetime_milliseconds = round(self._settings.worker_stall_timeout_seconds * 1000 / 4)
        try:
            self._redis.set(get_heartbeat_key(self._settings), "", px=lifetime_milliseconds)
        except RedisError:
            logger.warning("broker_unavailable")

    def _stop_consumers(self) -> None:
        logger.info("worker_stopping")
        for consumer in self._consumers:
            consumer.process.terminate()
        deadline = time.monotonic() + SHUTDOWN_TIMEOUT_SECONDS
        for consumer in self._consumers:
            consumer.process.join(max(deadline - time.monotonic(), 0))
            consumer.process.kill()
