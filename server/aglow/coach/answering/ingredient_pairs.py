"""Answers questions about two ingredients: whether they combine, or which to choose."""

import re
from itertools import combinations

from aglow.coach.answering.knowledge import Ingredient
from aglow.coach.answering.message import Message
from aglow.coach.answering.offers import describe_exclusions, get_offered_form
from aglow.ingredients.actives import Active, do_actives_clash
from aglow.ingredients.rules import CareAnswers, may_offer

COMPARISON = re.compile(r"\b(?:or|vs|versus|difference|better than|instead)\b")
COMBINATION = re.compile(
    r"\b(?:together|mix\w*|combin\w+|layer\w*|both|same|first|before|after|order|pair\w*)\b"
)


def capitalise(text: str) -> str:
    return text[0].upper() + text[1:]


def is_clash(first: Ingredient, second: Ingredient) -> bool:
    return bool(first.active and second.active and do_actives_clash(first.active, second.active))


def is_excluded(ingredient: Ingredient, answers: CareAnswers) -> bool:
    active = ingredient.active
    return active is not None and not may_offer(get_offered_form(active, answers), answers)


def describe_comparison(first: Ingredient, second: Ingredient) -> str:
    return (
        f"It depends on your goal. {capitalise(first.name)} {first.purpose}, while {second.name} "
        f"{second.purpose}. Start with the one that matches what you want to change, patch test "
        "it, and give it about eight weeks, with moisturiser and daily sunscreen."
    )


def describe_combination(first: Ingredient, second: Ingredient) -> str:
    first, second = sorted((first, second), key=lambda ingredient: ingredient.layer_index)
    if not is_clash(first, second):
        return (
            f"{capitalise(first.name)} and {second.name} are fine to use together. Layer them "
            f"from thin to thick: usually {first.name} first, then {second.name}, then "
            "moisturiser, with sunscreen in the morning. Introduce them one at a time, two weeks "
            "apart, and cut back if you notice any irritation."
        )
    if Active.VITAMIN_C in (first.active, second.active):
        other = second if first.active is Active.VITAMIN_C else first
        schedule = f"Use vitamin C in the morning and {other.name} at night"
    else:
        schedule = "Alternate them on different nights, or simply pick one"
    return (
        f"It's best not to layer {first.name} and {second.name} at the same time, as together "
        f"they often cause dryness and irritation. {schedule}. Introduce them separately, start "
        "slowly, moisturise well and wear sunscreen every day."
    )


def describe_excluded_pair(ingredients: list[Ingredient], answers: CareAnswers) -> str:
    excluded = [item for item in ingredients if is_excluded(item, answers)]
    others = [item for item in ingredients if item not in excluded]
    return " ".join(
        [
            "I wouldn't use those together.",
            describe_exclusions([item.active for item in excluded if item.active], answers),
            *(f"{capitalise(i.name)}, which {i.purpose}, is fine on its own." for i in others[:2]),
            "Never layer strong actives on the same night, as the irritation adds up, and keep up "
            "your moisturiser and daily sunscreen.",
        ]
    )


def create_pair_answer(message: Message, answers: CareAnswers) -> str:
    """Of three or more ingredients, answer for the first two that clash."""
    ingredients = list(message.ingredients.values())
    if any(is_excluded(ingredient, answers) for ingredient in ingredients):
        return describe_excluded_pair(ingredients, answers)
    first, second = max(combinations(ingredients, 2), key=lambda pair: is_clash(*pair))
    text = message.normalised_text
    if COMPARISON.search(text) and not COMBINATION.search(text):
        return describe_comparison(first, second)
    return describe_combination(first, second)
