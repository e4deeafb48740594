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
TARGET_BLUR_VARIANCE_MM2 = 1.4
BLUR_VARIANCE_BOUNDS_MM2 = (0.0, 0.7)
# The estimate reads a known added blur low, and compression softens skin further.
BLUR_CALIBRATION = 1.2
# A steep tone curve, or lamplight that starves the blue channel, multiplies the saturation of
# the skin (the logarithm of red over blue) and the contrast of its marks alike.
DAYLIGHT_SATURATION = 0.8
SATURATION_BOUNDS = (0.3, 3.5)
CONTRAST_GAIN_PER_SATURATION = 0.22
COLOUR_SIGMA = 1.5 * PIXELS_PER_MM
TEXTURE_SIGMAS = (0.3 * PIXELS_PER_MM, 0.75 * PIXELS_PER_MM)
TEXTURE_POOLING_SIGMA = 3 * PIXELS_PER_MM
MAX_TEXTURE = 0.15
MIN_SKIN_TEXTURE = 0.004
SHADING_SIGMA = 5 * PIXELS_PER_MM
WIDE_SHADING_SIGMA = 9 * PIXELS_PER_MM
WIDE_SMOOTHING_SIGMA = 1.25 * PIXELS_PER_MM
RING_RADIUS = 3 * PIXELS_PER_MM  # just outside a spot 2 to 5 mm across
WIDE_RING_RADIUS = 6 * PIXELS_PER_MM  # just outside a mark 5 to 10 mm across
RING_ANGLES = np.arange(6) * np.pi / 6
MEDIAN_KERNEL_SIZE = 9  # shrunken pixels, or 18 mm
MEDIAN_LEVELS_PER_UNIT = 50
MEDIAN_ZERO_LEVEL = 150
MAX_SHADING_CONTRAST = 0.3
MIN_BARE_SKIN_LEVEL = 0.7  # as a share of the median
RIM_MARGIN = np.ones((17, 17), np.uint8)


@dataclass(frozen=True)
class RingContrast:
    """How much darker each pixel is than two opposite points of a ring around it.

    A spot is darker in every direction, and a crease or a hair only across.
    """

    minimum: Array
    maximum: Array


@dataclass(frozen=True)
class SkinMaps:
    """Crop-sized maps of log intensity; 0.1 is about 10% of the light."""

    is_bare_skin: Array
    contrast_gain: float  # already divided out of the maps
    brightness: Array  # relative to the bare skin
    local_median: Array  # of brightness
    shading_slope: Array  # per millimetre
    colour_brightness: Array  # brightness, blurred like the two colour maps
    warmth: Array  # red - green, relative to the bare skin
    # Blood absorbs green more than red and blue. Melanin, shine and shading change the three
    # channels in near-equal steps, so they cancel in this map of red + blue - 2 green.
    hue: Array
    roughness: Array  # detail finer than a millimetre, in multiples of the bare skin's
    contrast: RingContrast
    wide_contrast: RingContrast


def find_bare_skin(face: Face) -> Array:
    """Return the pixels that other pixels are compared with, away from the rims of glasses."""
    is_inside = face.create_mask(*landmarks.BARE_SKIN) > 0.5
    local_minimum = cv2.erode(face.luma, RIM_MARGIN)
    level = np.percentile(local_minimum[is_inside], 75)
    return np.asarray(is_inside & (local_minimum >= MIN_BARE_SKIN_LEVEL * level))


def compute_local_median(brightness: Array) -> Array:
    """OpenCV's wide median filter takes only 8-bit images."""
    levels = shrink_image(brightness) * MEDIAN_LEVELS_PER_UNIT + MEDIAN_ZERO_LEVEL
    median = cv2.medianBlur(np.clip(levels, 0, 255).astype(np.uint8), MEDIAN_KERNEL_SIZE)
    enlarged: Array = cv2.resize(median.astype(np.float32), brightness.shape[::-1])
    return (enlarged - MEDIAN_ZERO_LEVEL) / MEDIAN_LEVELS_PER_UNIT


def compute_ring_contrast(detail: Array, radius: int) -> RingContrast:
    padded = np.pad(detail, radius, mode="edge")
    height, width = detail.shape

    def get_shifted(offset_x: int, offset_y: int) -> Array:
        return padded[radius + offset_y :, radius + offset_x :][:height, :width]

    offsets = np.rint(radius * np.array([np.cos(RING_ANGLES), np.sin(RING_ANGLES)])).astype(int)
    sums = [cv2.add(get_shifted(x, y), get_shifted(-x, -y)) for x, y in offsets.T]
    least, greatest = reduce(cv2.min, sums), reduce(cv2.max, sums)
    return RingContrast(minimum=least / 2 - detail, maximum=greatest / 2 - detail)


def compute_slope(shading: Array) -> Array:
    slope_x, slope_y = (cv2.Sobel(shading, -1, *order, ksize=1) for order in ((1, 0), (0, 1)))
    return cv2.magnitude(slope_x, slope_y) * (PIXELS_PER_MM / 2)


def compute_contrast_gain(skin_colour: Array) -> float:
    saturation = float(np.clip(skin_colour[0] - skin_colour[2], *SATURATION_BOUNDS))
    return 1 + CONTRAST_GAIN_PER_SATURATION * (saturation - DAYLIGHT_SATURATION)


def create_skin_maps(face: Face, blur_variance_mm2: float) -> SkinMaps:
    is_bare_skin = find_bare_skin(face)
    skin_level = max(float(np.median(face.luma[is_bare_skin])), 1.0)
    colour = to_log_intensity(blur_image(face.crop, COLOUR_SIGMA), skin_level)
    skin_colour = np.median(colour[is_bare_skin], axis=0)
    gain = compute_contrast_gain(skin_colour)
    red, green, blue = (
        (channel - level) / gain
        for channel, level in zip(cv2.split(colour), skin_colour, strict=True)
    )

    def get_brightness(sigma: float) -> Array:
        return to_log_intensity(blur_image(face.luma, sigma), skin_level) / gain

    own_variance = BLUR_CALIBRATION * np.clip(blur_variance_mm2, *BLUR_VARIANCE_BOUNDS_MM2)
    brightness = get_brightness(
        float(TARGET_BLUR_VARIANCE_MM2 - own_variance) ** 0.5 * PIXELS_PER_MM
    )
    local_median = compute_local_median(brightness)
    # Clipping keeps a dark rim or strand of hair from casting a halo into the shading.
    residual = np.clip(brightness - local_median, -MAX_SHADING_CONTRAST, MAX_SHADING_CONTRAST)
    shading = blur_image(local_median + residual, SHADING_SIGMA)
    wide_shading = blur_image(local_median + residual, WIDE_SHADING_SIGMA)
    wide_detail = blur_image(brightness, WIDE_SMOOTHING_SIGMA) - wide_shading
    fine_detail = cv2.absdiff(*(get_brightness(sigma) for sigma in TEXTURE_SIGMAS))
    texture = blur_image(np.minimum(fine_detail, MAX_TEXTURE), TEXTURE_POOLING_SIGMA)
    return SkinMaps(
        is_bare_skin=is_bare_skin,
        contrast_gain=gain,
        brightness=brightness,
        local_median=local_median,
        shading_slope=compute_slope(shading),
        colour_brightness=get_brightness(COLOUR_SIGMA),
        warmth=red - green,
        hue=red + blue - 2 * green,
        roughness=texture / (np.median(texture[is_bare_skin]) + MIN_SKIN_TEXTURE),
        contrast=compute_ring_contrast(brightness - shading, RING_RADIUS),
        wide_contrast=compute_ring_contrast(wide_detail, WIDE_RING_RADIUS),
    )
