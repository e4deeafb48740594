"""Reads what the coach knows about a member."""

from dataclasses import replace
from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.chat.models import ChatMessage
from aglow.coach.interface import (
    CoachContext,
    HistoryMessage,
    PlanSummary,
    ScanSummary,
    TaskSummary,
    WeekSummary,
)
from aglow.coach.member_summary import MemberSummary
from aglow.core.clock import get_now
from aglow.core.profile_types import FocusArea, SkinType
from aglow.plans.adjusting import refresh_plan
from aglow.plans.loading import load_profile
from aglow.plans.models import Plan, Task, select_task_rows
from aglow.plans.schedule import WEEK_DAYS, get_member_today, get_unclamped_day
from aglow.scans.models import Scan
from aglow.scans.schemas import ScanStatus

HISTORY_MESSAGE_COUNT = 20

HISTORY_ADAPTER = TypeAdapter(HistoryMessage)
SCAN_ADAPTER = TypeAdapter(ScanSummary)

SELECT_HISTORY = (
    select(
        ChatMessage.role,
        ChatMessage.text,
        ChatMessage.category,
        ChatMessage.topic_id,
        ChatMessage.stated_facts,
        ChatMessage.created_at,
    )
    .where(ChatMessage.user_id == bindparam("user_id"))
    .order_by(ChatMessage.created_at.desc(), ChatMessage.id.desc())
    .limit(HISTORY_MESSAGE_COUNT)
)
SELECT_DONE_SCANS = select(
    Scan.face_shape,
    Scan.second_face_shape,
    Scan.skin_clarity,
    Scan.jawline,
    Scan.symmetry,
    Scan.potential_score,
    Scan.improvements,
    Scan.change_thresholds,
    Scan.analysis_version,
    Scan.conditions,
    Scan.created_at,
).where(Scan.user_id == bindparam("user_id"), Scan.status == ScanStatus.DONE)
SELECT_LATEST_SCANS = SELECT_DONE_SCANS.order_by(Scan.created_at.desc()).limit(2)
SELECT_FIRST_SCAN = SELECT_DONE_SCANS.order_by(Scan.created_at).limit(1)

SELECT_TASKS = select_task_rows(Task.day, Task.title, Task.slot, Task.done, Task.exercise_id).where(
    Task.plan_id == Plan.id, Task.is_visible
)
SELECT_PLAN = select(Plan.start_date, Plan.weeks, SELECT_TASKS.label("tasks")).where(
    Plan.user_id == bindparam("user_id"), Plan.closed_at.is_(None)
)


async def fetch_conversation_context(session: AsyncSession, user: User) -> CoachContext:
    """Return the profile and the last messages, which are all that a supportive reply needs."""
    rows = await session.execute(SELECT_HISTORY, {"user_id": user.id})
    now = get_now()
    return CoachContext(
        is_minor=user.is_minor,
        is_premium=user.is_premium,
        hide_scores=user.hide_scores,
        skin_type=SkinType(user.skin_type or SkinType.UNSURE),
        goals=tuple(FocusArea(goal) for goal in user.goals),
        has_sensitive_skin=user.has_sensitive_skin,
        is_pregnant=user.is_pregnant,
        uses_prescription=user.uses_prescription,
        history=tuple(
            HISTORY_ADAPTER.validate_python(row._asdict() | {"age": now - row.created_at})
            for row in reversed(rows.all())
        ),
    )


def create_scan_summary(row: Row[*tuple[Any, ...]], user: User) -> ScanSummary:
    zone = ZoneInfo(user.time_zone)
    age = get_now().astimezone(zone).date() - row.created_at.astimezone(zone).date()
    return SCAN_ADAPTER.validate_python(row._asdict() | {"days_ago": age.days})


async def add_scans(session: AsyncSession, user: User, context: CoachContext) -> CoachContext:
    rows = (await session.execute(SELECT_LATEST_SCANS, {"user_id": user.id})).all()
    if len(rows) < 2:
        return replace(context, latest_scan=create_scan_summary(rows[0], user) if rows else None)
    latest, previous = rows
    first = (await session.execute(SELECT_FIRST_SCAN, {"user_id": user.id})).one()
    return replace(
        context,
        latest_scan=create_scan_summary(latest, user),
        previous_scan=create_scan_summary(previous, user),
        first_scan=create_scan_summary(first, user),
    )


async def fetch_plan_summary(session: AsyncSession, user: User, today: date) -> PlanSummary | None:
    plan = (await session.execute(SELECT_PLAN, {"user_id": user.id})).first()
    if plan is None:
        return None
    return PlanSummary(
        today=today,
        day=max(get_unclamped_day(plan.start_date, today), 1),
        weeks=tuple(
            WeekSummary(days, week["focus"], tuple(week["actions"]))
            for days, week in zip(WEEK_DAYS.values(), plan.weeks, strict=True)
        ),
        tasks=tuple(TaskSummary(*row) for row in plan.tasks or ()),
    )


async def add_member_data(
    session: AsyncSession, user: User, context: CoachContext, summary: MemberSummary | None
) -> CoachContext:
    """Return `context` with the scans, the plan, the shelf and the app's `summary`."""
    profile = await load_profile(session, user)
    await refresh_plan(session, user, profile)
    today = get_member_today(user.time_zone, user.day_start)
    return replace(
        await add_scans(session, user, context),
        plan=await fetch_plan_summary(session, user, today),
        shelf=profile.shelf,
        summary=summary,
    )
