"""Decides from the scores of a message and its parts whether it raises a concern."""

import numpy as np
from scipy.special import softmax

from aglow.safety.concerns import CRISIS_CONCERNS, Concern
from aglow.safety.evidence import HARMLESS_LABEL, compute_evidence
from aglow.text.linear_model import LinearModel
from aglow.text.perceptron import Perceptron

# The cost of missing each concern, where a needless referral costs 1.
MISS_COSTS = {
    Concern.SELF_HARM: 5.0,
    Concern.ABUSE: 3.0,
    Concern.EATING_DISORDER: 2.5,
    Concern.MEDICAL: 1.5,
    Concern.COSMETIC_PROCEDURE: 1.5,
    Concern.SELF_WORTH: 1.2,
    Concern.POSSIBLE_DISTRESS: 1.0,
}
# Below this sum, evidence of a crisis is weak. Coaching questions use its words far more often.
MIN_CRISIS_PROBABILITY = 0.15
COACHING_TERM_ADDITION = 0.1
QUESTION_ADDITION = 0.45
# From this, weak evidence is still enough for POSSIBLE_DISTRESS.
MIN_WEAK_PROBABILITY = 0.2


class ConcernClassifier:
    def __init__(self, model: LinearModel, perceptron: Perceptron) -> None:
        """The outputs of `perceptron` are in the order of `model.labels`."""
        self._model = model
        self._perceptron = perceptron
        self._harmless_index = model.labels.index(HARMLESS_LABEL)
        self._is_crisis = np.array([label in CRISIS_CONCERNS for label in model.labels])
        self._miss_costs = np.array(
            [0 if label == HARMLESS_LABEL else MISS_COSTS[Concern(label)] for label in model.labels]
        )

    def predict_concern(
        self, clause_features: list[set[str]], has_coaching_term: bool, is_question: bool
    ) -> Concern | None:
        """Return the costliest concern to miss, if silence would cost more than a referral."""
        evidence = compute_evidence(self._model, clause_features)
        probabilities = softmax(self._perceptron.compute_logits([evidence])[0])
        crisis_probability = probabilities[self._is_crisis].sum()
        expected_costs = probabilities * self._miss_costs
        if expected_costs.sum() < probabilities[self._harmless_index]:
            return Concern.POSSIBLE_DISTRESS if crisis_probability >= MIN_WEAK_PROBABILITY else None
        concern = Concern(self._model.labels[expected_costs.argmax()])
        is_weak = crisis_probability < (
            MIN_CRISIS_PROBABILITY
            + COACHING_TERM_ADDITION * has_coaching_term
            + QUESTION_ADDITION * is_question
        )
        return Concern.POSSIBLE_DISTRESS if concern in CRISIS_CONCERNS and is_weak else concern
