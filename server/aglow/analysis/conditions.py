"""The light, distance, pose and expression of a photo."""

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import DISPLAY_GAMMA
from aglow.analysis.face import Face
from aglow.analysis.proportions import measure_width
from aglow.analysis.schemas import CaptureConditions
from aglow.analysis.under_eyes import measure_smile

MAX_EVEN_SIDE_LIGHT_STOPS = 0.6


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
        expression=round(measure_smile(face), 2),
    )
