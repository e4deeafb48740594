"""Find spots, dark marks and patches of redness. Each map runs from 0 (none) to 1."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array, apply_ramp, blur_image
from aglow.analysis.face import PIXELS_PER_MM
from aglow.analysis.schemas import MarkKind
from aglow.analysis.skin_maps import RingContrast, SkinMaps

# A mark counts fully from a low contrast, so neither one mole nor harder light adds much.
SPOT_CONTRAST = (0.003, 0.053)
MIN_RAW_CONTRAST = (0.02, 0.03)
WIDE_MARK_CONTRAST = (0.105, 0.205)
WIDE_MARK_WEIGHT = 0.8
# These raise the contrast that a mark needs: for being elongated, as a crease is; for the
# face's own noise and grain; and for lying on steep shading, where dimples cast shadows.
ELONGATION_PENALTY = 0.15
GRAIN_PENALTY = 0.55
MIN_GRAIN = 0.03  # that of smooth skin; a beauty filter leaves less
SLOPE_PENALTY_MM = 0.4
# This lowers it for being warmer than a shadow of the same depth.
WARMTH_BONUS = 0.15
LOCAL_COLOUR_SIGMA = 4.5 * PIXELS_PER_MM

PATCH_SIGMA = 2 * PIXELS_PER_MM
PATCH_REDNESS = (0.04, 0.16)
MAX_HUE_PER_WARMTH = 3
NOSE_REDNESS = 0.1  # most noses are this much redder than the rest of the face
# The more the light colours a face, the more a patch must stand out.
SHADING_COLOUR_PENALTY = 1.5
MIN_SHADING_VARIANCE = 0.02
MIN_LOCAL_SHADING_VARIANCE = 0.0001

MIN_BLOB_WEIGHT = 0.35
MIN_BLOB_AREA_MM2 = 1.5
BLOB_MARGIN_MM = 1.0  # the map covers only the core of a mark
MIN_RED_HUE_PER_DARKNESS = 0.3
SAMPLING_STEP = 3


@dataclass(frozen=True)
class Blob:
    kind: MarkKind
    centre: Array  # crop pixels
    radius_mm: float


def subtract_local_mean(values: Array) -> Array:
    return np.asarray(values - blur_image(values, LOCAL_COLOUR_SIGMA))


def sample_pixels(values: Array, is_skin: Array) -> Array:
    grid = (slice(None, None, SAMPLING_STEP),) * 2
    return np.asarray(values[grid][is_skin[grid]])


def predict_shading_colour(
    colour: Array, brightness: Array, is_skin: Array, min_variance: float
) -> Array:
    """Return the part of colour that follows brightness, by ridge regression.

    A camera's tone curve tints shadows and highlights, by an amount that only the photo shows.
    Where brightness varies by less than min_variance, colour is taken to be the skin's own.
    """
    levels = sample_pixels(brightness, is_skin)
    terms = np.column_stack([np.ones_like(levels), levels, levels**2])
    ridge = len(levels) * np.diag([0, 1, 1]) * min_variance
    coefficients = np.linalg.solve(
        terms.T @ terms + ridge, terms.T @ sample_pixels(colour, is_skin)
    )
    offset, slope, curvature = coefficients.tolist()
    return np.asarray(offset + brightness * (slope + curvature * brightness))


def compute_mark_map(maps: SkinMaps, is_skin: Array) -> Array:
    def get_round_contrast(ring: RingContrast) -> Array:
        return np.asarray(ring.minimum - ELONGATION_PENALTY * (ring.maximum - ring.minimum))

    grain = np.median(sample_pixels(maps.contrast.maximum - maps.contrast.minimum, is_skin))
    warmth, brightness = map(subtract_local_mean, (maps.warmth, maps.colour_brightness))
    warmth -= predict_shading_colour(warmth, brightness, is_skin, MIN_LOCAL_SHADING_VARIANCE)
    penalty = (
        GRAIN_PENALTY * max(grain, MIN_GRAIN)
        + SLOPE_PENALTY_MM * maps.shading_slope
        - WARMTH_BONUS * warmth
    )
    spots = apply_ramp(get_round_contrast(maps.contrast) - penalty, SPOT_CONTRAST)
    spots *= apply_ramp(maps.contrast.minimum, MIN_RAW_CONTRAST)
    wide_marks = apply_ramp(
        get_round_contrast(maps.wide_contrast) - 2 * penalty, WIDE_MARK_CONTRAST
    )
    return np.asarray(np.maximum(spots, WIDE_MARK_WEIGHT * wide_marks))


def compute_patch_map(maps: SkinMaps, is_skin: Array, nose_mask: Array) -> Array:
    """Compare hue with the same face's, so that skin colour itself never counts."""
    hue, warmth = (blur_image(colour, PATCH_SIGMA) for colour in (maps.hue, maps.warmth))
    shading_hue, shading_warmth = (
        predict_shading_colour(colour, maps.local_median, is_skin, MIN_SHADING_VARIANCE)
        for colour in (hue, warmth)
    )
    # Redness raises both. Noise in the blue channel raises only hue, and a tan only warmth.
    redness = np.minimum(hue - shading_hue, MAX_HUE_PER_WARMTH * (warmth - shading_warmth))
    penalty = SHADING_COLOUR_PENALTY * sample_pixels(shading_warmth, is_skin).std()
    return apply_ramp(redness - penalty - NOSE_REDNESS * nose_mask, PATCH_REDNESS)


def find_blobs(maps: SkinMaps, mark_map: Array) -> list[Blob]:
    """Return the separate marks of mark_map, the largest first."""
    count, labels, _, centres = cv2.connectedComponentsWithStats(
        (mark_map >= MIN_BLOB_WEIGHT).astype(np.uint8)
    )
    is_marked = labels > 0

    def sum_by_label(values: Array) -> Array:
        return np.bincount(labels[is_marked], values[is_marked], count)

    areas = sum_by_label(mark_map) / PIXELS_PER_MM**2
    hues = sum_by_label(subtract_local_mean(maps.hue))
    darknesses = -sum_by_label(subtract_local_mean(maps.colour_brightness))
    is_red = hues > MIN_RED_HUE_PER_DARKNESS * darknesses
    return [
        Blob(
            kind=MarkKind.RED_SPOT if is_red[label] else MarkKind.DARK_MARK,
            centre=centres[label],
            radius_mm=float(np.sqrt(areas[label] / np.pi)) + BLOB_MARGIN_MM,
        )
        for label in np.argsort(-areas)
        if areas[label] >= MIN_BLOB_AREA_MM2
    ]
