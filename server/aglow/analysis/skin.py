"""How much of each zone of the skin is marked, and whether a beard hides the jaw."""

from dataclasses import dataclass
from functools import reduce

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array, apply_ramp
from aglow.analysis.blemishes import Blob, compute_mark_map, compute_patch_map, find_blobs
from aglow.analysis.face import PIXELS_PER_MM, Face
from aglow.analysis.schemas import SkinZoneName
from aglow.analysis.skin_maps import SkinMaps
from aglow.analysis.skin_mask import compute_skin_visibility, has_full_beard

# The cheeks are the largest zones that hair, shine and expression disturb least.
ZONE_WEIGHTS = {
    SkinZoneName.FOREHEAD: 0.14,
    SkinZoneName.LEFT_CHEEK: 0.35,
    SkinZoneName.RIGHT_CHEEK: 0.35,
    SkinZoneName.NOSE: 0.07,
    SkinZoneName.CHIN: 0.09,
}
# A zone's weight fades out with the share of it that is visible, so a fringe causes no jump.
VISIBLE_SHARE = (0.1, 0.4)
# An expression moves creases and hair across a zone's border.
BORDER_FADE_MM = (0, 4)
# An area of redness, and the area of marks that it counts as. Wide redness is often blusher or
# a passing flush, so it counts for less.
PATCH_AREAS_MM2 = (0, 100, 400, 1600)
PATCH_LOADS_MM2 = (0, 4.5, 5.5, 10)
EPSILON = 1e-3


@dataclass(frozen=True)
class ZoneMeasurement:
    weight: float
    mark_area_mm2: float
    patch_area_mm2: float
    blobs: tuple[Blob, ...]

    @property
    def load_mm2(self) -> float:
        patch_load = np.interp(self.patch_area_mm2, PATCH_AREAS_MM2, PATCH_LOADS_MM2)
        return self.mark_area_mm2 + float(patch_load)


@dataclass(frozen=True)
class SkinMeasurement:
    zones: dict[SkinZoneName, ZoneMeasurement]  # without the zones that are covered
    has_beard: bool


def compute_area_mm2(values: Array, mask: Array) -> float:
    return float(np.einsum("ij,ij", values, mask)) / PIXELS_PER_MM**2


def compute_share(values: Array, mask: Array) -> float:
    return compute_area_mm2(values, mask) / (compute_area_mm2(mask, mask) + EPSILON)


def measure_skin(face: Face, maps: SkinMaps) -> SkinMeasurement:
    masks = {name: face.create_mask(outline) for name, outline in landmarks.SKIN_ZONES.items()}
    is_in_zone = reduce(np.maximum, masks.values()) > 0.5
    visibility = compute_skin_visibility(maps, is_in_zone)
    is_skin = (visibility > 0.5) | maps.is_bare_skin
    border_distances = cv2.distanceTransform(is_in_zone.astype(np.uint8), cv2.DIST_L2, 3)
    weights = visibility * apply_ramp(border_distances / PIXELS_PER_MM, BORDER_FADE_MM)
    mark_map = compute_mark_map(maps, is_skin) * weights
    patch_map = compute_patch_map(maps, is_skin, masks[SkinZoneName.NOSE]) * weights
    blobs = find_blobs(maps, mark_map)

    def measure_zone(name: SkinZoneName) -> ZoneMeasurement:
        mask = masks[name]
        visible_share = np.array(compute_share(visibility, mask))
        return ZoneMeasurement(
            weight=ZONE_WEIGHTS[name] * float(apply_ramp(visible_share, VISIBLE_SHARE)),
            mark_area_mm2=compute_area_mm2(mark_map, mask),
            patch_area_mm2=compute_area_mm2(patch_map, mask),
            blobs=tuple(blob for blob in blobs if mask[int(blob.centre[1]), int(blob.centre[0])]),
        )

    zones = {name: measure_zone(name) for name in SkinZoneName}
    return SkinMeasurement(
        zones={name: zone for name, zone in zones.items() if zone.weight > 0},
        has_beard=has_full_beard(face, maps),
    )
