"""Everything that is measured on one face, before any fitted constant is applied."""

from dataclasses import dataclass

import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.conditions import measure_conditions, measure_pose_terms
from aglow.analysis.face import Face
from aglow.analysis.proportions import measure_jaw_fullness, measure_proportions
from aglow.analysis.schemas import CaptureConditions
from aglow.analysis.sharpness import Blur
from aglow.analysis.skin import SkinMeasurement, measure_skin
from aglow.analysis.skin_maps import create_skin_maps
from aglow.analysis.symmetry import measure_asymmetry
from aglow.analysis.under_eyes import UnderEyeMeasurement, measure_under_eyes


@dataclass(frozen=True)
class Measurements:
    skin: SkinMeasurement
    under_eyes: UnderEyeMeasurement
    outline: Array  # the jaw's fullness, then the four proportions
    asymmetry: Array
    conditions: CaptureConditions
    pose_terms: Array
    turn_terms: Array  # what makes a symmetric face look asymmetric
    noise_terms: Array  # each is 0 in an ideal photo, and can only widen the margins


def measure_face(face: Face, blur: Blur) -> Measurements:
    skin_maps = create_skin_maps(face, blur.mean_variance)
    conditions = measure_conditions(face)
    noise_terms = [
        max(blur.mean_variance, 0),
        skin_maps.contrast_gain - 1,
        conditions.side_light,
        conditions.yaw_degrees / 10,
        conditions.pitch_degrees / 10,
        conditions.expression,
    ]
    return Measurements(
        skin=measure_skin(face, skin_maps),
        under_eyes=measure_under_eyes(face, skin_maps),
        outline=np.array([measure_jaw_fullness(face), *measure_proportions(face)]),
        asymmetry=measure_asymmetry(face),
        conditions=conditions,
        pose_terms=measure_pose_terms(face),
        turn_terms=np.array([face.yaw_degrees, conditions.side_light]),
        noise_terms=np.abs(noise_terms),
    )
