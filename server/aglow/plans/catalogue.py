"""The habits and tracks, loaded and validated from the YAML files in `habits/` and `tracks/`."""

from enum import StrEnum
from functools import cached_property
from pathlib import Path
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from aglow.core.profile_types import FocusArea, SkinConcern, SkinType
from aglow.ingredients.actives import Active
from aglow.ingredients.product_types import ProductType
from aglow.plans.content_schemas import HabitRole, Phase, TaskKind, TaskSlot
from aglow.text.data_files import read_yaml

DIRECTORY = Path(__file__).parent
ROUTINE_SLOTS = (TaskSlot.MORNING, TaskSlot.NIGHT)
PATCH_TEST_PREFIX = "patch-test-"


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


STEP_INDEXES = {step: index for index, step in enumerate(Step)}
PRODUCT_INDEXES = {type_: index for index, type_ in enumerate((None, *ProductType))}


class CatalogueModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Purchase(CatalogueModel):
    """An entry of "What you'll need"."""

    title: str
    note: str
    product_type: ProductType


class Habit(CatalogueModel):
    id: str
    title: str = Field(max_length=80)
    hint: str | None = None
    how: str
    why: str
    role: HabitRole = HabitRole.EXTRA
    step: Step = Step.LIFESTYLE
    slots: tuple[TaskSlot, ...]
    is_weekly: bool = False
    seconds: int = 30
    timer_seconds: int | None = None
    product_type: ProductType | None = None
    product_id: UUID | None = None
    purchase: Purchase | None = None
    actives: frozenset[Active] = frozenset()

    # The side areas that the habit serves.
    areas: frozenset[FocusArea] = frozenset()
    # Whom the planner picks it for. Anyone else can still swap it in.
    skin_types: frozenset[SkinType] = frozenset(SkinType)
    concerns: frozenset[SkinConcern] = frozenset(SkinConcern)
    needs_beard: bool = False
    # Who may have it at all. None for `sleeps_by_day` means everyone.
    adults_only: bool = False
    excluded_in_pregnancy: bool = False
    sleeps_by_day: bool | None = None

    @cached_property
    def kind(self) -> TaskKind:
        return TaskKind.LIFESTYLE if self.step == Step.LIFESTYLE else TaskKind.SKINCARE

    @cached_property
    def order(self) -> int:
        return STEP_INDEXES[self.step] * len(PRODUCT_INDEXES) + PRODUCT_INDEXES[self.product_type]

    @cached_property
    def step_id(self) -> str:
        """All cleansers share one step, and so do an active and its patch test."""
        if self.role == HabitRole.BASIC:
            return self.step.value
        if self.role == HabitRole.PRESCRIBED:
            return self.role.value
        return self.id.removeprefix(PATCH_TEST_PREFIX)

    def create_variant(self, **fields: object) -> "Habit":
        return Habit.model_validate(
            {name: getattr(self, name) for name in Habit.model_fields} | fields
        )


def load_habits(file_stem: str, **defaults: object) -> list[Habit]:
    entries = read_yaml(DIRECTORY / f"habits/{file_stem}.yaml")
    return [Habit.model_validate(defaults | entry) for entry in entries]


BASICS = load_habits("basics", role=HabitRole.BASIC)
ACTIVES = load_habits("actives", role=HabitRole.ACTIVE, step=Step.TREAT)
EXTRAS = [
    *load_habits("lifestyle", seconds=0),
    *load_habits("care"),
    *load_habits("weekly", is_weekly=True, seconds=0),
]
HABITS_BY_ID = {habit.id: habit for habit in (*BASICS, *ACTIVES, *EXTRAS)}


def check_habit_id(habit_id: str) -> str:
    if habit_id not in HABITS_BY_ID:
        raise ValueError(f"no habit has the id {habit_id!r}")
    return habit_id


# In order of preference: the planner takes the first that suits the member.
HabitIds = tuple[Annotated[str, AfterValidator(check_habit_id)], ...]


class TrackWeek(CatalogueModel):
    outcome: str = Field(max_length=30)
    summary: str = Field(max_length=130)
    morning: HabitIds
    night: HabitIds
    once: HabitIds = ()


class Track(CatalogueModel):
    title: str
    short_title: str
    time_to_results: str
    actives: HabitIds = ()
    # Takes the place of an active for a member who has none.
    home_care: HabitIds = ()
    # On every day of the track.
    morning: HabitIds = ()
    night: HabitIds = ()
    weeks: dict[Phase, tuple[TrackWeek, TrackWeek, TrackWeek, TrackWeek]]

    @cached_property
    def habit_ids(self) -> list[str]:
        """Every daily habit that the track names, except its actives."""
        weeks = [week for weeks in self.weeks.values() for week in weeks]
        weekly_ids = [habit_id for week in weeks for habit_id in (*week.morning, *week.night)]
        return list(dict.fromkeys([*self.home_care, *self.morning, *self.night, *weekly_ids]))


TRACKS = {
    concern: Track.model_validate(read_yaml(DIRECTORY / f"tracks/{concern}.yaml"))
    for concern in SkinConcern
}
