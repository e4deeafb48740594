import pytest

from aglow.coach.answering.conversation import EXCERPT_TEXT
from aglow.coach.interface import ReplyCategory
from tests.support.coach import ADULT, PLAN, SCAN, get_reply


@pytest.mark.parametrize(
    ("follow_up", "expected_text"),
    [
        ("how often?", "every two hours"),
        ("and at night?", "don't need sunscreen at night"),
        ("why?", "UV damage"),
        ("how long does it last", "about two hours"),
        ("how much do I need", "two finger lengths"),
        ("is it safe?", "safe for daily use"),
    ],
)
def test_a_follow_up_is_answered_for_the_previous_subject(follow_up, expected_text):
    assert expected_text in get_reply("Which SPF should I use?", follow_up).text


def test_follow_ups_can_be_chained():
    assert "dead cells" in get_reply("Should I exfoliate?", "how often?", "why?").text


def test_a_continuation_narrows_the_previous_subject():
    reply = get_reply("Which SPF should I use?", "do I need it in winter?")

    assert reply.topic_id == "sunscreen-cloudy"


def test_a_pronoun_completes_an_ingredient_pair():
    text = get_reply("What does niacinamide do?", "can I use it with vitamin C?").text

    assert "Vitamin C and niacinamide" in text


def test_a_new_subject_replaces_the_previous_one():
    assert get_reply("Which SPF should I use?", "what about mewing?").topic_id == "mewing"


def test_a_follow_up_to_the_morning_checklist_gives_the_night_checklist():
    reply = get_reply("What's left this morning?", "and at night?", plan=PLAN)

    assert reply.topic_id == "my-tasks-night"


def test_a_question_about_tonight_gives_the_checklist_after_any_subject():
    reply = get_reply("Should I exfoliate?", "what should I do tonight?", plan=PLAN)

    assert reply.topic_id == "my-tasks-night"


def test_a_stated_face_shape_completes_the_previous_question():
    text = get_reply("Which glasses suit my face shape?", "mine is heart shaped").text

    assert "heart-shaped face" in text


def test_a_face_shape_conversation_moves_from_hair_to_beards():
    reply = get_reply("What haircut suits me?", "and a beard?", latest_scan=SCAN)

    assert reply.topic_id == "beard-by-face-shape"


def test_a_minor_is_not_coached_on_retinol_through_a_follow_up():
    assert "I don't coach retinol" in get_reply("What does retinol do?", "how often?").text


def test_a_follow_up_after_an_off_topic_message_is_unknown():
    reply = get_reply("Should I exfoliate?", "What's the capital of Peru?", "how often?")

    assert reply.category is ReplyCategory.UNKNOWN


def test_a_stated_skin_type_gets_the_note_for_the_previous_topic():
    text = get_reply("Which moisturiser should I use?", "what about dry skin?").text

    assert text.startswith("For dry skin")


def test_a_continuation_that_narrows_nothing_does_not_get_a_sibling_topic():
    reply = get_reply("How do I get rid of blackheads?", "what if it doesn't work?")

    assert reply.topic_id == "slow-results"


def test_asking_for_more_after_tonights_tasks_gives_the_whole_day():
    reply = get_reply("What's left tonight?", "anything else?", plan=PLAN)

    assert reply.topic_id == "my-tasks-today"


def test_asking_what_to_work_on_is_a_new_question():
    reply = get_reply("Have I improved?", "what should I work on?", latest_scan=SCAN)

    assert reply.topic_id == "my-focus"


def test_small_talk_does_not_end_the_subject():
    assert "every two hours" in get_reply("Which SPF should I use?", "thanks", "how often?").text


def test_a_follow_up_on_a_detail_repeats_the_sentence_that_holds_it():
    text = get_reply("Do I need an eye cream?", "what about the caffeine ones?").text

    assert text.startswith(f"{EXCERPT_TEXT} Eye creams and patches with caffeine")


def test_a_reworded_follow_up_gets_the_closest_aspect():
    text = get_reply("How do I get rid of dark circles?", "how long until they shift?").text

    assert text.startswith(f"{EXCERPT_TEXT} Cold helps for a few hours")


def test_a_fragment_is_not_called_off_topic():
    assert get_reply("Does gua sha work?", "which stone?").category is not ReplyCategory.OFF_TOPIC


def test_a_pronoun_does_not_get_a_certain_answer_on_another_subject():
    assert get_reply("Does gua sha work?", "does it help with blackheads").alternatives


def test_a_whole_question_that_starts_with_and_is_answered_plainly():
    reply = get_reply("What does niacinamide do?", "and my face is puffy when i wake up")

    assert reply.text == get_reply("Why is my face puffy in the morning?").text


def test_an_unknown_question_on_a_new_subject_suggests_that_subject():
    reply = get_reply("Does gua sha work?", "Is sunscreen flammable?")

    assert reply.suggestions == get_reply("Is sunscreen flammable?").suggestions


def test_a_question_about_the_members_own_steps_gives_the_checklist_after_any_subject():
    reply = get_reply("Should I exfoliate?", "What are my morning steps again?", plan=PLAN)

    assert reply.topic_id == "my-tasks-morning"


def test_a_follow_up_keeps_its_subject_through_a_not_sure():
    reply = get_reply("Which SPF should I use?", "is it flammable?", "how often?")

    assert "every two hours" in reply.text


@pytest.mark.parametrize(
    ("question", "follow_up", "expected_text"),
    [
        (
            "Why does my skin feel tight after washing?",
            "should I switch to a different one?",
            "Switch to a gentle",
        ),
        ("my moisturiser is making me break out", "should I stop using it?", "Stop using the"),
        ("my moisturiser is making me break out", "can i keep using it", "Stop using the"),
        ("my moisturiser is making me break out", "how often?", "Don't use it"),
        ("can I mix retinol and glycolic acid?", "is that safe?", "best not to layer"),
        ("Are at-home peeling solutions safe?", "is it ok though?", "I'd skip"),
    ],
)
def test_a_follow_up_never_gets_the_opposite_advice(question, follow_up, expected_text):
    assert expected_text in get_reply(question, follow_up, **ADULT).text
