"""Writes planned routines to the tasks table, changing only the rows that differ."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.plans.content_schemas import TaskSlot
from aglow.plans.inputs import PlannedTask
from aglow.plans.loading import TaskRow
from aglow.plans.models import Task

FIRST_POSITIONS = {slot: index * 10 for index, slot in enumerate(TaskSlot)}

# Maps (day, slot) to tasks in order of use.
Routines = dict[tuple[int, TaskSlot], list[PlannedTask]]


def group_routines(tasks: Iterable[PlannedTask]) -> Routines:
    routines: Routines = defaultdict(list)
    for task in tasks:
        routines[task.day, task.slot].append(task)
    return dict(routines)


def create_task_id(plan_id: UUID, task: PlannedTask) -> UUID:
    """The app derives the same id, so it can tick a step that it added offline."""
    return uuid5(plan_id, f"{task.day}/{task.slot}/{task.step_id}")


async def store_routines(
    session: AsyncSession, plan_id: UUID, routines: Routines, rows: Sequence[TaskRow] = ()
) -> bool:
    """Make the stored `rows` of each of `routines` match it. Return whether any changed."""
    unmatched: dict[tuple[int, str, str], Mapping[str, Any]] = {
        (row.day, row.slot, row.step_id): row._asdict()
        for row in rows
        if (row.day, row.slot) in routines
    }
    inserts, updates = [], []
    for (day, slot), tasks in routines.items():
        for position, task in enumerate(tasks, FIRST_POSITIONS[slot]):
            columns = {
                "position": position,
                "kind": task.kind,
                "title": task.title,
                "habit_id": task.habit_id,
                "exercise_id": task.exercise_id,
                "is_removed": False,
            }
            row = unmatched.pop((day, slot, task.step_id), None)
            if row is None:
                key = {"plan_id": plan_id, "day": day, "slot": slot, "step_id": task.step_id}
                inserts.append({"id": create_task_id(plan_id, task), "done": False} | key | columns)
            elif not columns.items() <= row.items():
                updates.append({"id": row["id"]} | columns)
    removed_ids = [row["id"] for row in unmatched.values() if not row["is_removed"]]

    if inserts:
        await session.execute(insert(Task).execution_options(render_nulls=True), inserts)
    if updates:
        await session.execute(update(Task), updates)
    if removed_ids:
        await session.execute(update(Task).where(Task.id.in_(removed_ids)).values(is_removed=True))
    return bool(inserts or updates or removed_ids)
