from datetime import timedelta

import pytest
from sqlalchemy import update

from aglow.core.clock import get_now
from aglow.plans.models import Plan
from tests.support.plans import create_tick, get_day_tasks, insert_scan

SCAN_RESULT = {
    "analysis_version": 1,
    "face_shape": "oval",
    "skin_clarity": 60,
    "jawline": 70,
    "symmetry": 80,
    "potential_score": 74,
    "change_thresholds": {"skinClarity": 4, "jawline": 4, "symmetry": 3, "potentialScore": 3},
}


@pytest.fixture
def get_context(send_message, coach):
    def get_context(member):
        send_message(member)
        return coach.contexts[-1]

    return get_context


@pytest.fixture
def plan(client, session, member):
    scan = insert_scan(session, member, **SCAN_RESULT)
    return client.post(f"/scans/{scan.id}/plan", headers=member.headers).json()


def shift_plan_dates(session, day_count):
    session.execute(
        update(Plan).values(
            start_date=Plan.start_date + day_count, end_date=Plan.end_date + day_count
        )
    )
    session.commit()


def test_new_member_has_no_scan_or_plan(get_context, member):
    context = get_context(member)

    assert context.latest_scan is None
    assert context.plan is None


def test_profile_is_passed(get_context, create_member):
    member = create_member(birth_year=get_now().year - 14, skin_type="dry", hide_scores=True)

    context = get_context(member)

    assert context.is_minor
    assert context.skin_type == "dry"
    assert context.hide_scores


def test_first_and_last_two_finished_scans_are_passed(get_context, session, member):
    for days_ago in (20, 9, 2):
        insert_scan(session, member, created_at=get_now() - timedelta(days_ago), **SCAN_RESULT)
    insert_scan(session, member, status="rejected")

    context = get_context(member)

    assert context.latest_scan.days_ago == 2
    assert context.previous_scan.days_ago == 9
    assert context.first_scan.days_ago == 20


def test_current_week_and_day_are_passed(get_context, session, member, plan):
    shift_plan_dates(session, -8)

    summary = get_context(member).plan

    assert summary.day == 9
    assert summary.weeks[summary.week_index - 1].focus == plan["weeks"][1]["focus"]
    assert [task.title for task in summary.tasks if task.day == 9] == [
        task["title"] for task in get_day_tasks(plan, 9)
    ]


def test_ticks_are_passed(client, get_context, member, plan):
    tick = create_tick(get_day_tasks(plan, 1)[0], get_now().isoformat())
    client.post("/tasks/sync", json={"ticks": [tick]}, headers=member.headers)

    assert [task.done for task in get_context(member).plan.tasks[:2]] == [True, False]


def test_days_count_on_after_the_plan(get_context, session, member, plan):
    shift_plan_dates(session, -30)

    assert get_context(member).plan.day == 31


def test_last_20_messages_are_passed_oldest_first(send_message, get_context, create_member):
    member = create_member(premium_until=get_now() + timedelta(days=1))
    for number in range(1, 12):
        send_message(member, f"Cleanser question {number}")

    history = get_context(member).history

    assert len(history) == 20
    assert history[0].text == "Cleanser question 2"
    assert history[-1].text == "Reply 11"
