"""Everything that the planner reads, and the facts that several of its parts derive from it."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from functools import cached_property

from aglow.core.profile_types import FocusArea, SkinConcern, SkinType
from aglow.ingredients.rules import may_offer
from aglow.plans.catalogue import HABITS_BY_ID, TRACKS, Habit, Track, TrackWeek
from aglow.plans.content_schemas import Feeling, TaskKind, TaskSlot
from aglow.plans.own_habits import create_custom_habit, create_product_habits
from aglow.plans.preferences import Preferences
from aglow.plans.profile import Baseline, PlanProfile, choose_concern, get_phase, list_side_areas
from aglow.plans.schedule import get_unclamped_day

BASICS_DAY_COUNT = 3


@dataclass(frozen=True, slots=True)
class PlannedTask:
    day: int
    slot: TaskSlot
    step_id: str
    kind: TaskKind
    title: str
    habit_id: str | None = None
    exercise_id: str | None = None
    done: bool = False


@dataclass(frozen=True)
class PlanInputs:
    profile: PlanProfile
    start_date: date
    baseline: Baseline = field(default_factory=Baseline)
    preferences: Preferences = field(default_factory=Preferences)
    # The first day to plan: today. It exceeds 30 once the plan is over.
    first_day: int = 1
    # The plan's tasks as they stand, up to and including `first_day`.
    history: tuple[PlannedTask, ...] = ()

    @cached_property
    def concern(self) -> SkinConcern:
        return choose_concern(self.profile, self.baseline)

    @cached_property
    def track(self) -> Track:
        return TRACKS[self.concern]

    @cached_property
    def side_areas(self) -> list[FocusArea]:
        return list_side_areas(self.profile, self.baseline)

    @cached_property
    def product_habits(self) -> list[Habit]:
        return create_product_habits(self.profile)

    @cached_property
    def allowed_habits(self) -> dict[str, Habit]:
        """Every habit that the member may have, by id. The planner takes habits only from here."""
        custom_habits = [
            create_custom_habit(change)
            for step_id, change in self.preferences.custom_steps.items()
            if (change.slot, step_id) in self.preferences.added_steps
        ]
        catalogue_habits = filter(self.is_allowed, HABITS_BY_ID.values())
        return {
            habit.id: habit for habit in (*catalogue_habits, *self.product_habits, *custom_habits)
        }

    @cached_property
    def tick_counts(self) -> Counter[str | None]:
        """The ticks of each habit id before `first_day`, in this plan."""
        return Counter(t.habit_id for t in self.history if t.done and t.day < self.first_day)

    @cached_property
    def feelings_by_day(self) -> dict[int, Feeling]:
        return {self.get_day(key): feeling for key, feeling in self.preferences.feelings.items()}

    @cached_property
    def stinging_days(self) -> list[int]:
        return [day for day, feeling in self.feelings_by_day.items() if feeling == Feeling.STINGING]

    @cached_property
    def basics_days(self) -> set[int]:
        """The days that have only the basics: light days, and those after stinging."""
        light_days = set(map(self.get_day, self.preferences.light_dates))
        return light_days | {
            day + offset for day in self.stinging_days for offset in range(BASICS_DAY_COUNT)
        }

    def get_day(self, member_date: date) -> int:
        return get_unclamped_day(self.start_date, member_date)

    def get_track_week(self, index: int) -> TrackWeek:
        return self.track.weeks[get_phase(self.baseline.month)][index - 1]

    def is_tolerated(self, habit_id: str) -> bool:
        """An active without an answer was used in a plan that did not ask for one."""
        if answer := self.preferences.patch_test_answers.get(habit_id):
            return answer.is_calm
        return self.tick_counts[habit_id] + self.baseline.use_counts.get(habit_id, 0) > 0

    def is_allowed(self, habit: Habit) -> bool:
        profile = self.profile
        needs_purchase = habit.purchase is not None and not self.is_tolerated(habit.id)
        return (
            all(may_offer(active, profile) for active in habit.actives)
            and not (habit.adults_only and profile.is_minor)
            and not (habit.excluded_in_pregnancy and profile.is_pregnant)
            and habit.sleeps_by_day in (None, profile.sleeps_by_day)
            and (self.preferences.can_buy or not needs_purchase)
        )

    def is_suited(self, habit: Habit) -> bool:
        skin_type = self.profile.skin_type
        if self.concern == SkinConcern.DRYNESS and skin_type != SkinType.OILY:
            skin_type = SkinType.DRY
        return (
            skin_type in habit.skin_types
            and self.concern in habit.concerns
            and (self.baseline.has_beard or not habit.needs_beard)
        )

    def list_suited_habits(self, habit_ids: Iterable[str]) -> list[Habit]:
        habits = (self.allowed_habits.get(habit_id) for habit_id in habit_ids)
        return [habit for habit in habits if habit and self.is_suited(habit)]
