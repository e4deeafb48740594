from uuid import uuid4

import pytest

from tests.support.plans import create_tick

DAY_31 = "2027-03-31"
MORNING = f"{DAY_31}T08:00:00Z"
NOON = f"{DAY_31}T12:00:00Z"
TASKS = [{"id": str(uuid4()), "slot": slot} for slot in ("morning", "night")]


def create_checklist_tick(task, changed_at, date=DAY_31, **fields):
    return create_tick(task, changed_at, **fields) | {
        "checklistDay": {"date": date, "tasks": TASKS}
    }


@pytest.fixture(autouse=True)
def _day_31(member, plan, move_clock):
    move_clock(member, NOON)


@pytest.fixture
def list_checklist(client):
    def list_checklist(member, **parameters):
        response = client.get("/checklist-tasks", params=parameters, headers=member.headers)
        return response.json()["items"]

    return list_checklist


def test_first_tick_stores_the_whole_day(sync_ticks, list_checklist, member):
    sync_ticks(member, create_checklist_tick(TASKS[0], MORNING))
    done_by_slot = {task["slot"]: task["done"] for task in list_checklist(member)}
    assert done_by_slot == {"morning": True, "night": False}


def test_older_change_is_superseded(sync_ticks, member):
    sync_ticks(member, create_checklist_tick(TASKS[0], NOON, done=False))
    [result] = sync_ticks(member, create_checklist_tick(TASKS[0], MORNING))
    assert result["status"] == "superseded"


def test_tick_synced_a_week_late_counts(sync_ticks, member, move_clock):
    move_clock(member, "2027-04-07T12:00Z")
    [result] = sync_ticks(member, create_checklist_tick(TASKS[0], MORNING))
    assert result["status"] == "applied"


def test_updated_after_lists_only_later_changes(sync_ticks, list_checklist, member):
    sync_ticks(member, create_checklist_tick(TASKS[0], MORNING))
    updated_at = list_checklist(member)[0]["updatedAt"]
    sync_ticks(member, create_checklist_tick(TASKS[1], NOON))
    assert [task["slot"] for task in list_checklist(member, updatedAfter=updated_at)] == ["night"]


@pytest.mark.parametrize("date", ["0001-01-01", "2027-03-30", "2027-04-01", "9999-12-31"])
def test_date_within_the_plan_or_not_tickable_stores_nothing(
    sync_ticks, list_checklist, member, date
):
    [result] = sync_ticks(member, create_checklist_tick(TASKS[0], NOON, date))
    assert result["status"] == "refused"
    assert list_checklist(member) == []


def test_member_without_a_plan_has_no_checklist(sync_ticks, create_member):
    [result] = sync_ticks(create_member(), create_checklist_tick(TASKS[0], NOON))
    assert result["status"] == "refused"


def test_another_member_sees_none_of_it(sync_ticks, list_checklist, member, create_member):
    sync_ticks(member, create_checklist_tick(TASKS[0], NOON))
    assert list_checklist(create_member()) == []
