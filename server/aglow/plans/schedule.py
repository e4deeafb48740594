"""The calendar of a plan. A member's day runs from `day_start` (HH:MM) to the next one."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from aglow.core.clock import get_now

PLAN_DAY_COUNT = 30
# Maps a week index to its plan days.
WEEK_DAYS = {1: range(1, 8), 2: range(8, 15), 3: range(15, 22), 4: range(22, 31)}
# The night routine is due from this many hours after `day_start`. The app uses it too.
EVENING_START_HOUR = 12


def get_member_time(local_time: datetime, day_start: str) -> datetime:
    """Return the wall-clock time of `local_time`, moved so that `day_start` is midnight."""
    start = time.fromisoformat(day_start)
    return local_time.replace(tzinfo=None) - timedelta(hours=start.hour, minutes=start.minute)


def get_member_date(local_time: datetime, day_start: str) -> date:
    return get_member_time(local_time, day_start).date()


def get_member_today(time_zone: str, day_start: str) -> date:
    return get_member_date(get_now().astimezone(ZoneInfo(time_zone)), day_start)


def is_member_evening(time_zone: str, day_start: str) -> bool:
    member_time = get_member_time(get_now().astimezone(ZoneInfo(time_zone)), day_start)
    return member_time.hour >= EVENING_START_HOUR


def get_unclamped_day(start_date: date, today: date) -> int:
    return (today - start_date).days + 1


def get_day_date(start_date: date, day: int) -> date:
    return start_date + timedelta(days=day - 1)
