import pytest


@pytest.mark.parametrize(
    ("day_start", "now", "start_date", "started_in_evening"),
    [
        pytest.param("04:00", "2027-03-05T04:00Z", "2027-03-05", False, id="day-start"),
        pytest.param("04:00", "2027-03-05T21:00Z", "2027-03-05", True, id="evening"),
        pytest.param("04:00", "2027-03-06T01:25Z", "2027-03-05", True, id="after-midnight"),
        pytest.param("16:00", "2027-03-05T21:00Z", "2027-03-05", False, id="before-a-night-shift"),
        pytest.param("16:00", "2027-03-06T08:30Z", "2027-03-05", True, id="after-a-night-shift"),
    ],
)
def test_plan_starts_on_the_members_day(
    client, request_plan, member, move_clock, day_start, now, start_date, started_in_evening
):
    client.patch("/me", json={"dayStart": day_start}, headers=member.headers)
    move_clock(member, now)
    plan = request_plan(member).json()
    assert plan["startDate"] == start_date
    assert plan["startedInEvening"] is started_in_evening
