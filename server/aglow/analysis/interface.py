"""The analyser interface: a photo and a profile in, an unvalidated response out."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from aglow.core.profile_types import FocusArea, SkinType

# Increase this whenever the same photo could get other scores. Stored photos are then measured
# again, and scores of different versions are never compared.
ANALYSIS_VERSION = 2


class RejectionReason(StrEnum):
    NO_FACE = "no_face"
    SEVERAL_FACES = "several_faces"
    TOO_SMALL = "too_small"
    TOO_CLOSE = "too_close"
    CUT_OFF = "cut_off"
    TOO_DARK = "too_dark"
    OVEREXPOSED = "overexposed"
    BLURRED = "blurred"
    TURNED_AWAY = "turned_away"
    NO_COLOUR = "no_colour"
    UPSIDE_DOWN = "upside_down"
    FACE_COVERED = "face_covered"


class PhotoRejectedError(Exception):
    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(f"the photo cannot be measured: {reason}")
        self.reason = reason


@dataclass(frozen=True)
class AnalysisProfile:
    """What orders and words the improvements. It never changes a score."""

    goals: tuple[FocusArea, ...] = ()
    skin_type: SkinType = SkinType.UNSURE
    is_minor: bool = False


class Analyser(Protocol):
    def analyse(self, jpeg: bytes, profile: AnalysisProfile) -> Mapping[str, object]:
        """Return the fields of `AnalysisResult` for a normalised JPEG.

        Raises PhotoRejectedError when the photo cannot be measured.
        """
