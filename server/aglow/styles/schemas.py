"""The style guide's content."""

from enum import StrEnum
from typing import Literal

from pydantic import Field

from aglow.analysis.schemas import FaceShape
from aglow.core.schemas import ApiModel


class StyleGroup(StrEnum):
    """The first four are the haircuts of one hair texture."""

    STRAIGHT = "straight"
    WAVY = "wavy"
    CURLY = "curly"
    COILY = "coily"
    COVERED = "covered"
    BEARDS = "beards"
    BROWS = "brows"
    FRAMES = "frames"


HAIR_TEXTURES = (StyleGroup.STRAIGHT, StyleGroup.WAVY, StyleGroup.CURLY, StyleGroup.COILY)


class Effect(StrEnum):
    """What a part of a style does to the outline of a face."""

    HEIGHT = "height"
    LENGTH = "length"
    TEMPLE_WIDTH = "temple_width"
    JAW_WIDTH = "jaw_width"
    FOREHEAD_COVER = "forehead_cover"
    CURVES = "curves"
    ANGLES = "angles"
    CLOSE_FIT = "close_fit"
    LIGHTNESS = "lightness"
    LEVEL_LINE = "level_line"


class Style(ApiModel):
    id: str = Field(description="Stored in saved styles, so it never changes.")
    group: StyleGroup
    name: str
    length: Literal["short", "medium", "long"] | None = Field(None, description="For a haircut.")
    features: dict[Effect, str] = Field(
        exclude=True, description="The part that has each effect, as a singular subject."
    )
    measurements: dict[str, str]
    script: str = Field(description="What to ask for, or how to tie a head covering.")


class Suggestion(ApiModel):
    style_id: str
    reason: str


class ShapeGuide(ApiModel):
    phrase: str = Field(exclude=True, description="The shape as a noun phrase.")
    description: str
    aim: str = Field(description="What the suggestions do, after the word 'These'.")
    makeup: str = Field(exclude=True)
    benefits: dict[Effect, str] = Field(
        exclude=True, description="The predicate for each effect that suits it, best first."
    )


class StyleCatalogue(ApiModel):
    styles: dict[str, Style]
    shapes: dict[FaceShape, ShapeGuide]
    suggestions: dict[FaceShape, list[Suggestion]]
