import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from aglow.coach.interface import ReplyCategory
from tests.support.coach import MEMBER_DATA, get_reply


def test_a_reworded_question_finds_its_topic():
    assert get_reply("My nose has loads of blackheads, any ideas?").topic_id == "blackheads"


def test_typos_are_corrected():
    assert get_reply("how oftn shoud i reaply sunscren").topic_id == "sunscreen-reapply"


def test_slang_is_expanded():
    assert get_reply("how do u get rid of zits pls").topic_id == "spots-care"


@pytest.mark.parametrize(
    "text",
    [
        "DOES MEWING WORK???",
        "does mewinggggg work 😭😭",
        "does me\u200bwing wo\u00adrk",
        "dóes méwing wörk",
        "does \uff4d\uff45\uff57\uff49\uff4e\uff47 work",
        "does\x00mewing\ud800work",
    ],
)
def test_unusual_characters_do_not_change_the_topic(text):
    assert get_reply(text).topic_id == "mewing"


def test_the_question_is_found_at_the_end_of_a_story():
    text = (
        "We got back from my cousin's graduation really late, the traffic was awful and the dog "
        "had eaten a cushion. Anyway, how do I get rid of chapped lips?"
    )

    assert get_reply(text).topic_id == "chapped-lips"


def test_the_subject_is_found_before_a_general_question():
    assert get_reply("My lips keep cracking. What should I do?").topic_id == "chapped-lips"


def test_a_question_after_a_greeting_is_answered():
    assert get_reply("hi coach! does mewing work?").topic_id == "mewing"


@pytest.mark.parametrize("text", ["What's the capital of Peru?", "how often should I wash my dog"])
def test_another_subject_is_off_topic(text):
    assert get_reply(text).category is ReplyCategory.OFF_TOPIC


def test_an_off_topic_question_is_not_answered_from_the_sentence_before_it():
    reply = get_reply("I did my skincare routine. What's the capital of Peru?")

    assert reply.category is ReplyCategory.OFF_TOPIC


@pytest.mark.parametrize("text", ["Is sunscreen flammable?", "how often?", "🙂"])
def test_a_message_that_no_topic_answers_is_unknown(text):
    assert get_reply(text).category is ReplyCategory.UNKNOWN


def test_an_unknown_reply_suggests_the_nearest_topics():
    suggestions = get_reply("Is sunscreen flammable?").suggestions

    assert [get_reply(text).topic_id.split("-")[0] for text in suggestions] == ["sunscreen"] * 3


@pytest.mark.parametrize("text", ["Is sunscreen flammable?", "What's the capital of Peru?"])
def test_a_declined_message_is_offered_support(text):
    assert "Need support now?" in get_reply(text).text


def test_an_answer_suggests_a_related_question_that_was_not_asked_yet():
    first_suggestion = get_reply("How much sunscreen should I use?").suggestions[0]

    reply = get_reply(first_suggestion, "How much sunscreen should I use?")

    assert first_suggestion not in reply.suggestions


@settings(deadline=None, derandomize=True)
@given(st.text(max_size=1000))
def test_any_text_gets_a_reply(text):
    assert get_reply("Should I exfoliate?", text, **MEMBER_DATA).text


def test_two_ingredients_named_in_passing_are_not_treated_as_a_pair():
    reply = get_reply("I use niacinamide and hyaluronic acid. How do I get rid of chapped lips?")

    assert reply.topic_id == "chapped-lips"


def test_two_questions_get_a_paragraph_each():
    text = get_reply("what's left tonight and what day am I on?", **MEMBER_DATA).text

    tasks, day = text.split("\n\n")
    assert tasks.startswith("Left tonight")
    assert day.startswith("You're on day 9")


def test_a_second_question_with_a_pronoun_is_not_a_separate_question():
    text = "What does niacinamide do? Can I use it with vitamin C?"

    assert get_reply(text).topic_id == "mixing-ingredients"
