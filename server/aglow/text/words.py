"""Reduces typed text to plain lower-case words."""

import re
import unicodedata
from functools import lru_cache

# Combining accents, soft hyphens, zero-width characters, variation selectors and apostrophes.
IGNORED_CHARACTERS = re.compile(
    r"[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufe0f\ufeff'`\u2018\u2019\u02bc]"
)
NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")
# The Unicode names of decorative Latin letters that have no compatibility decomposition.
STYLED_LETTER_NAME = re.compile(
    r"(?:LATIN (?:LETTER SMALL CAPITAL|SMALL CAPITAL LETTER|SMALL LETTER DOTLESS)"
    r"|NEGATIVE (?:SQUARED|CIRCLED) LATIN CAPITAL LETTER) ([A-Z])"
)
STRETCHED_LETTER = re.compile(r"([a-z])\1{2,}")
WORD = re.compile(r"[^\W\d_]+|\d+")


@lru_cache(10_000)
def get_plain_letter(character: str) -> str:
    match = STYLED_LETTER_NAME.fullmatch(unicodedata.name(character, ""))
    return match[1] if match else character


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents, apostrophes or decorative letters."""
    text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text))
    return NON_ASCII_CHARACTER.sub(lambda match: get_plain_letter(match[0]), text).casefold()


def split_words(text: str) -> list[str]:
    return WORD.findall(STRETCHED_LETTER.sub(r"\1\1", fold_text(text)))
