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


class MarkKind(StrEnum):
    RED_SPOT = "red_spot"
    DARK_MARK = "dark_mark"


class UnderEyeState(StrEnum):
    RESTED = "rested"
    SHADOWED = "shadowed"
    PUFFY = "puffy"


def clamp_score(value: Any) -> Any:  # noqa: ANN401
    is_finite_number = isinstance(value, int | float) and abs(value) < float("inf")
    return int(min(100, max(0, value)) + 0.5) if is_finite_number else value


Score = Annotated[int, BeforeValidator(clamp_score), Field(ge=0, le=100)]


# A scan has over a hundred points, and a dictionary validates several times faster than a model.
class Point(TypedDict):
    """Fractions of the photo's width and height, from its top left corner."""

    x: float
    y: float


class PointPair(TypedDict):
    """One feature on both sides. Left and right are the photo's."""

    left: Point
    right: Point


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
    skin_zones: list[SkinZone] = Field(
        description="The visible zones. From analysis version 2, skinClarity is the weighted mean "
        "of their clarity."
    )


class FaceLandmarks(ApiModel):
    nose_bridge: Point
    chin: Point
    brows: PointPair
    outer_eye_corners: PointPair
    nostrils: PointPair
    mouth_corners: PointPair
    temples: PointPair = Field(description="The edges of the face at the height of the eyes.")
    jaw_angles: PointPair


class Mark(ApiModel):
    kind: MarkKind
    zone: SkinZoneName
    centre: Point
    radius: float = Field(description="A fraction of the photo's width.")


class Findings(ApiModel):
    """What the photo shows. The texts are for the member and contain no score."""

    summary: str = Field(description="One sentence about the skin.")
    strengths: list[str] = Field(description="Sentences about what needs no work.")
    marks: list[Mark] = Field(description="The largest first.")
    under_eyes: UnderEyeState
    has_beard: bool = Field(description="A beard hides the jaw, so jawline describes its outline.")


class CaptureConditions(ApiModel):
    """How the photo was taken."""

    brightness: float = Field(description="The mean level of the skin, from 0 to 1.")
    side_light: float = Field(
        description="Stops by which the photo's right cheek is brighter than its left."
    )
    is_light_even: bool
    face_width: float = Field(description="A fraction of the photo's shorter side.")
    yaw_degrees: float
    pitch_degrees: float = Field(description="Positive when the head tilts down.")
    expression: float = Field(description="0 for a relaxed mouth, 1 for a wide smile.")


class ChangeThresholds(ApiModel):
    """For each score, the smallest difference between two scans that exceeds retake noise."""

    skin_clarity: int
    jawline: int
    symmetry: int
    potential_score: int


class AnalysisResult(ApiModel):
    analysis_version: int
    face_shape: FaceShape
    second_face_shape: FaceShape | None
    face_proportions: list[float]
    skin_clarity: Score
    jawline: Score
    symmetry: Score
    potential_score: Score
    improvements: list[Improvement] = Field(min_length=3, max_length=6)
    findings: Findings
    geometry: FaceGeometry
    landmarks: FaceLandmarks
    conditions: CaptureConditions
    change_thresholds: ChangeThresholds
