"""The morning and night routine of every plan day."""

from random import Random

from aglow.core.profile_types import FocusArea
from aglow.plans.actives import schedule_actives
from aglow.plans.catalogue import (
    BASICS,
    CARE_HABITS,
    LIFESTYLE_HABITS,
    WEEKLY_HABITS,
    Habit,
    Step,
)
from aglow.plans.content_schemas import TaskSlot
from aglow.plans.profile import PlanProfile, rank_needs
from aglow.plans.schedule import WEEK_DAYS

STEP_INDEXES = {step: index for index, step in enumerate(Step)}
ROUTINE_SLOTS = (TaskSlot.MORNING, TaskSlot.NIGHT)
# The first week in which a slot has a care habit.
ADULT_CARE_START_WEEKS = {TaskSlot.MORNING: 2, TaskSlot.NIGHT: 1}
MINOR_CARE_START_WEEKS = {TaskSlot.MORNING: 3, TaskSlot.NIGHT: 2}

# Maps (day, slot) to habits in order of use.
Routines = dict[tuple[int, TaskSlot], list[Habit]]


class HabitSelector:
    """Selects habits without repeating one. Equal profiles give equal selections."""

    def __init__(self, profile: PlanProfile) -> None:
        self.profile = profile
        self.needs = rank_needs(profile)
        self.random = Random(f"{profile.skin_type} {self.needs[:3]} {profile.previous_plan_count}")
        self.selected_ids: set[str] = set()

    def select(self, habits: list[Habit], slot: TaskSlot, week: int, area: FocusArea) -> Habit:
        """Return a habit for `area` or, when none is left, for the most important other need."""
        available = [
            habit
            for habit in habits
            if slot in habit.slots
            and habit.first_week <= week
            and habit.id not in self.selected_ids
            and habit.is_suitable(self.profile)
        ]
        for need in (area, *self.needs):
            if candidates := [habit for habit in available if need in habit.areas]:
                habit = self.random.choice(candidates)
                self.selected_ids.add(habit.id)
                return habit
        raise LookupError(f"the catalogue has no {slot} habit left for week {week}")


def get_basics(profile: PlanProfile, slot: TaskSlot) -> list[Habit]:
    return [habit for habit in BASICS if slot in habit.slots and habit.is_suitable(profile)]


def generate_routines(profile: PlanProfile, week_areas: dict[int, FocusArea]) -> Routines:
    """Fill each routine with the basics, one treatment or care habit, and lifestyle habits."""
    selector = HabitSelector(profile)
    treatments = schedule_actives(profile)
    care_start_weeks = MINOR_CARE_START_WEEKS if profile.is_minor else ADULT_CARE_START_WEEKS
    routines: Routines = {}
    for slot in ROUTINE_SLOTS:
        basics = get_basics(profile, slot)
        previous_lifestyle_habit = None
        for week, days in WEEK_DAYS.items():
            area = week_areas[week]
            lifestyle_habit = selector.select(LIFESTYLE_HABITS, slot, week, area)
            has_care = week >= care_start_weeks[slot]
            care_habit = selector.select(CARE_HABITS, slot, week, area) if has_care else None
            for day in days:
                habits = [*basics, treatments.get((day, slot), care_habit), lifestyle_habit]
                if slot == TaskSlot.NIGHT:
                    # The fifth task keeps last week's habit going, until the week's last night.
                    if day == days[-1]:
                        habits.append(selector.select(WEEKLY_HABITS, slot, week, area))
                    elif not profile.is_minor:
                        habits.append(previous_lifestyle_habit)
                routines[day, slot] = sorted(
                    filter(None, habits), key=lambda habit: STEP_INDEXES[habit.step]
                )
            previous_lifestyle_habit = lifestyle_habit
    return routines
