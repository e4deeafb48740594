"""Enumerations that the profile, the analysis, the planner and the coach share."""

from enum import StrEnum


class SkinType(StrEnum):
    DRY = "dry"
    OILY = "oily"
    COMBINATION = "combination"
    NORMAL = "normal"
    UNSURE = "unsure"


class FocusArea(StrEnum):
    """A member's goal, and the area of an improvement."""

    SKIN = "skin"
    JAWLINE = "jawline"
    PUFFINESS = "puffiness"
    SYMMETRY = "symmetry"
    HABITS = "habits"


class SkinConcern(StrEnum):
    """What a member most wants their skincare to address."""

    SPOTS = "spots"
    DARK_MARKS = "dark_marks"
    LINES = "lines"
    DRYNESS = "dryness"
    SHAVING = "shaving"
    UPKEEP = "upkeep"
