"""Converts typed text to index terms: normalised, spell-checked, stemmed, synonyms merged."""

import re
import unicodedata
from collections import Counter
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
CORRECTION_CACHE_SIZE = 20_000


def split_words(text: str) -> list[str]:
    plain_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text)).casefold()
    return WORD.findall(STRETCHED_LETTER.sub(r"\1\1", plain_text))


class Tokenizer:
    def __init__(
        self, vocabulary: Vocabulary, questions: Iterable[str], other_texts: Iterable[str]
    ) -> None:
        """Typos are corrected to words of `questions`; words of `other_texts` are not typos."""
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
        word_counts = Counter(split_words(" ".join([*questions, *variants])))
        # A typo rarely changes the first letter, while unrelated words often differ only there.
        # Each list is most frequent first, so that the likelier word wins a tie.
        self._targets_by_first_letter: dict[str, list[str]] = {}
        for word, _ in word_counts.most_common():
            self._targets_by_first_letter.setdefault(word[0], []).append(word)
        known_words = {*word_counts, *split_words(" ".join(other_texts)), *vocabulary.common_words}
        self._known_stems = set(self._stemmer.stemWords(known_words)) | self._stop_terms
        self._correct_word = lru_cache(CORRECTION_CACHE_SIZE)(self._find_correction)

    def get_words(self, text: str) -> list[str]:
        """Return the words of `text` with slang expanded and typos corrected."""
        return [
            self._correct_word(expanded_word)
            for word in split_words(text)
            for expanded_word in self._expansions.get(word, [word])
        ]

    def normalise_text(self, text: str) -> str:
        return " ".join(self.get_words(text))

    def get_terms(self, text: str) -> list[str]:
        stems = self._stemmer.stemWords(self.get_words(text))
        return [term for term in self._merge_synonyms(stems) if term not in self._stop_terms]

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
