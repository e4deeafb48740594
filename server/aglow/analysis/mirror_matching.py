"""Locate a feature against its counterpart by matching it with the mirrored photo.

The mesh pulls its landmarks towards a symmetric face and reads side light as shape, so it only
says where to look. The photo's own edges give the position.
"""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array, apply_ramp, blur_image, to_log_intensity
from aglow.analysis.face import PIXELS_PER_MM, Face

EDGE_SIGMAS = (0.6 * PIXELS_PER_MM, 4 * PIXELS_PER_MM)
CONTRAST_SIGMA = 5 * PIXELS_PER_MM
MIN_CONTRAST_VARIANCE = 0.005
SEARCH_RADIUS = 9  # pixels
SOFTMAX_TEMPERATURE = 0.03
# Below this correlation, as when a fringe covers one brow, the mesh's position stands.
TRUSTED_CORRELATION = (0.05, 0.3)


@dataclass(frozen=True)
class Patch:
    landmark_indices: list[int]  # on the left side; their mean is the centre
    width_mm: int
    height_mm: int


@dataclass(frozen=True)
class FeaturePair:
    """The same feature on both sides, in millimetres of the crop."""

    midpoint: Array
    width: float
    rise: float  # how much lower the right one is


def create_edge_map(face: Face) -> Array:
    """Return band-passed log intensity with equal contrast on the lit and the shaded side."""
    intensity = to_log_intensity(face.luma, max(float(face.luma.mean()), 1.0))
    fine, coarse = (blur_image(intensity, sigma) for sigma in EDGE_SIGMAS)
    edges = fine - coarse
    return edges / cv2.sqrt(blur_image(edges**2, CONTRAST_SIGMA) + MIN_CONTRAST_VARIANCE)


def estimate_shift(first: Array, second: Array) -> Array:
    """Return the subpixel (x, y) by which second is shifted against first."""
    interior = (slice(SEARCH_RADIUS, -SEARCH_RADIUS),) * 2
    forward = cv2.matchTemplate(second, first[interior], cv2.TM_CCOEFF_NORMED)
    backward = cv2.matchTemplate(first, second[interior], cv2.TM_CCOEFF_NORMED)
    correlations = (forward + backward[::-1, ::-1]) / 2
    weights = np.exp((correlations - correlations.max()) / SOFTMAX_TEMPERATURE)
    offsets = np.arange(-SEARCH_RADIUS, SEARCH_RADIUS + 1)
    shift = np.array([weights.sum(axis=0) @ offsets, weights.sum(axis=1) @ offsets]) / weights.sum()
    return np.asarray(shift * apply_ramp(correlations.max(), TRUSTED_CORRELATION))


def match_feature(face: Face, edge_map: Array, patch: Patch) -> FeaturePair:
    left = face.crop_points[patch.landmark_indices].mean(axis=0)
    right = face.crop_points[face.mirror_indices[patch.landmark_indices]].mean(axis=0)
    size = [side * PIXELS_PER_MM + 2 * SEARCH_RADIUS for side in (patch.width_mm, patch.height_mm)]
    left_pixels = cv2.getRectSubPix(edge_map, size, tuple(left))
    mirrored_right_pixels = cv2.flip(cv2.getRectSubPix(edge_map, size, tuple(right)), 1)
    shift_x, shift_y = estimate_shift(left_pixels, mirrored_right_pixels)
    return FeaturePair(
        midpoint=(left + right - (shift_x, 0)) / 2 / PIXELS_PER_MM,
        width=(right[0] - left[0]) / PIXELS_PER_MM,
        rise=(right[1] - left[1] + shift_y) / PIXELS_PER_MM,
    )
