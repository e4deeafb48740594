"""Whether the difference between two scans is a change.

The app applies the same rule offline, in src/utils/scoreChange.ts. Both are tested against
tests/analysis/score_change_cases.json.
"""

from enum import StrEnum
from typing import Protocol

from aglow.analysis.schemas import CaptureConditions, ChangeThresholds

# Beyond these differences, the thresholds have not been measured.
MAX_BRIGHTNESS_RATIO = 2.5
MAX_SIDE_LIGHT_DIFFERENCE_STOPS = 2
MAX_POSE_DIFFERENCE_DEGREES = 15
MAX_FACE_WIDTH_RATIO = 1.7


class Direction(StrEnum):
    UP = "up"
    DOWN = "down"
    SAME = "same"
    UNKNOWN = "unknown"


class Mismatch(StrEnum):
    VERSION = "version"
    LIGHT = "light"
    POSE = "pose"
    DISTANCE = "distance"


class ScoredScan(Protocol):
    @property
    def analysis_version(self) -> int: ...
    @property
    def conditions(self) -> CaptureConditions | None: ...
    @property
    def change_thresholds(self) -> ChangeThresholds: ...


def exceeds_ratio(first: float, second: float, max_ratio: float) -> bool:
    return max(first, second) > max_ratio * min(first, second)


def find_mismatch(before: ScoredScan, after: ScoredScan) -> Mismatch | None:
    """Return why the scores of two scans cannot be compared, if they cannot."""
    if before.analysis_version != after.analysis_version:
        return Mismatch.VERSION
    first, second = before.conditions, after.conditions
    if first is None or second is None:
        return None
    if (
        exceeds_ratio(first.brightness, second.brightness, MAX_BRIGHTNESS_RATIO)
        or abs(first.side_light - second.side_light) > MAX_SIDE_LIGHT_DIFFERENCE_STOPS
    ):
        return Mismatch.LIGHT
    if (
        abs(first.yaw_degrees - second.yaw_degrees) > MAX_POSE_DIFFERENCE_DEGREES
        or abs(first.pitch_degrees - second.pitch_degrees) > MAX_POSE_DIFFERENCE_DEGREES
    ):
        return Mismatch.POSE
    if exceeds_ratio(first.face_width, second.face_width, MAX_FACE_WIDTH_RATIO):
        return Mismatch.DISTANCE
    return None


def get_change_direction(before: ScoredScan, after: ScoredScan, score_name: str) -> Direction:
    """score_name is a field of ChangeThresholds, which both scans also have."""
    if find_mismatch(before, after):
        return Direction.UNKNOWN
    difference = getattr(after, score_name) - getattr(before, score_name)
    threshold = max(getattr(scan.change_thresholds, score_name) for scan in (before, after))
    if abs(difference) < threshold:
        return Direction.SAME
    return Direction.UP if difference > 0 else Direction.DOWN
