"""The light, distance, pose and expression of a photo."""

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import DISPLAY_GAMMA, Array, apply_ramp
from aglow.analysis.face import Face
from aglow.analysis.proportions import measure_height, measure_width
from aglow.analysis.schemas import CaptureConditions

MAX_EVEN_SIDE_LIGHT_STOPS = 0.6
UPPER_LIP, LOWER_LIP = landmarks.LIP_CENTRES
UPPER_EYELID, LOWER_EYELID = 159, 145
SMILE_CORNER_LIFT_MM = (-0.5, 1.5)
EXPRESSION_CORNER_LIFT_MM = (0, 5)
EXPRESSION_OPENING_MM = (1, 10)


def measure_corner_lift(face: Face) -> float:
    corner = landmarks.MOUTH_CORNER
    return (measure_height(face, corner, UPPER_LIP) + measure_height(face, corner, LOWER_LIP)) / 2


def measure_smile(face: Face) -> float:
    """Return 0 for a relaxed mouth and 1 for even a slight smile."""
    return float(apply_ramp(np.array(measure_corner_lift(face)), SMILE_CORNER_LIFT_MM))


def measure_expression(face: Face) -> float:
    lift = np.array(measure_corner_lift(face))
    opening = np.array(measure_height(face, UPPER_LIP, LOWER_LIP))
    return float(
        max(apply_ramp(lift, EXPRESSION_CORNER_LIFT_MM), apply_ramp(opening, EXPRESSION_OPENING_MM))
    )


def measure_pose_terms(face: Face) -> Array:
    """Return the terms of pose and expression that change a face's measured proportions."""
    return np.array(
        [
            face.pitch_degrees,
            face.pitch_degrees**2,
            face.yaw_degrees**2,
            measure_height(face, UPPER_LIP, LOWER_LIP),
            measure_width(face, landmarks.MOUTH_CORNER),
            measure_corner_lift(face),
            measure_height(face, UPPER_EYELID, LOWER_EYELID),
            measure_height(face, landmarks.BROW, landmarks.OUTER_EYE_CORNER),
        ]
    )


def measure_conditions(face: Face) -> CaptureConditions:
    left_level, right_level = (
        max(cv2.mean(face.luma, face.create_mask(cheek).astype(np.uint8))[0], 1.0)
        for cheek in landmarks.UPPER_CHEEKS
    )
    side_light = DISPLAY_GAMMA * np.log2(right_level / left_level)
    width_pixels = measure_width(face, landmarks.CHEEKBONE) * face.photo_pixels_per_mm
    return CaptureConditions(
        brightness=round((left_level + right_level) / 2 / 255, 2),
        side_light=round(side_light, 2),
        is_light_even=bool(abs(side_light) <= MAX_EVEN_SIDE_LIGHT_STOPS),
        face_width=round(width_pixels / face.photo_size.min(), 2),
        yaw_degrees=round(face.yaw_degrees, 1),
        pitch_degrees=round(face.pitch_degrees, 1),
        expression=round(measure_expression(face), 2),
    )
