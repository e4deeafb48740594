"""A member's product, as the rules see it."""

import re
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from aglow.ingredients.actives import Active
from aglow.ingredients.catalogue import Ingredient
from aglow.ingredients.labels import Label, read_label
from aglow.ingredients.product_types import RINSE_OFF_TYPES, ProductType
from aglow.ingredients.rules import CareAnswers, may_offer

Slot = Literal["morning", "night"]
SLOTS: tuple[Slot, ...] = ("morning", "night")

# Labels run from the largest amount to the smallest. Further down, an acid usually only sets
# the pH, and a vitamin only preserves the formula.
MAIN_INGREDIENT_COUNT = 12
# These work at 2% or less, so they count wherever they stand.
POTENT_ACTIVES = frozenset(
    {Active.RETINOID, Active.HYDROQUINONE, Active.SALICYLIC_ACID, Active.BENZOYL_PEROXIDE}
)
# These are in many plain cleansers and creams, and count only in a treatment.
GENTLE_ACTIVES = frozenset({Active.NIACINAMIDE, Active.OTHER})
TREATMENT_TYPES = frozenset({ProductType.EXFOLIANT, ProductType.SERUM, ProductType.TREATMENT})
# On a label, BHA is an antioxidant.
BHA_IN_NAME = re.compile(r"\b(?:bha|salicylic(?! acid))\b", re.IGNORECASE)
ACID_IN_NAME = re.compile(r"\b(glycolic|lactic|mandelic|azelaic)\b(?! acid)", re.IGNORECASE)


@dataclass(frozen=True)
class ShelfItem:
    id: UUID
    name: str
    type: ProductType
    # Empty for a product that the member keeps off the routine.
    slots: frozenset[Slot]
    actives: frozenset[Active]

    def is_allowed(self, answers: CareAnswers) -> bool:
        """Return whether a routine may hold it. A prescription is the prescriber's decision."""
        return self.type is ProductType.PRESCRIPTION or all(
            may_offer(active, answers) for active in self.actives
        )


def read_product_name(name: str) -> Label:
    """Find the ingredients that a name such as "2% BHA liquid" or "Glycolic toner" announces."""
    return read_label(ACID_IN_NAME.sub(r"\1 acid", BHA_IN_NAME.sub("salicylic acid", name)))


def find_main_actives(
    label: Label, name: str, product_type: ProductType | None
) -> dict[Active, Ingredient]:
    """Map each active that the product delivers to the first ingredient that supplies it."""
    is_treatment = product_type in TREATMENT_TYPES
    main_ingredients = [
        ingredient
        for index, ingredient in enumerate(label.matches)
        if ingredient.active in POTENT_ACTIVES or index < MAIN_INGREDIENT_COUNT
    ]
    actives: dict[Active, Ingredient] = {}
    for ingredient in (*main_ingredients, *read_product_name(name).matches):
        active = ingredient.active
        if active is Active.SALICYLIC_ACID and product_type in RINSE_OFF_TYPES:
            active = Active.SALICYLIC_ACID_WASH
        if active and (is_treatment or active not in GENTLE_ACTIVES):
            actives.setdefault(active, ingredient)
    return actives


def get_product_actives(label_text: str, name: str, product_type: ProductType) -> set[Active]:
    actives = set(find_main_actives(read_label(label_text), name, product_type))
    # An exfoliant with no known acid still needs a night away from other strong products.
    if product_type is ProductType.EXFOLIANT and actives <= GENTLE_ACTIVES:
        actives.add(Active.STRONG_ACID)
    return actives
