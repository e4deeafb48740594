from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.plans import create_tick, insert_scan


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", f"/scans/{uuid4()}/plan"),
        ("GET", "/plans"),
        ("POST", "/tasks/sync"),
        ("POST", "/exercise-logs/sync"),
        ("GET", "/exercise-logs"),
    ],
    ids=["build", "plans", "ticks", "log-sync", "logs"],
)
def test_route_requires_a_token(client, method, path):
    assert client.request(method, path).status_code == 401


def test_another_members_scan_is_not_found(request_plan, session, member, premium_member):
    assert request_plan(member, insert_scan(session, premium_member)).status_code == 404


def test_another_members_plans_are_not_listed(plan, list_plans, premium_member):
    assert list_plans(premium_member) == []


@pytest.mark.parametrize("status", ["pending", "analysing", "failed", "rejected"])
def test_unfinished_scan_is_refused(request_plan, session, member, status):
    response = request_plan(member, insert_scan(session, member, status=status))
    assert response.status_code == 409
    assert response.json()["code"] == "scan_not_done"


def test_new_plan_is_active_for_30_days(request_plan, member):
    response = request_plan(member)
    plan = response.json()
    assert response.status_code == 201
    assert plan["status"] == "active"
    assert plan["startDate"] == "2027-03-01"
    assert plan["endDate"] == "2027-03-30"


def test_plan_starts_on_the_members_local_date(request_plan, create_member):
    member = create_member(time_zone="Pacific/Kiritimati", day_start="00:00")
    assert request_plan(member).json()["startDate"] == "2027-03-02"


def test_tasks_are_ordered_by_day_and_slot(plan):
    slots = ["morning", "night", "anytime"]
    sort_keys = [(task["day"], slots.index(task["slot"])) for task in plan["tasks"]]
    assert sort_keys == sorted(sort_keys)


def test_member_without_a_profile_gets_a_plan(request_plan, create_member):
    member = create_member(birth_year=None, skin_type=None, goals=[])
    assert request_plan(member).status_code == 201


def test_listed_plan_equals_the_built_plan(plan, list_plans, member):
    assert list_plans(member) == [plan]


def test_repeated_request_returns_the_same_plan(request_plan, session, member):
    scan = insert_scan(session, member)
    assert request_plan(member, scan).json() == request_plan(member, scan).json()


def test_parallel_requests_build_one_plan(request_plan, list_plans, session, premium_member):
    scans = [insert_scan(session, premium_member) for _ in range(8)]
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda scan: request_plan(premium_member, scan), scans)
    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert len(list_plans(premium_member)) == 1


def test_free_member_cannot_build_a_second_plan(plan, request_plan, member):
    response = request_plan(member)
    assert response.status_code == 403
    assert response.json()["code"] == "premium_required"


def test_free_limit_outlasts_the_plan(plan, request_plan, member, move_clock):
    move_clock(member, "2027-06-01T12:00Z")
    assert request_plan(member).status_code == 403


def test_replacing_a_plan_needs_confirmation(request_plan, premium_member):
    request_plan(premium_member)
    response = request_plan(premium_member)
    assert response.status_code == 409
    assert response.json()["code"] == "plan_exists"


@pytest.mark.parametrize(
    ("replaced_at", "end_date"),
    [("2027-03-01T13:00Z", "2027-02-28"), ("2027-03-30T12:00Z", "2027-03-29")],
)
def test_replaced_plan_ends_the_day_before(
    request_plan, list_plans, premium_member, move_clock, replaced_at, end_date
):
    request_plan(premium_member)
    move_clock(premium_member, replaced_at)
    request_plan(premium_member, replaceActivePlan=True)
    _, old_plan = list_plans(premium_member)
    assert old_plan["status"] == "replaced"
    assert old_plan["endDate"] == end_date


@pytest.mark.parametrize(
    ("now", "status"), [("2027-03-31T03:59Z", "active"), ("2027-03-31T04:00Z", "completed")]
)
def test_plan_completes_after_day_30(plan, list_plans, member, move_clock, now, status):
    move_clock(member, now)
    assert list_plans(member)[0]["status"] == status


def test_completed_plan_stays_completed_after_a_new_plan_and_a_move_west(
    request_plan, list_plans, session, premium_member, move_clock
):
    request_plan(premium_member)
    move_clock(premium_member, "2027-03-31T05:00Z")
    request_plan(premium_member)
    premium_member.user.time_zone = "America/Los_Angeles"
    session.commit()
    assert [plan["status"] for plan in list_plans(premium_member)] == ["active", "completed"]


def test_plan_outlives_its_scan(request_plan, list_plans, session, member):
    scan = insert_scan(session, member)
    plan = request_plan(member, scan).json()
    session.delete(scan)
    session.commit()
    assert list_plans(member) == [plan | {"scanId": None}]


def test_pages_list_every_plan_newest_first(client, request_plan, list_plans, premium_member):
    ids = [request_plan(premium_member, replaceActivePlan=True).json()["id"] for _ in range(3)]
    first_page = client.get("/plans", headers=premium_member.headers).json()
    plans = first_page["items"] + list_plans(premium_member, cursor=first_page["nextCursor"])
    assert [plan["id"] for plan in plans] == ids[::-1]


def test_updated_after_omits_an_unchanged_plan(plan, list_plans, member):
    assert list_plans(member, updatedAfter=plan["updatedAt"]) == []


def test_updated_after_includes_a_replaced_plan(request_plan, list_plans, premium_member):
    plan = request_plan(premium_member).json()
    request_plan(premium_member, replaceActivePlan=True)
    assert len(list_plans(premium_member, updatedAfter=plan["updatedAt"])) == 2


def test_tick_advances_updated_at_when_the_server_clock_is_behind(
    plan, list_plans, sync_ticks, member, move_clock
):
    move_clock(member, "2027-03-01T11:00Z")
    sync_ticks(member, create_tick(plan["tasks"][0], "2027-03-01T11:00Z"))
    assert len(list_plans(member, updatedAfter=plan["updatedAt"])) == 1


@pytest.mark.parametrize(
    ("updated_after", "status_code"),
    [
        ("0001-01-01T00:00:00+23:59", 200),
        ("9999-12-31T23:59:59-23:59", 200),
        ("2027-03-01T12:00:00", 422),
    ],
)
def test_extreme_updated_after_is_handled(client, member, updated_after, status_code):
    response = client.get("/plans", params={"updatedAfter": updated_after}, headers=member.headers)
    assert response.status_code == status_code
