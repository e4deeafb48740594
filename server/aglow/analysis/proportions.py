"""The proportions of the face, from the landmarks after rotating them to face the camera."""

import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array
from aglow.analysis.face import Face

# Landmarks of the left side, unless they lie on the midline.
FOREHEAD_TOP = 10
FOREHEAD_SIDE = 54
JOWL_CHORD = [58, 149]  # from below the ear to the corner of the chin
JOWL = [landmarks.JAW_ANGLE, 136, 150]
# Bone alone curves a short, wide jaw more than a deep one, and that part is not fullness.
BULGE_PER_CHIN_DEPTH = -0.23


def measure_width(face: Face, left_index: int) -> float:
    points = face.frontal_points
    return float(points[face.mirror_indices[left_index], 0] - points[left_index, 0])


def measure_height(face: Face, upper_index: int, lower_index: int) -> float:
    """Return the vertical distance in millimetres, averaged over both sides."""
    heights = (face.frontal_points[:, 1] + face.frontal_points[face.mirror_indices, 1]) / 2
    return float(heights[lower_index] - heights[upper_index])


def measure_proportions(face: Face) -> Array:
    """Return length, forehead width, jaw width and chin depth, over the cheekbones' width."""
    lengths = [
        measure_height(face, FOREHEAD_TOP, landmarks.CHIN_TIP),
        measure_width(face, FOREHEAD_SIDE),
        measure_width(face, landmarks.JAW_ANGLE),
        measure_height(face, landmarks.JAW_ANGLE, landmarks.CHIN_TIP),
    ]
    return np.array(lengths) / measure_width(face, landmarks.CHEEKBONE)


def measure_jaw_fullness(face: Face) -> float:
    """Return how far the outline bulges between ear and chin, over the distance between them.

    A defined jaw runs straight there, however wide it is; soft tissue rounds it.
    """
    mirrored = face.frontal_points[face.mirror_indices, :2] * (-1, 1)
    points = (face.frontal_points[:, :2] + mirrored) / 2
    start, end = points[JOWL_CHORD]
    chord_x, chord_y = end - start
    offset_x, offset_y = points[JOWL].mean(axis=0) - start
    bulge = (chord_x * offset_y - chord_y * offset_x) / (chord_x**2 + chord_y**2)
    *_, chin_depth = measure_proportions(face)
    return float(bulge - BULGE_PER_CHIN_DEPTH * chin_depth)
