"""Jaw width and face shape, from the landmarks after rotating them to face the camera."""

import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.face import Face
from aglow.analysis.schemas import FaceShape

# Landmarks of the left side, unless they lie on the midline.
FOREHEAD_TOP = 10
TEMPLE = 54
CHEEKBONE = 234
JAW_ANGLE = 172
JAW_SIDE = (58, JAW_ANGLE)
CHIN_TIP = 152

# The outline is a silhouette, so rotation leaves part of a nod in it.
JAW_WIDTH_PER_PITCH_DEGREE = -0.00075

# Face length, forehead width, jaw width and chin depth, as shares of the cheekbone width.
# The first five are means of 499 photos labelled by Pasupa, Sunhem and Loo (2018). That set has
# no diamond or triangle, so those follow their definitions and have a lower prior.
SHAPE_MEANS = {
    FaceShape.HEART: (1.227, 0.882, 0.778, 0.199),
    FaceShape.OBLONG: (1.278, 0.876, 0.781, 0.224),
    FaceShape.OVAL: (1.215, 0.880, 0.778, 0.208),
    FaceShape.ROUND: (1.169, 0.876, 0.783, 0.194),
    FaceShape.SQUARE: (1.187, 0.868, 0.791, 0.203),
    FaceShape.DIAMOND: (1.230, 0.855, 0.770, 0.220),
    FaceShape.TRIANGLE: (1.200, 0.835, 0.825, 0.220),
}
RELATIVE_PRIORS = {FaceShape.DIAMOND: 0.25, FaceShape.TRIANGLE: 0.25}
DEVIATIONS = np.array([0.037, 0.018, 0.013, 0.015])
CORRELATIONS = np.array(
    [
        [1.0, 0.2, -0.1, 0.4],
        [0.2, 1.0, -0.7, -0.1],
        [-0.1, -0.7, 1.0, 0.3],
        [0.4, -0.1, 0.3, 1.0],
    ]
)
PRECISION = np.linalg.inv(CORRELATIONS * np.outer(DEVIATIONS, DEVIATIONS))
# How much more the averaged mesh measures on the same photos than the single pass of SHAPE_MEANS.
MESH_BIAS = np.array([0.006, 0.0, 0.001, 0.002])


def measure_width(face: Face, left_index: int) -> float:
    points = face.frontal_points
    return float(points[face.mirror_indices[left_index], 0] - points[left_index, 0])


def measure_jaw_width(face: Face) -> float:
    """Return the jaw's width as a share of the cheekbones'. Fullness at the jaw raises it."""
    jaw_width = float(np.mean([measure_width(face, index) for index in JAW_SIDE]))
    pitch_effect = JAW_WIDTH_PER_PITCH_DEGREE * face.pitch_degrees
    return jaw_width / measure_width(face, CHEEKBONE) - pitch_effect


def measure_proportions(face: Face) -> Array:
    heights = face.frontal_points[:, 1]
    jaw_angle_height = heights[[JAW_ANGLE, face.mirror_indices[JAW_ANGLE]]].mean()
    lengths = [
        heights[CHIN_TIP] - heights[FOREHEAD_TOP],
        measure_width(face, TEMPLE),
        measure_width(face, JAW_ANGLE),
        heights[CHIN_TIP] - jaw_angle_height,
    ]
    return np.asarray(np.array(lengths) / measure_width(face, CHEEKBONE) - MESH_BIAS)


def classify_face_shape(proportions: Array) -> FaceShape:
    """Return the most probable shape, by linear discriminant analysis."""

    def compute_log_probability(shape: FaceShape) -> float:
        difference = proportions - SHAPE_MEANS[shape]
        log_prior = np.log(RELATIVE_PRIORS.get(shape, 1.0))
        return float(log_prior - difference @ PRECISION @ difference / 2)

    return max(SHAPE_MEANS, key=compute_log_probability)
