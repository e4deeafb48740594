import re
from itertools import product

import numpy as np
import pytest

from aglow.analysis.blemishes import Blob
from aglow.analysis.improvements import choose_improvements
from aglow.analysis.interface import AnalysisProfile
from aglow.analysis.schemas import MarkKind, SkinZoneName
from aglow.analysis.scores import Scores
from aglow.analysis.skin import SkinMeasurement, ZoneMeasurement
from aglow.analysis.skin_description import create_summary, group_areas
from aglow.analysis.symmetry import FacePart
from aglow.analysis.under_eyes import UnderEyeMeasurement
from aglow.core.profile_types import FocusArea, SkinType


def create_zone(red_count=0, dark_count=0, patch_area_mm2=0):
    kinds = [MarkKind.RED_SPOT] * red_count + [MarkKind.DARK_MARK] * dark_count
    blobs = tuple(Blob(kind, np.zeros(2), 2) for kind in kinds)
    return ZoneMeasurement(1, 4 * len(blobs), patch_area_mm2, blobs)


def create_skin(has_beard=False, **zones):
    return SkinMeasurement(
        {name: zones.get(name, create_zone()) for name in SkinZoneName}, has_beard
    )


def create_scores(shape_score, asymmetry):
    return Scores(90, shape_score, shape_score, {}, asymmetry, np.zeros(4))


NOTHING_NOTICEABLE = {
    "skin": create_skin(),
    "under_eyes": UnderEyeMeasurement(shadow=0, puffiness=0),
    "scores": create_scores(95, {FacePart.EYES: 0.1}),
}
EVERYTHING_NOTICEABLE = {
    "skin": create_skin(forehead=create_zone(4, 3, patch_area_mm2=300)),
    "under_eyes": UnderEyeMeasurement(shadow=2, puffiness=0.1),
    "scores": create_scores(50, {FacePart.EYES: 1}),
}


def list_improvements(face, **profile_fields):
    return choose_improvements(**face, profile=AnalysisProfile(**profile_fields))


def get_areas(face, **profile_fields):
    return [improvement.area for improvement in list_improvements(face, **profile_fields)]


def get_note(face, area, **profile_fields):
    return next(
        item.note for item in list_improvements(face, **profile_fields) if item.area == area
    )


@pytest.fixture(scope="module")
def all_outcomes():
    faces = [NOTHING_NOTICEABLE, EVERYTHING_NOTICEABLE]
    faces += [EVERYTHING_NOTICEABLE | {"scores": create_scores(50, {part: 1})} for part in FacePart]
    faces += [
        EVERYTHING_NOTICEABLE | {"skin": create_skin(has_beard=True, forehead=zone)}
        for zone in (create_zone(3, 4), create_zone(9, 9, patch_area_mm2=1000))
    ]
    return [
        list_improvements(face, goals=goals, skin_type=skin_type, is_minor=is_minor)
        for face, goals, skin_type, is_minor in product(
            faces, [(), (FocusArea.HABITS,), tuple(FocusArea)], SkinType, [False, True]
        )
    ]


def test_there_are_three_to_six(all_outcomes):
    counts = [len(improvements) for improvements in all_outcomes]

    assert (min(counts), max(counts)) == (3, 6)


def test_priorities_start_at_1_and_are_in_order(all_outcomes):
    for improvements in all_outcomes:
        priorities = [improvement.priority for improvement in improvements]
        assert priorities == [1, *sorted(priorities[1:])]


def test_no_note_judges_diagnoses_or_names_a_side(all_outcomes):
    text = " ".join(item.note for improvements in all_outcomes for item in improvements)

    assert not re.search(r"\b(flaw|attractive|acne|rosacea|weight|score|left|right)", text, re.I)


def test_what_was_seen_comes_first():
    tired = NOTHING_NOTICEABLE | {"under_eyes": UnderEyeMeasurement(shadow=2, puffiness=0)}

    assert get_areas(tired)[0] == FocusArea.PUFFINESS


@pytest.mark.parametrize("goal", FocusArea)
def test_a_goal_comes_first_among_equal_findings(goal):
    assert get_areas(EVERYTHING_NOTICEABLE, goals=(goal,))[0] == goal


def test_a_minor_gets_no_unrequested_note_on_jawline_or_symmetry():
    areas = get_areas(EVERYTHING_NOTICEABLE, is_minor=True)

    assert set(areas) == {FocusArea.SKIN, FocusArea.PUFFINESS, FocusArea.HABITS}


@pytest.mark.parametrize("goal", [FocusArea.JAWLINE, FocusArea.SYMMETRY])
def test_a_minor_with_a_shape_goal_is_told_that_faces_grow(goal):
    assert "still growing" in get_note(EVERYTHING_NOTICEABLE, goal, goals=(goal,), is_minor=True)


def test_the_skin_note_names_the_zone_with_the_most_marks():
    face = NOTHING_NOTICEABLE | {"skin": create_skin(chin=create_zone(4), nose=create_zone(3))}

    assert "on your chin" in get_note(face, FocusArea.SKIN)


@pytest.mark.parametrize(("count", "expected"), [(11, False), (12, True)])
def test_many_marks_point_to_a_pharmacist(count, expected):
    face = NOTHING_NOTICEABLE | {"skin": create_skin(chin=create_zone(count))}

    assert ("pharmacist" in get_note(face, FocusArea.SKIN)) == expected


def test_rested_eyes_are_not_a_focus():
    assert FocusArea.PUFFINESS not in get_areas(NOTHING_NOTICEABLE)


def test_the_jawline_note_says_when_a_beard_hides_it():
    face = EVERYTHING_NOTICEABLE | {"skin": create_skin(has_beard=True)}

    assert "beard hides your jaw" in get_note(face, FocusArea.JAWLINE)


@pytest.mark.parametrize(
    ("zones", "expected"),
    [
        ({"nose": create_zone(0, 1)}, "One dark mark on your nose."),
        ({"chin": create_zone(2, 2)}, "A few red spots and dark marks on your chin."),
        ({"forehead": create_zone(1, 13)}, "Many dark marks on your forehead."),
        (
            {"left_cheek": create_zone(patch_area_mm2=1000)},
            "Wide patches of redness on your cheeks.",
        ),
        (
            {"left_cheek": create_zone(3), "right_cheek": create_zone(3), "chin": create_zone(2)},
            "Several red spots on your cheeks, and a few on your chin.",
        ),
    ],
)
def test_the_summary_scales_with_what_was_found(zones, expected):
    assert create_summary(group_areas(create_skin(**zones))) == expected


def test_each_skin_type_gets_its_own_tip():
    notes = {get_note(EVERYTHING_NOTICEABLE, FocusArea.SKIN, skin_type=each) for each in SkinType}

    assert len(notes) == len(SkinType)
