from datetime import datetime, timedelta

from aglow.core.clock import get_now

MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(seconds=60)


def get_next_attempt_time(requested_at: datetime) -> datetime:
    """Return when to retry work. The delay is half the work's age, so it grows exponentially."""
    now = get_now()
    return now + min(max((now - requested_at) / 2, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
