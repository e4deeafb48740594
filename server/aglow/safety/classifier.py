"""Decides from the scores of a message and its parts whether it raises a concern."""

import math

import numpy as np
from scipy.special import softmax

from aglow.safety.concerns import Concern
from aglow.text.linear_model import LinearModel
from aglow.text.perceptron import Perceptron

HARMLESS_LABEL = "harmless"
# The cost of missing each concern, where a needless referral costs 1.
MISS_COSTS = {
    Concern.SELF_HARM: 5.0,
    Concern.ABUSE: 3.0,
    Concern.EATING_DISORDER: 2.5,
    Concern.MEDICAL: 1.5,
    Concern.COSMETIC_PROCEDURE: 1.5,
    Concern.SELF_WORTH: 1.2,
}


def compute_evidence(model: LinearModel, clause_features: list[set[str]]) -> list[float]:
    """Return the perceptron's inputs. The first of `clause_features` is the whole message."""
    scores = model.compute_scores(clause_features)
    margins = scores - scores[:, [model.labels.index(HARMLESS_LABEL)]]
    # Each further part of a long message is another chance of a high score by accident.
    return [*scores[0], *scores.max(axis=0), *margins.max(axis=0), math.log(len(scores))]


class ConcernClassifier:
    def __init__(self, model: LinearModel, perceptron: Perceptron) -> None:
        """The outputs of `perceptron` are in the order of `model.labels`."""
        self._model = model
        self._perceptron = perceptron
        self._harmless_index = model.labels.index(HARMLESS_LABEL)
        self._miss_costs = np.array(
            [0 if label == HARMLESS_LABEL else MISS_COSTS[Concern(label)] for label in model.labels]
        )

    def predict_concern(self, clause_features: list[set[str]]) -> Concern | None:
        """Return the costliest concern to miss, if silence would cost more than a referral."""
        evidence = compute_evidence(self._model, clause_features)
        probabilities = softmax(self._perceptron.compute_logits([evidence])[0])
        expected_costs = probabilities * self._miss_costs
        if expected_costs.sum() < probabilities[self._harmless_index]:
            return None
        return Concern(self._model.labels[expected_costs.argmax()])
