"""The calendar of a plan: its days and weeks. Pure functions of dates."""

from datetime import date, timedelta

PLAN_DAY_COUNT = 30
# Maps a week index to its plan days.
WEEK_DAYS = {1: range(1, 8), 2: range(8, 15), 3: range(15, 22), 4: range(22, 31)}


def get_unclamped_day(start_date: date, today: date) -> int:
    return (today - start_date).days + 1


def get_plan_day(start_date: date, today: date) -> int:
    """Return the plan day of `today`, clamped to 1..30."""
    return min(max(get_unclamped_day(start_date, today), 1), PLAN_DAY_COUNT)


def get_week_index(day: int) -> int:
    return next(index for index, days in WEEK_DAYS.items() if day in days)


def get_day_date(start_date: date, day: int) -> date:
    return start_date + timedelta(days=day - 1)
