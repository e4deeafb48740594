from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.plans import create_tick, get_day_tasks

NOW = "2027-03-01T12:00:00Z"
EARLIER = "2027-03-01T11:00:00Z"
FUTURE = "2099-01-01T00:00:00Z"


@pytest.fixture
def task(plan):
    return plan["tasks"][0]


def test_tick_is_applied(sync_ticks, member, task):
    tick = create_tick(task, EARLIER)
    assert sync_ticks(member, tick) == [
        {
            "changeId": tick["changeId"],
            "status": "applied",
            "reason": None,
            "task": {
                "id": task["id"],
                "done": True,
                "doneAt": EARLIER,
                "changedAt": EARLIER,
                "utcOffsetMinutes": 0,
            },
        }
    ]


def test_tick_is_stored_on_its_task_only(sync_ticks, list_plans, member, task):
    sync_ticks(member, create_tick(task, NOW))
    done_tasks = [item for item in list_plans(member)[0]["tasks"] if item["done"]]
    assert done_tasks == [
        task | {"done": True, "doneAt": NOW, "changedAt": NOW, "utcOffsetMinutes": 0}
    ]


def test_untick_clears_done_at(sync_ticks, list_plans, member, task):
    sync_ticks(member, create_tick(task, EARLIER))
    sync_ticks(member, create_tick(task, NOW, done=False))
    assert list_plans(member)[0]["tasks"][0] == task | {"changedAt": NOW, "utcOffsetMinutes": 0}


def test_tick_keeps_its_utc_offset(sync_ticks, member, task):
    [result] = sync_ticks(member, create_tick(task, "2027-03-01T07:00-03:30"))
    assert result["task"]["utcOffsetMinutes"] == -210


def test_night_worker_ticks_yesterday_until_their_day_starts(
    client, sync_ticks, member, task, move_clock
):
    client.patch("/me", json={"dayStart": "16:00"}, headers=member.headers)
    move_clock(member, "2027-03-03T15:59Z")
    assert sync_ticks(member, create_tick(task, "2027-03-03T15:59Z"))[0]["status"] == "applied"


def test_older_change_from_another_phone_is_superseded(sync_ticks, member, task):
    sync_ticks(member, create_tick(task, NOW, done=False))
    [result] = sync_ticks(member, create_tick(task, EARLIER))
    assert result["status"] == "superseded"
    assert result["task"]["done"] is False


def test_every_result_shows_the_state_after_the_batch(sync_ticks, member, task):
    results = sync_ticks(member, create_tick(task, NOW, done=False), create_tick(task, EARLIER))
    assert [result["task"]["done"] for result in results] == [False, False]


def test_replay_is_a_duplicate(sync_ticks, member, task):
    tick = create_tick(task, NOW)
    sync_ticks(member, tick)
    assert sync_ticks(member, tick)[0]["status"] == "duplicate"


def test_repeat_within_a_batch_is_a_duplicate(sync_ticks, member, task):
    tick = create_tick(task, NOW)
    results = sync_ticks(member, tick, tick)
    assert [result["status"] for result in results] == ["applied", "duplicate"]


def test_change_ids_are_scoped_to_the_member(
    sync_ticks, request_plan, member, premium_member, task
):
    tick = create_tick(task, NOW)
    sync_ticks(member, tick)
    other_task = request_plan(premium_member).json()["tasks"][0]
    [result] = sync_ticks(premium_member, tick | {"taskId": other_task["id"]})
    assert result["status"] == "applied"


@pytest.mark.parametrize("changed_at", [FUTURE, "9999-12-31T23:59:59-08:00"])
def test_future_time_is_clamped(sync_ticks, member, task, changed_at):
    assert sync_ticks(member, create_tick(task, changed_at))[0]["task"]["changedAt"] == NOW


def test_future_time_does_not_unlock_a_future_day(sync_ticks, member, plan):
    tick = create_tick(get_day_tasks(plan, 5)[0], "2027-03-05T12:00Z")
    assert sync_ticks(member, tick)[0]["reason"] == "wrong_day"


def test_clamped_replay_keeps_a_later_untick(sync_ticks, member, task, move_clock):
    clamped_tick = create_tick(task, FUTURE)
    sync_ticks(member, clamped_tick)
    move_clock(member, "2027-03-01T14:00Z")
    sync_ticks(member, create_tick(task, "2027-03-01T13:00Z", done=False))
    assert sync_ticks(member, clamped_tick)[0]["task"]["done"] is False


def test_clamped_ticks_keep_their_order(sync_ticks, member, task):
    untick = create_tick(task, "2099-01-02T00:00Z", done=False)
    assert sync_ticks(member, untick, create_tick(task, FUTURE))[0]["task"]["done"] is False


def test_another_members_task_is_unknown(sync_ticks, premium_member, task):
    [result] = sync_ticks(premium_member, create_tick(task, NOW))
    assert result["reason"] == "unknown_task"
    assert result["task"] is None


def test_refused_tick_does_not_block_the_rest(sync_ticks, member, plan, task):
    last_task = plan["tasks"][-1]
    results = sync_ticks(member, create_tick(last_task, NOW), create_tick(task, EARLIER))
    assert [result["status"] for result in results] == ["refused", "applied"]


@pytest.mark.parametrize(
    ("day", "changed_at", "status"),
    [
        pytest.param(5, "2027-03-05T09:00Z", "applied", id="today"),
        pytest.param(4, "2027-03-05T23:59Z", "applied", id="yesterday"),
        pytest.param(3, "2027-03-05T03:59Z", "applied", id="yesterday-before-day-start"),
        pytest.param(3, "2027-03-05T04:00Z", "refused", id="two-days-ago"),
        pytest.param(6, "2027-03-05T23:59Z", "refused", id="tomorrow"),
        pytest.param(6, "2027-03-06T00:30+14:00", "applied", id="local-date-after-utc"),
        pytest.param(4, "2027-03-05T23:30-11:00", "applied", id="local-date-before-utc"),
        pytest.param(1, "2027-02-28T23:30-11:00", "applied", id="west-of-start-date"),
        pytest.param(1, "0001-01-01T00:00+23:59", "refused", id="long-before-start-date"),
        pytest.param(30, "2027-03-31T09:00Z", "applied", id="day-30-on-day-31"),
        pytest.param(29, "2027-03-31T09:00Z", "refused", id="day-29-on-day-31"),
        pytest.param(30, "2027-04-01T09:00Z", "refused", id="day-30-on-day-32"),
    ],
)
def test_late_tick_is_judged_by_its_own_local_date(
    sync_ticks, member, plan, move_clock, day, changed_at, status
):
    move_clock(member, "2027-04-10T12:00Z")
    tick = create_tick(get_day_tasks(plan, day)[0], changed_at)
    assert sync_ticks(member, tick)[0]["status"] == status


@pytest.mark.parametrize(
    ("day", "changed_at", "reason"),
    [
        pytest.param(5, "2027-03-05T11:00Z", None, id="before-the-replacement"),
        pytest.param(4, "2027-03-05T13:00Z", None, id="last-day-in-force"),
        pytest.param(5, "2027-03-05T13:00Z", None, id="date-of-the-replacement"),
        pytest.param(6, "2027-03-06T13:00Z", "plan_replaced", id="after-the-replacement"),
    ],
)
def test_tick_on_a_replaced_plan(
    sync_ticks, request_plan, premium_member, move_clock, day, changed_at, reason
):
    old_plan = request_plan(premium_member).json()
    move_clock(premium_member, "2027-03-05T12:00Z")
    request_plan(premium_member, replaceActivePlan=True)
    move_clock(premium_member, "2027-03-12T12:00Z")
    tick = create_tick(get_day_tasks(old_plan, day)[0], changed_at)
    assert sync_ticks(premium_member, tick)[0]["reason"] == reason


def test_query_count_does_not_depend_on_batch_size(
    sync_ticks, member, plan, move_clock, statements
):
    move_clock(member, "2027-04-01T12:00Z")
    ticks = [create_tick(task, f"2027-03-{task['day']:02}T12:00Z") for task in plan["tasks"]]
    statements.clear()
    sync_ticks(member, ticks[0])
    single_tick_query_count = len(statements)
    statements.clear()
    results = sync_ticks(member, *ticks[1:])
    assert {result["status"] for result in results} == {"applied"}
    assert len(statements) == single_tick_query_count


def test_empty_batch_has_no_results(sync_ticks, member):
    assert sync_ticks(member) == []


def test_batch_over_500_is_refused(client, member, task):
    body = {"ticks": [create_tick(task, NOW)] * 501}
    response = client.post("/tasks/sync", json=body, headers=member.headers)
    assert response.json()["fieldErrors"] == {"ticks": "too_long"}


def test_time_without_an_offset_is_refused(client, member, task):
    body = {"ticks": [create_tick(task, "2027-03-01T12:00:00")]}
    assert client.post("/tasks/sync", json=body, headers=member.headers).status_code == 422


def test_30_days_count_across_a_daylight_saving_change_and_the_date_line(
    sync_ticks, list_plans, member, plan, move_clock
):
    # Los Angeles changes its clocks on 14 March. The flight to Auckland skips 21 March.
    for day in [*range(1, 21), *range(22, 31)]:
        time_zone = ZoneInfo("America/Los_Angeles" if day <= 20 else "Pacific/Auckland")
        changed_at = datetime(2027, 3, day, 23, 30, tzinfo=time_zone).isoformat()
        tasks = get_day_tasks(plan, day) + (get_day_tasks(plan, 21) if day == 22 else [])
        move_clock(member, changed_at)
        sync_ticks(member, *(create_tick(task, changed_at) for task in tasks))
    assert all(task["done"] for task in list_plans(member)[0]["tasks"])
