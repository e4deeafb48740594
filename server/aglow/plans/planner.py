"""Turns a profile into the content of a 30-day plan. Pure and deterministic."""

from collections import Counter
from dataclasses import dataclass

from aglow.core.profile_types import FocusArea
from aglow.exercises.catalogue import get_exercises
from aglow.exercises.schemas import Exercise, ExerciseTarget
from aglow.plans.catalogue import Habit
from aglow.plans.content_schemas import TaskKind, TaskSlot, WeekResponse
from aglow.plans.profile import PlanProfile, rank_needs
from aglow.plans.routines import ROUTINE_SLOTS, generate_routines
from aglow.plans.schedule import WEEK_DAYS
from aglow.plans.weeks import describe_week

EXERCISE_TARGETS = {
    FocusArea.SKIN: ExerciseTarget.LIFT,
    FocusArea.JAWLINE: ExerciseTarget.JAWLINE,
    FocusArea.PUFFINESS: ExerciseTarget.PUFFINESS,
    FocusArea.SYMMETRY: ExerciseTarget.GENERAL,
    FocusArea.HABITS: ExerciseTarget.GENERAL,
}


@dataclass(frozen=True)
class PlannedTask:
    day: int
    slot: TaskSlot
    kind: TaskKind
    title: str
    habit_id: str | None = None
    exercise_id: str | None = None


@dataclass(frozen=True)
class PlanContent:
    weeks: list[WeekResponse]
    tasks: list[PlannedTask]
    # Each habit that `tasks` uses, once.
    habits: list[Habit]


def generate_plan(profile: PlanProfile) -> PlanContent:
    needs = rank_needs(profile)
    week_areas = {1: needs[0], 2: needs[0], 3: needs[1], 4: needs[2]}
    routines = generate_routines(profile, week_areas)

    tasks = []
    habits = {}
    for day, exercise in schedule_exercises(profile, week_areas).items():
        for slot in ROUTINE_SLOTS:
            for habit in routines[day, slot]:
                habits[habit.id] = habit
                tasks.append(PlannedTask(day, slot, habit.kind, habit.title, habit_id=habit.id))
        tasks.append(
            PlannedTask(
                day, TaskSlot.ANYTIME, TaskKind.YOGA, exercise.title, exercise_id=exercise.id
            )
        )
    weeks = [
        describe_week(index, area, profile.skin_type, routines)
        for index, area in week_areas.items()
    ]
    return PlanContent(weeks, tasks, list(habits.values()))


def schedule_exercises(
    profile: PlanProfile, week_areas: dict[int, FocusArea]
) -> dict[int, Exercise]:
    """Map each day to the least used exercise; odd days prefer the target of the week."""
    unlocked = [item for item in get_exercises() if profile.is_premium or not item.premium]
    use_counts: Counter[str] = Counter()
    schedule: dict[int, Exercise] = {}
    for week, days in WEEK_DAYS.items():
        target = EXERCISE_TARGETS[week_areas[week]]
        for day in days:
            candidates = [item for item in unlocked if item is not schedule.get(day - 1)]
            preferred = [item for item in candidates if (item.target == target) == (day % 2 == 1)]
            exercise = min(preferred or candidates, key=lambda item: use_counts[item.id])
            use_counts[exercise.id] += 1
            schedule[day] = exercise
    return schedule
