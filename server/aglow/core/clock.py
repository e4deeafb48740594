"""The current time, and calendar dates in an IANA time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_today(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()


def get_local_midnight(day: date, time_zone: str) -> datetime:
    """Return the UTC instant at which `day` starts in `time_zone`."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)
