"""Reject a photo that cannot be measured, and name the cause."""

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, to_log_intensity
from aglow.analysis.face import PIXELS_PER_MM, Face
from aglow.analysis.interface import RejectionReason
from aglow.analysis.mesh import MIN_CLEAR_FACE_LOGIT
from aglow.analysis.schemas import SkinZoneName
from aglow.analysis.sharpness import Blur

# Light is judged by the brightest pixels, such as the whites of the eyes and highlights, and
# never by the skin's average, so deep skin in ordinary light passes.
HIGHLIGHT_PERCENTILE = 99
MIN_SCENE_HIGHLIGHT_LEVEL = 90
MIN_FACE_HIGHLIGHT_LEVEL = 40
SCENE_SAMPLING_STEP = 8
CLIPPED_LEVEL = 246
MAX_CLIPPED_SKIN_SHARE = 0.35
MIN_CHANNEL_DIFFERENCE = 1.0

MIN_PIXELS_PER_MM = 0.85  # about 55 pixels between the pupils
MAX_OVERHANG_MM = 6
MAX_FACE_SHARE_OF_PHOTO = 0.95
MAX_ROLL_RADIANS = np.radians(135)
MAX_YAW_DEGREES = 18
MAX_PITCH_DEGREES = 25
MAX_BLUR_VARIANCE_MM2 = 1.25  # in the most blurred direction

EYE_PATCH_SIZE = (32 * PIXELS_PER_MM, 22 * PIXELS_PER_MM)
EYELID_PERCENTILE = 75
MIN_EYELID_LEVEL = 0.33  # as a share of the nose's; deep-set eyes under a lamp give over 0.4
MOUTH_PATCH_SIZE = (40 * PIXELS_PER_MM, 20 * PIXELS_PER_MM)
DETAIL_SIGMAS = (0.75 * PIXELS_PER_MM, 4 * PIXELS_PER_MM)
MIN_MOUTH_DETAIL = 0.15  # as a share of the eyes'; closed, pale lips give over 0.2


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


def measure_detail(patch: Array) -> float:
    intensity = to_log_intensity(patch, max(float(patch.mean()), 1.0))
    fine, coarse = (cv2.GaussianBlur(intensity, (0, 0), sigma) for sigma in DETAIL_SIGMAS)
    return float(np.std(fine - coarse))


def is_covered(face: Face) -> bool:
    """Sunglasses darken both eyes, and a mask leaves no line between the lips."""
    eyes = [
        face.crop_patch(corners, EYE_PATCH_SIZE)
        for corners in (landmarks.LEFT_EYE_CORNERS, landmarks.RIGHT_EYE_CORNERS)
    ]
    mouth = face.crop_patch(landmarks.LIP_CENTRES, MOUTH_PATCH_SIZE)
    is_nose = face.create_mask(landmarks.SKIN_ZONES[SkinZoneName.NOSE]) > 0.5
    eyelid_level = max(np.percentile(eye, EYELID_PERCENTILE) for eye in eyes)
    return bool(
        eyelid_level < MIN_EYELID_LEVEL * np.median(face.luma[is_nose])
        or measure_detail(mouth) < MIN_MOUTH_DETAIL * np.mean([measure_detail(eye) for eye in eyes])
    )


def find_framing_problem(face: Face) -> RejectionReason | None:
    overhang = max(-face.photo_points.min(), (face.photo_points - face.photo_size).max())
    if overhang / face.photo_pixels_per_mm > MAX_OVERHANG_MM:
        face_share = (np.ptp(face.photo_points, axis=0) / face.photo_size).max()
        if face_share > MAX_FACE_SHARE_OF_PHOTO:
            return RejectionReason.TOO_CLOSE
        return RejectionReason.CUT_OFF
    if face.photo_pixels_per_mm < MIN_PIXELS_PER_MM:
        return RejectionReason.TOO_SMALL
    return None


def find_problem(face: Face, blur: Blur) -> RejectionReason | None:
    """Return the first problem. Causes come before their effects: a tiny face is also blurred."""
    if abs(face.crop_frame.roll) > MAX_ROLL_RADIANS:
        return RejectionReason.UPSIDE_DOWN
    if framing_problem := find_framing_problem(face):
        return framing_problem
    if is_face_dark(face):
        return RejectionReason.TOO_DARK
    if is_overexposed(face):
        return RejectionReason.OVEREXPOSED
    if is_covered(face):
        return RejectionReason.FACE_COVERED
    if abs(face.yaw_degrees) > MAX_YAW_DEGREES or abs(face.pitch_degrees) > MAX_PITCH_DEGREES:
        return RejectionReason.TURNED_AWAY
    if blur.max_variance > MAX_BLUR_VARIANCE_MM2:
        return RejectionReason.BLURRED
    if is_monochrome(face):
        return RejectionReason.NO_COLOUR
    # A hand or a patterned mask has detail of its own, but the mesh doubts the face under it.
    if face.presence_logit < MIN_CLEAR_FACE_LOGIT:
        return RejectionReason.FACE_COVERED
    return None
