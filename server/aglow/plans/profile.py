"""The planner's input, and the needs derived from it."""

from collections import Counter
from dataclasses import dataclass

from aglow.analysis.schemas import Improvement
from aglow.core.profile_types import FocusArea, SkinType

GOAL_WEIGHT = 3
PRIORITY_WEIGHTS = {1: 3, 2: 2, 3: 1}
# A goal, or an improvement of priority 1 or 2.
MIN_TREATMENT_WEIGHT = 2
# A minor's plan covers these areas only when they are goals.
OPT_IN_AREAS_FOR_MINORS = {FocusArea.JAWLINE, FocusArea.SYMMETRY}


@dataclass(frozen=True)
class PlanProfile:
    skin_type: SkinType
    goals: frozenset[FocusArea]
    improvements: tuple[Improvement, ...]
    is_minor: bool
    is_premium: bool
    previous_plan_count: int = 0


def get_need_weights(profile: PlanProfile) -> Counter[FocusArea]:
    weights = Counter(dict.fromkeys(profile.goals, GOAL_WEIGHT))
    for improvement in profile.improvements:
        weights[improvement.area] += PRIORITY_WEIGHTS[improvement.priority]
    if profile.is_minor:
        for area in OPT_IN_AREAS_FOR_MINORS - profile.goals:
            del weights[area]
    return weights


def rank_needs(profile: PlanProfile) -> list[FocusArea]:
    """Return at least three areas, most important first. A goal wins a tie."""
    weights = get_need_weights(profile)
    needs = [area for area in FocusArea if area in weights]
    needs.sort(key=lambda area: (-weights[area], area not in profile.goals))
    defaults = [FocusArea.HABITS, FocusArea.SKIN, FocusArea.PUFFINESS]
    return needs + [area for area in defaults if area not in needs]


def get_treatment_areas(profile: PlanProfile) -> list[FocusArea]:
    """Return the needs that justify an active ingredient, most important first."""
    weights = get_need_weights(profile)
    return [area for area in rank_needs(profile) if weights[area] >= MIN_TREATMENT_WEIGHT]
