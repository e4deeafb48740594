"""Turns a linear model's scores into probabilities. Both classifiers use it."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.float64]


@dataclass(frozen=True)
class Perceptron:
    """A network with one hidden layer of rectified units, over standardised inputs."""

    means: Floats
    deviations: Floats
    hidden_weights: Floats
    hidden_biases: Floats
    output_weights: Floats
    output_biases: Floats

    def compute_logits(self, rows: Sequence[Sequence[float]]) -> Floats:
        inputs = (np.array(rows) - self.means) / self.deviations
        hidden = np.maximum(inputs @ self.hidden_weights + self.hidden_biases, 0)
        logits: Floats = hidden @ self.output_weights + self.output_biases
        return logits
