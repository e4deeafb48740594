"""Applying a batch of ticks. The caller holds the user's row lock."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.plans.checklist import load_checklist_tasks
from aglow.plans.checklist_models import ChecklistTask
from aglow.plans.schedule import get_day_date, get_member_date
from aglow.plans.schemas import TaskState, Tick, TickRefusalReason, TickResult, TickStatus
from aglow.plans.tick_storage import PlanTask, load_tick_targets, store_ticks
from aglow.plans.update_times import get_next_update_time

ONE_DAY = timedelta(days=1)
# UTC offsets span 26 hours, so a move west sets the local date back by at most two days.
MAX_DATE_SETBACK = timedelta(days=2)

TickOutcome = tuple[TickStatus, TickRefusalReason | None]
TickTarget = PlanTask | ChecklistTask


async def apply_ticks(session: AsyncSession, user: User, ticks: list[Tick]) -> list[TickResult]:
    """Return one result per tick, in the order of `ticks`."""
    now = get_now()
    plan_tasks, known_change_ids = await load_tick_targets(session, user.id, ticks)
    checklist_days = [
        tick.checklist_day
        for tick in ticks
        if tick.checklist_day
        and is_tickable(tick.checklist_day.date, clamp_time(tick.changed_at, now), user.day_start)
    ]
    updated_at = await get_next_update_time(session, user.id) if checklist_days else now
    checklist_tasks = await load_checklist_tasks(session, user, checklist_days, updated_at)
    tasks: dict[UUID, TickTarget] = {**checklist_tasks, **plan_tasks}

    outcomes: dict[int, TickOutcome] = {}
    accepted_ticks = []
    changed_tasks: dict[UUID, PlanTask] = {}
    # Sorting before clamping keeps the order of ticks that all clamp to `now`.
    for index, tick in sorted(enumerate(ticks), key=lambda item: item[1].changed_at):
        task = tasks.get(tick.task_id)
        changed_at = clamp_time(tick.changed_at, now)
        if task is None:
            outcomes[index] = TickStatus.REFUSED, TickRefusalReason.UNKNOWN_TASK
        elif tick.change_id in known_change_ids:
            outcomes[index] = TickStatus.DUPLICATE, None
        elif reason := get_refusal_reason(task, changed_at, user.day_start):
            outcomes[index] = TickStatus.REFUSED, reason
        else:
            known_change_ids.add(tick.change_id)
            accepted_ticks.append(tick)
            status = apply_change(task, changed_at, done=tick.done)
            outcomes[index] = status, None
            if status == TickStatus.APPLIED and isinstance(task, PlanTask):
                changed_tasks[task.id] = task
            elif status == TickStatus.APPLIED and isinstance(task, ChecklistTask):
                task.updated_at = updated_at
    if accepted_ticks:
        await store_ticks(session, user.id, accepted_ticks, list(changed_tasks.values()))
    return [
        create_result(tick, outcomes[index], tasks.get(tick.task_id))
        for index, tick in enumerate(ticks)
    ]


def create_result(tick: Tick, outcome: TickOutcome, task: TickTarget | None) -> TickResult:
    status, reason = outcome
    state = TaskState.model_validate(task) if task else None
    return TickResult(change_id=tick.change_id, status=status, reason=reason, task=state)


def clamp_time(changed_at: datetime, now: datetime) -> datetime:
    """Return `changed_at`, or `now` at the same UTC offset if that is earlier."""
    return min(changed_at, now.astimezone(changed_at.tzinfo))


def apply_change(task: TickTarget, changed_at: datetime, *, done: bool) -> TickStatus:
    """Update `task` unless it has a later change."""
    if task.changed_at is not None and changed_at < task.changed_at:
        return TickStatus.SUPERSEDED
    task.done = done
    task.changed_at = changed_at.astimezone(UTC)
    task.done_at = task.changed_at if done else None
    task.utc_offset_minutes = (changed_at.utcoffset() or timedelta()) // timedelta(minutes=1)
    return TickStatus.APPLIED


def is_tickable(task_date: date, changed_at: datetime, day_start: str) -> bool:
    """Whether `task_date` was the member's today or yesterday at the local time `changed_at`.

    The calendar date counts too: the tick may predate a change to a later `day_start`.
    """
    return (
        date.min < task_date <= changed_at.date()
        and get_member_date(changed_at, day_start) <= task_date + ONE_DAY
    )


def get_refusal_reason(
    task: TickTarget, changed_at: datetime, day_start: str
) -> TickRefusalReason | None:
    if isinstance(task, ChecklistTask):
        return (
            None if is_tickable(task.date, changed_at, day_start) else TickRefusalReason.WRONG_DAY
        )
    task_date = get_day_date(task.plan_start_date, task.day)
    is_west_of_day_one = (
        task.day == 1 and task_date - MAX_DATE_SETBACK <= changed_at.date() < task_date
    )
    if not (is_west_of_day_one or is_tickable(task_date, changed_at, day_start)):
        return TickRefusalReason.WRONG_DAY
    # The date of a replacement belongs to both plans, so that a begun routine can be finished.
    is_after_replacement = task_date > task.plan_end_date + ONE_DAY
    if is_after_replacement and task.plan_closed_at and changed_at > task.plan_closed_at:
        return TickRefusalReason.PLAN_REPLACED
    return None
