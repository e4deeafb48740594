"""The ingredient list in names/, and looking up one name in it."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, replace
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

from rapidfuzz import process
from rapidfuzz.distance import OSA

from aglow.ingredients.actives import Active
from aglow.text.data_files import read_yaml

NAMES_DIRECTORY = Path(__file__).with_name("names")
# Shorter names are one edit away from too many other words.
MIN_MISSPELLING_LENGTH = 6

WORD = re.compile(r"[^\W_]+|#")
NUMBER = re.compile(r"\d+")
COMBINING_MARK = re.compile(r"[\u0300-\u036f]")
BRITISH_SPELLINGS = {"sulph": "sulf", "aluminium": "aluminum", "hydrolysed": "hydrolyzed"}

PLANT_PARTS = (
    "bark berry bran bud bulb callus cell culture flower fruit germ herb hip kernel leaf meristem "
    "nut peel petal pulp rhizome rind root seed seedcake shell sprout stem thallus twig vine wood"
)
PREPARATIONS = (
    "butter cera distillate extract ferment filtrate flour gel gum juice meal milk oil powder "
    "protein resin starch sterols unsaponifiables water wax"
)
PLANT_SUFFIX_WORDS = frozenset(f"{PLANT_PARTS} {PREPARATIONS} essential".split())
AROMATIC_PREPARATIONS = frozenset({"oil", "water", "distillate", "resin"})


class Group(StrEnum):
    RETINOID = "retinoid"
    EXFOLIATING_ACID = "exfoliating_acid"
    SPOT_TREATMENT = "spot_treatment"
    BRIGHTENER = "brightener"
    FRAGRANCE = "fragrance"
    DRYING_ALCOHOL = "drying_alcohol"
    HUMECTANT = "humectant"
    BARRIER = "barrier"
    SOOTHING = "soothing"
    ANTIOXIDANT = "antioxidant"
    UV_FILTER = "uv_filter"
    PEPTIDE = "peptide"
    CONDITIONER = "conditioner"
    BOTANICAL = "botanical"
    SOLVENT = "solvent"
    EMOLLIENT = "emollient"
    SILICONE = "silicone"
    EMULSIFIER = "emulsifier"
    SURFACTANT = "surfactant"
    THICKENER = "thickener"
    POWDER = "powder"
    PRESERVATIVE = "preservative"
    STABILISER = "stabiliser"
    COLOURANT = "colourant"


@dataclass(frozen=True)
class Ingredient:
    name: str
    groups: tuple[Group, ...]
    active: Active | None = None


@dataclass(frozen=True)
class Plant:
    name: str
    is_aromatic: bool


def split_words(text: str) -> list[str]:
    """Return the lower-case words of `text`, without accents or punctuation."""
    text = COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text.casefold()))
    for british, american in BRITISH_SPELLINGS.items():
        text = text.replace(british, american)
    return WORD.findall(text)


def create_key(words: list[str]) -> str:
    """Ignore spacing, since labels break names anywhere ("Penty- lene Glycol")."""
    return "".join(words)


def read_names(filename: str) -> Iterator[tuple[list[str], dict[str, Any]]]:
    """Yield each line's name and aliases, with the section that holds it."""
    for section in read_yaml(NAMES_DIRECTORY / filename):
        for line in section["names"].splitlines():
            yield line.split(" | "), section


@cache
def get_ingredients() -> dict[str, Ingredient]:
    """Map the key of each name and alias to its ingredient."""
    ingredients: dict[str, Ingredient] = {}
    for filename in ("actives.yaml", "care.yaml", "base.yaml"):
        for names, section in read_names(filename):
            active = Active(section["active"]) if "active" in section else None
            ingredient = Ingredient(names[0], (Group(section["group"]),), active)
            ingredients |= {create_key(split_words(name)): ingredient for name in names}
    return ingredients


@cache
def get_plants() -> dict[str, Plant]:
    return {
        create_key(split_words(name)): Plant(names[0], section["is_aromatic"])
        for names, section in read_names("plants.yaml")
        for name in names
    }


@cache
def get_active_keys() -> list[str]:
    return [
        key
        for key, ingredient in get_ingredients().items()
        if ingredient.active and len(key) > MIN_MISSPELLING_LENGTH
    ]


def find_ingredient(words: list[str]) -> Ingredient | None:
    """Return the ingredient that is named by all of `words`."""
    return (
        get_ingredients().get(create_key(words))
        or find_numbered_ingredient(words)
        or find_botanical(words)
    )


def find_numbered_ingredient(words: list[str]) -> Ingredient | None:
    """Match a family such as "PEG-# Stearate", and name the member."""
    text = " ".join(words)
    numbers = NUMBER.findall(text)
    family = numbers and get_ingredients().get(NUMBER.sub("#", text).replace(" ", ""))
    if not family:
        return None
    return replace(family, name=family.name.replace("#", "{}").format(*numbers))


def find_botanical(words: list[str]) -> Ingredient | None:
    """Match a plant followed by its parts and preparation."""
    for plant_length in range(len(words) - 1, 0, -1):
        if words[plant_length] not in PLANT_SUFFIX_WORDS:
            return None
        if plant := get_plants().get(create_key(words[:plant_length])):
            suffix = words[plant_length:]
            is_fragrant = plant.is_aromatic and not AROMATIC_PREPARATIONS.isdisjoint(suffix)
            groups = (Group.BOTANICAL, Group.FRAGRANCE) if is_fragrant else (Group.BOTANICAL,)
            return Ingredient(f"{plant.name} {' '.join(suffix).title()}", groups)
    return None


def find_misspelt_active(words: list[str]) -> Ingredient | None:
    """Return the active that is one edit away. Missing an active costs more than other names."""
    key = create_key(words)
    if len(key) < MIN_MISSPELLING_LENGTH:
        return None
    match = process.extractOne(key, get_active_keys(), scorer=OSA.distance, score_cutoff=1)
    return get_ingredients()[match[0]] if match else None
