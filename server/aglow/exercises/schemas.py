from enum import StrEnum

from pydantic import Field, PositiveInt

from aglow.core.schemas import ApiModel


class ExerciseTarget(StrEnum):
    JAWLINE = "jawline"
    PUFFINESS = "puffiness"
    LIFT = "lift"
    GENERAL = "general"


class Movement(StrEnum):
    """Selects the animation that the app shows during a step."""

    CIRCLE_JAW = "circle_jaw"
    CIRCLE_NECK = "circle_neck"
    CIRCLE_TEMPLES = "circle_temples"
    CLOSE_EYES = "close_eyes"
    DRAW_IN_CHEEKS = "draw_in_cheeks"
    GLIDE_BROWS = "glide_brows"
    GLIDE_CHEEKS = "glide_cheeks"
    GLIDE_FOREHEAD = "glide_forehead"
    GLIDE_JAW = "glide_jaw"
    GLIDE_NECK = "glide_neck"
    GLIDE_UNDER_EYES = "glide_under_eyes"
    GRIN = "grin"
    KISS_UPWARDS = "kiss_upwards"
    LIFT_CHEEKS = "lift_cheeks"
    LIFT_CHIN = "lift_chin"
    LIFT_TEMPLES = "lift_temples"
    LOOK_SIDEWAYS = "look_sideways"
    OPEN_MOUTH = "open_mouth"
    PRESS_BROWS = "press_brows"
    PRESS_CHIN = "press_chin"
    PUFF_CHEEKS = "puff_cheeks"
    PURSE_LIPS = "purse_lips"
    RAISE_BROWS = "raise_brows"
    REST = "rest"
    SHIFT_AIR = "shift_air"
    SMILE = "smile"
    SWEEP_CHEEKS = "sweep_cheeks"
    SWEEP_FOREHEAD = "sweep_forehead"
    TAP_CHEEKS = "tap_cheeks"
    TAP_FOREHEAD = "tap_forehead"
    TAP_JAW = "tap_jaw"
    TAP_UNDER_EYES = "tap_under_eyes"
    TILT_HEAD = "tilt_head"


# Movements in which the hands glide over, tap or press the skin of the face.
FACE_CONTACT_MOVEMENTS = frozenset(
    {
        Movement.CIRCLE_JAW,
        Movement.CIRCLE_TEMPLES,
        Movement.GLIDE_BROWS,
        Movement.GLIDE_CHEEKS,
        Movement.GLIDE_FOREHEAD,
        Movement.GLIDE_JAW,
        Movement.GLIDE_UNDER_EYES,
        Movement.LIFT_CHEEKS,
        Movement.LIFT_TEMPLES,
        Movement.PRESS_BROWS,
        Movement.PRESS_CHIN,
        Movement.SWEEP_CHEEKS,
        Movement.SWEEP_FOREHEAD,
        Movement.TAP_CHEEKS,
        Movement.TAP_FOREHEAD,
        Movement.TAP_JAW,
        Movement.TAP_UNDER_EYES,
    }
)


class ExerciseStep(ApiModel):
    text: str
    seconds: PositiveInt
    movement: Movement


class Exercise(ApiModel):
    id: str
    title: str
    target: ExerciseTarget
    premium: bool
    reps: PositiveInt = Field(description="How many times the whole list of steps is performed.")
    benefit: str
    caution: str | None
    steps: list[ExerciseStep] = Field(min_length=1)

    @property
    def touches_face(self) -> bool:
        return any(step.movement in FACE_CONTACT_MOVEMENTS for step in self.steps)


class RoutinePart(ApiModel):
    title: str
    reps: PositiveInt
    caution: str | None
    steps: list[ExerciseStep] = Field(min_length=1)


class YogaRoutine(ApiModel):
    id: str
    title: str
    target: ExerciseTarget
    premium: bool
    benefit: str
    caution: str | None
    parts: list[RoutinePart] = Field(description="The warm-up, the exercises and the finish.")
