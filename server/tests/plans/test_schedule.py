from datetime import date, timedelta

import pytest

from aglow.plans.schedule import get_plan_day, get_week_index


@pytest.mark.parametrize(("elapsed_days", "day"), [(-1, 1), (0, 1), (1, 2), (29, 30), (30, 30)])
def test_plan_day_stays_within_1_and_30(elapsed_days, day):
    start_date = date(2027, 3, 1)
    assert get_plan_day(start_date, start_date + timedelta(days=elapsed_days)) == day


@pytest.mark.parametrize(
    ("day", "index"), [(1, 1), (7, 1), (8, 2), (14, 2), (15, 3), (21, 3), (22, 4), (30, 4)]
)
def test_week_boundaries(day, index):
    assert get_week_index(day) == index
