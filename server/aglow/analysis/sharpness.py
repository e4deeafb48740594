"""Estimate a photo's blur from the edges of the eyes, nostrils and mouth."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, blur_image
from aglow.analysis.face import PIXELS_PER_MM, Face

# Each patch is centred on the mean of these landmarks.
PATCH_LANDMARKS = (
    landmarks.LEFT_EYE_CORNERS,
    landmarks.RIGHT_EYE_CORNERS,
    [2, 4],  # the nostrils
    [61, 13],  # each half of the mouth
    [291, 13],
)
PATCH_SIZE = (36 * PIXELS_PER_MM, 24 * PIXELS_PER_MM)
FINE_SIGMA_MM = 0.5
COARSE_SIGMA_MM = 1.5
BORDER_PIXELS = 6
ANGLES = np.arange(8) * np.pi / 8
DIRECTIONS = np.column_stack([np.sin(ANGLES), np.cos(ANGLES)]).astype(np.float32)
# An edge counts by this power of its squared cosine to a direction: half at 17 degrees.
ALIGNMENT_POWER = 8
MIN_RATIO_EXCESS = 0.05
EPSILON = 1e-6


@dataclass(frozen=True)
class Blur:
    """Variances in square millimetres. A sharpened photo can have negative ones."""

    mean_variance: float
    max_variance: float  # camera shake blurs one direction and leaves the others sharp


def compute_edge_energies(patches: list[Array], sigma_mm: float) -> Array:
    """Return each direction's summed fourth power of the gradient, which strong edges dominate."""
    interior = slice(BORDER_PIXELS, -BORDER_PIXELS)
    smoothed = np.array([blur_image(patch, sigma_mm * PIXELS_PER_MM) for patch in patches])
    gradients = np.array(np.gradient(smoothed, axis=(1, 2)))[..., interior, interior].reshape(2, -1)
    squared_lengths = np.square(gradients).sum(axis=0) + EPSILON
    alignments = cv2.pow(np.square(DIRECTIONS @ gradients) / squared_lengths, ALIGNMENT_POWER)
    return np.asarray(alignments @ np.square(squared_lengths))


def estimate_blur(face: Face) -> Blur:
    """Return the photo's blur, whatever its contrast.

    An edge blurred by a total variance v has an energy proportional to v ** -1.5, so the
    energies after two known blurs give the unknown one.
    """
    patches = [face.crop_patch(indices, PATCH_SIZE) for indices in PATCH_LANDMARKS]
    fine_energies = compute_edge_energies(patches, FINE_SIGMA_MM)
    coarse_energies = compute_edge_energies(patches, COARSE_SIGMA_MM)
    ratios = (fine_energies / (coarse_energies + EPSILON)) ** (2 / 3)
    variances = (COARSE_SIGMA_MM**2 - ratios * FINE_SIGMA_MM**2) / np.maximum(
        ratios - 1, MIN_RATIO_EXCESS
    )
    return Blur(float(variances.mean()), float(variances.max()))
