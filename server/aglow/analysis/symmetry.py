"""Signed differences between the two sides of the face. A mirrored photo negates them all."""

from enum import StrEnum

import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.face import Face
from aglow.analysis.mirror_matching import Patch, create_edge_map, match_feature


class FacePart(StrEnum):
    EYES = "eyes"
    BROWS = "brows"
    MOUTH = "mouth"
    LOWER_FACE = "lower_face"


# On the left side or the midline.
MESH_LANDMARKS = {
    FacePart.EYES: [33, 133],
    FacePart.BROWS: [105, 70, 67],
    FacePart.MOUTH: [61, 0, 17],
    FacePart.LOWER_FACE: [4, 129, 234, 205, 172, 150, 152],
}
# The eye patches are small enough to stay inside the rims of glasses.
INNER_EYE_CORNER = Patch([133, 154, 157], 14, 14)
OUTER_EYE_CORNER = Patch([33, 161, 163], 16, 14)
PATCHES = {
    FacePart.EYES: [INNER_EYE_CORNER, Patch([159, 145], 22, 16)],
    FacePart.BROWS: [Patch([105, 66, 63], 44, 20)],
    FacePart.MOUTH: [Patch([39, 181], 28, 24)],
    FacePart.LOWER_FACE: [
        Patch([98, 64, 129], 22, 22),
        Patch([172, 136], 28, 36),
        Patch([176], 36, 20),
    ],
}
# The mesh pulls a face towards symmetry, so matching gives about three times its differences.
PATCH_WEIGHT = 0.3
# The part that each row of measure_asymmetry belongs to.
ROW_PARTS = np.array(
    [part for source in (MESH_LANDMARKS, PATCHES) for part in source for _ in source[part]]
)


def measure_mesh_asymmetry(face: Face) -> Array:
    indices = [index for part_indices in MESH_LANDMARKS.values() for index in part_indices]
    left, right = face.frontal_points[indices], face.frontal_points[face.mirror_indices[indices]]
    return np.column_stack([left[:, 0] + right[:, 0], right[:, 1] - left[:, 1]]) / 2


def measure_patch_asymmetry(face: Face) -> Array:
    """Offsets and rises are measured against the line of the eyes."""
    edge_map = create_edge_map(face)
    inner = match_feature(face, edge_map, INNER_EYE_CORNER)
    outer = match_feature(face, edge_map, OUTER_EYE_CORNER)
    eye_slope = (inner.rise * inner.width + outer.rise * outer.width) / (
        inner.width**2 + outer.width**2
    )
    eye_centre = (inner.midpoint + outer.midpoint) / 2

    def measure_patch(patch: Patch) -> tuple[float, float]:
        pair = match_feature(face, edge_map, patch)
        offset_x, offset_y = pair.midpoint - eye_centre
        return offset_x + eye_slope * offset_y, pair.rise - eye_slope * pair.width

    return np.array([measure_patch(patch) for patches in PATCHES.values() for patch in patches])


def measure_asymmetry(face: Face) -> Array:
    """Return a row of (offset from the midline, rise) in millimetres for each feature."""
    return np.vstack([measure_mesh_asymmetry(face), PATCH_WEIGHT * measure_patch_asymmetry(face)])


def average_by_part(asymmetry: Array) -> dict[FacePart, float]:
    lengths = np.linalg.norm(asymmetry, axis=1)
    return {part: float(lengths[part == ROW_PARTS].mean()) for part in FacePart}
