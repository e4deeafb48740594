"""Per-pixel properties of the skin that do not depend on exposure, white balance or focus."""

from dataclasses import dataclass
from functools import reduce

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, blur_image, shrink_image, to_log_intensity
from aglow.analysis.face import PIXELS_PER_MM, Face

# Every photo is blurred up to this total, so soft focus cannot hide what sharp focus shows.
# Pores and most freckles are smaller, and fade.
TARGET_BLUR_VARIANCE_MM2 = 1.1
BLUR_VARIANCE_BOUNDS_MM2 = (-0.1, 1.0)
# The estimate reads about 83% of a known added blur, and compression softens skin further.
BLUR_CALIBRATION = 1.5
SHADING_SIGMA = 5 * PIXELS_PER_MM
COLOUR_SIGMA = 2 * PIXELS_PER_MM
TEXTURE_SIGMAS = (0.3 * PIXELS_PER_MM, 0.75 * PIXELS_PER_MM)
TEXTURE_POOLING_SIGMA = 3 * PIXELS_PER_MM
MAX_TEXTURE = 0.15
# Six directions, in pixels, on a ring of 3 mm: just outside a spot 2 to 5 mm across.
RING_OFFSETS = ((6, 0), (5, 3), (3, 5), (0, 6), (-3, 5), (-5, 3))
RING_RADIUS = 6
SURROUNDINGS_KERNEL_SIZE = 9  # shrunken pixels, or 18 mm
MEDIAN_LEVELS_PER_UNIT = 50
MEDIAN_ZERO_LEVEL = 150
MAX_SHADING_CONTRAST = 0.3
MIN_BARE_SKIN_LEVEL = 0.7  # as a share of the median
RIM_MARGIN = np.ones((17, 17), np.uint8)


@dataclass(frozen=True)
class SkinMaps:
    """Crop-sized maps of log intensity; 0.1 is about 10% of the light."""

    is_bare_skin: Array
    brightness: Array  # relative to the bare skin
    surroundings: Array  # the local median of brightness
    colour: Array  # RGB, each channel relative to the bare skin's
    # Blood absorbs green more than red and blue. Melanin, shine and shading change the three
    # channels in near-equal steps, so they cancel in this map of red + blue - 2 green.
    hue: Array
    texture: Array  # strength of detail finer than a millimetre
    # How much darker than its two neighbours on the ring a pixel is, in the direction where that
    # is least and most. A spot is darker in every direction, and a crease or hair only across.
    min_contrast: Array
    max_contrast: Array


def find_bare_skin(face: Face) -> Array:
    """Return the pixels that other pixels are compared with, away from the rims of glasses."""
    is_inside = face.create_mask(*landmarks.BARE_SKIN) > 0.5
    darkest_nearby = cv2.erode(face.luma, RIM_MARGIN)
    level = np.percentile(darkest_nearby[is_inside], 75)
    return np.asarray(is_inside & (darkest_nearby >= MIN_BARE_SKIN_LEVEL * level))


def compute_surroundings(brightness: Array) -> Array:
    """Return the local median. OpenCV's wide median filter takes only 8-bit images."""
    levels = shrink_image(brightness) * MEDIAN_LEVELS_PER_UNIT + MEDIAN_ZERO_LEVEL
    median = cv2.medianBlur(np.clip(levels, 0, 255).astype(np.uint8), SURROUNDINGS_KERNEL_SIZE)
    enlarged: Array = cv2.resize(median.astype(np.float32), brightness.shape[::-1])
    return (enlarged - MEDIAN_ZERO_LEVEL) / MEDIAN_LEVELS_PER_UNIT


def compute_ring_contrasts(detail: Array) -> tuple[Array, Array]:
    """Return the least and the greatest contrast over the directions of RING_OFFSETS."""
    padded = np.pad(detail, RING_RADIUS, mode="edge")
    height, width = detail.shape

    def get_shifted(offset_x: int, offset_y: int) -> Array:
        return padded[RING_RADIUS + offset_y :, RING_RADIUS + offset_x :][:height, :width]

    sums = [cv2.add(get_shifted(x, y), get_shifted(-x, -y)) for x, y in RING_OFFSETS]
    return reduce(np.minimum, sums) / 2 - detail, reduce(np.maximum, sums) / 2 - detail


def create_skin_maps(face: Face, blur_variance_mm2: float) -> SkinMaps:
    is_bare_skin = find_bare_skin(face)
    skin_level = max(float(np.median(face.luma[is_bare_skin])), 1.0)

    def get_brightness(sigma: float) -> Array:
        return to_log_intensity(blur_image(face.luma, sigma), skin_level)

    own_variance = np.clip(BLUR_CALIBRATION * blur_variance_mm2, *BLUR_VARIANCE_BOUNDS_MM2)
    added_variance = TARGET_BLUR_VARIANCE_MM2 - own_variance
    brightness = get_brightness(float(np.sqrt(added_variance)) * PIXELS_PER_MM)
    surroundings = compute_surroundings(brightness)
    # Clipping keeps a dark rim or strand of hair from casting a halo into the shading.
    departure = np.clip(brightness - surroundings, -MAX_SHADING_CONTRAST, MAX_SHADING_CONTRAST)
    shading = blur_image(surroundings + departure, SHADING_SIGMA)
    min_contrast, max_contrast = compute_ring_contrasts(brightness - shading)
    fine_detail = cv2.absdiff(*(get_brightness(sigma) for sigma in TEXTURE_SIGMAS))
    colour = to_log_intensity(blur_image(face.crop, COLOUR_SIGMA), skin_level)
    colour -= np.median(colour[is_bare_skin], axis=0)
    return SkinMaps(
        is_bare_skin=is_bare_skin,
        brightness=brightness,
        surroundings=surroundings,
        colour=colour,
        hue=colour[..., 0] + colour[..., 2] - 2 * colour[..., 1],
        texture=blur_image(np.minimum(fine_detail, MAX_TEXTURE), TEXTURE_POOLING_SIGMA),
        min_contrast=min_contrast,
        max_contrast=max_contrast,
    )
