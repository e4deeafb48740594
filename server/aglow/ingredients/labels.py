"""Reading an ingredient label as shops print it and as members type it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from aglow.ingredients.actives import Active
from aglow.ingredients.catalogue import (
    Group,
    Ingredient,
    find_ingredient,
    find_misspelt_active,
    split_words,
)
from aglow.ingredients.entries import split_entries

MAX_LABEL_LENGTH = 5000
# An entry with more words is several names whose commas are missing.
MAX_NAME_WORD_COUNT = 8
# As in "Aqua / Water / Eau". With more parts, the slashes separate ingredients.
MAX_SYNONYM_COUNT = 3
MIN_CHAT_INGREDIENT_COUNT = 3

BRACKETS = re.compile(r"\([^()]*\)")
SYNONYM_SEPARATOR = re.compile(r"[/\\()]")
# Covers derivatives that the list lacks, but neither "retina" nor "phloretin".
RETINOID_WORD = re.compile(r"retin(?:o|al|yl|il|amid|ate)\w*|\w*tretinoin\w*|adapalen\w*")
SENTENCE_WORDS = frozenset(
    {"the", "this", "that", "is", "are", "it", "its", "i", "my", "you", "your", "to", "of", "for"}
    | {"from", "with", "in", "on", "and", "or", "while", "can", "help", "helps", "skin", "please"}
)
# Every formula has one of these, and a question about skincare rarely lists one.
BASE_GROUPS = frozenset(
    {Group.SOLVENT, Group.EMOLLIENT, Group.SILICONE, Group.EMULSIFIER, Group.BOTANICAL}
    | {Group.THICKENER, Group.PRESERVATIVE, Group.STABILISER}
)

# An ingredient, or a name that the list lacks.
Mention = Ingredient | str


@dataclass(frozen=True)
class Label:
    """Both lists are in the label's order, without repeats."""

    matches: tuple[Ingredient, ...]
    unknown: tuple[str, ...]


def read_label(text: str) -> Label:
    mentions = dict.fromkeys(
        mention for entry in split_entries(text) for mention in read_entry(entry)
    )
    return Label(
        matches=tuple(mention for mention in mentions if isinstance(mention, Ingredient)),
        unknown=tuple(mention for mention in mentions if isinstance(mention, str)),
    )


def is_label(text: str) -> bool:
    """Return whether a chat message holds a label, not just a question that names ingredients."""
    listed = {
        mention
        for entry in split_entries(text)
        if not is_sentence(entry)
        for mention in read_entry(entry)
        if isinstance(mention, Ingredient)
    }
    has_base = any(BASE_GROUPS.intersection(ingredient.groups) for ingredient in listed)
    return len(listed) >= MIN_CHAT_INGREDIENT_COUNT and has_base


def is_sentence(entry: str) -> bool:
    """Return whether `entry` is prose. A few stray words don't make a list prose."""
    words = split_words(BRACKETS.sub(" ", entry))
    return sum(word in SENTENCE_WORDS for word in words) > len(words) / MAX_NAME_WORD_COUNT


def read_entry(entry: str) -> list[Mention]:
    words = split_words(entry)
    if ingredient := find_ingredient(words):
        return [ingredient]
    if "\n" in entry:
        return list(read_lines(entry.split("\n")))
    if len(parts := entry.split(" / ")) > MAX_SYNONYM_COUNT:
        return [mention for part in parts for mention in read_entry(part)]

    mentions = find_by_synonyms(entry) or read_unknown_entry(entry)
    # An active counts wherever it stands: in brackets, in a blend or in a sentence.
    found = {mention.active for mention in mentions if isinstance(mention, Ingredient)}
    return mentions + [
        mention
        for mention in scan_words(words)
        if isinstance(mention, Ingredient) and mention.active and mention.active not in found
    ]


def read_lines(lines: list[str]) -> Iterator[Mention]:
    """Read one name per line, joining two lines where a name was wrapped."""
    index = 0
    while index < len(lines):
        pair = " ".join(lines[index : index + 2])
        wrapped = find_ingredient(split_words(BRACKETS.sub(" ", pair)))
        is_wrapped = wrapped is not None or lines[index].count("(") > lines[index].count(")")
        yield from read_entry(pair if is_wrapped else lines[index])
        index += 2 if is_wrapped else 1


def find_by_synonyms(entry: str) -> list[Mention]:
    """Match "Shea (Karité) Butter" without its brackets, and "Aqua/Water/Eau" by its parts."""
    outside = BRACKETS.sub(" ", entry)
    if ingredient := find_ingredient(split_words(outside)):
        return [ingredient]
    # The parts of a polymer's name are its monomers, and not ingredients.
    if "polymer" in entry.casefold():
        return []
    parts = SYNONYM_SEPARATOR.split(outside) + SYNONYM_SEPARATOR.split(entry)
    if any(len(part.split()) > MAX_NAME_WORD_COUNT for part in parts):
        return []
    return [ingredient for part in parts if (ingredient := find_ingredient(split_words(part)))]


def read_unknown_entry(entry: str) -> list[Mention]:
    """Read a sentence, several names without commas, or one name that the list lacks."""
    words = split_words(BRACKETS.sub(" ", entry))
    if misspelt := find_misspelt_active(words):
        return [misspelt]
    mentions = list(scan_words(words))
    known: list[Mention] = [mention for mention in mentions if isinstance(mention, Ingredient)]
    if len(known) == len(mentions) or is_sentence(entry):
        return known
    if len(words) <= MAX_NAME_WORD_COUNT:
        name = " ".join(entry.split())
        return [name if BRACKETS.search(name) else name.strip("() ")]
    unknown_runs = groupby(mentions, key=lambda mention: isinstance(mention, str))
    return known + [" ".join(map(str, run)) for is_unknown, run in unknown_runs if is_unknown]


def scan_words(words: list[str]) -> Iterator[Mention]:
    """Yield the longest name at each position of `words`, or the word where none starts."""
    start = 0
    while start < len(words):
        for end in range(min(start + MAX_NAME_WORD_COUNT, len(words)), start, -1):
            if ingredient := find_ingredient(words[start:end]):
                yield ingredient
                break
        else:
            yield read_word(words[start])
        start = end


def read_word(word: str) -> Mention:
    if RETINOID_WORD.fullmatch(word):
        return Ingredient(word.title(), (Group.RETINOID,), Active.RETINOID)
    return word
