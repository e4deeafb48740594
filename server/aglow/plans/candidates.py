"""The steps that compete for a place in a routine, apart from actives and patch tests."""

from dataclasses import dataclass

from aglow.core.profile_types import FocusArea
from aglow.plans.catalogue import BASICS, EXTRAS, Habit, Step
from aglow.plans.content_schemas import HabitRole, TaskSlot
from aglow.plans.inputs import PlanInputs
from aglow.plans.own_habits import create_prescribed_habit
from aglow.plans.schedule import WEEK_DAYS

BASIC_STEPS = (Step.CLEANSE, Step.MOISTURISE, Step.PROTECT)
FIXED_ROLES = (HabitRole.ACTIVE, HabitRole.BASIC)


@dataclass(frozen=True, slots=True)
class RoutineStep:
    """After a swap, `step_id` is still that of the habit that was replaced."""

    step_id: str
    habit: Habit


def apply_preferences(inputs: PlanInputs, slot: TaskSlot, habits: list[Habit]) -> list[RoutineStep]:
    """Leave out the removed steps, and put each swapped one's replacement in its place."""
    preferences = inputs.preferences
    steps = []
    for habit in habits:
        key = (slot, habit.step_id)
        replacement_id = preferences.swapped_steps.get(key) or preferences.added_steps.get(key)
        replacement = inputs.allowed_habits.get(replacement_id or "", habit)
        # An active has its own schedule, and a basic its own step.
        if replacement.role in FIXED_ROLES and replacement.step_id != habit.step_id:
            replacement = habit
        if key not in preferences.removed_steps:
            steps.append(RoutineStep(habit.step_id, replacement))
    return steps


def list_essential_steps(inputs: PlanInputs, slot: TaskSlot) -> list[RoutineStep]:
    """Return the prescription and the basics, with the member's own products where possible."""
    choices = [
        habit
        for habit in (*inputs.product_habits, *inputs.list_suited_habits(h.id for h in BASICS))
        if habit.role == HabitRole.BASIC and slot in habit.slots
    ]
    basics = [habit for step in BASIC_STEPS for habit in [h for h in choices if h.step == step][:1]]
    steps = apply_preferences(inputs, slot, basics)
    if prescribed := create_prescribed_habit(inputs.profile, slot):
        steps.append(RoutineStep(prescribed.step_id, prescribed))
    return steps


def list_added_steps(inputs: PlanInputs, slot: TaskSlot) -> list[RoutineStep]:
    habits = [
        inputs.allowed_habits.get(habit_id)
        for (added_slot, _), habit_id in inputs.preferences.added_steps.items()
        if added_slot == slot
    ]
    # Adding a basic or an active only restores it.
    roles = (HabitRole.OWN, HabitRole.EXTRA)
    return apply_preferences(inputs, slot, [h for h in habits if h and h.role in roles])


def list_area_habits(inputs: PlanInputs, area: FocusArea) -> list[Habit]:
    return inputs.list_suited_habits(
        habit.id for habit in EXTRAS if area in habit.areas and not habit.is_weekly
    )


def choose_side_habit(inputs: PlanInputs, week_index: int) -> Habit:
    """Take the side areas in turn, and a different habit at each area's next turn."""
    week_count = (inputs.baseline.month - 1) * len(WEEK_DAYS) + week_index - 1
    turn, area_index = divmod(week_count, len(inputs.side_areas))
    habits = list_area_habits(inputs, inputs.side_areas[area_index])
    night_habits = [habit for habit in habits if TaskSlot.NIGHT in habit.slots]
    return night_habits[turn % len(night_habits)]


def list_optional_steps(
    inputs: PlanInputs, slot: TaskSlot, week_index: int, *, has_treatment: bool
) -> list[RoutineStep]:
    """Return the shelf's other products and the week's habits, most important first."""
    track, week = inputs.track, inputs.get_track_week(week_index)
    is_morning = slot == TaskSlot.MORNING
    choices = [
        week.once,
        track.morning if is_morning else track.night,
        () if has_treatment else track.home_care,
        week.morning if is_morning else week.night,
    ]
    habits = [habit for habit in inputs.product_habits if habit.role == HabitRole.OWN]
    habits += [habit for ids in choices for habit in inputs.list_suited_habits(ids)[:1]]
    kept_habits = inputs.list_suited_habits(inputs.baseline.kept_habit_ids)
    habits += [habit for habit in kept_habits if habit.slots[-1] == slot]
    if not is_morning:
        habits.append(choose_side_habit(inputs, week_index))
    return apply_preferences(inputs, slot, [habit for habit in habits if slot in habit.slots])


def list_filler_steps(inputs: PlanInputs, slot: TaskSlot) -> list[RoutineStep]:
    """Return habits that keep a routine at its minimum length, the removed ones last."""
    habits = [habit for habit in list_area_habits(inputs, FocusArea.HABITS) if slot in habit.slots]
    habits.sort(key=lambda habit: (slot, habit.id) in inputs.preferences.removed_steps)
    return [RoutineStep(habit.id, habit) for habit in habits]
