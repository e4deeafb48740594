"""Tell visible skin from hair, beard, glasses, creases, shine and deep shadow.

Every test compares a pixel with the same face, so none assumes a skin colour. Each pair of
bounds is the log intensity at which a pixel starts and finishes being excluded.
"""

import cv2
import numpy as np

from aglow.analysis.arrays import Array, apply_ramp, blur_image
from aglow.analysis.face import PIXELS_PER_MM
from aglow.analysis.skin_maps import SkinMaps

LINE_CONTRAST = (0.2, 0.4)
DARKER_THAN_SURROUNDINGS = (0.6, 0.9)
DARKER_THAN_BARE_SKIN = (1.8, 2.4)
BRIGHTER_THAN_SURROUNDINGS = (0.2, 0.45)
YELLOWER_THAN_SKIN = (0.25, 0.4)
REDDER_THAN_SKIN = (0.6, 0.8)
BEARD_GREYNESS = (0.08, 0.2)
BEARD_DARKNESS = (0.0, 0.3)
BEARD_TEXTURE_RATIO = (1.6, 2.4)  # multiples of the bare skin's texture
MIN_TEXTURE = 0.004
SPOT_CONTRAST = (0.12, 0.22)
SPOT_WARMTH = (0.02, 0.045)
SPOT_SURROUNDINGS_SIGMA = 6 * PIXELS_PER_MM

OBSTACLE_MARGIN = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (13, 13))
BEARD_MARGIN = cv2.getStructuringElement(cv2.MORPH_RECT, (7, 7))


def detect_obstacles(maps: SkinMaps) -> Array:
    line_contrast = maps.max_contrast - 2 * np.maximum(maps.min_contrast, 0)
    lines = apply_ramp(line_contrast, LINE_CONTRAST)
    dark_areas = apply_ramp(maps.surroundings - maps.brightness, DARKER_THAN_SURROUNDINGS)
    red_fabric = apply_ramp(maps.hue, REDDER_THAN_SKIN)
    return cv2.dilate(np.maximum(np.maximum(lines, dark_areas), red_fabric), OBSTACLE_MARGIN)


def detect_beard(maps: SkinMaps) -> Array:
    """Facial hair is rougher than skin, or both darker and greyer; a shadow is only darker."""
    red, green = maps.colour[..., 0], maps.colour[..., 1]
    grey_hair = apply_ramp(green - red, BEARD_GREYNESS) * apply_ramp(-green, BEARD_DARKNESS)
    skin_texture = float(np.median(maps.texture[maps.is_bare_skin])) + MIN_TEXTURE
    rough_hair = apply_ramp(maps.texture / skin_texture, BEARD_TEXTURE_RATIO)
    return cv2.dilate(np.maximum(grey_hair, rough_hair), BEARD_MARGIN)


def detect_extremes(maps: SkinMaps) -> Array:
    """Find what no spot resembles: shine, dark or fair hair, rims and deep shadow."""
    shine = apply_ramp(maps.brightness - maps.surroundings, BRIGHTER_THAN_SURROUNDINGS)
    darkness = apply_ramp(-maps.brightness, DARKER_THAN_BARE_SKIN)
    fair_hair = apply_ramp(-maps.hue, YELLOWER_THAN_SKIN)
    return cv2.dilate(np.maximum(np.maximum(shine, darkness), fair_hair), OBSTACLE_MARGIN)


def detect_strong_spots(maps: SkinMaps) -> Array:
    """Strong spots are as dark and rough as hair, but round and warmer than the skin nearby."""
    warmth = maps.colour[..., 0] - maps.colour[..., 1]
    warmer = apply_ramp(warmth - blur_image(warmth, SPOT_SURROUNDINGS_SIGMA), SPOT_WARMTH)
    round_contrast = 2 * maps.min_contrast - maps.max_contrast
    return np.asarray(warmer * apply_ramp(round_contrast, SPOT_CONTRAST))


def compute_skin_visibility(maps: SkinMaps) -> Array:
    """Return a weight for each crop pixel, from 0 (excluded) to 1 (visible skin)."""
    uncovered = (1 - detect_obstacles(maps)) * (1 - detect_beard(maps))
    measurable = 1 - detect_extremes(maps)
    spots = cv2.dilate(detect_strong_spots(maps) * measurable, OBSTACLE_MARGIN)
    return np.asarray(np.maximum(uncovered, spots) * measurable)
