"""Per-pixel properties of the skin that do not depend on exposure, white balance or focus."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, blur_image, to_log_intensity
from aglow.analysis.face import PIXELS_PER_MM, Face

# Every photo is blurred up to this total, so soft focus cannot hide what sharp focus shows.
# Pores and most freckles are smaller, and fade.
TARGET_BLUR_VARIANCE_MM2 = 1.1
BLUR_VARIANCE_BOUNDS_MM2 = (-0.1, 1.0)
SHADING_SIGMA = 5 * PIXELS_PER_MM
COLOUR_SIGMA = 2 * PIXELS_PER_MM
TEXTURE_SIGMAS = (0.3 * PIXELS_PER_MM, 0.75 * PIXELS_PER_MM)
TEXTURE_POOLING_SIGMA = 3 * PIXELS_PER_MM
MAX_TEXTURE = 0.15
# Six directions, in pixels, on a ring of 3 mm: just outside a spot 2 to 5 mm across.
RING_OFFSETS = ((6, 0), (5, 3), (3, 5), (0, 6), (-3, 5), (-5, 3))
RING_RADIUS = 6


@dataclass(frozen=True)
class SkinMaps:
    """Crop-sized maps of log intensity; 0.1 is about 10% of the light."""

    is_bare_skin: Array
    brightness: Array  # relative to the bare skin
    colour: Array  # RGB, each channel relative to the bare skin's
    texture: Array  # strength of detail finer than a millimetre
    # How much darker than its two neighbours on the ring a pixel is, in the direction where that
    # is least and most. A spot is darker in every direction, and a crease or hair only across.
    min_contrast: Array
    max_contrast: Array


def compute_ring_contrasts(detail: Array) -> Array:
    padded = np.pad(detail, RING_RADIUS, mode="edge")
    height, width = detail.shape

    def get_shifted(offset_x: int, offset_y: int) -> Array:
        return padded[RING_RADIUS + offset_y :, RING_RADIUS + offset_x :][:height, :width]

    return np.stack(
        [(get_shifted(x, y) + get_shifted(-x, -y)) / 2 - detail for x, y in RING_OFFSETS]
    )


def create_skin_maps(face: Face, blur_variance_mm2: float) -> SkinMaps:
    is_bare_skin = face.create_mask(*landmarks.BARE_SKIN) > 0.5
    skin_level = max(float(np.median(face.luma[is_bare_skin])), 1.0)

    def get_brightness(sigma: float) -> Array:
        return to_log_intensity(blur_image(face.luma, sigma), skin_level)

    own_variance = np.clip(blur_variance_mm2, *BLUR_VARIANCE_BOUNDS_MM2)
    added_variance = TARGET_BLUR_VARIANCE_MM2 - own_variance
    brightness = get_brightness(float(np.sqrt(added_variance)) * PIXELS_PER_MM)
    contrasts = compute_ring_contrasts(brightness - blur_image(brightness, SHADING_SIGMA))
    fine_detail = cv2.absdiff(*(get_brightness(sigma) for sigma in TEXTURE_SIGMAS))
    colour = to_log_intensity(blur_image(face.crop, COLOUR_SIGMA), skin_level)
    return SkinMaps(
        is_bare_skin=is_bare_skin,
        brightness=brightness,
        colour=colour - np.median(colour[is_bare_skin], axis=0),
        texture=blur_image(np.minimum(fine_detail, MAX_TEXTURE), TEXTURE_POOLING_SIGMA),
        min_contrast=contrasts.min(axis=0),
        max_contrast=contrasts.max(axis=0),
    )
