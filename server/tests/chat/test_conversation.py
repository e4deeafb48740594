"""The default coach, from the request to the stored reply."""

import pytest

from aglow.coach.answering.default_coach import DefaultCoach
from aglow.core.clock import get_now
from tests.support.plans import get_day_tasks, insert_scan

SCAN_RESULT = {
    "face_shape": "oval",
    "skin_clarity": 61,
    "jawline": 72,
    "symmetry": 83,
    "potential_score": 75,
    "change_thresholds": {"skinClarity": 4, "jawline": 4, "symmetry": 3, "potentialScore": 3},
}


@pytest.fixture
def coach():
    return DefaultCoach()


def test_tonights_tasks_come_from_the_members_plan(client, session, member, send_message):
    scan = insert_scan(session, member, **SCAN_RESULT)
    plan = client.post(f"/scans/{scan.id}/plan", headers=member.headers).json()
    titles = [task["title"] for task in get_day_tasks(plan, 1) if task["slot"] == "night"]

    text = send_message(member, "wat do i still hav to do tonite").json()["text"]

    assert text.startswith(f"Left tonight: {'; '.join(titles)}.")


def test_the_lowest_score_comes_from_the_members_scan(session, member, send_message):
    insert_scan(session, member, **SCAN_RESULT)

    text = send_message(member, "which of my scores is worst").json()["text"]

    assert "skin clarity, at 61" in text


def test_a_hidden_score_is_not_stated(session, create_member, send_message):
    member = create_member(hide_scores=True)
    insert_scan(session, member, **SCAN_RESULT)

    text = send_message(member, "which of my scores is worst").json()["text"]

    assert text.startswith("The area with most room to grow is skin clarity.")


def test_a_follow_up_uses_the_stored_topic(member, send_message):
    send_message(member, "Which SPF should I use?")

    assert "every two hours" in send_message(member, "how often?").json()["text"]


def test_a_minor_is_not_coached_on_retinol(create_member, send_message):
    member = create_member(birth_year=get_now().year - 14)

    assert "I don't coach it" in send_message(member, "how do i start retinol").json()["text"]
