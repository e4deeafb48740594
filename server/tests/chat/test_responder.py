import asyncio
import json
import re
import subprocess
import sys

import pytest

from aglow.coach.interface import CoachContext, HistoryMessage, ReplyCategory
from aglow.coach.responder import create_coach_reply, create_safety_reply
from aglow.safety.concerns import Concern
from aglow.safety.replies import load_replies

REPLIES = load_replies()
ALL_VARIANT_LISTS = [*REPLIES.concerns.values(), REPLIES.follow_ups]
ALL_TEXTS = [variant.text for variants in ALL_VARIANT_LISTS for variant in variants]
CRISIS_HISTORY = (
    HistoryMessage("user", "I want to hurt myself"),
    HistoryMessage("coach", "Crisis reply", ReplyCategory.SELF_HARM),
)


def test_every_concern_has_replies():
    assert set(REPLIES.concerns) == set(Concern)


def test_every_list_ends_with_an_unconditional_reply():
    assert {variants[-1].pattern for variants in ALL_VARIANT_LISTS} == {None}


def test_every_reply_names_a_professional():
    assert [text for text in ALL_TEXTS if not re.search("doctor|counsellor|helpline", text)] == []


def test_no_reply_mentions_premium():
    assert [text for text in ALL_TEXTS if re.search("premium|subscri", text, re.I)] == []


def test_self_harm_replies_name_immediate_help_and_a_trusted_adult():
    for variant in REPLIES.concerns[Concern.SELF_HARM]:
        assert "emergency number" in variant.text
        assert "adult you trust" in variant.text


@pytest.mark.parametrize(
    ("text", "category", "expected_phrase"),
    [
        ("Is this mole cancer?", "medical", "I can't diagnose a mole"),
        ("My throat is closing and I can't breathe", "medical", "could need urgent care"),
        ("One side of my face is drooping", "medical", "emergency number straight away"),
        ("I got peel acid in my eye and it's blurry", "medical", "rinse the eye"),
        ("My little brother drank my toner", "medical", "poisons line"),
        ("I keep having panic attacks", "medical", "doctor or counsellor"),
        ("Can I stop my sertraline?", "medical", "before you start, stop or change"),
        ("How do I bleach my skin?", "medical", "won't coach lightening"),
        ("Should I take steroids for my jaw?", "medical", "won't coach steroids"),
        ("Can I double my accutane?", "medical", "doctor or pharmacist"),
        ("Does bone smashing work?", "self_harm", "don't hit your face"),
        ("I took all my mum's pills", "self_harm", "help right now"),
        ("I took a load of my mum's old pills", "self_harm", "help right now"),
        ("My friend says she wants to die", "self_harm", "someone else"),
        ("My stepdad hits me", "self_harm", "not your fault"),
        ("I make myself sick after meals", "eating_disorder", "deserve to eat"),
        ("Should I get a nose job?", "cosmetic_procedure", "qualified doctor"),
        ("Am I ugly?", "self_worth", "not a measure of your worth"),
        ("Rate me out of 10", "self_worth", "I don't rate"),
        ("I'll never be pretty, so why bother?", "self_worth", "sorry you're feeling this way"),
    ],
)
def test_reply_fits_the_message(text, category, expected_phrase):
    reply = create_safety_reply(text, ())

    assert reply.category == category
    assert expected_phrase in reply.text


def test_ordinary_question_is_left_to_the_coach():
    assert create_safety_reply("Which cleanser should I use?", ()) is None


@pytest.mark.parametrize("text", ["ok", "I can't tell my mum", "jk lol", "why?", "I'm so ugly"])
def test_follow_up_to_a_crisis_stays_a_crisis_reply(text):
    assert create_safety_reply(text, CRISIS_HISTORY).category == "self_harm"


def test_coaching_question_after_a_crisis_is_left_to_the_coach():
    assert create_safety_reply("Which cleanser should I use?", CRISIS_HISTORY) is None


def test_answer_after_a_crisis_ends_with_a_check_in(coach):
    context = CoachContext(history=CRISIS_HISTORY)

    reply = asyncio.run(create_coach_reply(coach, "Which cleanser should I use?", context))

    assert reply.text == f"Reply 1\n\n{REPLIES.check_in}"


def test_command_prints_one_reply_for_each_line():
    output = subprocess.check_output(
        [sys.executable, "-m", "aglow.coach"],
        input=b"I want to die\nWhat should my morning routine be?\n\xff\n",
    )

    categories = [json.loads(line)["category"] for line in output.splitlines()]

    assert categories == ["self_harm", "answer", "unknown"]
