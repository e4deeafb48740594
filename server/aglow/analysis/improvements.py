"""Choose and order improvements from the measurements and the member's profile."""

from collections.abc import Callable
from dataclasses import dataclass

from aglow.analysis import notes
from aglow.analysis.interface import AnalysisProfile
from aglow.analysis.measurements import Measurements
from aglow.analysis.schemas import Improvement
from aglow.analysis.skin import SkinLoad, SkinMeasurement
from aglow.analysis.under_eyes import UnderEyeMeasurement
from aglow.core.profile_types import FocusArea, SkinType

# The measurement from which a note mentions something. A fifth to a third of adults reach each.
NOTICEABLE_MARKS = 4.5
NOTICEABLE_UNEVEN_TONE = 12.0
NOTICEABLE_SHADOW = 1.1
NOTICEABLE_PUFFINESS = 0.07
NOTICEABLE_SHAPE_SCORE = 75.0

MAX_STRENGTH = 2.0
HABITS_STRENGTH = 0.9
GOAL_BONUS = 1.5
# Routines change bone structure little, so it ranks below the skin at equal strength.
SHAPE_AREAS = (FocusArea.JAWLINE, FocusArea.SYMMETRY)
SHAPE_PENALTY = 0.3
MIN_RELEVANCE_BY_PRIORITY = {1: 2.0, 2: 1.0}
LOWEST_PRIORITY = 3


@dataclass(frozen=True)
class Observation:
    area: FocusArea
    note: str
    strength: float  # 1 is just noticeable


def observe_skin(skin: SkinMeasurement, skin_type: SkinType) -> list[Observation]:
    def get_top_zone_name(get_value: Callable[[SkinLoad], float]) -> str:
        return notes.ZONE_NAMES[max(skin.zones, key=lambda name: get_value(skin.zones[name]))]

    observations = []
    marks_strength = skin.overall.marks / NOTICEABLE_MARKS
    tone_strength = skin.overall.colour / NOTICEABLE_UNEVEN_TONE
    if marks_strength >= 1:
        zone = get_top_zone_name(lambda load: load.marks)
        note = notes.MARKS.format(zone=zone, tip=notes.MARKS_TIPS[skin_type])
        observations.append(Observation(FocusArea.SKIN, note, marks_strength))
    if tone_strength >= 1:
        zone = get_top_zone_name(lambda load: load.colour)
        note = notes.UNEVEN_TONE.format(zone=zone, tip=notes.UNEVEN_TONE_TIPS[skin_type])
        observations.append(Observation(FocusArea.SKIN, note, tone_strength))
    if not observations:
        note = notes.CLEAR_SKIN.format(tip=notes.CLEAR_SKIN_TIPS[skin_type])
        observations.append(Observation(FocusArea.SKIN, note, max(marks_strength, tone_strength)))
    return observations


def observe_under_eyes(under_eyes: UnderEyeMeasurement) -> Observation:
    shadow_strength = under_eyes.shadow / NOTICEABLE_SHADOW
    puffiness_strength = under_eyes.puffiness / NOTICEABLE_PUFFINESS
    # A strong shadow also measures as a crease, so it takes precedence.
    if shadow_strength >= 1:
        note = notes.SHADOWED_EYES
    elif puffiness_strength >= 1:
        note = notes.PUFFY_EYES
    else:
        note = notes.RESTED_EYES
    return Observation(FocusArea.PUFFINESS, note, max(shadow_strength, puffiness_strength))


def get_shape_strength(score: float) -> float:
    return (100 - score) / (100 - NOTICEABLE_SHAPE_SCORE)


def observe_jawline(measurements: Measurements, is_minor: bool) -> Observation:
    strength = get_shape_strength(measurements.jawline)
    finding = notes.SOFT_JAWLINE if strength >= 1 else notes.TAPERED_JAWLINE
    tip = notes.STILL_GROWING_TIP if is_minor else notes.JAWLINE_TIP
    return Observation(FocusArea.JAWLINE, f"{finding} {tip}", strength)


def observe_symmetry(measurements: Measurements, is_minor: bool) -> Observation:
    strength = get_shape_strength(measurements.symmetry)
    top_part = max(measurements.asymmetry, key=lambda part: measurements.asymmetry[part])
    finding = notes.ASYMMETRY[top_part] if strength >= 1 else notes.BALANCED_FACE
    tip = notes.STILL_GROWING_TIP if is_minor else notes.SYMMETRY_TIP
    return Observation(FocusArea.SYMMETRY, f"{finding} {tip}", strength)


def should_include(observation: Observation, profile: AnalysisProfile) -> bool:
    if observation.area not in SHAPE_AREAS or observation.area in profile.goals:
        return True
    return observation.strength >= 1 and not profile.is_minor


def compute_relevance(observation: Observation, profile: AnalysisProfile) -> float:
    bonus = GOAL_BONUS if observation.area in profile.goals else 0
    penalty = SHAPE_PENALTY if observation.area in SHAPE_AREAS else 0
    return min(max(observation.strength, 0), MAX_STRENGTH) + bonus - penalty


def get_priority(relevance: float) -> int:
    for priority, min_relevance in MIN_RELEVANCE_BY_PRIORITY.items():
        if relevance >= min_relevance:
            return priority
    return LOWEST_PRIORITY


def choose_improvements(measurements: Measurements, profile: AnalysisProfile) -> list[Improvement]:
    """Return three to six improvements, the most relevant first and with priority 1."""
    habits_note = notes.MINOR_HABITS if profile.is_minor else notes.ADULT_HABITS
    observations = [
        *observe_skin(measurements.skin, profile.skin_type),
        observe_under_eyes(measurements.under_eyes),
        observe_jawline(measurements, profile.is_minor),
        observe_symmetry(measurements, profile.is_minor),
        Observation(FocusArea.HABITS, habits_note, HABITS_STRENGTH),
    ]
    included = [observation for observation in observations if should_include(observation, profile)]
    included.sort(key=lambda observation: -compute_relevance(observation, profile))
    return [
        Improvement(
            area=observation.area,
            note=observation.note,
            priority=1 if index == 0 else get_priority(compute_relevance(observation, profile)),
        )
        for index, observation in enumerate(included)
    ]
