"""Finds the most urgent concern in a message, by rules and a classifier."""

from functools import cache

from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.weight_files import (
    CONCERN_MODEL_PATH,
    CONCERN_PERCEPTRON_PATH,
    read_arrays,
    read_word_counts,
)
from aglow.safety.classifier import ConcernClassifier
from aglow.safety.concerns import Concern
from aglow.safety.features import FeatureExtractor, read_lexicon
from aglow.safety.normaliser import Normaliser
from aglow.safety.rules import ConcernRules
from aglow.text.linear_model import LinearModel
from aglow.text.perceptron import Perceptron


class SafetyCheck:
    def __init__(self) -> None:
        lexicon = read_lexicon()
        self._rules = ConcernRules()
        self._normaliser = Normaliser(
            load_knowledge().vocabulary, read_word_counts(), lexicon, self._rules
        )
        self._extractor = FeatureExtractor(lexicon)
        self._classifier = ConcernClassifier(
            LinearModel.from_arrays(read_arrays(CONCERN_MODEL_PATH)),
            Perceptron(**read_arrays(CONCERN_PERCEPTRON_PATH)),
        )

    def normalise_text(self, text: str) -> str:
        return self._normaliser.normalise_text(text)

    def find_concern(self, text: str) -> Concern | None:
        clauses = self._normaliser.prepare_clauses(text)
        clause_features = list(map(self._extractor.extract_features, clauses))
        concerns = {
            *self._rules.match_concerns(clauses[0]),
            self._classifier.predict_concern(clause_features),
        }
        return next((concern for concern in Concern if concern in concerns), None)


@cache
def load_safety_check() -> SafetyCheck:
    return SafetyCheck()
