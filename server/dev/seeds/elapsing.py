"""Moves a member's plans into the past, so that a test can reach any day at today's real time."""

from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.plans.adjusting import refresh_plan
from aglow.plans.loading import load_profile
from aglow.plans.models import Plan, PlanChange, Task
from aglow.plans.schedule import get_member_today, get_unclamped_day
from aglow.plans.service import get_latest_plan
from aglow.plans.update_times import get_next_update_time

ONE_DAY = timedelta(days=1)


async def elapse_day(session: AsyncSession, user: User, *, is_ticking: bool) -> None:
    """End the member's day, with every task ticked or none."""
    await refresh_plan(session, user, await load_profile(session, user))
    plan = await get_latest_plan(session, user)
    if plan is None:
        raise ValueError("the member has no plan")
    if is_ticking:
        day = get_unclamped_day(plan.start_date, get_member_today(user.time_zone, user.day_start))
        tasks = update(Task).filter_by(plan_id=plan.id, day=day, is_removed=False)
        await session.execute(tasks.values(done=True, done_at=get_now(), changed_at=get_now()))
    await session.execute(
        update(Plan)
        .filter_by(user_id=user.id)
        .values(
            start_date=Plan.start_date - 1,
            end_date=Plan.end_date - 1,
            adjusted_on=Plan.adjusted_on - 1,
            created_at=Plan.created_at - ONE_DAY,
            updated_at=await get_next_update_time(session, user.id),
        )
    )
    changes = update(PlanChange).filter_by(user_id=user.id)
    await session.execute(changes.values(date=PlanChange.date - 1))
