"""Shadow and puffiness under the eyes. They choose improvements and change no score."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array, apply_ramp
from aglow.analysis.face import Face
from aglow.analysis.skin_maps import SkinMaps

# A strip on the left side, from below the lashes to the cheek, about 20 mm long.
STRIP_TOP = [24, 23, 22]
STRIP_BOTTOM = [50, 101, 36]
SAMPLE_COUNT = 24
UNDER_EYE_SAMPLES = slice(2, 9)
CHEEK_SAMPLES = slice(14, 22)
CREASE_SAMPLES = np.arange(6, 16)
CREASE_HALF_WIDTH = 4  # samples
MAX_CREASE_DEPTH = 0.15  # a deeper line is the rim of a pair of glasses
MIN_FACE_CONTRAST = 0.1

# A smile bunches the lower lids, which is not puffiness.
MOUTH_CORNERS = [61, 291]
LIP_CENTRES = [13, 14]
SMILE_CORNER_LIFT_MM = (-0.5, 1.5)


@dataclass(frozen=True)
class UnderEyeMeasurement:
    """Multiples of the face's own contrast, which is higher on deep skin and in hard light."""

    shadow: float  # how much darker than the cheek the skin under the eye is
    puffiness: float  # the depth of the crease between a bulge and the cheek


def sample_profile(brightness: Array, points: Array) -> Array:
    grid = np.linspace(points[STRIP_TOP], points[STRIP_BOTTOM], SAMPLE_COUNT, dtype=np.float32)
    samples = cv2.remap(brightness, grid[..., 0], grid[..., 1], cv2.INTER_LINEAR)
    return np.asarray(samples.mean(axis=1))


def measure_shadow(profile: Array) -> float:
    return float(profile[CHEEK_SAMPLES].mean() - profile[UNDER_EYE_SAMPLES].mean())


def measure_crease(profile: Array) -> float:
    above = profile[CREASE_SAMPLES - CREASE_HALF_WIDTH]
    below = profile[CREASE_SAMPLES + CREASE_HALF_WIDTH]
    depth = float(((above + below) / 2 - profile[CREASE_SAMPLES]).max())
    return depth if 0 < depth < MAX_CREASE_DEPTH else 0.0


def measure_smile(face: Face) -> float:
    """Return 0 for a relaxed mouth and 1 for a smile."""
    heights = face.frontal_points[:, 1]
    corner_lift = heights[LIP_CENTRES].mean() - heights[MOUTH_CORNERS].mean()
    return float(apply_ramp(corner_lift, SMILE_CORNER_LIFT_MM))


def measure_under_eyes(face: Face, maps: SkinMaps) -> UnderEyeMeasurement:
    profiles = [
        sample_profile(maps.brightness, points)
        for points in (face.crop_points, face.crop_points[face.mirror_indices])
    ]
    contrast = float(maps.brightness[maps.is_bare_skin].std()) + MIN_FACE_CONTRAST
    shadow = float(np.mean([measure_shadow(profile) for profile in profiles]))
    crease = float(np.mean([measure_crease(profile) for profile in profiles]))
    return UnderEyeMeasurement(shadow / contrast, crease * (1 - measure_smile(face)) / contrast)
