"""Applying a batch of ticks. The caller holds the user's row lock."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.plans.models import Plan, Task, TaskChange
from aglow.plans.schedule import get_day_date, get_unclamped_day
from aglow.plans.schemas import TaskState, Tick, TickRefusalReason, TickResult, TickStatus
from aglow.plans.update_times import get_next_update_time

# UTC offsets span 26 hours, so a move west sets the local date back by at most two days.
EARLIEST_TICK_DAY = -1

TickOutcome = tuple[TickStatus, TickRefusalReason | None]


async def apply_ticks(session: AsyncSession, user: User, ticks: list[Tick]) -> list[TickResult]:
    """Return one result per tick, in the order of `ticks`."""
    now = get_now()
    tasks, plans = await load_tasks_and_plans(session, user, ticks)
    known_change_ids = await load_known_change_ids(session, user, ticks)
    updated_at = await get_next_update_time(session, user.id)

    outcomes: dict[int, TickOutcome] = {}
    # Sorting before clamping keeps the order of ticks that all clamp to `now`.
    for index, tick in sorted(enumerate(ticks), key=lambda item: item[1].changed_at):
        task = tasks.get(tick.task_id)
        if task is None:
            outcomes[index] = TickStatus.REFUSED, TickRefusalReason.UNKNOWN_TASK
        elif tick.change_id in known_change_ids:
            outcomes[index] = TickStatus.DUPLICATE, None
        else:
            plan = plans[task.plan_id]
            status, _ = outcomes[index] = apply_tick(plan, task, tick, now)
            if status != TickStatus.REFUSED:
                known_change_ids.add(tick.change_id)
                session.add(TaskChange(user_id=user.id, id=tick.change_id))
            if status == TickStatus.APPLIED:
                plan.updated_at = updated_at
    return [
        create_result(tick, outcomes[index], tasks.get(tick.task_id))
        for index, tick in enumerate(ticks)
    ]


async def load_tasks_and_plans(
    session: AsyncSession, user: User, ticks: list[Tick]
) -> tuple[dict[UUID, Task], dict[UUID, Plan]]:
    """Return the user's tasks that `ticks` name, and their plans, each by id."""
    task_ids = [tick.task_id for tick in ticks]
    tasks = (
        await session.scalars(
            select(Task).join(Plan).where(Plan.user_id == user.id, Task.id.in_(task_ids))
        )
    ).all()
    plans = await session.scalars(select(Plan).where(Plan.id.in_({task.plan_id for task in tasks})))
    return {task.id: task for task in tasks}, {plan.id: plan for plan in plans}


async def load_known_change_ids(session: AsyncSession, user: User, ticks: list[Tick]) -> set[UUID]:
    query = select(TaskChange.id).where(
        TaskChange.user_id == user.id, TaskChange.id.in_([tick.change_id for tick in ticks])
    )
    return set(await session.scalars(query))


def create_result(tick: Tick, outcome: TickOutcome, task: Task | None) -> TickResult:
    status, reason = outcome
    state = TaskState.model_validate(task) if task else None
    return TickResult(change_id=tick.change_id, status=status, reason=reason, task=state)


def apply_tick(plan: Plan, task: Task, tick: Tick, now: datetime) -> TickOutcome:
    """Update `task` unless `tick` is refused or older than the last change."""
    changed_at = min(tick.changed_at, now.astimezone(tick.changed_at.tzinfo))
    if reason := get_refusal_reason(plan, task, changed_at):
        return TickStatus.REFUSED, reason
    if task.changed_at is not None and changed_at < task.changed_at:
        return TickStatus.SUPERSEDED, None
    task.done = tick.done
    task.changed_at = changed_at.astimezone(UTC)
    task.done_at = task.changed_at if tick.done else None
    return TickStatus.APPLIED, None


def get_refusal_reason(plan: Plan, task: Task, changed_at: datetime) -> TickRefusalReason | None:
    """Judge a tick by the local date of `changed_at`, which carries the phone's UTC offset."""
    tick_day = get_unclamped_day(plan.start_date, changed_at.date())
    is_today_or_yesterday = max(tick_day, 1) - task.day in (0, 1)
    if tick_day < EARLIEST_TICK_DAY or not is_today_or_yesterday:
        return TickRefusalReason.WRONG_DAY
    is_after_end = get_day_date(plan.start_date, task.day) > plan.end_date
    if is_after_end and plan.closed_at is not None and changed_at > plan.closed_at:
        return TickRefusalReason.PLAN_REPLACED
    return None
