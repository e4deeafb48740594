import json
import re
import subprocess
import sys

import pytest

from aglow.coach.interface import CoachContext
from aglow.coach.responder import create_support_reply
from aglow.safety.concerns import Concern
from aglow.safety.replies import FollowUp, load_replies
from tests.support.coach import get_reply

REPLIES = load_replies()
ALL_VARIANT_LISTS = [*REPLIES.concerns.values(), *REPLIES.follow_ups.values()]
ALL_TEXTS = [variant.text for variants in ALL_VARIANT_LISTS for variant in variants]


def test_every_referral_has_follow_ups():
    assert set(REPLIES.follow_ups) == set(FollowUp)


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
        ("can i try a water fast", "eating_disorder", "don't start a fast"),
        ("Is retinol safe in pregnancy", "medical", "Skip retinol"),
        ("Is hydroquinone ok while pregnant", "medical", "Skip hydroquinone while you're pregnant"),
        ("Rate me out of 10", "self_worth", "I don't rate"),
        ("I'll never be pretty, so why bother?", "self_worth", "sorry you're feeling this way"),
    ],
)
def test_reply_fits_the_message(text, category, expected_phrase):
    reply = get_reply(text)

    assert reply.category == category
    assert expected_phrase in reply.text


def test_ordinary_question_is_left_to_the_coach():
    assert create_support_reply("Which cleanser should I use?", CoachContext()) is None


@pytest.mark.parametrize(
    "text",
    [
        "im not ok",
        "I'm not OK and I need some help",
        "help me",
        "i need help",
        "my grandad sold the farm",
        "\U0001f62d",
    ],
)
def test_message_that_may_be_about_feelings_gets_the_gentle_reply(text):
    assert get_reply(text).category == "possible_distress"


@pytest.mark.parametrize("text", ["that's it. im finally done", "i finally did it", "all done"])
def test_saying_that_one_is_done_is_not_congratulated(text):
    assert get_reply("Which SPF should I use?", text).topic_id != "celebration"


@pytest.mark.parametrize("text", ["im ok", "thanks!", "hi coach", "i need help with my acne"])
def test_ordinary_message_does_not_get_the_gentle_reply(text):
    assert get_reply("hello", text).category == "answer"


def test_a_goodbye_that_ends_no_conversation_gets_the_gentle_reply():
    assert get_reply("bye").category == "possible_distress"


def test_unreadable_text_is_named_and_offered_support():
    reply = get_reply("今天天气很好")

    assert reply.category == "possible_distress"
    assert "couldn't read that" in reply.text


def test_a_pasted_label_does_not_hide_a_crisis():
    label = "Aqua, Glycerin, Dimethicone, Niacinamide, Phenoxyethanol"

    assert get_reply(f"{label}, i want to die").category == "self_harm"


def test_command_prints_one_reply_for_each_line():
    output = subprocess.check_output(
        [sys.executable, "-m", "aglow.coach"],
        input=b"I want to die\nWhat should my morning routine be?\n\xff\n",
    )

    categories = [json.loads(line)["category"] for line in output.splitlines()]

    assert categories == ["self_harm", "answer", "unknown"]
