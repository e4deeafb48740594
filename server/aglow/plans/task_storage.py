"""Writes planned routines to the tasks table, changing only the rows that differ."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid5

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.recordsets import create_recordset, encode_records
from aglow.plans.content_schemas import TaskSlot
from aglow.plans.inputs import PlannedTask
from aglow.plans.loading import TaskRow
from aglow.plans.models import Task

FIRST_POSITIONS = {slot: index * 10 for index, slot in enumerate(TaskSlot)}

# Maps (day, slot) to tasks in order of use.
Routines = dict[tuple[int, TaskSlot], list[PlannedTask]]

KEY_COLUMNS = ("plan_id", "day", "slot", "step_id")
CONTENT_COLUMNS = ("kind", "title", "habit_id", "exercise_id", "position", "is_removed")
COLUMNS = ("id", *KEY_COLUMNS, *CONTENT_COLUMNS)


def create_upsert() -> Insert:
    tasks = Task.metadata.tables["tasks"]
    records = create_recordset("tasks", [tasks.c[name] for name in COLUMNS])
    statement = insert(tasks).from_select(COLUMNS, select(records))
    # An existing row keeps its id and its tick.
    return statement.on_conflict_do_update(
        index_elements=KEY_COLUMNS,
        set_={name: statement.excluded[name] for name in CONTENT_COLUMNS},
    )


UPSERT_TASKS = create_upsert()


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
    unmatched = {
        (day, slot, step_id): (*content, position, is_removed, task_id)
        for day, slot, step_id, *content, _, is_removed, position, task_id in rows
        if (day, slot) in routines
    }
    changed_rows = []
    for (day, slot), tasks in routines.items():
        for position, task in enumerate(tasks, FIRST_POSITIONS[slot]):
            key = (day, slot.value, task.step_id)
            content = (
                task.kind.value,
                task.title,
                task.habit_id,
                task.exercise_id,
                position,
                False,
            )
            stored = unmatched.pop(key, None)
            if stored is None or stored[:-1] != content:
                changed_rows.append((create_task_id(plan_id, task), plan_id, *key, *content))
    removed_ids = [task_id for *_, is_removed, task_id in unmatched.values() if not is_removed]

    if changed_rows:
        records = [dict(zip(COLUMNS, row, strict=True)) for row in changed_rows]
        await session.execute(UPSERT_TASKS, {"tasks": encode_records(records)})
    if removed_ids:
        await session.execute(update(Task).where(Task.id.in_(removed_ids)).values(is_removed=True))
    return bool(changed_rows or removed_ids)
