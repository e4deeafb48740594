"""The style guide as sentences, for the coach."""

from aglow.analysis.schemas import FaceShape
from aglow.styles.catalogue import get_style_catalogue, get_suggestions
from aglow.styles.schemas import HAIR_TEXTURES, StyleGroup

MAX_NAMED_STYLES = 2


def join_names(shape: FaceShape, group: StyleGroup) -> str:
    suggestions = get_suggestions(shape, group)[:MAX_NAMED_STYLES]
    return " or ".join(style.name.lower() for style, _ in suggestions)


def describe_shape_and_haircuts(shape: FaceShape) -> str:
    return f"{get_style_catalogue().shapes[shape].description} {describe_haircuts(shape)}"


def describe_makeup(shape: FaceShape) -> str:
    return get_style_catalogue().shapes[shape].makeup


def describe_haircuts(shape: FaceShape) -> str:
    guide = get_style_catalogue().shapes[shape]
    choices = " ".join(
        f"{texture.capitalize()} hair: {join_names(shape, texture)}." for texture in HAIR_TEXTURES
    )
    return f"For {guide.phrase}, these haircuts {guide.aim}. {choices} Wear what you like."


def describe_group(shape: FaceShape, group: StyleGroup) -> str:
    choices = " ".join(
        f"{style.name}: {reason[0].lower()}{reason[1:]}"
        for style, reason in get_suggestions(shape, group)[:MAX_NAMED_STYLES]
    )
    noun = "glasses" if group is StyleGroup.FRAMES else group
    return f"For {get_style_catalogue().shapes[shape].phrase}, try these {noun}. {choices}"
