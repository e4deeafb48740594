"""Skin clarity: spots and dark marks, patches of redness, and uneven tone."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, apply_ramp, blur_image
from aglow.analysis.face import PIXELS_PER_MM, Face
from aglow.analysis.schemas import MarkKind, SkinZoneName
from aglow.analysis.skin_maps import SkinMaps
from aglow.analysis.skin_mask import compute_skin_visibility, detect_beard

# A mark counts fully from 10% darker than its ring, so one mole cannot outweigh many spots.
MARK_CONTRAST = (0.03, 0.1)
ELONGATION_PENALTY = 0.25
COLOUR_NOISE_SIGMA = 3 * PIXELS_PER_MM
# The share of the finest hue variation that survives in the wider patches as noise.
COLOUR_NOISE_SHARE = 0.45
REDNESS_SIGMA = 4 * PIXELS_PER_MM
UNEVENNESS_SIGMA = 15 * PIXELS_PER_MM
NOSE_HUE_ALLOWANCE = 0.04  # most noses are a little redder than the rest of the face
UNCLIPPED_LEVEL = (254.0, 244.0)
MIN_REPORTED_VISIBILITY = 0.2
EPSILON = 1e-3

# Weights that bring the three measurements to one scale.
MARK_WEIGHT = 2300.0
REDNESS_WEIGHT = 220.0
UNEVENNESS_WEIGHT = 80.0
# Strong colour is often blusher or a passing flush, so the excess counts for less.
STRONG_COLOUR = 14.0
EXCESS_COLOUR_WEIGHT = 0.18


@dataclass(frozen=True)
class SkinLoad:
    """Each part is about 0 for uniform skin, on a common scale."""

    marks: float
    redness: float
    unevenness: float

    @property
    def colour(self) -> float:
        return self.redness + self.unevenness

    @property
    def total(self) -> float:
        return self.marks + self.colour


@dataclass(frozen=True)
class Blob:
    kind: MarkKind
    zone: SkinZoneName
    centre: Array  # crop pixels
    radius_mm: float


@dataclass(frozen=True)
class SkinMeasurement:
    overall: SkinLoad
    zones: dict[SkinZoneName, SkinLoad]  # without the zones that are mostly covered
    blobs: tuple[Blob, ...] = ()
    has_beard: bool = False


@dataclass(frozen=True)
class HueMaps:
    squared_redness: Array
    unevenness: Array
    noise: float  # what sensor noise and compression add to both; larger in dim light


def compute_weighted_mean(values: Array, weights: Array) -> float:
    return float(np.einsum("ij,ij", values, weights)) / (cv2.sumElems(weights)[0] + EPSILON)


def blur_weighted(values: Array, weights: Array, sigma: float) -> Array:
    return blur_image(values * weights, sigma) / (blur_image(weights, sigma) + EPSILON)


def compute_mark_map(maps: SkinMaps) -> Array:
    """Return round dark blobs minus round bright ones.

    Noise, normal texture and speckled shine, which are all stronger on deep skin, make as many
    bright blobs as dark ones and so cancel. Blemishes make only dark ones.
    """
    elongation = ELONGATION_PENALTY * (maps.max_contrast - maps.min_contrast)
    dark_blobs = apply_ramp(maps.min_contrast - elongation, MARK_CONTRAST)
    bright_blobs = apply_ramp(-maps.max_contrast - elongation, MARK_CONTRAST)
    return dark_blobs - bright_blobs


def compute_hue_maps(face: Face, maps: SkinMaps, weights: Array) -> HueMaps:
    """Compare each patch's hue with the same face's, so that skin colour itself never counts."""
    nose_mask = face.create_mask(landmarks.SKIN_ZONES[SkinZoneName.NOSE])
    hue = maps.hue - NOSE_HUE_ALLOWANCE * nose_mask
    local_hue = blur_weighted(hue, weights, REDNESS_SIGMA)
    fine_variation = np.abs(hue - blur_weighted(hue, weights, COLOUR_NOISE_SIGMA))
    return HueMaps(
        squared_redness=np.maximum(local_hue - compute_weighted_mean(hue, weights), 0) ** 2,
        unevenness=np.abs(local_hue - blur_weighted(hue, weights, UNEVENNESS_SIGMA)),
        noise=COLOUR_NOISE_SHARE * compute_weighted_mean(fine_variation, weights),
    )


def discount_strong_colour(load: SkinLoad) -> SkinLoad:
    if load.colour <= STRONG_COLOUR:
        return load
    factor = (STRONG_COLOUR + EXCESS_COLOUR_WEIGHT * (load.colour - STRONG_COLOUR)) / load.colour
    return SkinLoad(load.marks, factor * load.redness, factor * load.unevenness)


def find_blobs(
    maps: SkinMaps, mark_map: Array, zone_masks: dict[SkinZoneName, Array]
) -> tuple[Blob, ...]:
    is_peak = maps.min_contrast == cv2.dilate(maps.min_contrast, np.ones((9, 9), np.uint8))
    is_red = maps.hue - blur_image(maps.hue, COLOUR_NOISE_SIGMA) > 0.01
    return tuple(
        Blob(MarkKind.RED_SPOT if is_red[y, x] else MarkKind.DARK_MARK, name, np.array([x, y]), 2)
        for name, mask in zone_masks.items()
        for y, x in np.argwhere(is_peak & (mark_map * mask > 0.5))
    )


def measure_skin(face: Face, maps: SkinMaps) -> SkinMeasurement:
    zone_masks = {name: face.create_mask(outline) for name, outline in landmarks.SKIN_ZONES.items()}
    all_zones_mask = face.create_mask(*landmarks.SKIN_ZONES.values())
    visibility = compute_skin_visibility(maps)
    # Where the red channel is clipped, the hue is the camera's rather than the skin's.
    hue_visibility = visibility * apply_ramp(face.crop[..., 0], UNCLIPPED_LEVEL)
    mark_map = compute_mark_map(maps)
    hue = compute_hue_maps(face, maps, all_zones_mask * hue_visibility)

    def measure_load(mask: Array) -> SkinLoad:
        hue_weights = mask * hue_visibility
        marks = compute_weighted_mean(mark_map, mask * visibility)
        redness = compute_weighted_mean(hue.squared_redness, hue_weights) ** 0.5
        unevenness = compute_weighted_mean(hue.unevenness, hue_weights)
        load = SkinLoad(
            marks=MARK_WEIGHT * marks,
            redness=REDNESS_WEIGHT * (redness - hue.noise),
            unevenness=UNEVENNESS_WEIGHT * (unevenness - hue.noise),
        )
        return discount_strong_colour(load)

    zones = {
        name: measure_load(mask)
        for name, mask in zone_masks.items()
        if compute_weighted_mean(visibility, mask) >= MIN_REPORTED_VISIBILITY
    }
    blobs = find_blobs(maps, mark_map * visibility, {name: zone_masks[name] for name in zones})
    has_beard = compute_weighted_mean(detect_beard(maps), zone_masks[SkinZoneName.CHIN]) > 0.8
    return SkinMeasurement(measure_load(all_zones_mask), zones, blobs, has_beard)
