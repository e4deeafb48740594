"""Answers questions about two ingredients: whether they combine, or which to choose."""

import re

from aglow.coach.answering.knowledge import Ingredient, IngredientKind
from aglow.coach.answering.message import Message

PAIR_TOPIC_ID = "mixing-ingredients"
ADULT_KINDS = {IngredientKind.RETINOID, IngredientKind.STRONG_ACID}
COMPARISON = re.compile(r"\b(?:or|vs|versus|difference|better than|instead)\b")
COMBINATION = re.compile(
    r"\b(?:together|mix\w*|combin\w+|layer\w*|both|same|first|before|after|order|pair\w*)\b"
)


def capitalise(text: str) -> str:
    return text[0].upper() + text[1:]


def describe_comparison(first: Ingredient, second: Ingredient) -> str:
    return (
        f"It depends on your goal. {capitalise(first.name)} {first.purpose}, while {second.name} "
        f"{second.purpose}. Start with the one that matches what you want to change, patch test "
        "it, and give it about eight weeks, with moisturiser and daily sunscreen."
    )


def describe_combination(first: Ingredient, second: Ingredient) -> str:
    first, second = sorted((first, second), key=lambda ingredient: ingredient.layer_index)
    kinds = {first.kind, second.kind}
    if IngredientKind.GENTLE in kinds:
        return (
            f"{capitalise(first.name)} and {second.name} are fine to use together. Layer them "
            f"from thin to thick: usually {first.name} first, then {second.name}, then "
            "moisturiser, with sunscreen in the morning. Introduce them one at a time, two weeks "
            "apart, and cut back if you notice any irritation."
        )
    if IngredientKind.VITAMIN_C in kinds:
        other = second if first.kind is IngredientKind.VITAMIN_C else first
        schedule = f"Use vitamin C in the morning and {other.name} at night"
    else:
        schedule = "Alternate them on different nights, or simply pick one"
    return (
        f"It's best not to layer {first.name} and {second.name} at the same time, as together "
        f"they often cause dryness and irritation. {schedule}. Introduce them separately, start "
        "slowly, moisturise well and wear sunscreen every day."
    )


def describe_pair_for_minor(first: Ingredient, second: Ingredient) -> str:
    adult_names = " or ".join(i.name for i in (first, second) if i.kind in ADULT_KINDS)
    alternatives = [
        f"{capitalise(ingredient.name)}, which {ingredient.purpose}, is fine without it."
        for ingredient in (first, second)
        if ingredient.kind not in ADULT_KINDS
    ]
    return " ".join(
        [
            f"I wouldn't use {first.name} and {second.name} together at your age. I don't coach "
            f"{adult_names} for anyone 18 or under, because strong actives easily irritate young "
            "skin, especially when layered on the same night.",
            *alternatives,
            "Keep to one gentle active at a time, with moisturiser and daily sunscreen.",
        ]
    )


def create_pair_answer(message: Message, is_minor: bool) -> str:
    """Of three or more ingredients, answer for the two that need most care."""
    ingredients = message.ingredients.values()
    first, second, *_ = sorted(ingredients, key=lambda i: list(IngredientKind).index(i.kind))
    if is_minor and {first.kind, second.kind} & ADULT_KINDS:
        return describe_pair_for_minor(first, second)
    text = message.normalised_text
    if COMPARISON.search(text) and not COMBINATION.search(text):
        return describe_comparison(first, second)
    return describe_combination(first, second)
