"""Converts typed text to index terms: spell-checked, stemmed, with synonyms merged."""

import Stemmer

from aglow.coach.answering.knowledge import Vocabulary
from aglow.text.spelling import MIN_TARGET_COUNT, SpellingCorrector
from aglow.text.words import split_words


class Tokenizer:
    def __init__(self, vocabulary: Vocabulary, word_counts: dict[str, int]) -> None:
        self._stemmer = Stemmer.Stemmer("english")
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
        # Listed last, so that a frequent word wins a tie between corrections.
        variant_counts = dict.fromkeys(split_words(" ".join(variants)), MIN_TARGET_COUNT)
        self._corrector = SpellingCorrector(vocabulary.expansions, word_counts | variant_counts)

    def get_words(self, text: str) -> list[str]:
        return self._corrector.get_words(text)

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
