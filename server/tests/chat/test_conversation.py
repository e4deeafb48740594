"""The default coach, from the request to the stored reply."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from aglow.chat.models import ChatMessage
from aglow.coach.answering.default_coach import DefaultCoach
from aglow.core.clock import get_now
from tests.support.coach import SUMMARY
from tests.support.plans import get_day_tasks, insert_scan

SCAN_RESULT = {
    "analysis_version": 1,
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


def test_the_streak_comes_from_the_apps_summary(client, session, member, send_message):
    scan = insert_scan(session, member, **SCAN_RESULT)
    client.post(f"/scans/{scan.id}/plan", headers=member.headers)

    response = send_message(member, "what's my streak", summary=SUMMARY.model_dump(mode="json"))

    assert response.json()["text"].startswith("Your streak is 4 days")


def test_an_invalid_summary_does_not_block_a_message(member, send_message):
    response = send_message(member, "i want to die", summary={"streak": -1})

    assert response.json()["category"] == "self_harm"


def test_a_stored_score_has_a_text_without_it(session, member, send_message, list_messages):
    insert_scan(session, member, **SCAN_RESULT)
    send_message(member, "What's my lowest score?")

    reply = list_messages(member)["items"][0]

    assert reply["textWithoutScores"].startswith("(Scores hidden) It's the one that habits")


def test_a_stated_pregnancy_outlasts_the_history(create_member, send_message):
    member = create_member(
        is_pregnant=False, uses_prescription=False, premium_until=get_now() + timedelta(days=1)
    )
    send_message(member, "I'm pregnant")
    for _ in range(11):
        send_message(member)

    assert send_message(member, "How do I start retinol?").json()["text"].startswith("Skip retinol")


def test_a_stored_referral_expires(session, member, send_message):
    send_message(member, "i want to die")
    session.execute(update(ChatMessage).values(created_at=ChatMessage.created_at - timedelta(2)))
    session.commit()

    assert send_message(member, "thanks").json()["category"] == "answer"
