"""The morning and night routine of each remaining day."""

from collections.abc import Iterable, Iterator
from itertools import product

from aglow.ingredients.actives import do_actives_clash
from aglow.ingredients.product_types import ProductType
from aglow.plans.candidates import (
    RoutineStep,
    apply_preferences,
    list_added_steps,
    list_essential_steps,
    list_filler_steps,
    list_optional_steps,
)
from aglow.plans.catalogue import Habit, Step
from aglow.plans.content_schemas import Feeling, HabitRole, TaskSlot
from aglow.plans.inputs import PlanInputs
from aglow.plans.schedule import WEEK_DAYS
from aglow.plans.treatments import Treatment, get_due_day, schedule_patch_test

MIN_STEP_COUNT = 2
MAX_STEP_COUNT = 5
# A week's once-only habit comes early, so that the rest of the week gains from it.
WEEKLY_DAY_INDEX = 1
# The night habit that answers a check-in, on that day and the next.
FEELING_HABIT_IDS = {Feeling.DRY: "extra-moisturiser", Feeling.SPOTTY: "leave-spots"}


def do_habits_clash(first: Habit, second: Habit) -> bool:
    return any(do_actives_clash(*pair) for pair in product(first.actives, second.actives))


class Routine:
    """Takes steps in order of importance, and refuses those that don't fit."""

    def __init__(self, ticked_step_ids: Iterable[str] = ()) -> None:
        self.steps: list[RoutineStep] = []
        self.habit_ids: set[str] = set()
        # A ticked step stays on the list, so it still counts even when it is no longer planned.
        self.unclaimed_step_ids = set(ticked_step_ids)
        self.step_ids: set[str] = set()

    def add_step(self, step: RoutineStep) -> bool:
        if step.step_id in self.step_ids or step.habit.id in self.habit_ids:
            return False
        is_full = len(self.steps) + len(self.unclaimed_step_ids) >= MAX_STEP_COUNT
        if is_full and step.step_id not in self.unclaimed_step_ids:
            return False
        self.steps.append(step)
        self.step_ids.add(step.step_id)
        self.habit_ids.add(step.habit.id)
        self.unclaimed_step_ids.discard(step.step_id)
        return True

    def add_steps(self, steps: Iterable[RoutineStep]) -> None:
        for step in steps:
            self.add_step(step)

    def add_active(self, habit: Habit) -> bool:
        if any(do_habits_clash(habit, step.habit) for step in self.steps):
            return False
        return self.add_step(RoutineStep(habit.id, habit))

    def drop_replaced_cleanser(self) -> None:
        """A wash with an active takes the place of the plain cleanser."""
        habits = [step.habit for step in self.steps if step.habit.role == HabitRole.ACTIVE]
        if any(habit.product_type == ProductType.CLEANSER for habit in habits):
            self.steps = [step for step in self.steps if step.step_id != Step.CLEANSE]

    def finish(self, filler_steps: list[RoutineStep]) -> list[RoutineStep]:
        """Return at least the minimum number of steps, in order of use."""
        for step in filler_steps:
            if len(self.steps) + len(self.unclaimed_step_ids) >= MIN_STEP_COUNT:
                break
            self.add_step(step)
        return sorted(self.steps, key=lambda step: step.habit.order)


def map_patch_tests(
    inputs: PlanInputs, treatments: list[Treatment], slot: TaskSlot
) -> dict[int, RoutineStep]:
    """Map each day of the one current patch test to its step, if that test is in `slot`."""
    tested = next((treatment for treatment in treatments if not treatment.is_tolerated), None)
    if tested is None or slot not in tested.patch_test.slots:
        return {}
    step = RoutineStep(tested.habit.id, tested.patch_test)
    return dict.fromkeys(schedule_patch_test(inputs, tested), step)


class SlotPlanner:
    """Plans one slot day by day, because each use of an active sets the day of the next."""

    def __init__(self, inputs: PlanInputs, treatments: list[Treatment], slot: TaskSlot) -> None:
        self.inputs = inputs
        self.slot = slot
        self.has_treatment = bool(treatments or inputs.profile.uses_prescription)
        self.essential_steps = list_essential_steps(inputs, slot)
        self.added_steps = list_added_steps(inputs, slot)
        self.filler_steps = list_filler_steps(inputs, slot)
        self.treatments = [
            treatment
            for treatment in treatments
            if treatment.is_tolerated
            and slot in treatment.habit.slots
            and not any(do_habits_clash(treatment.habit, s.habit) for s in self.essential_steps)
        ]
        self.due_days = {t.habit.id: get_due_day(inputs, t, slot) for t in self.treatments}
        self.patch_tests = map_patch_tests(inputs, treatments, slot)

    def list_optional_steps(self, week_index: int) -> list[RoutineStep]:
        return list_optional_steps(
            self.inputs, self.slot, week_index, has_treatment=self.has_treatment
        )

    def plan_days(self) -> Iterator[tuple[int, list[RoutineStep]]]:
        for week_index, days in WEEK_DAYS.items():
            if days[-1] < self.inputs.first_day:
                continue
            steps = self.list_optional_steps(week_index)
            daily_steps = [step for step in steps if not step.habit.is_weekly]
            for day in range(max(days[0], self.inputs.first_day), days.stop):
                is_weekly_day = day == days[WEEKLY_DAY_INDEX]
                yield day, self.plan_day(day, steps if is_weekly_day else daily_steps)

    def plan_day(self, day: int, optional_steps: list[RoutineStep]) -> list[RoutineStep]:
        inputs = self.inputs
        history = inputs.history if day == inputs.first_day else ()
        tasks = [task for task in history if task.day == day and task.slot == self.slot]
        ticked_step_ids = [task.step_id for task in tasks if task.done]
        routine = Routine(ticked_step_ids)
        routine.add_steps(self.essential_steps)
        if day in inputs.basics_days:
            return routine.finish(self.filler_steps)

        routine.add_steps(self.added_steps)
        listed_habit_ids = {task.habit_id for task in tasks}
        # The longest overdue goes first, so that two actives that clash take turns.
        for treatment in sorted(
            self.treatments, key=lambda t: (self.due_days[t.habit.id], -t.interval)
        ):
            habit = treatment.habit
            # A routine that has begun gets no new active: a ticked step could clash with it.
            may_add = not ticked_step_ids or habit.id in listed_habit_ids
            if day >= self.due_days[habit.id] and may_add and routine.add_active(habit):
                self.due_days[habit.id] = day + treatment.interval
        routine.drop_replaced_cleanser()
        if day in self.patch_tests:
            routine.add_step(self.patch_tests[day])
        routine.add_steps(self.list_check_in_steps(day))
        routine.add_steps(optional_steps)
        return routine.finish(self.filler_steps)

    def list_check_in_steps(self, day: int) -> list[RoutineStep]:
        feelings = self.inputs.feelings_by_day
        feeling = feelings.get(day) or feelings.get(day - 1)
        if self.slot != TaskSlot.NIGHT or feeling not in FEELING_HABIT_IDS:
            return []
        habit = self.inputs.allowed_habits[FEELING_HABIT_IDS[feeling]]
        return apply_preferences(self.inputs, self.slot, [habit])
