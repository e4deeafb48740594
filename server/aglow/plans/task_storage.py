"""Writes planned routines to the tasks table, changing only the rows that differ."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid5

from sqlalchemy import select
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


def create_task_id(plan_id: UUID, day: int, slot: str, step_id: str) -> UUID:
    """The app derives the same id, so it can tick a step that it added offline."""
    return uuid5(plan_id, f"{day}/{slot}/{step_id}")


async def store_routines(
    session: AsyncSession, plan_id: UUID, routines: Routines, rows: Sequence[TaskRow] = ()
) -> bool:
    """Make the stored `rows` of each of `routines` match it. Return whether any changed."""
    unmatched = {
        (day, slot, step_id): (*content, position, is_removed)
        for day, slot, step_id, *content, _, is_removed, position in rows
        if (day, slot) in routines
    }
    changed_contents: dict[tuple[int, str, str], tuple[object, ...]] = {}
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
            if unmatched.pop(key, None) != content:
                changed_contents[key] = content
    for key, (*content_fields, is_removed) in unmatched.items():
        if not is_removed:
            changed_contents[key] = (*content_fields, True)

    records = [
        dict(zip(COLUMNS, (create_task_id(plan_id, *key), plan_id, *key, *content), strict=True))
        for key, content in changed_contents.items()
    ]
    if records:
        await session.execute(UPSERT_TASKS, {"tasks": encode_records(records)})
    return bool(records)
