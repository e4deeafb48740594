"""Summarises the linear model's scores for a message and its parts."""

import math

from aglow.text.linear_model import LinearModel

HARMLESS_LABEL = "harmless"


def compute_evidence(model: LinearModel, clause_features: list[set[str]]) -> list[float]:
    """Return the perceptron's inputs. The first of `clause_features` is the whole message."""
    scores = model.compute_scores(clause_features)
    margins = scores - scores[:, [model.labels.index(HARMLESS_LABEL)]]
    # Each further part of a long message is another chance of a high score by accident.
    return [*scores[0], *scores.max(axis=0), *margins.max(axis=0), math.log(len(scores))]
