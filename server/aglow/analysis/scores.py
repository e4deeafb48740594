"""Turn measurements into scores, and the photo's conditions into their margins."""

from dataclasses import dataclass

import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.calibration import Calibration
from aglow.analysis.measurements import Measurements
from aglow.analysis.schemas import ChangeThresholds, SkinZoneName
from aglow.analysis.symmetry import FacePart, average_by_part

# (measurement, score) anchors. Each scale is near linear over ordinary faces, then flattens.
Scale = tuple[tuple[float, float], ...]
ZONE_SCALE: Scale = ((0, 99), (3, 97), (8, 85), (17, 61), (34, 48), (80, 38), (240, 27), (800, 15))
JAWLINE_SCALE: Scale = ((0.118, 99), (0.121, 96), (0.135, 50), (0.149, 35))
SYMMETRY_SCALE: Scale = ((0, 99), (0.3, 98), (3.3, 53), (6, 40), (12, 35))

# For skin clarity, jawline, symmetry and potential: the threshold in deviations of a retake's
# difference, and its floor. Skin gets most of the 5% of false changes, as it can really change.
THRESHOLD_DEVIATIONS = np.array([1.8, 3.0, 3.1, 3.4])
MIN_THRESHOLDS = np.array([5, 5, 6, 3])
# Light changes how strongly marks show, so noise grows with them, until the scale flattens.
MAX_NOISY_SKIN_DEFICIT = 17


@dataclass(frozen=True)
class Scores:
    skin_clarity: float
    jawline: float
    symmetry: float
    zones: dict[SkinZoneName, float]
    asymmetry: dict[FacePart, float]
    proportions: Array


def apply_scale(scale: Scale, measurement: float) -> float:
    measurements, scores = zip(*scale, strict=True)
    return float(np.interp(measurement, measurements, scores))


def compute_scores(measurements: Measurements, calibration: Calibration) -> Scores:
    zones = measurements.skin.zones
    zone_scores = {name: apply_scale(ZONE_SCALE, zone.load_mm2) for name, zone in zones.items()}
    weights = [zone.weight for zone in zones.values()]
    pose_offsets = measurements.pose_terms - calibration.relaxed_pose_terms
    outline = measurements.outline - pose_offsets @ calibration.outline_slopes
    turn_effect = measurements.turn_terms @ calibration.asymmetry_slopes
    asymmetry = (measurements.asymmetry.ravel() - turn_effect) @ calibration.asymmetry_filter
    return Scores(
        skin_clarity=float(np.average(list(zone_scores.values()), weights=weights)),
        jawline=apply_scale(JAWLINE_SCALE, outline[0]),
        symmetry=apply_scale(SYMMETRY_SCALE, float(np.linalg.norm(asymmetry))),
        zones=zone_scores,
        asymmetry=average_by_part(asymmetry.reshape(measurements.asymmetry.shape)),
        proportions=outline[1:],
    )


def get_noise_terms(measurements: Measurements, scores: Scores) -> Array:
    skin_deficit = min(100 - scores.skin_clarity, MAX_NOISY_SKIN_DEFICIT)
    return np.array([1, *measurements.noise_terms, skin_deficit / 10])


def compute_change_thresholds(
    measurements: Measurements, scores: Scores, calibration: Calibration
) -> ChangeThresholds:
    deviations = np.sqrt(2) * calibration.noise_slopes @ get_noise_terms(measurements, scores)
    thresholds = np.maximum(np.ceil(THRESHOLD_DEVIATIONS * deviations), MIN_THRESHOLDS)
    return ChangeThresholds(**dict(zip(ChangeThresholds.model_fields, thresholds, strict=True)))
