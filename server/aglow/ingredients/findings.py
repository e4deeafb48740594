"""What a label means for one member, in their words. No finding calls a product safe."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum

from aglow.ingredients.actives import Active, do_actives_clash
from aglow.ingredients.catalogue import Group, Ingredient
from aglow.ingredients.labels import Label
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.rules import (
    CAUTION_TEXTS,
    EXCLUDED_IN_PREGNANCY,
    CareAnswers,
    Exclusion,
    get_cautions,
    get_exclusion,
)
from aglow.ingredients.shelf import MAIN_INGREDIENT_COUNT, ShelfItem, find_main_actives

MAX_TITLE_NAME_COUNT = 3


class FindingLevel(StrEnum):
    """Declared from the most to the least important."""

    AVOID = "avoid"
    CAUTION = "caution"
    INFO = "info"
    BENEFIT = "benefit"


@dataclass(frozen=True)
class Finding:
    level: FindingLevel
    title: str
    text: str


EXCLUSION_FINDINGS = {
    Exclusion.PREGNANCY: (
        "Leave this one for now",
        "It has {}, and you told us you're pregnant, trying or breastfeeding. "
        "Your midwife or pharmacist can advise.",
    ),
    Exclusion.MINOR: (
        "Leave this one for now",
        "It has {}, and we don't suggest that at your age. A pharmacist can help you choose.",
    ),
    Exclusion.PRESCRIPTION: (
        "Ask your prescriber first",
        "It has {}, and you use a prescribed treatment. Together they can be too much.",
    ),
    Exclusion.UNANSWERED: (
        "Two questions first",
        "It has {}, so it's not for pregnancy, breastfeeding or alongside a prescribed "
        "treatment. Answer About your skin before it joins your routine.",
    ),
}
PRESCRIBED_IN_PREGNANCY = (
    "Call your prescriber today",
    "It has {}, and you told us you're pregnant, trying or breastfeeding. "
    "Ask them before you use it again.",
)

ACTIVE_TEXTS = {
    Active.RETINOID: "A retinoid. Use it at night, build up slowly and wear sunscreen.",
    Active.HYDROQUINONE: "A strong fading treatment, best used with a doctor's guidance.",
    Active.STRONG_ACID: "An exfoliating acid. A few nights a week is plenty, with sunscreen.",
    Active.SALICYLIC_ACID: "An exfoliating acid that clears pores. It can be drying.",
    Active.SALICYLIC_ACID_WASH: "An acid that clears pores, and is milder when rinsed off.",
    Active.BENZOYL_PEROXIDE: "Treats spots. It can be drying, and it bleaches fabric.",
    Active.AZELAIC_ACID: "Calms spots and fades marks. It can tingle at first.",
    Active.VITAMIN_C: "An antioxidant that slowly fades marks.",
    Active.NIACINAMIDE: "Supports your barrier and can reduce shine.",
    Active.OTHER: "An active ingredient. Patch test it first.",
}
BENEFIT_TEXTS = {
    (Group.UV_FILTER,): "Can filter UV. Only an SPF on the pack makes it a sunscreen.",
    (Group.HUMECTANT, Group.BARRIER): "For holding water in and supporting your barrier.",
    (Group.SOOTHING,): "For calming your skin.",
}


def get_findings(
    label: Label,
    answers: CareAnswers,
    shelf: Sequence[ShelfItem],
    product_type: ProductType | None = None,
    name: str = "",
) -> list[Finding]:
    """Return the findings, most important first. `shelf` must not hold the product itself."""
    actives = find_main_actives(label, name, product_type)
    findings = [
        *describe_actives(actives, answers, product_type is ProductType.PRESCRIPTION),
        *describe_clashes(actives, shelf),
        *describe_trace_acids(label, actives),
        *describe_irritants(label, answers),
        *describe_benefits(label),
    ]
    return sorted(findings, key=lambda finding: list(FindingLevel).index(finding.level))


def describe_actives(
    actives: dict[Active, Ingredient], answers: CareAnswers, is_prescribed: bool
) -> Iterator[Finding]:
    excluded_names: dict[tuple[str, str], list[str]] = {}
    for active, ingredient in actives.items():
        exclusion = get_exclusion(active, answers)
        name = ingredient.name.lower() + (" (a retinoid)" if active is Active.RETINOID else "")
        if is_prescribed and answers.is_pregnant and active in EXCLUDED_IN_PREGNANCY:
            excluded_names.setdefault(PRESCRIBED_IN_PREGNANCY, []).append(name)
        elif is_prescribed:
            yield Finding(FindingLevel.INFO, ingredient.name, "Use it exactly as prescribed.")
        elif exclusion:
            excluded_names.setdefault(EXCLUSION_FINDINGS[exclusion], []).append(name)
        else:
            cautions = [CAUTION_TEXTS[caution] for caution in get_cautions(active, answers)]
            level = FindingLevel.CAUTION if cautions else FindingLevel.INFO
            yield Finding(level, ingredient.name, " ".join([ACTIVE_TEXTS[active], *cautions]))
    for (title, template), names in excluded_names.items():
        yield Finding(FindingLevel.AVOID, title, template.format(" and ".join(names)))


def describe_clashes(
    actives: dict[Active, Ingredient], shelf: Sequence[ShelfItem]
) -> Iterator[Finding]:
    for item in shelf:
        names = [
            ingredient.name.lower()
            for active, ingredient in actives.items()
            if any(do_actives_clash(active, other) for other in item.actives)
        ]
        if names:
            yield Finding(
                FindingLevel.CAUTION,
                f"Keep it apart from {item.name}",
                f"The {names[0]} in it clashes with that product, so use them at different times.",
            )


def describe_trace_acids(label: Label, actives: dict[Active, Ingredient]) -> Iterator[Finding]:
    acids = [match for match in label.matches if match.active is Active.STRONG_ACID]
    if acids and Active.STRONG_ACID not in actives:
        text = "Exfoliating acid, but far down the list, so probably a small amount."
        yield Finding(FindingLevel.INFO, join_names(acids), text)


def describe_irritants(label: Label, answers: CareAnswers) -> Iterator[Finding]:
    irritants = {
        "Fragrance": filter_by_group(label.matches, Group.FRAGRANCE),
        "Alcohol": filter_by_group(label.matches[:MAIN_INGREDIENT_COUNT], Group.DRYING_ALCOHOL),
    }
    for kind, ingredients in irritants.items():
        if ingredients and answers.has_sensitive_skin:
            text = f"{kind} can sting sensitive skin like yours. Patch test it first."
            yield Finding(FindingLevel.CAUTION, join_names(ingredients), text)
        elif ingredients:
            text = f"{kind} bothers some skin. Stop if it stings or itches."
            yield Finding(FindingLevel.INFO, join_names(ingredients), text)


def describe_benefits(label: Label) -> Iterator[Finding]:
    for groups, text in BENEFIT_TEXTS.items():
        if ingredients := filter_by_group(label.matches, *groups):
            yield Finding(FindingLevel.BENEFIT, join_names(ingredients), text)


def filter_by_group(ingredients: Sequence[Ingredient], *groups: Group) -> list[Ingredient]:
    return [ingredient for ingredient in ingredients if set(groups) & set(ingredient.groups)]


def join_names(ingredients: Sequence[Ingredient]) -> str:
    names = ", ".join(ingredient.name for ingredient in ingredients[:MAX_TITLE_NAME_COUNT])
    other_count = len(ingredients) - MAX_TITLE_NAME_COUNT
    return f"{names} and {other_count} more" if other_count > 0 else names
