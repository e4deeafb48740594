"""Rewrites a message in standard words, for the rules and the classifier. It drops no word."""

import re

from aglow.safety.clauses import split_clauses
from aglow.safety.disguises import DisguiseRemover
from aglow.safety.features import Lexicon
from aglow.safety.phonetics import PhoneticCorrector
from aglow.text.spelling import MIN_TARGET_COUNT, SpellingCorrector
from aglow.text.words import split_words

# Punctuation and emoji. A hyphen inside a word joins its parts.
PHRASE_BOUNDARY = re.compile(r"[^\w -]+| -|- ")
MIN_JOINABLE_COUNT = 4 * MIN_TARGET_COUNT


class Normaliser:
    def __init__(self, word_counts: dict[str, int], lexicon: Lexicon, terms: list[str]) -> None:
        """`terms` are the single words that raise a concern. Typos are corrected to them first."""
        lexicon_texts = [*lexicon.concepts.values(), *lexicon.expansions.values()]
        targets = [*terms, *split_words(" ".join(lexicon_texts))]
        self._corrector = SpellingCorrector(lexicon.expansions, word_counts, targets)
        phonetic_texts = [lexicon.concepts[concept] for concept in lexicon.phonetic_concepts]
        self._phonetic_corrector = PhoneticCorrector([*" ".join(phonetic_texts).split(), *terms])
        censored_words = lexicon.censored_words.split()
        common_words = [word for word, count in word_counts.items() if count >= MIN_JOINABLE_COUNT]
        self._disguise_remover = DisguiseRemover([*common_words, *censored_words], censored_words)

    def normalise_text(self, text: str) -> str:
        """Return the words of `text`, with a line break wherever punctuation separated two."""
        phrases = PHRASE_BOUNDARY.split(self._disguise_remover.restore_letters(text))
        return "\n".join(filter(None, map(self._normalise_phrase, phrases)))

    def prepare_clauses(self, text: str) -> list[str]:
        """Return the whole of `text` and then its parts."""
        clauses = split_clauses(self._disguise_remover.restore_letters(text))
        return list(map(self._normalise_phrase, clauses))

    def is_known_word(self, word: str) -> bool:
        return self._corrector.is_known_word(word)

    def _normalise_phrase(self, phrase: str) -> str:
        words = self._corrector.get_words(phrase)
        return " ".join(part for word in words for part in self._restore_word(word))

    def _restore_word(self, word: str) -> list[str]:
        """Recover a word that correction did not: it may be spelt by sound, or several joined."""
        if self.is_known_word(word):
            return [word]
        if term := self._phonetic_corrector.find_term(word):
            return [term]
        parts = self._disguise_remover.split_joined_word(word)
        return [expanded for part in parts for expanded in self._corrector.expand_word(part)]
