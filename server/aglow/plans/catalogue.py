"""The habit catalogue, loaded and validated from the YAML files in `habits/`."""

from enum import StrEnum
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict, Field

from aglow.core.profile_types import FocusArea, SkinType
from aglow.plans.content_schemas import TaskKind, TaskSlot
from aglow.plans.profile import PlanProfile

HABITS_DIRECTORY = Path(__file__).parent / "habits"


class Step(StrEnum):
    """Declared in order of use within a routine."""

    PREPARE = "prepare"
    CLEANSE = "cleanse"
    TREAT = "treat"
    MOISTURISE = "moisturise"
    SEAL = "seal"
    PROTECT = "protect"
    PATCH_TEST = "patch_test"
    LIFESTYLE = "lifestyle"


class Habit(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    id: str
    title: str = Field(max_length=30)
    hint: str | None = Field(default=None, max_length=45)
    how: str = Field(max_length=320)
    why: str = Field(max_length=200)
    step: Step = Step.LIFESTYLE
    slots: frozenset[TaskSlot]
    areas: frozenset[FocusArea] = frozenset()
    skin_types: frozenset[SkinType] = frozenset(SkinType)
    adults_only: bool = False
    first_week: int = Field(default=1, ge=1, le=4)

    @property
    def kind(self) -> TaskKind:
        return TaskKind.LIFESTYLE if self.step == Step.LIFESTYLE else TaskKind.SKINCARE

    def is_suitable(self, profile: PlanProfile) -> bool:
        return profile.skin_type in self.skin_types and not (self.adults_only and profile.is_minor)


class Active(Habit):
    """A product with an active ingredient, which is patch tested and introduced gradually."""

    step: Step = Step.TREAT
    # A retinoid or an exfoliating acid: never used on consecutive days.
    is_strong: bool = False
    patch_test: Habit


def read_entries(file_stem: str) -> list[object]:
    entries: list[object] = yaml.load(
        (HABITS_DIRECTORY / f"{file_stem}.yaml").read_bytes(), yaml.CSafeLoader
    )
    return entries


BASICS = [Habit.model_validate(entry) for entry in read_entries("basics")]
ACTIVES = [Active.model_validate(entry) for entry in read_entries("actives")]
CARE_HABITS = [Habit.model_validate(entry) for entry in read_entries("care")]
LIFESTYLE_HABITS = [Habit.model_validate(entry) for entry in read_entries("lifestyle")]
WEEKLY_HABITS = [Habit.model_validate(entry) for entry in read_entries("weekly")]
