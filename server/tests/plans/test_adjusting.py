from uuid import UUID, uuid4, uuid5

import pytest

from tests.support.plans import create_tick, get_day_tasks

BASIC_STEP_IDS = {"cleanse", "moisturise", "protect", "yoga"}


def get_noon(day):
    return f"2027-03-{day:02}T12:00Z"


def create_change(change_type, day, **fields):
    dates = {"date": f"2027-03-{day:02}", "changedAt": get_noon(day)}
    return {"id": str(uuid4()), "type": change_type} | dates | fields


def list_step_days(plan, step_id, slot="night"):
    return [t["day"] for t in plan["tasks"] if t["stepId"] == step_id and t["slot"] == slot]


def find_task(plan, day, step_id):
    return next(task for task in get_day_tasks(plan, day) if task["stepId"] == step_id)


@pytest.fixture
def member(client, create_member):
    return create_member(concern="lines", is_pregnant=False, uses_prescription=False)


@pytest.fixture
def sync_changes(client, member):
    def sync_changes(*changes):
        body = {"changes": changes}
        response = client.post("/plan-changes/sync", json=body, headers=member.headers)
        return response.raise_for_status().json()["plan"]

    return sync_changes


@pytest.fixture
def update_profile(client, member, list_plans):
    def update_profile(**fields):
        client.patch("/me", json=fields, headers=member.headers).raise_for_status()
        return list_plans(member)[0]

    return update_profile


@pytest.fixture
def retinol_plan(plan, member, move_clock, sync_changes):
    """Day 10, the first night of retinol."""
    move_clock(member, get_noon(10))
    return sync_changes(create_change("answer_patch_test", 10, stepId="retinol", isCalm=True))


def test_route_requires_a_token(client):
    assert client.post("/plan-changes/sync", json={"changes": []}).status_code == 401


def test_change_does_not_reach_another_members_plan(
    plan, sync_changes, request_plan, list_plans, premium_member
):
    other_plan = request_plan(premium_member).json()
    sync_changes(create_change("remove_step", 1, slot="night", stepId="cleanse"))
    assert list_plans(premium_member) == [other_plan]


def test_pregnancy_removes_retinol_from_today(retinol_plan, update_profile):
    plan = update_profile(isPregnant=True)
    assert [day for day in list_step_days(plan, "retinol") if day >= 10] == []


def test_pregnancy_after_day_30_removes_retinol_from_the_checklist(
    retinol_plan, member, move_clock, list_plans, update_profile
):
    move_clock(member, "2027-04-09T12:00Z")
    assert "retinol" in [step["stepId"] for step in list_plans(member)[0]["checklist"]]
    plan = update_profile(isPregnant=True)
    assert "retinol" not in [step["stepId"] for step in plan["checklist"]]


def test_adjustment_leaves_past_days_and_weeks(retinol_plan, update_profile):
    plan = update_profile(concern="spots")
    for day in range(1, 10):
        assert get_day_tasks(plan, day) == get_day_tasks(retinol_plan, day)
    assert plan["weeks"][0] == retinol_plan["weeks"][0]


def test_adjustment_leaves_a_finished_day(retinol_plan, member, sync_ticks, update_profile):
    tasks = get_day_tasks(retinol_plan, 10)
    sync_ticks(member, *(create_tick(task, get_noon(10)) for task in tasks))
    plan = update_profile(concern="shaving")
    assert [task["done"] for task in get_day_tasks(plan, 10)] == [True] * len(tasks)


def test_ticked_step_that_is_no_longer_planned_keeps_the_routine_within_five(
    retinol_plan, member, sync_ticks, update_profile
):
    sync_ticks(member, create_tick(find_task(retinol_plan, 10, "cover-edges"), get_noon(10)))
    tasks = get_day_tasks(update_profile(concern="shaving"), 10)
    assert sum(task["slot"] == "morning" for task in tasks) == 5


def test_tick_queued_before_an_adjustment_is_kept(
    retinol_plan, member, sync_ticks, update_profile, list_plans
):
    tick = create_tick(find_task(retinol_plan, 10, "retinol"), get_noon(10))
    update_profile(isPregnant=True)
    sync_ticks(member, tick)
    assert find_task(list_plans(member)[0], 10, "retinol")["done"]


def test_adjustment_reaches_a_phone_that_asks_for_updates(plan, client, member, list_plans):
    client.patch("/me", json={"concern": "spots"}, headers=member.headers)
    [updated] = list_plans(member, updatedAfter=plan["updatedAt"])
    assert updated["title"] == "Calm spots"


def test_new_product_joins_the_routine(plan, client, member, list_plans):
    fields = {"name": "My wash", "type": "cleanser", "label": "", "slots": ["morning", "night"]}
    ids = {"changeId": str(uuid4()), "productId": str(uuid4())}
    body = {"changes": [ids | {"changedAt": get_noon(1), "fields": fields}]}
    client.post("/products/sync", json=body, headers=member.headers).raise_for_status()
    assert find_task(list_plans(member)[0], 1, "cleanse")["title"] == "My wash"


def test_new_day_extends_an_unticked_patch_test(plan, member, move_clock, list_plans):
    move_clock(member, get_noon(10))
    assert list_step_days(list_plans(member)[0], "retinol")[-1] == 16


def test_swap_keeps_the_task_id(plan, sync_changes):
    change = create_change("swap_step", 1, slot="morning", stepId="cleanse", habitId="water-rinse")
    task = find_task(sync_changes(change), 1, "cleanse")
    assert task["title"] == "Lukewarm rinse"
    assert task["id"] == find_task(plan, 1, "cleanse")["id"]


def test_exercise_swap_applies_to_every_remaining_day(plan, sync_changes):
    change = create_change(
        "swap_exercise", 1, exerciseId="cheek-lift", replacementId="jawline-sweep"
    )
    assert "cheek-lift" not in {task["exerciseId"] for task in sync_changes(change)["tasks"]}


def test_removed_step_can_be_added_again(plan, sync_changes):
    step = {"slot": "night", "stepId": "cleanse"}
    sync_changes(create_change("remove_step", 1, **step))
    restored = sync_changes(create_change("add_step", 1, **step, habitId="gentle-cleanser"))
    assert restored["tasks"] == plan["tasks"]


def test_replay_does_not_undo_a_later_change(plan, sync_changes):
    first = create_change("set_budget", 1, canBuy=False) | {"changedAt": "2030-01-01T00:00Z"}
    sync_changes(first)
    sync_changes(create_change("set_budget", 1, canBuy=True) | {"changedAt": "2027-03-01T12:01Z"})
    assert sync_changes(first)["canBuy"]


def test_change_synced_late_applies_from_its_own_day(plan, member, move_clock, sync_changes):
    move_clock(member, get_noon(6))
    adjusted = sync_changes(create_change("remove_step", 4, slot="night", stepId="cleanse"))
    assert list_step_days(adjusted, "cleanse") == [1, 2, 3]


def test_step_added_and_ticked_offline_is_stored(
    plan, member, move_clock, sync_changes, sync_ticks
):
    change = create_change("add_custom_step", 4, slot="night", title="Floss")
    task = {"id": str(uuid5(UUID(plan["id"]), f"4/night/{change['id']}"))}
    move_clock(member, get_noon(9))
    sync_changes(change)
    [result] = sync_ticks(member, create_tick(task, get_noon(4)))
    assert result["status"] == "applied"


def test_light_day_taken_offline_is_stored_as_seen(plan, member, move_clock, sync_changes):
    move_clock(member, get_noon(9))
    adjusted = sync_changes(create_change("take_light_day", 5))
    assert {task["stepId"] for task in get_day_tasks(adjusted, 5)} == BASIC_STEP_IDS
    assert get_day_tasks(adjusted, 6) == get_day_tasks(plan, 6)


def test_stinging_reported_offline_covers_past_and_remaining_days(
    plan, member, move_clock, sync_changes
):
    move_clock(member, get_noon(6))
    adjusted = sync_changes(create_change("record_check_in", 5, feeling="stinging"))
    tasks = [task for task in adjusted["tasks"] if task["day"] in (5, 6, 7)]
    assert {task["stepId"] for task in tasks} == BASIC_STEP_IDS


def test_changes_carry_into_the_next_plan(
    plan, member, session, sync_changes, request_plan, move_clock
):
    sync_changes(create_change("add_custom_step", 1, slot="night", title="Floss"))
    move_clock(member, get_noon(31))
    member.user.premium_until = "2030-01-01T00:00Z"
    session.commit()
    assert "Floss" in [task["title"] for task in get_day_tasks(request_plan(member).json(), 1)]


def test_change_without_a_plan_applies_to_the_first(member, sync_changes, request_plan):
    assert sync_changes(create_change("set_budget", 1, canBuy=False)) is None
    assert request_plan(member).json()["needs"] == []
