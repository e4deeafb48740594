"""Building and reading plans. Callers that write hold the user's row lock."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.analysis.schemas import Findings, Improvement
from aglow.core.errors import ApiError, NotFoundError
from aglow.plans.baselines import create_baseline
from aglow.plans.inputs import PlanInputs
from aglow.plans.loading import (
    get_profile_digest,
    load_inputs,
    load_preferences,
    load_profile,
    load_task_rows,
)
from aglow.plans.models import Plan, Task
from aglow.plans.planner import generate_plan
from aglow.plans.schedule import PLAN_DAY_COUNT, get_day_date, get_member_today, is_member_evening
from aglow.plans.schemas import PlanResponse, PlanStatus
from aglow.plans.task_storage import group_routines, store_routines
from aglow.plans.update_times import get_next_update_time
from aglow.scans.models import Scan
from aglow.scans.schemas import ScanStatus


async def get_latest_plan(session: AsyncSession, user: User) -> Plan | None:
    """Return the user's newest plan, which is active or completed."""
    return await session.scalar(
        select(Plan).where(Plan.user_id == user.id, Plan.closed_at.is_(None))
    )


async def request_plan(
    session: AsyncSession, user: User, scan_id: UUID, *, replace_active_plan: bool
) -> Plan:
    """Return the active plan of `scan_id`, building it if the user's limits allow."""
    # FOR KEY SHARE: the scan cannot be deleted before the plan references it.
    scan = await session.get(Scan, scan_id, with_for_update={"read": True, "key_share": True})
    if scan is None or scan.user_id != user.id:
        raise NotFoundError("scan")
    if scan.status != ScanStatus.DONE:
        raise ApiError(409, "scan_not_done", f"scan status is {scan.status}, expected done")

    today = get_member_today(user.time_zone, user.day_start)
    latest_plan = await get_latest_plan(session, user)
    if latest_plan is not None:
        is_active = latest_plan.get_status(today) == PlanStatus.ACTIVE
        if is_active and latest_plan.scan_id == scan.id:
            return latest_plan
        if not user.is_premium:
            raise ApiError(403, "premium_required", "a second plan requires premium")
        if is_active and not replace_active_plan:
            raise ApiError(409, "plan_exists", "a plan is active and replaceActivePlan is false")
        # A flight west or a later `day_start` can set today back before the latest plan.
        today = max(today, latest_plan.start_date)
    plan = await create_plan(session, user, scan, today)
    plan.started_in_evening = is_member_evening(user.time_zone, user.day_start)
    return plan


async def create_plan(session: AsyncSession, user: User, scan: Scan, start_date: date) -> Plan:
    """Store a plan that begins on `start_date` and close the previous one. Checks no limit."""
    now = await get_next_update_time(session, user.id)
    profile = await load_profile(session, user)
    previous_inputs = None
    if previous_plan := await get_latest_plan(session, user):
        rows = await load_task_rows(session, previous_plan)
        previous_inputs = await load_inputs(session, user, profile, previous_plan, rows, start_date)
        previous_plan.end_date = min(previous_plan.end_date, start_date - timedelta(days=1))
        previous_plan.closed_at = previous_plan.updated_at = now

    baseline = create_baseline(
        [Improvement.model_validate(item) for item in scan.improvements],
        Findings.model_validate(scan.findings) if scan.findings else None,
        previous_inputs,
    )
    preferences = await load_preferences(session, user, start_date)
    content = generate_plan(PlanInputs(profile, start_date, baseline, preferences))
    plan = Plan(
        id=uuid4(),
        user_id=user.id,
        scan_id=scan.id,
        start_date=start_date,
        end_date=get_day_date(start_date, PLAN_DAY_COUNT),
        closed_at=None,
        overview=content.overview.model_dump(mode="json"),
        weeks=[week.model_dump(mode="json") for week in content.weeks],
        habits=[habit.model_dump(mode="json") for habit in content.habits],
        baseline=baseline.model_dump(mode="json"),
        profile_digest=get_profile_digest(profile),
        adjusted_on=start_date,
        created_at=now,
        updated_at=now,
    )
    session.add(plan)
    await session.flush()
    await store_routines(session, plan.id, group_routines(content.tasks))
    return plan


async def load_plan_responses(
    session: AsyncSession, user: User, plans: list[Plan]
) -> list[PlanResponse]:
    """Return `plans` with their tasks, which one query loads."""
    task_rows = await session.execute(
        select(Task.__table__)
        .where(Task.plan_id.in_([plan.id for plan in plans]), Task.is_visible)
        .order_by(Task.day, Task.position)
    )
    column_names = list(task_rows.keys())
    tasks_by_plan_id = defaultdict(list)
    for row in task_rows:
        task = dict(zip(column_names, row, strict=True))
        tasks_by_plan_id[task["plan_id"]].append(task)

    today = get_member_today(user.time_zone, user.day_start)
    return [
        PlanResponse(
            **plan.overview,
            id=plan.id,
            scan_id=plan.scan_id,
            start_date=plan.start_date,
            end_date=plan.end_date,
            started_in_evening=plan.started_in_evening,
            status=plan.get_status(today),
            created_at=plan.created_at,
            updated_at=plan.updated_at,
            weeks=plan.weeks,
            tasks=tasks_by_plan_id[plan.id],
            habits=plan.habits,
        )
        for plan in plans
    ]
