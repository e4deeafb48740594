import pytest

from aglow.coach.interface import ReplyAction, StatedFact
from aglow.coach.stated_facts import find_stated_facts
from tests.support.coach import ADULT, get_reply

RETINOL_QUESTION = "How do I start retinol?"


@pytest.mark.parametrize(
    ("text", "expected_fact"),
    [
        ("im 14", StatedFact.MINOR),
        ("16f, oily skin", StatedFact.MINOR),
        ("as a 15 year old what do i need", StatedFact.MINOR),
        ("I'm 20 weeks pregnant", StatedFact.PREGNANT),
        ("we're trying for a baby", StatedFact.PREGNANT),
        ("my wife noticed that i'm pregnant", StatedFact.PREGNANT),
        ("I'm not pregnant", StatedFact.NOT_PREGNANT),
        ("im on accutane", StatedFact.PRESCRIPTION),
        ("my doctor prescribed a gel", StatedFact.PRESCRIPTION),
        ("I don't use any prescription", StatedFact.NO_PRESCRIPTION),
    ],
)
def test_a_fact_is_found(text, expected_fact):
    assert find_stated_facts(text, ()) == {expected_fact}


@pytest.mark.parametrize(
    "text",
    ["I'm 14 days in", "my 14 year old", "my sister is pregnant", "I have prescription glasses"],
)
def test_other_text_states_no_fact(text):
    assert find_stated_facts(text, ()) == set()


@pytest.mark.parametrize("statement", ["im 14", "I'm pregnant", "I'm using a prescription cream"])
def test_a_fact_holds_for_later_replies(statement):
    reply = get_reply(statement, "Which SPF should I use?", RETINOL_QUESTION, **ADULT)

    assert "pea-sized" not in reply.text


def test_a_bare_fact_is_acknowledged():
    assert "keep that in mind" in get_reply("im 14").text


def test_an_age_holds_for_its_own_message():
    assert "pea-sized" not in get_reply(f"I'm 14. {RETINOL_QUESTION}", **ADULT).text


def test_a_stated_fact_can_be_withdrawn():
    reply = get_reply("I'm pregnant", "I'm not pregnant", RETINOL_QUESTION, **ADULT)

    assert "pea-sized" in reply.text


def test_a_stated_age_does_not_override_a_minors_profile():
    assert "pea-sized" not in get_reply("I'm 25", RETINOL_QUESTION, is_minor=True).text


def test_a_stated_pregnancy_offers_to_update_the_plan():
    assert get_reply("I'm pregnant", **ADULT).actions == (ReplyAction.UPDATE_PLAN,)


def test_a_pregnancy_that_the_profile_has_offers_no_update():
    assert get_reply("I'm pregnant", is_minor=False, is_pregnant=True).actions == ()
