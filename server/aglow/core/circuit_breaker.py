import time

PROBE_INTERVAL_SECONDS = 3


class CircuitBreaker:
    """After a timeout, lets one call in PROBE_INTERVAL_SECONDS through, until one succeeds."""

    def __init__(self) -> None:
        self._next_probe_time: float | None = None

    def allow_call(self) -> bool:
        if self._next_probe_time is None:
            return True
        if time.monotonic() < self._next_probe_time:
            return False
        self.record_timeout()
        return True

    def record_timeout(self) -> None:
        self._next_probe_time = time.monotonic() + PROBE_INTERVAL_SECONDS

    def record_success(self) -> None:
        self._next_probe_time = None
