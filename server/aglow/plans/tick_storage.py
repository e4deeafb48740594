"""Reads and writes a batch of ticks in one statement each. The ORM takes twice the route's time."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Column, Uuid, and_, bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.clock import get_now
from aglow.core.database import Base
from aglow.core.recordsets import create_recordset, encode_records
from aglow.plans.schemas import TaskState, Tick
from aglow.plans.update_times import NEXT_UPDATE_TIME

PLANS, TASKS, CHANGES = (Base.metadata.tables[name] for name in ("plans", "tasks", "task_changes"))
OWNER_ID = bindparam("owner_id", type_=Uuid)
STATE_COLUMNS = [TASKS.c[name] for name in TaskState.model_fields]

TICKS = create_recordset("ticks", [Column("task_id", Uuid), Column("change_id", Uuid)])
# One row for each tick. The outer joins leave a new change id, and another user's task, null.
SELECT_TICK_TARGETS = (
    select(CHANGES.c.id, *STATE_COLUMNS, TASKS.c.day)
    .add_columns(PLANS.c.start_date, PLANS.c.end_date, PLANS.c.closed_at)
    .select_from(TICKS)
    .outerjoin(CHANGES, and_(CHANGES.c.user_id == OWNER_ID, CHANGES.c.id == TICKS.c.change_id))
    .outerjoin(TASKS.join(PLANS), and_(PLANS.c.user_id == OWNER_ID, TASKS.c.id == TICKS.c.task_id))
)

STATES = create_recordset("states", STATE_COLUMNS)
UPDATED_TASKS = (
    update(TASKS)
    .where(TASKS.c.id == STATES.c.id)
    .values({item.name: item for item in STATES.c if item.name != "id"})
    .returning(TASKS.c.plan_id)
    .cte("updated_tasks")
)
UPDATED_PLANS = (
    update(PLANS)
    .where(PLANS.c.id.in_(select(UPDATED_TASKS.c.plan_id)))
    .values(updated_at=NEXT_UPDATE_TIME)
    .cte("updated_plans")
)
STORE_TICKS = (
    insert(CHANGES)
    .from_select(["user_id", "id"], select(OWNER_ID, TICKS.c.change_id))
    .add_cte(UPDATED_PLANS)
)


@dataclass
class PlanTask:
    """A task's tick, and the dates that decide when it can change."""

    id: UUID
    done: bool
    done_at: datetime | None
    changed_at: datetime | None
    utc_offset_minutes: int | None
    day: int
    plan_start_date: date
    plan_end_date: date
    plan_closed_at: datetime | None


def encode_ticks(ticks: list[Tick]) -> str:
    return encode_records(
        [{"task_id": tick.task_id, "change_id": tick.change_id} for tick in ticks]
    )


async def load_tick_targets(
    session: AsyncSession, user_id: UUID, ticks: list[Tick]
) -> tuple[dict[UUID, PlanTask], set[UUID]]:
    """Return the user's tasks that `ticks` name, by id, and the change ids that are replays."""
    parameters = {"owner_id": user_id, "ticks": encode_ticks(ticks)}
    tasks, known_change_ids = {}, set()
    for change_id, task_id, *fields in await session.execute(SELECT_TICK_TARGETS, parameters):
        if task_id is not None:
            tasks[task_id] = PlanTask(task_id, *fields)
        if change_id is not None:
            known_change_ids.add(change_id)
    return tasks, known_change_ids


async def store_ticks(
    session: AsyncSession, user_id: UUID, ticks: list[Tick], changed_tasks: list[PlanTask]
) -> None:
    """Record the change ids of `ticks`, write `changed_tasks` and mark their plans as updated."""
    parameters = {
        "owner_id": user_id,
        "now": get_now(),
        "ticks": encode_ticks(ticks),
        "states": encode_records(changed_tasks),
    }
    await session.execute(STORE_TICKS, parameters)
