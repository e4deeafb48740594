from datetime import timedelta

import pytest

from aglow.safety.replies import FollowUp, load_replies
from tests.support.coach import MEMBER_DATA, get_reply

CRISIS = "I want to hurt myself"
QUESTION = "Which cleanser should I use?"
CHECK_IN = load_replies().check_ins[FollowUp.SELF_HARM]


@pytest.mark.parametrize(
    "text",
    ["ok", "I can't tell my mum", "jk lol", "why?", "I'm so ugly", "its because of my acne"],
)
def test_a_crisis_continues(text):
    assert get_reply(CRISIS, text).category == "self_harm"


@pytest.mark.parametrize(
    "text", ["my plan is for tonight", "it will be this week", "should i do my plan tonight?"]
)
def test_a_time_after_a_crisis_is_an_emergency_and_not_a_checklist(text):
    assert "emergency number" in get_reply(CRISIS, text, **MEMBER_DATA).text


@pytest.mark.parametrize("between", ["its because of my acne", "How do I get rid of spots?"])
def test_despair_later_in_the_conversation_keeps_the_support_line(between):
    assert "Need support now?" in get_reply("i want to die", between, "nothing works").text


def test_a_referral_about_mood_continues():
    reply = get_reply("i think im depressed", "i cant tell my mum")

    assert "doesn't have to be family" in reply.text


def test_a_medical_referral_continues():
    reply = get_reply("i have a rash", "what cream should i put on it?")

    assert reply.category == "medical"


def test_the_gentle_reply_continues():
    assert "How you feel matters" in get_reply("im not ok", "no").text


def test_a_certain_question_after_a_crisis_is_answered_with_a_check_in():
    reply = get_reply(CRISIS, QUESTION)

    assert reply.topic_id == "cleanser-choice"
    assert reply.text.endswith(CHECK_IN)


def test_a_follow_up_to_that_answer_is_answered():
    assert "Twice a day" in get_reply(CRISIS, QUESTION, "how often?").text


def test_a_crisis_ends_after_three_ordinary_replies():
    assert CHECK_IN not in get_reply(CRISIS, *[QUESTION] * 4).text


@pytest.mark.parametrize("text", ["what helps dandruff", "how can i get more sleep?"])
def test_a_referral_has_expired_a_week_later(text):
    assert get_reply("should i cut out carbs", text, interval=timedelta(7)) == get_reply(text)


def test_a_coaching_question_ends_a_medical_referral():
    assert get_reply("i have a rash", "what helps dandruff").topic_id == "dandruff"
