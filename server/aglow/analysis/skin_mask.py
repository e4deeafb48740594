"""Tell visible skin from hair, beard, glasses, creases, shine and deep shadow.

Every test compares a pixel with the same face, so none assumes a skin colour. Each pair of
bounds is the log intensity at which a pixel starts and finishes being excluded.
"""

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, apply_ramp, blur_image
from aglow.analysis.face import PIXELS_PER_MM, Face
from aglow.analysis.skin_maps import SkinMaps

LINE_CONTRAST = (0.15, 0.35)
DARKER_THAN_LOCAL_MEDIAN = (0.18, 0.48)
DARKER_THAN_BARE_SKIN = (1.8, 2.4)
BRIGHTER_THAN_LOCAL_MEDIAN = (0.25, 0.5)
YELLOWER_THAN_SKIN = (0.12, 0.24)
BEARD_GREYNESS = (0.08, 0.2)
BEARD_DARKNESS = (0.0, 0.3)
BEARD_ROUGHNESS = (1.6, 2.4)
MIN_FULL_BEARD_ROUGHNESS = 2.55  # stubble leaves the jaw visible, and stays below this
SPOT_CONTRAST = (0.1, 0.2)
SPOT_WARMTH = (0.02, 0.045)
LOCAL_WARMTH_SIGMA = 6 * PIXELS_PER_MM
DOT_CONTRAST = (0.06, 0.14)
CLUSTER_SIGMA = 8 * PIXELS_PER_MM
CLUSTER_DOT_SHARE = (0.02, 0.04)

OBSTACLE_MARGIN = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (13, 13))
BEARD_MARGIN = cv2.getStructuringElement(cv2.MORPH_RECT, (7, 7))


def detect_obstacles(maps: SkinMaps) -> Array:
    line_contrast = maps.contrast.maximum - 2 * np.maximum(maps.contrast.minimum, 0)
    lines = apply_ramp(line_contrast, LINE_CONTRAST)
    dark_areas = apply_ramp(maps.local_median - maps.brightness, DARKER_THAN_LOCAL_MEDIAN)
    return cv2.dilate(np.maximum(lines, dark_areas), OBSTACLE_MARGIN)


def detect_beard(maps: SkinMaps) -> Array:
    """Facial hair is rougher than skin, or both darker and greyer; a shadow is only darker."""
    greyness = apply_ramp(-maps.warmth, BEARD_GREYNESS)
    grey_hair = greyness * apply_ramp(-maps.colour_brightness, BEARD_DARKNESS)
    rough_hair = apply_ramp(maps.roughness, BEARD_ROUGHNESS)
    return cv2.dilate(np.maximum(grey_hair, rough_hair), BEARD_MARGIN)


def has_full_beard(face: Face, maps: SkinMaps) -> bool:
    is_jaw = face.create_mask(landmarks.JAW_BAND) > 0.5
    return bool(np.median(maps.roughness[is_jaw]) >= MIN_FULL_BEARD_ROUGHNESS)


def detect_extremes(maps: SkinMaps) -> Array:
    """Find what no spot resembles: shine, dark or fair hair, rims and deep shadow."""
    shine = apply_ramp(maps.brightness - maps.local_median, BRIGHTER_THAN_LOCAL_MEDIAN)
    darkness = apply_ramp(-maps.brightness, DARKER_THAN_BARE_SKIN)
    # Fair hair is greener than skin against both red and blue.
    fair_hair = apply_ramp(-np.maximum(maps.warmth, maps.hue - maps.warmth), YELLOWER_THAN_SKIN)
    return cv2.dilate(np.maximum(np.maximum(shine, darkness), fair_hair), OBSTACLE_MARGIN)


def detect_strong_spots(maps: SkinMaps, measurable: Array) -> Array:
    """Strong spots are as dark and rough as hair, but round and warmer than the skin nearby."""
    local_warmth = maps.warmth - blur_image(maps.warmth, LOCAL_WARMTH_SIGMA)
    warmer = measurable * apply_ramp(local_warmth, SPOT_WARMTH)
    round_contrast = 2 * maps.contrast.minimum - maps.contrast.maximum
    lone_spots = warmer * apply_ramp(round_contrast, SPOT_CONTRAST)
    # Among neighbours a spot is less round, but nothing else makes a field of warm, dark dots.
    dot_share = blur_image(warmer * apply_ramp(maps.contrast.minimum, DOT_CONTRAST), CLUSTER_SIGMA)
    clusters = apply_ramp(dot_share, CLUSTER_DOT_SHARE)
    return np.asarray(np.maximum(cv2.dilate(lone_spots, OBSTACLE_MARGIN), clusters))


def compute_skin_visibility(maps: SkinMaps, is_in_zone: Array) -> Array:
    """Return a weight for each crop pixel, from 0 (excluded) to 1 (visible skin)."""
    uncovered = (1 - detect_obstacles(maps)) * (1 - detect_beard(maps))
    measurable = (1 - detect_extremes(maps)) * is_in_zone
    return np.asarray(np.maximum(uncovered, detect_strong_spots(maps, measurable)) * measurable)
