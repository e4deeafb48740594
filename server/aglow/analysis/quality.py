"""Reject a photo that cannot be measured, and name the cause."""

import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array
from aglow.analysis.face import Face
from aglow.analysis.interface import RejectionReason

# Light is judged by the brightest pixels, such as the whites of the eyes and highlights, and
# never by the skin's average, so deep skin in ordinary light passes.
HIGHLIGHT_PERCENTILE = 99
MIN_SCENE_HIGHLIGHT_LEVEL = 50
MIN_FACE_HIGHLIGHT_LEVEL = 35
SCENE_SAMPLING_STEP = 8
CLIPPED_LEVEL = 246
MAX_CLIPPED_SKIN_SHARE = 0.35
MIN_CHANNEL_DIFFERENCE = 1.0

MIN_PIXELS_PER_MM = 0.85  # about 55 pixels between the pupils
MAX_OVERHANG_MM = 6
MAX_FACE_SHARE_OF_PHOTO = 0.95
MAX_YAW_DEGREES = 18
MAX_PITCH_DEGREES = 25
MAX_BLUR_VARIANCE_MM2 = 1.45


def is_scene_dark(image: Array) -> bool:
    samples = image[::SCENE_SAMPLING_STEP, ::SCENE_SAMPLING_STEP].max(axis=2)
    return bool(np.percentile(samples, HIGHLIGHT_PERCENTILE) < MIN_SCENE_HIGHLIGHT_LEVEL)


def is_face_dark(face: Face) -> bool:
    levels = face.luma[face.create_mask(landmarks.FACE_OUTLINE) > 0.5]
    return bool(np.percentile(levels, HIGHLIGHT_PERCENTILE) < MIN_FACE_HIGHLIGHT_LEVEL)


def is_overexposed(face: Face) -> bool:
    levels = face.luma[face.create_mask(*landmarks.SKIN_ZONES.values()) > 0.5]
    return bool(np.mean(levels >= CLIPPED_LEVEL) > MAX_CLIPPED_SKIN_SHARE)


def is_monochrome(face: Face) -> bool:
    """Without colour, redness would be missed and the skin would score too high."""
    red_difference = np.abs(face.crop[..., 0] - face.crop[..., 1]).mean()
    return bool(red_difference < MIN_CHANNEL_DIFFERENCE)


def find_framing_problem(image: Array, face: Face) -> RejectionReason | None:
    photo_size = np.array(image.shape[1::-1])
    overhang = max(-face.photo_points.min(), (face.photo_points - photo_size).max())
    if overhang / face.photo_pixels_per_mm > MAX_OVERHANG_MM:
        face_share = (np.ptp(face.photo_points, axis=0) / photo_size).max()
        if face_share > MAX_FACE_SHARE_OF_PHOTO:
            return RejectionReason.TOO_CLOSE
        return RejectionReason.CUT_OFF
    if face.photo_pixels_per_mm < MIN_PIXELS_PER_MM:
        return RejectionReason.TOO_SMALL
    return None


def find_problem(image: Array, face: Face, blur_variance_mm2: float) -> RejectionReason | None:
    """Return the first problem. Causes come before their effects: a tiny face is also blurred."""
    if framing_problem := find_framing_problem(image, face):
        return framing_problem
    if is_face_dark(face):
        return RejectionReason.TOO_DARK
    if is_overexposed(face):
        return RejectionReason.OVEREXPOSED
    if abs(face.yaw_degrees) > MAX_YAW_DEGREES or abs(face.pitch_degrees) > MAX_PITCH_DEGREES:
        return RejectionReason.TURNED_AWAY
    if blur_variance_mm2 > MAX_BLUR_VARIANCE_MM2:
        return RejectionReason.BLURRED
    if is_monochrome(face):
        return RejectionReason.NO_COLOUR
    return None
