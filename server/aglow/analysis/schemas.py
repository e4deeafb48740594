"""The validated result of an analysis."""

from enum import StrEnum
from typing import Annotated, Any

from pydantic import BeforeValidator, Field
from typing_extensions import TypedDict

from aglow.core.profile_types import FocusArea
from aglow.core.schemas import ApiModel


class FaceShape(StrEnum):
    OVAL = "oval"
    ROUND = "round"
    SQUARE = "square"
    HEART = "heart"
    OBLONG = "oblong"
    DIAMOND = "diamond"
    TRIANGLE = "triangle"


class SkinZoneName(StrEnum):
    """Left and right are the photo's, not the member's."""

    FOREHEAD = "forehead"
    LEFT_CHEEK = "left_cheek"
    RIGHT_CHEEK = "right_cheek"
    NOSE = "nose"
    CHIN = "chin"


def clamp_score(value: Any) -> Any:  # noqa: ANN401
    is_finite_number = isinstance(value, int | float) and abs(value) < float("inf")
    return int(min(100, max(0, value)) + 0.5) if is_finite_number else value


Score = Annotated[int, BeforeValidator(clamp_score), Field(ge=0, le=100)]


# A scan has over a hundred points, and a dictionary validates several times faster than a model.
class Point(TypedDict):
    """Fractions of the photo's width and height, from its top left corner."""

    x: float
    y: float


class Improvement(ApiModel):
    area: FocusArea
    note: str = Field(min_length=1, max_length=200)
    priority: int = Field(ge=1, le=3, description="1 is the highest.")


class SkinZone(ApiModel):
    name: SkinZoneName
    outline: list[Point]
    clarity: Score


class FaceGeometry(ApiModel):
    """What was measured, for drawing on the photo and for aligning two photos."""

    photo_width: int
    photo_height: int
    left_eye: Point = Field(description="The eye nearer to the photo's left edge.")
    right_eye: Point
    face_outline: list[Point]
    jaw_line: list[Point]
    midline: list[Point]
    skin_zones: list[SkinZone]


class ChangeThresholds(ApiModel):
    """For each score, the smallest difference between two scans that exceeds retake noise."""

    skin_clarity: int
    jawline: int
    symmetry: int
    potential_score: int


class AnalysisResult(ApiModel):
    analysis_version: int
    face_shape: FaceShape
    skin_clarity: Score
    jawline: Score
    symmetry: Score
    potential_score: Score
    improvements: list[Improvement] = Field(min_length=3, max_length=6)
    geometry: FaceGeometry
    change_thresholds: ChangeThresholds
