import pytest

from aglow.coach.answering.knowledge import load_knowledge
from aglow.core.profile_types import SkinType
from aglow.exercises.catalogue import get_exercises
from tests.support.coach import ADULT, get_reply


def test_an_answer_has_a_note_for_the_members_skin_type():
    text = get_reply("Which moisturiser should I use?", skin_type=SkinType.OILY).text

    assert text.endswith("For oily skin, go for a lightweight, oil-free gel.")


def test_a_skin_type_in_the_message_overrides_the_profile():
    text = get_reply("best moisturiser for dry skin?", skin_type=SkinType.OILY).text

    assert text.endswith("For dry skin, go for a rich cream with ceramides or shea butter.")


def test_an_adult_is_told_how_to_use_retinol():
    assert "pea-sized" in get_reply("How do I start retinol?", **ADULT).text


def test_a_minor_is_not_coached_on_retinol():
    assert "I don't coach it" in get_reply("How do I start retinol?", is_minor=True).text


@pytest.mark.parametrize("is_minor", [True, False])
def test_nobody_gets_weight_loss_advice(is_minor):
    text = get_reply("will losing weight change my face?", is_minor=is_minor).text

    assert text.startswith("I don't give weight")


def test_a_premium_member_gets_the_best_exercise():
    assert get_reply("How do I relax a tense jaw?", is_premium=True).exercise_id == "jaw-release"


def test_a_free_member_never_gets_a_locked_exercise():
    topics = load_knowledge().topics.values()

    exercise_ids = {get_reply(topic.question).exercise_id for topic in topics} - {None}

    assert exercise_ids == {exercise.id for exercise in get_exercises() if not exercise.premium}


def test_a_gentle_ingredient_combines_with_an_active():
    assert "fine to use together" in get_reply("can i use niacinamide with salicylic acid").text


def test_two_actives_are_alternated():
    text = get_reply("can I mix retinol and glycolic acid?", **ADULT).text

    assert "Alternate them on different nights" in text


def test_vitamin_c_is_moved_to_the_morning():
    text = get_reply("vit c + retinol together?", **ADULT).text

    assert "vitamin C in the morning and retinol at night" in text


def test_a_clash_is_found_among_three_ingredients():
    text = get_reply("can I layer niacinamide, BHA and benzoyl peroxide?").text

    assert "not to layer salicylic acid and benzoyl peroxide" in text


def test_a_choice_between_two_ingredients_is_a_comparison():
    assert get_reply("niacinamide or vitamin c?").text.startswith("It depends on your goal.")


def test_a_minor_is_not_coached_on_a_pair_with_retinol():
    assert "I don't coach retinol" in get_reply("can i use retinol with niacinamide").text


def test_a_question_about_when_to_use_an_ingredient_is_answered_first():
    text = get_reply("can i use niacinamide in the morning?").text

    assert text.startswith("Niacinamide works in the morning")


def test_a_minor_is_not_told_how_often_to_use_retinol():
    assert "I don't coach it" in get_reply("how often should i use retinol", is_minor=True).text


def test_an_adult_who_asks_when_to_use_retinol_still_gets_the_pregnancy_caution():
    assert "pregnant" in get_reply("can i use retinol at night", **ADULT).text
