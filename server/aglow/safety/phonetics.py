"""Corrects terms that are spelt by sound ("botocks"), which edit distance does not reach."""

import re
from collections.abc import Iterable
from functools import lru_cache

from aglow.text.spelling import CORRECTION_CACHE_SIZE

# Applied in order. Spellings of one sound become one letter, and every run of vowels becomes "a".
PHONETIC_SUBSTITUTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"ph", "f"),
        (r"tion", "shun"),
        (r"^ps|s?c(?=[eiy])|z", "s"),
        (r"g(?=[eiy])", "j"),
        (r"x", "ks"),
        (r"[cq]", "k"),
        (r"gh|\Bh|e$", ""),
        (r"[aeiouy][aeiouyw]*", "a"),
        (r"(.)\1+", r"\1"),
    ]
]
# A shorter key is shared by too many ordinary words.
MIN_KEY_LENGTH = 6


@lru_cache(CORRECTION_CACHE_SIZE)
def get_phonetic_key(word: str) -> str:
    for pattern, replacement in PHONETIC_SUBSTITUTIONS:
        word = pattern.sub(replacement, word)
    return word


class PhoneticCorrector:
    def __init__(self, terms: Iterable[str]) -> None:
        self._terms_by_key = {
            key: term for term in terms if len(key := get_phonetic_key(term)) >= MIN_KEY_LENGTH
        }

    def find_term(self, word: str) -> str | None:
        return self._terms_by_key.get(get_phonetic_key(word))
