import pytest

from aglow.analysis.schemas import FaceShape
from aglow.styles.catalogue import get_style_catalogue, get_suggestions
from aglow.styles.schemas import HAIR_TEXTURES, StyleGroup


@pytest.mark.parametrize("shape", FaceShape)
@pytest.mark.parametrize("texture", HAIR_TEXTURES)
def test_each_shape_and_texture_has_a_short_a_medium_and_a_long_haircut(shape, texture):
    lengths = {style.length for style, _ in get_suggestions(shape, texture)}

    assert lengths == {"short", "medium", "long"}


@pytest.mark.parametrize("shape", FaceShape)
def test_each_shape_has_three_suggestions_in_every_group(shape):
    assert [group for group in StyleGroup if len(get_suggestions(shape, group)) < 3] == []


def test_every_style_suits_some_shape():
    catalogue = get_style_catalogue()

    suggested_ids = {item.style_id for items in catalogue.suggestions.values() for item in items}

    assert suggested_ids == set(catalogue.styles)


def test_a_reason_joins_the_feature_of_the_style_to_the_benefit_for_the_shape():
    style, reason = get_suggestions(FaceShape.ROUND, StyleGroup.STRAIGHT)[0]

    assert (style.name, reason) == ("Quiff", "The lifted front adds length to a round face.")
