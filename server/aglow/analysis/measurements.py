"""Everything that is measured on one face, and the scales that turn it into scores."""

from dataclasses import dataclass

import numpy as np

from aglow.analysis.face import Face
from aglow.analysis.proportions import classify_face_shape, measure_jaw_width, measure_proportions
from aglow.analysis.schemas import ChangeThresholds, FaceShape, SkinZoneName
from aglow.analysis.skin import SkinMeasurement, measure_skin
from aglow.analysis.skin_maps import create_skin_maps
from aglow.analysis.symmetry import FacePart, measure_asymmetry
from aglow.analysis.under_eyes import UnderEyeMeasurement, measure_under_eyes

# Increase this whenever the same photo could get other scores.
ANALYSIS_VERSION = 2

# Twice the mean difference between real pairs of photos, and at least 4; see docs/analysis.md.
CHANGE_THRESHOLDS = ChangeThresholds(skin_clarity=8, jawline=7, symmetry=9, potential_score=5)

# (measurement, score) anchors. Each scale is near linear over ordinary faces, then flattens.
Scale = tuple[tuple[float, float], ...]
SKIN_SCALE: Scale = ((0, 99), (16, 77), (28, 52), (58, 35), (120, 28))
JAWLINE_SCALE: Scale = ((0.78, 99), (0.808, 96), (0.905, 44), (0.97, 32))
SYMMETRY_SCALE: Scale = ((0, 98), (9, 55), (20, 40), (40, 35))


def apply_scale(scale: Scale, measurement: float) -> float:
    measurements, scores = zip(*scale, strict=True)
    return float(np.interp(measurement, measurements, scores))


@dataclass(frozen=True)
class Measurements:
    face_shape: FaceShape
    skin: SkinMeasurement
    jaw_width: float
    asymmetry: dict[FacePart, float]
    under_eyes: UnderEyeMeasurement

    @property
    def skin_clarity(self) -> float:
        return apply_scale(SKIN_SCALE, self.skin.overall.total)

    @property
    def zone_scores(self) -> dict[SkinZoneName, float]:
        return {name: apply_scale(SKIN_SCALE, load.total) for name, load in self.skin.zones.items()}

    @property
    def jawline(self) -> float:
        return apply_scale(JAWLINE_SCALE, self.jaw_width)

    @property
    def symmetry(self) -> float:
        return apply_scale(SYMMETRY_SCALE, sum(self.asymmetry.values()))


def measure_face(face: Face, blur_variance_mm2: float) -> Measurements:
    skin_maps = create_skin_maps(face, blur_variance_mm2)
    return Measurements(
        face_shape=classify_face_shape(measure_proportions(face)),
        skin=measure_skin(face, skin_maps),
        jaw_width=measure_jaw_width(face),
        asymmetry=measure_asymmetry(face),
        under_eyes=measure_under_eyes(face, skin_maps),
    )
