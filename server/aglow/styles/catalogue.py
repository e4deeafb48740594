"""Loads the style guide from shapes.yaml and entries/, and matches styles to face shapes."""

from collections.abc import Collection
from functools import cache
from pathlib import Path

from aglow.analysis.schemas import FaceShape
from aglow.styles.schemas import ShapeGuide, Style, StyleCatalogue, StyleGroup, Suggestion
from aglow.text.data_files import read_yaml

DIRECTORY = Path(__file__).parent


def create_suggestions(guide: ShapeGuide, styles: Collection[Style]) -> list[Suggestion]:
    """Return each of `styles` that has an effect in `guide.benefits`, by its best effect."""
    reasons: dict[str, str] = {}
    for effect, benefit in guide.benefits.items():
        for style in styles:
            if effect in style.features:
                reasons.setdefault(style.id, f"{style.features[effect]} {benefit}.")
    return [Suggestion(style_id=style_id, reason=reason) for style_id, reason in reasons.items()]


@cache
def get_style_catalogue() -> StyleCatalogue:
    styles = {
        style_id: Style(id=style_id, group=group, **entry)
        for group in StyleGroup
        for style_id, entry in read_yaml(DIRECTORY / f"entries/{group}.yaml").items()
    }
    shapes = {
        shape: ShapeGuide(**entry) for shape, entry in read_yaml(DIRECTORY / "shapes.yaml").items()
    }
    return StyleCatalogue(
        styles=styles,
        shapes=shapes,
        suggestions={
            shape: create_suggestions(guide, styles.values()) for shape, guide in shapes.items()
        },
    )


def get_suggestions(shape: FaceShape, group: StyleGroup) -> list[tuple[Style, str]]:
    """Return the styles of `group` that suit `shape`, each with its reason, best first."""
    catalogue = get_style_catalogue()
    return [
        (catalogue.styles[suggestion.style_id], suggestion.reason)
        for suggestion in catalogue.suggestions[shape]
        if catalogue.styles[suggestion.style_id].group is group
    ]
