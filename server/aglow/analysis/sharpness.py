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


def compute_edge_energy(patches: list[Array], sigma_mm: float) -> float:
    """Return the summed fourth power of the gradient, which the strongest edges dominate."""
    energy = EPSILON
    interior = slice(BORDER_PIXELS, -BORDER_PIXELS)
    for patch in patches:
        gradient_y, gradient_x = np.gradient(blur_image(patch, sigma_mm * PIXELS_PER_MM))
        energy += float(((gradient_x**2 + gradient_y**2)[interior, interior] ** 2).sum())
    return energy


def estimate_blur_variance(face: Face) -> float:
    """Return the variance of the photo's blur in square millimetres, whatever its contrast.

    An edge blurred by a total variance v has an energy proportional to v ** -1.5, so the
    energies after two known blurs give the unknown one. A sharpened photo can be negative.
    """
    patches = [
        cv2.getRectSubPix(face.luma, EYE_PATCH_SIZE, tuple(face.crop_points[corners].mean(axis=0)))
        for corners in (landmarks.LEFT_EYE_CORNERS, landmarks.RIGHT_EYE_CORNERS)
    ]
    fine_energy = compute_edge_energy(patches, FINE_SIGMA_MM)
    coarse_energy = compute_edge_energy(patches, COARSE_SIGMA_MM)
    ratio = float((fine_energy / coarse_energy) ** (2 / 3))
    return (COARSE_SIGMA_MM**2 - ratio * FINE_SIGMA_MM**2) / max(ratio - 1, EPSILON)
