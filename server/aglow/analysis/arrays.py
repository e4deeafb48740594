"""The array type of the analysis, and the filters that several measurements share."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's stubs do not track element types, so docstrings state the shapes and units.
Array = NDArray[Any]

DISPLAY_GAMMA = 2.2
BLACK_OFFSET = 0.03  # as a share of the reference level; bounds the logarithm of noisy blacks
MAX_FULL_RESOLUTION_SIGMA = 4
COARSE_SCALE = 1 / 4


def apply_ramp(values: Array, bounds: tuple[float, float]) -> Array:
    """Map bounds linearly to 0 and 1. Unlike a threshold, it never jumps between retakes."""
    low, high = bounds
    return np.clip((values - low) / (high - low), 0, 1)


def to_log_intensity(encoded: Array, reference_level: float) -> Array:
    """Return the natural logarithm of linear light, in which exposure is a constant offset."""
    return DISPLAY_GAMMA * cv2.log(encoded / reference_level + BLACK_OFFSET)


def shrink_image(image: Array) -> Array:
    return cv2.resize(image, None, fx=COARSE_SCALE, fy=COARSE_SCALE, interpolation=cv2.INTER_AREA)


def blur_image(image: Array, sigma: float) -> Array:
    """Apply a Gaussian of sigma pixels; a wide one runs on a shrunken copy for speed."""
    if sigma <= MAX_FULL_RESOLUTION_SIGMA:
        return cv2.GaussianBlur(image, (0, 0), sigma)
    coarse = cv2.GaussianBlur(shrink_image(image), (0, 0), sigma * COARSE_SCALE)
    return cv2.resize(coarse, image.shape[1::-1])
