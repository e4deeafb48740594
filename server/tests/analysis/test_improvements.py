import re
from dataclasses import replace
from itertools import product

import pytest

from aglow.analysis.improvements import choose_improvements
from aglow.analysis.interface import AnalysisProfile
from aglow.analysis.measurements import Measurements
from aglow.analysis.schemas import FaceShape, SkinZoneName
from aglow.analysis.skin import SkinLoad, SkinMeasurement
from aglow.analysis.symmetry import FacePart
from aglow.analysis.under_eyes import UnderEyeMeasurement
from aglow.core.profile_types import FocusArea, SkinType

CLEAR, SPOTTED = SkinLoad(0, 0, 0), SkinLoad(marks=20, redness=20, unevenness=5)
NOTHING_NOTICEABLE = Measurements(
    face_shape=FaceShape.OVAL,
    skin=SkinMeasurement(CLEAR, dict.fromkeys(SkinZoneName, CLEAR)),
    jaw_width=0.81,
    asymmetry=dict.fromkeys(FacePart, 0.1),
    under_eyes=UnderEyeMeasurement(shadow=0, puffiness=0),
)
EVERYTHING_NOTICEABLE = Measurements(
    face_shape=FaceShape.OVAL,
    skin=SkinMeasurement(SPOTTED, dict.fromkeys(SkinZoneName, SPOTTED)),
    jaw_width=0.9,
    asymmetry=dict.fromkeys(FacePart, 3.0),
    under_eyes=UnderEyeMeasurement(shadow=2, puffiness=0.1),
)


def get_areas(measurements, **profile_fields):
    improvements = choose_improvements(measurements, AnalysisProfile(**profile_fields))
    return [improvement.area for improvement in improvements]


def get_note(measurements, area, **profile_fields):
    improvements = choose_improvements(measurements, AnalysisProfile(**profile_fields))
    return next(improvement.note for improvement in improvements if improvement.area == area)


@pytest.fixture(scope="module")
def all_outcomes():
    faces = [NOTHING_NOTICEABLE, EVERYTHING_NOTICEABLE]
    faces += [replace(EVERYTHING_NOTICEABLE, asymmetry={part: 9.0}) for part in FacePart]
    return [
        choose_improvements(face, AnalysisProfile(goals, skin_type, is_minor))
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
    tired = replace(NOTHING_NOTICEABLE, under_eyes=UnderEyeMeasurement(shadow=2, puffiness=0))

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
    zones = dict.fromkeys(SkinZoneName, CLEAR) | {SkinZoneName.CHIN: SPOTTED}
    measurements = replace(NOTHING_NOTICEABLE, skin=SkinMeasurement(SkinLoad(8, 0, 0), zones))

    assert "on your chin" in get_note(measurements, FocusArea.SKIN)


def test_each_skin_type_gets_its_own_tip():
    notes = {get_note(EVERYTHING_NOTICEABLE, FocusArea.SKIN, skin_type=each) for each in SkinType}

    assert len(notes) == len(SkinType)
