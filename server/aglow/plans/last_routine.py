"""The last routine, as the daily checklist that follows day 30."""

from itertools import combinations

from aglow.exercises.schemas import Exercise
from aglow.plans.candidates import RoutineStep
from aglow.plans.catalogue import Habit
from aglow.plans.content_schemas import ChecklistStep, TaskKind, TaskSlot
from aglow.plans.routines import Routine, SlotPlanner, do_habits_clash
from aglow.plans.schedule import PLAN_DAY_COUNT, WEEK_DAYS
from aglow.plans.yoga import YOGA_STEP_ID

FIRST_CHECKLIST_DAY = PLAN_DAY_COUNT + 1


def get_active_schedules(planner: SlotPlanner) -> dict[str, tuple[int, int]]:
    """Map the habit id of each active to its first day and its interval."""
    treatments = planner.treatments
    if not any(do_habits_clash(a.habit, b.habit) for a, b in combinations(treatments, 2)):
        return {t.habit.id: (PLAN_DAY_COUNT + t.interval, t.interval) for t in treatments}
    # One interval with different first days never puts two on the same day.
    interval = max(len(treatments), *(treatment.interval for treatment in treatments))
    return {
        treatment.habit.id: (PLAN_DAY_COUNT + interval + index, interval)
        for index, treatment in enumerate(treatments)
    }


def create_routine_checklist(planner: SlotPlanner) -> list[tuple[ChecklistStep, Habit]]:
    schedules = get_active_schedules(planner)
    routine = Routine()
    routine.add_steps([*planner.essential_steps, *planner.added_steps])
    routine.add_steps(RoutineStep(t.habit.id, t.habit) for t in planner.treatments)
    if all(interval == 1 for _, interval in schedules.values()):
        routine.drop_replaced_cleanser()
    optional_steps = planner.list_optional_steps(len(WEEK_DAYS))
    routine.add_steps(step for step in optional_steps if not step.habit.is_weekly)

    entries = []
    for step in routine.finish(planner.filler_steps):
        first_day, interval = schedules.get(step.habit.id, (FIRST_CHECKLIST_DAY, 1))
        checklist_step = ChecklistStep(
            slot=planner.slot,
            step_id=step.step_id,
            kind=step.habit.kind,
            title=step.habit.title,
            habit_id=step.habit.id,
            exercise_id=None,
            first_day=first_day,
            interval_days=interval,
        )
        entries.append((checklist_step, step.habit))
    return entries


def create_yoga_checklist(exercises: list[Exercise], habit_id: str | None) -> list[ChecklistStep]:
    """Return steps that take `exercises` in turn, one a day."""
    return [
        ChecklistStep(
            slot=TaskSlot.ANYTIME,
            step_id=YOGA_STEP_ID,
            kind=TaskKind.YOGA,
            title=exercise.title,
            habit_id=habit_id,
            exercise_id=exercise.id,
            first_day=FIRST_CHECKLIST_DAY + index,
            interval_days=len(exercises),
        )
        for index, exercise in enumerate(exercises)
    ]
