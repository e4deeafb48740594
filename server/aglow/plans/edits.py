"""Applies a change to a routine that is not planned again: a past or a finished one.

The app shows an unsent change by the same rules, in `src/utils/planChanges.ts`, so a day spent
offline is stored as the member saw it.
"""

from collections.abc import Mapping
from dataclasses import replace

from aglow.exercises.catalogue import get_exercises
from aglow.plans.change_schemas import (
    AddCustomStep,
    AddStep,
    AnswerPatchTest,
    Change,
    RecordCheckIn,
    RemoveStep,
    SwapExercise,
    SwapStep,
    TakeLightDay,
)
from aglow.plans.content_schemas import Feeling, HabitResponse, HabitRole, TaskKind
from aglow.plans.inputs import BASICS_DAY_COUNT, PlannedTask
from aglow.plans.routines import MAX_STEP_COUNT, MIN_STEP_COUNT

TREATMENT_ROLES = (HabitRole.ACTIVE, HabitRole.PATCH_TEST)
ESSENTIAL_ROLES = (HabitRole.BASIC, HabitRole.PRESCRIBED)

Tasks = list[PlannedTask]


class RoutineEditor:
    def __init__(self, habits: Mapping[str, HabitResponse]) -> None:
        self.habits = habits

    def get_role(self, task: PlannedTask) -> HabitRole:
        habit = self.habits.get(task.habit_id or "")
        return habit.role if habit else HabitRole.EXTRA

    def drop_tasks(self, tasks: Tasks, candidates: Tasks) -> Tasks:
        """Drop `candidates` from the last. Ticked tasks and two others than actives stay."""
        for task in reversed(candidates):
            plain_count = sum(self.get_role(other) not in TREATMENT_ROLES for other in tasks)
            can_drop = self.get_role(task) in TREATMENT_ROLES or plain_count > MIN_STEP_COUNT
            if can_drop and not task.done and self.get_role(task) != HabitRole.PRESCRIBED:
                tasks = [other for other in tasks if other is not task]
        return tasks

    def add_habit(self, tasks: Tasks, habit: HabitResponse) -> Tasks:
        if habit.role in TREATMENT_ROLES or any(task.step_id == habit.step_id for task in tasks):
            return tasks
        added = PlannedTask(
            tasks[0].day, tasks[0].slot, habit.step_id, habit.kind, habit.title, habit.id
        )
        if len(tasks) >= MAX_STEP_COUNT:
            extras = [t for t in tasks if self.get_role(t) == HabitRole.EXTRA and not t.done]
            if not extras:
                return tasks
            tasks = [task for task in tasks if task is not extras[-1]]
        others = [self.habits.get(task.habit_id or "") for task in tasks]
        index = sum(other is None or other.order <= habit.order for other in others)
        return [*tasks[:index], added, *tasks[index:]]

    def swap_habit(self, tasks: Tasks, old: PlannedTask, habit: HabitResponse) -> Tasks:
        if self.get_role(old) in TREATMENT_ROLES:
            return self.drop_tasks(tasks, [old])
        if habit.role in TREATMENT_ROLES or self.get_role(old) == HabitRole.PRESCRIBED:
            return tasks
        new = replace(old, kind=habit.kind, title=habit.title, habit_id=habit.id)
        return [new if task is old else task for task in tasks]

    def keep_essentials(self, tasks: Tasks) -> Tasks:
        return self.drop_tasks(tasks, [t for t in tasks if self.get_role(t) not in ESSENTIAL_ROLES])

    def apply_change(self, tasks: Tasks, change: Change, day_offset: int) -> Tasks:
        """`tasks` is one routine, `day_offset` days after the date of `change`."""
        if tasks[0].kind == TaskKind.YOGA:
            return [swap_exercise(tasks[0], change)] if isinstance(change, SwapExercise) else tasks
        slot, steps = tasks[0].slot, {task.step_id: task for task in tasks}
        match change:
            case RemoveStep() if change.slot == slot and change.step_id in steps:
                return self.drop_tasks(tasks, [steps[change.step_id]])
            case SwapStep() if change.slot == slot and change.step_id in steps:
                habit = self.habits.get(change.habit_id)
                return self.swap_habit(tasks, steps[change.step_id], habit) if habit else tasks
            case AddStep() if change.slot == slot and change.habit_id in self.habits:
                return self.add_habit(tasks, self.habits[change.habit_id])
            case AddCustomStep() if change.slot == slot:
                return self.add_habit(tasks, self.habits[str(change.id)])
            case AnswerPatchTest() if change.step_id in steps:
                task = steps[change.step_id]
                is_over = self.get_role(task) == HabitRole.PATCH_TEST or not change.is_calm
                return self.drop_tasks(tasks, [task]) if is_over else tasks
            case RecordCheckIn(feeling=Feeling.STINGING) if day_offset < BASICS_DAY_COUNT:
                return self.keep_essentials(tasks)
            case TakeLightDay() if day_offset == 0:
                return self.keep_essentials(tasks)
        return tasks


def swap_exercise(task: PlannedTask, change: SwapExercise) -> PlannedTask:
    titles = {exercise.id: exercise.title for exercise in get_exercises()}
    if task.done or task.exercise_id != change.exercise_id or change.replacement_id not in titles:
        return task
    return replace(task, title=titles[change.replacement_id], exercise_id=change.replacement_id)
