"""Reads what the coach knows about a member, in one query for each of history, scans and plan."""

from datetime import date
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import Date, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from aglow.accounts.models import User
from aglow.chat.models import ChatMessage
from aglow.coach.interface import (
    CoachContext,
    HistoryMessage,
    PlanSummary,
    ScanSummary,
    TaskSummary,
)
from aglow.core.profile_types import FocusArea, SkinType
from aglow.plans.models import Plan, Task
from aglow.plans.schedule import get_member_today, get_plan_day, get_week_index
from aglow.plans.schemas import PlanStatus
from aglow.scans.models import Scan
from aglow.scans.schemas import ScanStatus

HISTORY_MESSAGE_COUNT = 20

HISTORY_ADAPTER = TypeAdapter(HistoryMessage)
SCAN_ADAPTER = TypeAdapter(ScanSummary)

SELECT_HISTORY = (
    select(ChatMessage.role, ChatMessage.text, ChatMessage.category, ChatMessage.topic_id)
    .where(ChatMessage.user_id == bindparam("user_id"))
    .order_by(ChatMessage.created_at.desc(), ChatMessage.id.desc())
    .limit(HISTORY_MESSAGE_COUNT)
)
SELECT_LAST_SCANS = (
    select(
        Scan.face_shape,
        Scan.skin_clarity,
        Scan.jawline,
        Scan.symmetry,
        Scan.potential_score,
        Scan.improvements,
        Scan.change_thresholds,
        Scan.created_at,
    )
    .where(Scan.user_id == bindparam("user_id"), Scan.status == ScanStatus.DONE)
    .order_by(Scan.created_at.desc())
    .limit(2)
)
TASK_DAY = func.greatest(bindparam("today", type_=Date) - Plan.start_date + 1, 1)
SELECT_PLAN_DAY = (
    select(Plan, Task.title, Task.slot, Task.done, Task.exercise_id)
    .options(load_only(Plan.start_date, Plan.end_date, Plan.closed_at, Plan.weeks))
    .outerjoin(Task, and_(Task.plan_id == Plan.id, Task.day == TASK_DAY, Task.is_visible))
    .where(Plan.user_id == bindparam("user_id"), Plan.closed_at.is_(None))
    .order_by(Task.position)
)


async def fetch_history(session: AsyncSession, user: User) -> tuple[HistoryMessage, ...]:
    """Return the last messages, oldest first."""
    rows = await session.execute(SELECT_HISTORY, {"user_id": user.id})
    return tuple(HISTORY_ADAPTER.validate_python(row._asdict()) for row in reversed(rows.all()))


async def fetch_scan_summaries(session: AsyncSession, user: User, today: date) -> list[ScanSummary]:
    """Return the last two finished scans, newest first."""
    rows = await session.execute(SELECT_LAST_SCANS, {"user_id": user.id})
    summaries = []
    for row in rows:
        scan_date = row.created_at.astimezone(ZoneInfo(user.time_zone)).date()
        fields = row._asdict() | {"days_ago": (today - scan_date).days}
        summaries.append(SCAN_ADAPTER.validate_python(fields))
    return summaries


async def fetch_plan_summary(session: AsyncSession, user: User, today: date) -> PlanSummary | None:
    result = await session.execute(SELECT_PLAN_DAY, {"user_id": user.id, "today": today})
    rows = result.all()
    if not rows:
        return None
    plan = rows[0].Plan
    day = get_plan_day(plan.start_date, today)
    week_index = get_week_index(day)
    week = plan.weeks[week_index - 1]
    return PlanSummary(
        day=day,
        is_completed=plan.get_status(today) is PlanStatus.COMPLETED,
        week_index=week_index,
        week_focus=week["focus"],
        week_actions=tuple(week["actions"]),
        # After day 30 the outer join yields one row without a task.
        today_tasks=tuple(
            TaskSummary(row.title, row.slot, row.done, row.exercise_id) for row in rows if row.title
        ),
    )


async def fetch_coach_context(
    session: AsyncSession, user: User, history: tuple[HistoryMessage, ...]
) -> CoachContext:
    today = get_member_today(user.time_zone, user.day_start)
    scans = iter(await fetch_scan_summaries(session, user, today))
    return CoachContext(
        is_minor=user.is_minor,
        is_premium=user.is_premium,
        hide_scores=user.hide_scores,
        skin_type=SkinType(user.skin_type or SkinType.UNSURE),
        goals=tuple(FocusArea(goal) for goal in user.goals),
        latest_scan=next(scans, None),
        previous_scan=next(scans, None),
        plan=await fetch_plan_summary(session, user, today),
        history=history,
    )
