"""Classify face shape by linear discriminant analysis of `measure_proportions`."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from aglow.analysis.schemas import FaceShape

# The first five are means of 499 photos labelled by Pasupa, Sunhem and Loo (2018). That set has
# no diamond or triangle, so those follow their definitions and need stronger evidence.
SHAPE_MEANS = {
    FaceShape.HEART: (1.227, 0.882, 0.778, 0.199),
    FaceShape.OBLONG: (1.278, 0.876, 0.781, 0.224),
    FaceShape.OVAL: (1.215, 0.880, 0.778, 0.208),
    FaceShape.ROUND: (1.169, 0.876, 0.783, 0.194),
    FaceShape.SQUARE: (1.187, 0.868, 0.791, 0.203),
    FaceShape.DIAMOND: (1.230, 0.855, 0.770, 0.220),
    FaceShape.TRIANGLE: (1.200, 0.835, 0.825, 0.220),
}
RELATIVE_PRIORS = {FaceShape.DIAMOND: 0.25, FaceShape.TRIANGLE: 0.05}
DEVIATIONS = np.array([0.037, 0.018, 0.013, 0.015])
CORRELATIONS = np.array(
    [
        [1.0, 0.2, -0.1, 0.4],
        [0.2, 1.0, -0.7, -0.1],
        [-0.1, -0.7, 1.0, 0.3],
        [0.4, -0.1, 0.3, 1.0],
    ]
)
PRECISION = np.linalg.inv(CORRELATIONS * np.outer(DEVIATIONS, DEVIATIONS))
# SHAPE_MEANS come from uncorrected photos of women. The jaws of all adults measure wider.
MEASUREMENT_BIAS = np.array([0.0, 0.0, 0.006, 0.0])

MAX_SECOND_SHAPE_LOG_ODDS = 0.4
# Another shape replaces the member's when its log odds exceed this over the root of the number
# of scans, since their mean grows more certain at that rate.
SHAPE_CHANGE_LOG_ODDS = 1.5


@dataclass(frozen=True)
class ShapeChoice:
    shape: FaceShape
    second_shape: FaceShape | None


def choose_face_shape(
    scan_proportions: Sequence[Sequence[float]], current_shape: FaceShape | None = None
) -> ShapeChoice:
    """Return the shape of one person's scans. current_shape stays unless they clearly differ."""
    proportions = np.mean(scan_proportions, axis=0) - MEASUREMENT_BIAS

    def compute_log_probability(shape: FaceShape) -> float:
        difference = proportions - SHAPE_MEANS[shape]
        log_prior = np.log(RELATIVE_PRIORS.get(shape, 1.0))
        return float(log_prior - difference @ PRECISION @ difference / 2)

    ranking = sorted(FaceShape, key=compute_log_probability, reverse=True)
    shape = ranking[0]
    if current_shape is not None:
        log_odds = compute_log_probability(shape) - compute_log_probability(current_shape)
        if log_odds <= SHAPE_CHANGE_LOG_ODDS / len(scan_proportions) ** 0.5:
            shape = current_shape
    second_shape = next(other for other in ranking if other != shape)
    log_odds = compute_log_probability(shape) - compute_log_probability(second_shape)
    return ShapeChoice(shape, second_shape if log_odds <= MAX_SECOND_SHAPE_LOG_ODDS else None)
