"""Who the member is, and what their plan took from its scan and from the previous plan."""

from dataclasses import dataclass

from pydantic import Field

from aglow.core.profile_types import FocusArea, SkinConcern, SkinType
from aglow.core.schemas import ApiModel
from aglow.ingredients.shelf import ShelfItem
from aglow.plans.content_schemas import Phase

SHAPE_AREAS = frozenset({FocusArea.JAWLINE, FocusArea.SYMMETRY})
PHASES_BY_MONTH = {1: Phase.SETTLE, 2: Phase.BUILD}


class Baseline(ApiModel):
    """Fixed when a plan is built, so that it outlives the scan."""

    month: int = 1
    scan_concern: SkinConcern | None = None
    scan_areas: list[FocusArea] = Field(default=[])
    has_rested_eyes: bool = False
    has_beard: bool = False
    # Maps the habit id of an active or a patch test to its ticks in earlier plans.
    use_counts: dict[str, int] = Field(default={})
    kept_habit_ids: list[str] = Field(default=[])


@dataclass(frozen=True)
class PlanProfile:
    """Satisfies `CareAnswers`."""

    skin_type: SkinType
    goals: frozenset[FocusArea]
    concern: SkinConcern | None
    is_minor: bool
    has_sensitive_skin: bool | None
    is_pregnant: bool | None
    uses_prescription: bool | None
    is_premium: bool
    sleeps_by_day: bool
    shelf: tuple[ShelfItem, ...]


def get_phase(month: int) -> Phase:
    return PHASES_BY_MONTH.get(month, Phase.MAINTAIN)


def choose_concern(profile: PlanProfile, baseline: Baseline) -> SkinConcern:
    default = SkinConcern.DRYNESS if profile.skin_type == SkinType.DRY else SkinConcern.UPKEEP
    return profile.concern or baseline.scan_concern or default


def list_side_areas(profile: PlanProfile, baseline: Baseline) -> list[FocusArea]:
    """Return the areas that get a habit and an exercise beside the track. Never empty."""
    areas = [area for area in FocusArea if area in profile.goals]
    areas += [
        area for area in baseline.scan_areas if not (profile.is_minor and area in SHAPE_AREAS)
    ]
    if profile.sleeps_by_day:
        areas.insert(0, FocusArea.HABITS)
    excluded = (
        {FocusArea.SKIN, FocusArea.PUFFINESS} if baseline.has_rested_eyes else {FocusArea.SKIN}
    )
    return [area for area in dict.fromkeys(areas) if area not in excluded] or [FocusArea.HABITS]
