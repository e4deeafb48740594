"""Differences between the two sides of the face, measured against the line of the eyes."""

from enum import StrEnum

from aglow.analysis.face import Face
from aglow.analysis.mirror_matching import Patch, create_edge_map, match_feature

# The eye patches are small enough to stay inside the rims of glasses.
INNER_EYE_CORNER = Patch([133, 154, 157], 14, 14)
OUTER_EYE_CORNER = Patch([33, 161, 163], 16, 14)
EYELIDS = Patch([159, 145], 22, 16)
BROW = Patch([105, 66, 63], 44, 20)
NOSTRIL = Patch([98, 64, 129], 22, 22)
LIPS = Patch([39, 181], 28, 24)
JAW = Patch([172, 136], 28, 36)
CHIN = Patch([176], 36, 20)


class FacePart(StrEnum):
    EYES = "eyes"
    BROWS = "brows"
    MOUTH = "mouth"
    LOWER_FACE = "lower_face"


# Each weight is about the inverse of the part's spread between people. The mouth's is lower,
# because expression moves it.
PART_WEIGHTS = {
    FacePart.EYES: 3.0,
    FacePart.BROWS: 0.6,
    FacePart.MOUTH: 0.4,
    FacePart.LOWER_FACE: 1.5,
}


def measure_asymmetry(face: Face) -> dict[FacePart, float]:
    """Return each part's weighted difference in millimetres; 0 is a perfect mirror image."""
    edge_map = create_edge_map(face)
    inner = match_feature(face, edge_map, INNER_EYE_CORNER)
    outer = match_feature(face, edge_map, OUTER_EYE_CORNER)
    eye_slope = (inner.rise * inner.width + outer.rise * outer.width) / (
        inner.width**2 + outer.width**2
    )
    eye_centre = (inner.midpoint + outer.midpoint) / 2

    # A turn of the head shifts each feature by its depth, and perspective tilts it by its height.
    # The millimetres per degree come from re-projecting faces at selfie distances.
    def measure_rise(patch: Patch, mm_per_yaw_degree: float) -> float:
        pair = match_feature(face, edge_map, patch)
        return pair.rise - eye_slope * pair.width - mm_per_yaw_degree * face.yaw_degrees

    def measure_offset(patch: Patch, mm_per_yaw_degree: float) -> float:
        offset_x, offset_y = match_feature(face, edge_map, patch).midpoint - eye_centre
        return float(offset_x + eye_slope * offset_y - mm_per_yaw_degree * face.yaw_degrees)

    jaw_offset = (measure_offset(JAW, 0.47) + measure_offset(CHIN, -0.15)) / 2
    differences = {
        FacePart.EYES: abs(measure_rise(INNER_EYE_CORNER, 0.02))
        + abs(measure_rise(EYELIDS, -0.03)),
        FacePart.BROWS: abs(measure_rise(BROW, -0.11)),
        FacePart.MOUTH: abs(measure_rise(LIPS, 0.06)),
        FacePart.LOWER_FACE: abs(measure_offset(NOSTRIL, -0.58) + jaw_offset) / 2,
    }
    return {part: float(PART_WEIGHTS[part] * value) for part, value in differences.items()}
