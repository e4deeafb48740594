"""Finds the most urgent concern in a message, by rules and a classifier."""

import re
from functools import cache

from aglow.safety.classifier import ConcernClassifier
from aglow.safety.concerns import WEIGHTS_DIRECTORY, Concern
from aglow.safety.features import FeatureExtractor, read_lexicon
from aglow.safety.normaliser import Normaliser
from aglow.safety.rules import ConcernRules, read_rules
from aglow.text.data_files import (
    MODEL_FILE_NAME,
    PERCEPTRON_FILE_NAME,
    read_arrays,
    read_word_counts,
)
from aglow.text.linear_model import LinearModel
from aglow.text.perceptron import Perceptron

NON_LATIN_LETTER = re.compile(r"[^\W\d_a-z\u00df-\u02ff]")
# Fewer are a symbol or a text face.
MIN_NON_LATIN_LETTER_COUNT = 3
MIN_UNKNOWN_WORD_COUNT = 2


class SafetyCheck:
    def __init__(self) -> None:
        lexicon, rule_file = read_lexicon(), read_rules()
        word_counts = read_word_counts(WEIGHTS_DIRECTORY)
        self._rules = ConcernRules(rule_file)
        self._normaliser = Normaliser(word_counts, lexicon, rule_file.get_terms())
        self._extractor = FeatureExtractor(lexicon)
        self._classifier = ConcernClassifier(
            LinearModel.from_arrays(read_arrays(WEIGHTS_DIRECTORY / MODEL_FILE_NAME)),
            Perceptron(**read_arrays(WEIGHTS_DIRECTORY / PERCEPTRON_FILE_NAME)),
        )

    def normalise_text(self, text: str) -> str:
        return self._normaliser.normalise_text(text).replace("\n", " ")

    def find_concern(self, text: str) -> Concern | None:
        if self._rules.has_foreign_phrase(text):
            return Concern.SELF_HARM
        normalised_text = self._normaliser.normalise_text(text)
        clauses = self._normaliser.prepare_clauses(text)
        clause_features = list(map(self._extractor.extract_features, clauses))
        has_coaching_term = self._extractor.has_coaching_term(clause_features[0])
        concerns = {
            *self._rules.match_concerns(normalised_text),
            self._classifier.predict_concern(clause_features, has_coaching_term, "?" in text),
        }
        if self._is_unreadable(normalised_text, has_coaching_term):
            concerns.add(Concern.UNREADABLE)
        return next((concern for concern in Concern if concern in concerns), None)

    def _is_unreadable(self, normalised_text: str, has_coaching_term: bool) -> bool:
        """Whether the text has another script in it, or is mostly words of another language."""
        non_latin_count = len(NON_LATIN_LETTER.findall(normalised_text))
        words = [word for word in normalised_text.split() if word.isalpha()]
        unknown_count = sum(not self._normaliser.is_known_word(word) for word in words)
        is_mostly_unknown = unknown_count >= max(MIN_UNKNOWN_WORD_COUNT, len(words) / 2)
        return non_latin_count >= MIN_NON_LATIN_LETTER_COUNT or (
            is_mostly_unknown and not has_coaching_term
        )


@cache
def load_safety_check() -> SafetyCheck:
    return SafetyCheck()
