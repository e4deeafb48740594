"""Tell visible skin from hair, beard, glasses, creases, shine and deep shadow.

Every test compares a pixel with the same face, so none assumes a skin colour. Each pair of
bounds is the log intensity at which a pixel starts and finishes being excluded.
"""

import cv2
import numpy as np

from aglow.analysis.arrays import Array, apply_ramp, shrink_image
from aglow.analysis.skin_maps import SkinMaps

LINE_CONTRAST = (0.2, 0.4)
DARKER_THAN_SURROUNDINGS = (0.6, 0.9)
DARKER_THAN_BARE_SKIN = (1.8, 2.4)
BRIGHTER_THAN_SURROUNDINGS = (0.2, 0.45)
BEARD_GREYNESS = (0.08, 0.2)
BEARD_DARKNESS = (0.0, 0.3)
BEARD_TEXTURE_RATIO = (1.6, 2.4)  # multiples of the bare skin's texture
MIN_TEXTURE = 0.004

SURROUNDINGS_KERNEL_SIZE = 9  # shrunken pixels, or 18 mm
MEDIAN_LEVELS_PER_UNIT = 50
MEDIAN_ZERO_LEVEL = 150
OBSTACLE_MARGIN = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (13, 13))
BEARD_MARGIN = cv2.getStructuringElement(cv2.MORPH_RECT, (7, 7))


def compute_surroundings(brightness: Array) -> Array:
    """Return the local median. OpenCV's wide median filter takes only 8-bit images."""
    levels = shrink_image(brightness) * MEDIAN_LEVELS_PER_UNIT + MEDIAN_ZERO_LEVEL
    median = cv2.medianBlur(np.clip(levels, 0, 255).astype(np.uint8), SURROUNDINGS_KERNEL_SIZE)
    enlarged: Array = cv2.resize(median.astype(np.float32), brightness.shape[::-1])
    return (enlarged - MEDIAN_ZERO_LEVEL) / MEDIAN_LEVELS_PER_UNIT


def detect_obstacles(maps: SkinMaps) -> Array:
    relative_brightness = maps.brightness - compute_surroundings(maps.brightness)
    line_contrast = maps.max_contrast - 2 * np.maximum(maps.min_contrast, 0)
    obstacles = [
        apply_ramp(line_contrast, LINE_CONTRAST),
        apply_ramp(-relative_brightness, DARKER_THAN_SURROUNDINGS),
        apply_ramp(-maps.brightness, DARKER_THAN_BARE_SKIN),
        apply_ramp(relative_brightness, BRIGHTER_THAN_SURROUNDINGS),
    ]
    return cv2.dilate(np.maximum.reduce(obstacles), OBSTACLE_MARGIN)


def detect_beard(maps: SkinMaps) -> Array:
    """Facial hair is rougher than skin, or both darker and greyer; a shadow is only darker."""
    red, green = maps.colour[..., 0], maps.colour[..., 1]
    grey_hair = apply_ramp(green - red, BEARD_GREYNESS) * apply_ramp(-green, BEARD_DARKNESS)
    skin_texture = float(np.median(maps.texture[maps.is_bare_skin])) + MIN_TEXTURE
    rough_hair = apply_ramp(maps.texture / skin_texture, BEARD_TEXTURE_RATIO)
    return cv2.dilate(np.maximum(grey_hair, rough_hair), BEARD_MARGIN)


def compute_skin_visibility(maps: SkinMaps) -> Array:
    """Return a weight for each crop pixel, from 0 (excluded) to 1 (visible skin)."""
    return np.asarray((1 - detect_obstacles(maps)) * (1 - detect_beard(maps)))
