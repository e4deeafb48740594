"""Expands slang and corrects typos."""

from collections.abc import Iterable
from functools import lru_cache
from pathlib import Path

import Stemmer
from rapidfuzz import process
from rapidfuzz.distance import OSA

from aglow.text.words import split_words

# Correctly spelt words that the training text may lack. They are never corrected.
PROTECTED_WORDS_PATH = Path(__file__).with_name("protected_words.txt")
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
MIN_TARGET_COUNT = 3
CORRECTION_CACHE_SIZE = 20_000


class SpellingCorrector:
    def __init__(
        self, expansions: dict[str, str], word_counts: dict[str, int], terms: Iterable[str] = ()
    ) -> None:
        """Typos are corrected to `terms`, or else to the frequent words of `word_counts`."""
        self._stemmer = Stemmer.Stemmer("english")
        self._expansions = {word: text.split() for word, text in expansions.items()}
        frequent_words = [word for word, count in word_counts.items() if count >= MIN_TARGET_COUNT]
        targets = dict.fromkeys([*terms, *frequent_words])
        # A typo rarely changes the first letter, while unrelated words often differ only there.
        # The earlier word of a list wins a tie.
        self._targets_by_first_letter: dict[str, list[str]] = {}
        for word in targets:
            self._targets_by_first_letter.setdefault(word[0], []).append(word)
        protected_words = PROTECTED_WORDS_PATH.read_text(encoding="utf-8").split()
        self._known_stems = set(self._stemmer.stemWords([*targets, *word_counts, *protected_words]))
        self.correct_word = lru_cache(CORRECTION_CACHE_SIZE)(self._find_correction)

    def is_known_word(self, word: str) -> bool:
        return self._stemmer.stemWord(word) in self._known_stems

    def expand_word(self, word: str) -> list[str]:
        return self._expansions.get(word, [word])

    def get_words(self, text: str) -> list[str]:
        """Return the words of `text` with slang expanded and typos corrected."""
        return [
            self.correct_word(expanded_word)
            for word in split_words(text)
            for expanded_word in self.expand_word(word)
        ]

    def _find_correction(self, word: str) -> str:
        if len(word) < MIN_CORRECTED_LENGTH or self.is_known_word(word):
            return word
        match = process.extractOne(
            word,
            self._targets_by_first_letter.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return match[0] if match else word
