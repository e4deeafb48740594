"""The current time, and calendar dates in an IANA time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

# An earlier change time comes from a phone whose clock was reset.
EARLIEST_CHANGE = datetime(2020, 1, 1, tzinfo=UTC)


def get_now() -> datetime:
    return datetime.now(UTC)


def clamp_change_time(changed_at: datetime) -> datetime:
    """Return a phone's `changed_at` in UTC, limited to the range from EARLIEST_CHANGE to now."""
    return min(max(changed_at, EARLIEST_CHANGE), get_now()).astimezone(UTC)


def get_local_today(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()


def get_local_midnight(day: date, time_zone: str) -> datetime:
    """Return the UTC instant at which `day` starts in `time_zone`."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)
