"""Shadow and puffiness under the eyes. They choose improvements and change no score."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.face import Face
from aglow.analysis.skin_maps import SkinMaps

# A strip on the left side, from below the lashes to the cheek.
STRIP_TOP = [24, 23, 22]
STRIP_BOTTOM = [50, 101, 36]
SAMPLE_COUNT = 24
UNDER_EYE_SAMPLES = slice(2, 9)
CHEEK_SAMPLES = slice(14, 22)


@dataclass(frozen=True)
class UnderEyeMeasurement:
    """Differences in log intensity."""

    shadow: float  # how much darker than the cheek the skin under the eye is
    puffiness: float  # the depth of the crease between a lit bulge and the cheek


def sample_profile(brightness: Array, top_points: Array, bottom_points: Array) -> Array:
    grid = np.linspace(top_points, bottom_points, SAMPLE_COUNT, dtype=np.float32)
    samples = cv2.remap(brightness, grid[..., 0], grid[..., 1], cv2.INTER_LINEAR)
    return np.asarray(samples.mean(axis=1))


def measure_profile(profile: Array) -> UnderEyeMeasurement:
    brightest_above = np.maximum.accumulate(profile)
    brightest_below = np.maximum.accumulate(profile[::-1])[::-1]
    return UnderEyeMeasurement(
        shadow=float(profile[CHEEK_SAMPLES].mean() - profile[UNDER_EYE_SAMPLES].mean()),
        puffiness=float((np.minimum(brightest_above, brightest_below) - profile).max()),
    )


def measure_under_eyes(face: Face, maps: SkinMaps) -> UnderEyeMeasurement:
    """Return the milder side, since side light or hair darkens only one."""
    left, right = (
        measure_profile(sample_profile(maps.brightness, points[STRIP_TOP], points[STRIP_BOTTOM]))
        for points in (face.crop_points, face.crop_points[face.mirror_indices])
    )
    return UnderEyeMeasurement(min(left.shadow, right.shadow), min(left.puffiness, right.puffiness))
