"""Estimate a photo's blur from the edges of the eyes."""

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, blur_image
from aglow.analysis.face import PIXELS_PER_MM, Face

EYE_PATCH_SIZE = (36 * PIXELS_PER_MM, 24 * PIXELS_PER_MM)
FINE_SIGMA_MM = 0.5
COARSE_SIGMA_MM = 1.5
BORDER_PIXELS = 6
EPSILON = 1e-6


def compute_edge_energies(patches: list[Array], sigma_mm: float) -> Array:
    """Return each axis's summed fourth power of the gradient, which strong edges dominate."""
    interior = slice(BORDER_PIXELS, -BORDER_PIXELS)
    gradients = np.array(
        [np.gradient(blur_image(patch, sigma_mm * PIXELS_PER_MM)) for patch in patches]
    )
    return np.asarray(np.square(gradients[..., interior, interior] ** 2).sum(axis=(0, 2, 3)))


def estimate_blur_variance(face: Face) -> float:
    """Return the variance of the photo's blur in square millimetres, whatever its contrast.

    An edge blurred by a total variance v has an energy proportional to v ** -1.5, so the
    energies after two known blurs give the unknown one. A sharpened photo can be negative.
    """
    patches = [
        cv2.getRectSubPix(face.luma, EYE_PATCH_SIZE, tuple(face.crop_points[corners].mean(axis=0)))
        for corners in (landmarks.LEFT_EYE_CORNERS, landmarks.RIGHT_EYE_CORNERS)
    ]
    fine_energies = compute_edge_energies(patches, FINE_SIGMA_MM)
    coarse_energies = compute_edge_energies(patches, COARSE_SIGMA_MM)
    ratios = (fine_energies / (coarse_energies + EPSILON)) ** (2 / 3)
    variances = (COARSE_SIGMA_MM**2 - ratios * FINE_SIGMA_MM**2) / np.maximum(ratios - 1, EPSILON)
    # Camera shake blurs only one axis, so each is estimated alone.
    return float(variances.mean())
