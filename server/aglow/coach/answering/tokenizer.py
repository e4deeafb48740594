"""Converts typed text to index terms: normalised, spell-checked, stemmed, synonyms merged."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import Stemmer
from rapidfuzz import process
from rapidfuzz.distance import OSA

from aglow.coach.answering.knowledge import Vocabulary

# Combining accents, soft hyphens, zero-width characters and apostrophes.
IGNORED_CHARACTERS = re.compile(
    r"[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff'`\u2018\u2019\u02bc]"
)
STRETCHED_LETTER = re.compile(r"([a-z])\1{2,}")
WORD = re.compile(r"[^\W\d_]+|\d+")
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
MIN_TARGET_COUNT = 3
CORRECTION_CACHE_SIZE = 20_000


def split_words(text: str) -> list[str]:
    plain_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text)).casefold()
    return WORD.findall(STRETCHED_LETTER.sub(r"\1\1", plain_text))


class Tokenizer:
    def __init__(
        self, vocabulary: Vocabulary, word_counts: dict[str, int], terms: Iterable[str] = ()
    ) -> None:
        """Typos are corrected to `terms`, or else to the frequent words of `word_counts`."""
        self._stemmer = Stemmer.Stemmer("english")
        self._expansions = {word: text.split() for word, text in vocabulary.expansions.items()}
        self._stop_terms = set(self._stemmer.stemWords(vocabulary.stop_words))
        self._synonyms = {
            tuple(self._stemmer.stemWords(split_words(variant))): self._stemmer.stemWords(
                split_words(key)
            )
            for key, variants in vocabulary.synonyms.items()
            for variant in (key, *variants)
        }
        self._max_synonym_length = max(map(len, self._synonyms))

        variants = [text for key, group in vocabulary.synonyms.items() for text in (key, *group)]
        frequent_words = [word for word, count in word_counts.items() if count >= MIN_TARGET_COUNT]
        targets = dict.fromkeys([*terms, *frequent_words, *split_words(" ".join(variants))])
        # A typo rarely changes the first letter, while unrelated words often differ only there.
        # The earlier word of a list wins a tie.
        self._targets_by_first_letter: dict[str, list[str]] = {}
        for word in targets:
            self._targets_by_first_letter.setdefault(word[0], []).append(word)
        known_words = {*targets, *word_counts, *vocabulary.protected_words}
        self._known_stems = set(self._stemmer.stemWords(known_words)) | self._stop_terms
        self._correct_word = lru_cache(CORRECTION_CACHE_SIZE)(self._find_correction)

    def get_words(self, text: str) -> list[str]:
        """Return the words of `text` with slang expanded and typos corrected."""
        return [
            self._correct_word(expanded_word)
            for word in split_words(text)
            for expanded_word in self._expansions.get(word, [word])
        ]

    def get_stems(self, words: list[str]) -> list[str]:
        """Return the stems of `words`, with synonyms merged."""
        return self._merge_synonyms(self._stemmer.stemWords(words))

    def remove_stop_terms(self, stems: list[str]) -> list[str]:
        return [stem for stem in stems if stem not in self._stop_terms]

    def _merge_synonyms(self, stems: list[str]) -> list[str]:
        terms: list[str] = []
        index = 0
        while index < len(stems):
            phrase = tuple(stems[index : index + self._max_synonym_length])
            while len(phrase) > 1 and phrase not in self._synonyms:
                phrase = phrase[:-1]
            terms.extend(self._synonyms.get(phrase, phrase))
            index += len(phrase)
        return terms

    def _find_correction(self, word: str) -> str:
        if len(word) < MIN_CORRECTED_LENGTH or self._stemmer.stemWord(word) in self._known_stems:
            return word
        match = process.extractOne(
            word,
            self._targets_by_first_letter.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return match[0] if match else word
