"""The constants that `python -m calibration` fits on real retakes."""

from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

import numpy as np

from aglow.analysis.arrays import Array

CALIBRATION_PATH = Path(__file__).with_name("calibration.npz")


@dataclass(frozen=True)
class Calibration:
    """The names of the terms are those of Measurements."""

    relaxed_pose_terms: Array
    outline_slopes: Array  # pose_terms x outline
    asymmetry_slopes: Array  # turn_terms x flattened asymmetry
    # Keeps the patterns of asymmetry that repeat across retakes, and damps the others.
    asymmetry_filter: Array
    # For each score, the deviation of one photo: a constant, then a slope for each noise term.
    noise_slopes: Array


@cache
def load_calibration() -> Calibration:
    with np.load(CALIBRATION_PATH) as arrays:
        return Calibration(**arrays)


def save_calibration(calibration: Calibration) -> None:
    np.savez(CALIBRATION_PATH, **asdict(calibration))
