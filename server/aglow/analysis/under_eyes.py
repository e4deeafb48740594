"""Shadow and puffiness under the eyes. They choose improvements and change no score."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.conditions import measure_smile
from aglow.analysis.face import Face
from aglow.analysis.schemas import UnderEyeState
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
# A fifth to a third of adults reach each.
NOTICEABLE_SHADOW = 1.1
NOTICEABLE_PUFFINESS = 0.07


@dataclass(frozen=True)
class UnderEyeMeasurement:
    """Multiples of the face's own contrast, which is higher on deep skin and in hard light."""

    shadow: float  # how much darker than the cheek the skin under the eye is
    puffiness: float  # the depth of the crease between a bulge and the cheek

    @property
    def state(self) -> UnderEyeState:
        # A strong shadow also measures as a crease, so it takes precedence.
        if self.shadow >= NOTICEABLE_SHADOW:
            return UnderEyeState.SHADOWED
        return UnderEyeState.PUFFY if self.strength >= 1 else UnderEyeState.RESTED

    @property
    def strength(self) -> float:
        """1 is just noticeable."""
        return max(self.shadow / NOTICEABLE_SHADOW, self.puffiness / NOTICEABLE_PUFFINESS)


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


def measure_under_eyes(face: Face, maps: SkinMaps) -> UnderEyeMeasurement:
    profiles = [
        sample_profile(maps.brightness, points)
        for points in (face.crop_points, face.crop_points[face.mirror_indices])
    ]
    contrast = float(maps.brightness[maps.is_bare_skin].std()) + MIN_FACE_CONTRAST
    shadow = float(np.mean([measure_shadow(profile) for profile in profiles]))
    crease = float(np.mean([measure_crease(profile) for profile in profiles]))
    # A smile bunches the lower lids, which is not puffiness.
    return UnderEyeMeasurement(shadow / contrast, crease * (1 - measure_smile(face)) / contrast)
