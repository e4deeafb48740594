"""Choose and order improvements from the measurements and the member's profile."""

from dataclasses import dataclass

from aglow.analysis import notes
from aglow.analysis.interface import AnalysisProfile
from aglow.analysis.schemas import Improvement, MarkKind, UnderEyeState
from aglow.analysis.scores import Scores
from aglow.analysis.skin import SkinMeasurement
from aglow.analysis.skin_description import (
    MIN_MANY_COUNT,
    MIN_WIDE_PATCH_AREA_MM2,
    SkinArea,
    describe_marks,
    describe_patch,
    find_reddest_area,
    group_areas,
)
from aglow.analysis.under_eyes import UnderEyeMeasurement
from aglow.core.profile_types import FocusArea, SkinType

NOTICEABLE_MARK_COUNT = 3
NOTICEABLE_SHAPE_SCORE = 75.0
MIN_IMPROVEMENT_COUNT = 3

MAX_STRENGTH = 2.0
HABITS_STRENGTH = 0.9
UPKEEP_STRENGTH = 0.8
GOAL_BONUS = 1.5
# Routines change bone structure little, so it ranks below the skin at equal strength.
SHAPE_AREAS = (FocusArea.JAWLINE, FocusArea.SYMMETRY)
SHAPE_PENALTY = 0.3
MIN_RELEVANCE_BY_PRIORITY = {1: 2.0, 2: 1.0}
LOWEST_PRIORITY = 3
UNDER_EYE_NOTES = {
    UnderEyeState.RESTED: notes.EYE_UPKEEP,
    UnderEyeState.SHADOWED: notes.SHADOWED_EYES,
    UnderEyeState.PUFFY: notes.PUFFY_EYES,
}


@dataclass(frozen=True)
class Observation:
    area: FocusArea
    note: str
    strength: float  # 1 is just noticeable


def observe_marks(area: SkinArea, skin_type: SkinType) -> Observation:
    if area.mark_count >= MIN_MANY_COUNT:
        tip = notes.PHARMACIST_TIP
    elif area.main_kinds[0] == MarkKind.RED_SPOT:
        tip = notes.RED_SPOT_TIPS[skin_type]
    else:
        tip = notes.DARK_MARK_TIP
    note = notes.SKIN_FINDING.format(finding=describe_marks(area), tip=tip)
    return Observation(FocusArea.SKIN, note, area.mark_count / NOTICEABLE_MARK_COUNT)


def observe_patch(area: SkinArea, skin_type: SkinType) -> Observation:
    is_wide = area.patch_area_mm2 >= MIN_WIDE_PATCH_AREA_MM2
    tip = notes.WIDE_REDNESS_TIP if is_wide else notes.REDNESS_TIPS[skin_type]
    note = notes.SKIN_FINDING.format(finding=describe_patch(area), tip=tip)
    return Observation(FocusArea.SKIN, note, MAX_STRENGTH if is_wide else 1)


def observe_skin(skin: SkinMeasurement, skin_type: SkinType) -> list[Observation]:
    areas = group_areas(skin)
    observations = []
    if areas[0].mark_count >= NOTICEABLE_MARK_COUNT:
        observations.append(observe_marks(areas[0], skin_type))
    if (reddest := find_reddest_area(areas)).has_patch:
        observations.append(observe_patch(reddest, skin_type))
    return observations or [
        Observation(FocusArea.SKIN, notes.SKIN_UPKEEP_NOTES[skin_type], UPKEEP_STRENGTH)
    ]


def observe_under_eyes(under_eyes: UnderEyeMeasurement) -> Observation:
    return Observation(FocusArea.PUFFINESS, UNDER_EYE_NOTES[under_eyes.state], under_eyes.strength)


def get_shape_strength(score: float) -> float:
    return (100 - score) / (100 - NOTICEABLE_SHAPE_SCORE)


def observe_jawline(score: float, has_beard: bool, is_minor: bool) -> Observation:
    strength = get_shape_strength(score)
    if has_beard:
        finding, adult_tip = notes.BEARD_JAWLINE, notes.BEARD_TIP
    else:
        finding = notes.SOFT_JAWLINE if strength >= 1 else notes.DEFINED_JAWLINE
        adult_tip = notes.JAWLINE_TIP
    tip = notes.STILL_GROWING_TIP if is_minor else adult_tip
    return Observation(FocusArea.JAWLINE, f"{finding} {tip}", strength)


def observe_symmetry(scores: Scores, is_minor: bool) -> Observation:
    strength = get_shape_strength(scores.symmetry)
    top_part = max(scores.asymmetry, key=lambda part: scores.asymmetry[part])
    finding = notes.ASYMMETRY[top_part] if strength >= 1 else notes.BALANCED_FACE
    tip = notes.STILL_GROWING_TIP if is_minor else notes.SYMMETRY_TIP
    return Observation(FocusArea.SYMMETRY, f"{finding} {tip}", strength)


def should_include(observation: Observation, profile: AnalysisProfile) -> bool:
    if observation.area in (FocusArea.SKIN, FocusArea.HABITS, *profile.goals):
        return True
    is_sensitive = profile.is_minor and observation.area in SHAPE_AREAS
    return observation.strength >= 1 and not is_sensitive


def compute_relevance(observation: Observation, profile: AnalysisProfile) -> float:
    bonus = GOAL_BONUS if observation.area in profile.goals else 0
    penalty = SHAPE_PENALTY if observation.area in SHAPE_AREAS else 0
    return min(max(observation.strength, 0), MAX_STRENGTH) + bonus - penalty


def get_priority(relevance: float) -> int:
    for priority, min_relevance in MIN_RELEVANCE_BY_PRIORITY.items():
        if relevance >= min_relevance:
            return priority
    return LOWEST_PRIORITY


def choose_improvements(
    skin: SkinMeasurement, under_eyes: UnderEyeMeasurement, scores: Scores, profile: AnalysisProfile
) -> list[Improvement]:
    """Return three to six improvements, the most relevant first and with priority 1."""
    habits_note = notes.MINOR_HABITS if profile.is_minor else notes.ADULT_HABITS
    observations = [
        *observe_skin(skin, profile.skin_type),
        observe_under_eyes(under_eyes),
        observe_jawline(scores.jawline, skin.has_beard, profile.is_minor),
        observe_symmetry(scores, profile.is_minor),
        Observation(FocusArea.HABITS, habits_note, HABITS_STRENGTH),
    ]
    included = [observation for observation in observations if should_include(observation, profile)]
    if len(included) < MIN_IMPROVEMENT_COUNT:
        included.append(Observation(FocusArea.HABITS, notes.SUN_HABIT, 0))
    included.sort(key=lambda observation: -compute_relevance(observation, profile))
    return [
        Improvement(
            area=observation.area,
            note=observation.note,
            priority=1 if index == 0 else get_priority(compute_relevance(observation, profile)),
        )
        for index, observation in enumerate(included)
    ]
