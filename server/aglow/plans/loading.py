"""Reads the planner's inputs from the database."""

from collections.abc import Sequence
from datetime import date, timedelta
from hashlib import sha256
from typing import Any

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.profile_types import FocusArea, SkinConcern, SkinType
from aglow.ingredients.product_types import ProductType
from aglow.plans.change_log import load_changes
from aglow.plans.content_schemas import TaskKind, TaskSlot
from aglow.plans.inputs import PlanInputs, PlannedTask
from aglow.plans.models import Plan, Task, select_task_rows
from aglow.plans.preferences import Preferences, create_preferences
from aglow.plans.profile import Baseline, PlanProfile
from aglow.plans.schedule import get_unclamped_day
from aglow.products.service import get_shelf

# A day that starts between these times belongs to someone who sleeps in daylight.
NIGHT_SHIFT_DAY_STARTS = ("10:00", "23:00")
# Check-ins from the week before a plan still count: stinging can last into it.
EARLIER_CHECK_IN_SPAN = timedelta(days=7)

TaskRow = list[Any]
SELECT_TASK_ROWS = select_task_rows(
    Task.day,
    Task.slot,
    Task.step_id,
    Task.kind,
    Task.title,
    Task.habit_id,
    Task.exercise_id,
    Task.done,
    Task.is_removed,
    Task.position,
).where(Task.plan_id == bindparam("plan_id"))


async def load_profile(session: AsyncSession, user: User) -> PlanProfile:
    shelf = await get_shelf(session, user.id)
    has_prescription = any(item.type == ProductType.PRESCRIPTION and item.slots for item in shelf)
    return PlanProfile(
        skin_type=SkinType(user.skin_type or SkinType.UNSURE),
        goals=frozenset(map(FocusArea, user.goals)),
        concern=SkinConcern(user.concern) if user.concern else None,
        is_minor=user.is_minor,
        has_sensitive_skin=user.has_sensitive_skin,
        is_pregnant=user.is_pregnant,
        uses_prescription=has_prescription or user.uses_prescription,
        is_premium=user.is_premium,
        sleeps_by_day=NIGHT_SHIFT_DAY_STARTS[0] <= user.day_start < NIGHT_SHIFT_DAY_STARTS[1],
        shelf=tuple(shelf),
    )


def get_profile_digest(profile: PlanProfile) -> str:
    # The order of a set differs between processes, so each is sorted.
    shelf = [
        (item.id, item.name, item.type, sorted(item.slots), sorted(item.actives))
        for item in profile.shelf
    ]
    fields = vars(profile) | {"goals": sorted(profile.goals), "shelf": shelf}
    return sha256(repr(fields).encode()).hexdigest()


async def load_preferences(session: AsyncSession, user: User, start_date: date) -> Preferences:
    return create_preferences(await load_changes(session, user, start_date - EARLIER_CHECK_IN_SPAN))


async def load_task_rows(session: AsyncSession, plan: Plan) -> Sequence[TaskRow]:
    """Return the plan's tasks in order, the removed ones included."""
    return await session.scalar(SELECT_TASK_ROWS, {"plan_id": plan.id}) or ()


def create_history(rows: Sequence[TaskRow], last_day: int) -> tuple[PlannedTask, ...]:
    return tuple(
        PlannedTask(
            day, TaskSlot(slot), step_id, TaskKind(kind), title, habit_id, exercise_id, done
        )
        for day, slot, step_id, kind, title, habit_id, exercise_id, done, is_removed, *_ in rows
        if day <= last_day and (done or not is_removed)
    )


async def load_inputs(
    session: AsyncSession,
    user: User,
    profile: PlanProfile,
    plan: Plan,
    rows: Sequence[TaskRow],
    today: date,
) -> PlanInputs:
    first_day = max(get_unclamped_day(plan.start_date, today), 1)
    return PlanInputs(
        profile=profile,
        start_date=plan.start_date,
        baseline=Baseline.model_validate(plan.baseline),
        preferences=await load_preferences(session, user, plan.start_date),
        first_day=first_day,
        history=create_history(rows, first_day),
    )
