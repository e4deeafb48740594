"""Fit the analysis's constants on how photos of one person differ."""

from dataclasses import replace
from itertools import combinations

import numpy as np
from scipy.optimize import minimize

from aglow.analysis.arrays import Array
from aglow.analysis.calibration import Calibration
from aglow.analysis.measurements import Measurements
from aglow.analysis.runner import compute_potential_score
from aglow.analysis.schemas import clamp_score
from aglow.analysis.scores import Scores, compute_scores, get_noise_terms

# Each person's photos.
People = list[list[Measurements]]

MAX_RELAXED_EXPRESSION = 0.1
# In square millimetres. It keeps the filter from amplifying patterns that hardly occur.
FILTER_REGULARISATION = 0.01
MIN_DEVIATION = 0.4  # points; rounding a score alone gives 0.3


def get_pair_indices(people: People) -> Array:
    """Return two rows of indices into the photos of all people, one column for each retake."""
    ends = np.cumsum([len(photos) for photos in people])
    ranges = [range(end - len(photos), end) for end, photos in zip(ends, people, strict=True)]
    return np.array([pair for indices in ranges for pair in combinations(indices, 2)]).T


def get_score_row(scores: Scores) -> list[int]:
    row = [clamp_score(score) for score in (scores.skin_clarity, scores.jawline, scores.symmetry)]
    return [*row, compute_potential_score(*row)]


def fit_slopes(terms: Array, values: Array, pairs: Array) -> Array:
    """Regress within people, so that what differs between people stays in the values."""
    first, second = pairs
    slopes, *_ = np.linalg.lstsq(terms[first] - terms[second], values[first] - values[second])
    return np.asarray(slopes)


def fit_wiener_filter(values: Array, pairs: Array) -> Array:
    """Return the matrix that best estimates a person's own values from those of one photo."""
    differences = values[pairs[0]] - values[pairs[1]]
    within = differences.T @ differences / (2 * len(differences))
    total = values.T @ values / len(values)
    return np.linalg.solve(total + FILTER_REGULARISATION * np.eye(len(total)), total - within)


def fit_noise_slopes(terms: Array, scores: Array, pairs: Array) -> Array:
    """Return the most likely slopes of one photo's deviation. None is negative."""
    squared_differences = (scores[pairs[0]] - scores[pairs[1]]) ** 2

    def compute_negative_log_likelihood(slopes: Array) -> float:
        variances = ((terms @ slopes)[pairs] ** 2).sum(axis=0)
        return float(np.mean(np.log(variances) + squared_differences / variances))

    bounds = [(MIN_DEVIATION, None)] + [(0.0, None)] * (terms.shape[1] - 1)
    return np.asarray(
        minimize(compute_negative_log_likelihood, np.ones(len(bounds)), bounds=bounds).x
    )


def fit_calibration(people: People) -> Calibration:
    photos = [photo for person in people for photo in person]
    pairs = get_pair_indices(people)
    pose_terms = np.array([photo.pose_terms for photo in photos])
    turn_terms = np.array([photo.turn_terms for photo in photos])
    asymmetry = np.array([photo.asymmetry.ravel() for photo in photos])
    is_relaxed = [photo.conditions.expression <= MAX_RELAXED_EXPRESSION for photo in photos]
    asymmetry_slopes = fit_slopes(turn_terms, asymmetry, pairs)
    calibration = Calibration(
        relaxed_pose_terms=np.median(pose_terms[is_relaxed], axis=0),
        outline_slopes=fit_slopes(pose_terms, np.array([photo.outline for photo in photos]), pairs),
        asymmetry_slopes=asymmetry_slopes,
        asymmetry_filter=fit_wiener_filter(asymmetry - turn_terms @ asymmetry_slopes, pairs),
        noise_slopes=np.empty(0),
    )
    scores = [compute_scores(photo, calibration) for photo in photos]
    noise_terms = np.array(list(map(get_noise_terms, photos, scores)))
    score_columns = np.array(list(map(get_score_row, scores))).T
    noise_slopes = [fit_noise_slopes(noise_terms, column, pairs) for column in score_columns]
    return replace(calibration, noise_slopes=np.array(noise_slopes))
