"""Applying a batch of ticks. The caller holds the user's row lock, and commits."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.plans.schedule import get_day_date, get_unclamped_day
from aglow.plans.schemas import TaskState, Tick, TickRefusalReason, TickResult, TickStatus

# UTC offsets span 26 hours, so a move west sets the local date back by at most two days.
EARLIEST_TICK_DAY = -1

# One row for each tick whose task is the user's, with the tick's id if it was stored before.
SELECT_TARGETS = text("""
    SELECT task_changes.id, tasks.id, done, done_at, changed_at,
        day, start_date, end_date, closed_at
    FROM json_to_recordset(:ticks) AS tick (task_id uuid, change_id uuid)
    JOIN tasks ON tasks.id = tick.task_id
    JOIN plans ON plans.id = tasks.plan_id AND plans.user_id = :user_id
    LEFT JOIN task_changes ON task_changes.user_id = :user_id AND task_changes.id = tick.change_id
""")

# `updated_at` increases per user, even if this server's clock is behind another's.
STORE_CHANGES = text("""
    WITH inserted_changes AS (
        INSERT INTO task_changes (user_id, id)
        SELECT :user_id, unnest(CAST(:change_ids AS uuid[]))
    ), updated_tasks AS (
        UPDATE tasks
        SET done = state.done, done_at = state.done_at, changed_at = state.changed_at
        FROM json_populate_recordset(NULL::tasks, :states) AS state
        WHERE tasks.id = state.id
        RETURNING tasks.plan_id
    )
    UPDATE plans
    SET updated_at = greatest(
        :now,
        (SELECT max(updated_at) FROM plans WHERE user_id = :user_id) + interval '1 microsecond'
    )
    WHERE id IN (SELECT plan_id FROM updated_tasks)
""")


@dataclass(frozen=True)
class TickTarget:
    """A task's mutable state, and the dates that decide when it can be ticked."""

    state: TaskState
    day: int
    start_date: date
    end_date: date
    closed_at: datetime | None


async def apply_ticks(session: AsyncSession, user: User, ticks: list[Tick]) -> list[TickResult]:
    """Return one result per tick, in the order of `ticks`. Runs at most two queries."""
    now = get_now()
    targets, known_change_ids = await load_targets(session, user, ticks)

    results: dict[int, TickResult] = {}
    new_change_ids: list[UUID] = []
    changed_states: dict[UUID, TaskState] = {}
    # Sorting before clamping keeps the order of ticks that all clamp to `now`.
    for index, tick in sorted(enumerate(ticks), key=lambda item: item[1].changed_at):
        target = targets.get(tick.task_id)
        reason = None
        if target is None:
            status, reason = TickStatus.REFUSED, TickRefusalReason.UNKNOWN_TASK
        elif tick.change_id in known_change_ids:
            status = TickStatus.DUPLICATE
        else:
            status, reason = apply_tick(target, tick, now)
            if status != TickStatus.REFUSED:
                known_change_ids.add(tick.change_id)
                new_change_ids.append(tick.change_id)
            if status == TickStatus.APPLIED:
                changed_states[tick.task_id] = target.state
        # Results for one task share its TaskState, so each shows the state after the batch.
        state = target.state if target else None
        results[index] = TickResult(
            change_id=tick.change_id, status=status, reason=reason, task=state
        )

    if new_change_ids:
        states = to_json(list(changed_states.values()), by_alias=False).decode()
        await session.execute(
            STORE_CHANGES,
            {"user_id": user.id, "change_ids": new_change_ids, "states": states, "now": now},
        )
    return [results[index] for index in range(len(ticks))]


async def load_targets(
    session: AsyncSession, user: User, ticks: list[Tick]
) -> tuple[dict[UUID, TickTarget], set[UUID]]:
    """Return the targets by task id, and the change ids of `ticks` that are already stored."""
    ticks_json = to_json(ticks, by_alias=False).decode()
    rows = await session.execute(SELECT_TARGETS, {"user_id": user.id, "ticks": ticks_json})
    targets, known_change_ids = {}, set()
    for change_id, task_id, done, done_at, changed_at, *schedule in rows:
        state = TaskState(id=task_id, done=done, done_at=done_at, changed_at=changed_at)
        targets[task_id] = TickTarget(state, *schedule)
        if change_id is not None:
            known_change_ids.add(change_id)
    return targets, known_change_ids


def apply_tick(
    target: TickTarget, tick: Tick, now: datetime
) -> tuple[TickStatus, TickRefusalReason | None]:
    """Update `target.state` unless `tick` is refused or older than the last change."""
    changed_at = min(tick.changed_at, now.astimezone(tick.changed_at.tzinfo))
    if reason := get_refusal_reason(target, changed_at):
        return TickStatus.REFUSED, reason
    state = target.state
    if state.changed_at is not None and changed_at < state.changed_at:
        return TickStatus.SUPERSEDED, None
    state.done = tick.done
    state.changed_at = changed_at.astimezone(UTC)
    state.done_at = state.changed_at if tick.done else None
    return TickStatus.APPLIED, None


def get_refusal_reason(target: TickTarget, changed_at: datetime) -> TickRefusalReason | None:
    """Judge a tick by the local date of `changed_at`, which carries the phone's UTC offset."""
    tick_day = get_unclamped_day(target.start_date, changed_at.date())
    is_today_or_yesterday = max(tick_day, 1) - target.day in (0, 1)
    if tick_day < EARLIEST_TICK_DAY or not is_today_or_yesterday:
        return TickRefusalReason.WRONG_DAY
    is_after_end = get_day_date(target.start_date, target.day) > target.end_date
    if is_after_end and target.closed_at is not None and changed_at > target.closed_at:
        return TickRefusalReason.PLAN_REPLACED
    return None
