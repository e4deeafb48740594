import numpy as np
import pytest

from aglow.analysis.schemas import MarkKind, UnderEyeState
from tests.support import portraits
from tests.support.portraits import CHEEK_POINTS, FOREHEAD_POINTS, load_portrait

BROWN = (0.2, 0.26, 0.3)


def test_each_spot_is_located(analyse_image, portrait):
    marks = analyse_image(portraits.add_marks(portrait, CHEEK_POINTS)).findings.marks

    centres = sorted((mark.centre["x"] * 768, mark.centre["y"] * 1024) for mark in marks)
    np.testing.assert_allclose(centres, sorted(CHEEK_POINTS), atol=3)


def test_red_spots_are_told_from_dark_marks(analyse_image, portrait):
    spotted = portraits.add_marks(portrait, CHEEK_POINTS)
    image = portraits.add_marks(spotted, FOREHEAD_POINTS, sigma=5, darkening=BROWN)

    kinds = {mark.zone: mark.kind for mark in analyse_image(image).findings.marks}

    assert kinds == {
        "left_cheek": MarkKind.RED_SPOT,
        "right_cheek": MarkKind.RED_SPOT,
        "forehead": MarkKind.DARK_MARK,
    }


def test_unmarked_skin_reads_as_calm(analyse_image, portrait):
    findings = analyse_image(portraits.remove_blusher(portrait)).findings

    assert findings.summary == "Your skin looks calm and even."


@pytest.mark.parametrize(("edit", "expected"), [(portraits.add_beard, True), (np.copy, False)])
def test_a_beard_is_reported(analyse_image, portrait, edit, expected):
    assert analyse_image(edit(portrait)).findings.has_beard == expected


@pytest.mark.parametrize(
    ("edit", "expected"),
    [
        (portraits.add_under_eye_shadows, UnderEyeState.SHADOWED),
        (portraits.add_under_eye_creases, UnderEyeState.PUFFY),
        (np.copy, UnderEyeState.RESTED),
    ],
)
def test_the_under_eye_state_is_what_the_photo_shows(analyse_image, portrait, edit, expected):
    assert analyse_image(edit(portrait)).findings.under_eyes == expected


def test_light_from_the_right_is_reported_as_uneven(analyse_image):
    conditions = analyse_image(load_portrait() * np.linspace(0.2, 1, 768)[:, None]).conditions

    assert conditions.side_light > 0
    assert not conditions.is_light_even
