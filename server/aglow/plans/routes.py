from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import AwareDatetime
from sqlalchemy import select

from aglow.accounts.authentication import CurrentUser, CurrentUserId, LockedUser
from aglow.core.pagination import Cursor, PageSize, fetch_page
from aglow.core.schemas import Page
from aglow.plans.adjusting import adjust_plan, refresh_plan
from aglow.plans.change_log import store_changes
from aglow.plans.change_schemas import ChangeSyncRequest, ChangeSyncResponse
from aglow.plans.exercise_logs import store_exercise_logs
from aglow.plans.loading import load_profile
from aglow.plans.models import ExerciseLog, Plan
from aglow.plans.schedule import get_member_today
from aglow.plans.schemas import (
    BuildPlanRequest,
    ExerciseLogResponse,
    ExerciseLogSyncRequest,
    ExerciseLogSyncResponse,
    PlanResponse,
    TickSyncRequest,
    TickSyncResponse,
)
from aglow.plans.service import get_latest_plan, load_plan_responses, request_plan
from aglow.plans.ticks import apply_ticks
from aglow.runtime.api_context import DatabaseSession

router = APIRouter(tags=["plans"])


@router.post("/scans/{scan_id}/plan", status_code=201)
async def build_plan(
    scan_id: UUID, user: LockedUser, session: DatabaseSession, body: BuildPlanRequest | None = None
) -> PlanResponse:
    replace_active_plan = body is not None and body.replace_active_plan
    plan = await request_plan(session, user, scan_id, replace_active_plan=replace_active_plan)
    [response] = await load_plan_responses(session, user, [plan])
    return response


@router.get("/plans")
async def list_plans(
    user: CurrentUser,
    session: DatabaseSession,
    updated_after: Annotated[AwareDatetime | None, Query(alias="updatedAfter")] = None,
    cursor: Cursor = None,
    limit: Annotated[int, Query(ge=1, le=12)] = 2,
) -> Page[PlanResponse]:
    await refresh_plan(session, user, await load_profile(session, user))
    query = select(Plan).where(Plan.user_id == user.id)
    if updated_after is not None:
        query = query.where(Plan.updated_at > updated_after)
    plans, next_cursor = await fetch_page(session, Plan, query, cursor, limit)
    return Page(items=await load_plan_responses(session, user, plans), next_cursor=next_cursor)


@router.post("/tasks/sync")
async def sync_ticks(
    body: TickSyncRequest, user: LockedUser, session: DatabaseSession
) -> TickSyncResponse:
    results = await apply_ticks(session, user, body.ticks)
    return TickSyncResponse(results=results)


@router.post("/exercise-logs/sync")
async def sync_exercise_logs(
    body: ExerciseLogSyncRequest, user: LockedUser, session: DatabaseSession
) -> ExerciseLogSyncResponse:
    results = await store_exercise_logs(session, user, body.logs)
    return ExerciseLogSyncResponse(results=results)


@router.get("/exercise-logs")
async def list_exercise_logs(
    user_id: CurrentUserId, session: DatabaseSession, cursor: Cursor = None, limit: PageSize = 50
) -> Page[ExerciseLogResponse]:
    query = select(ExerciseLog).where(ExerciseLog.user_id == user_id)
    logs, next_cursor = await fetch_page(session, ExerciseLog, query, cursor, limit)
    items = [ExerciseLogResponse.model_validate(log) for log in logs]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/plan-changes/sync")
async def sync_plan_changes(
    body: ChangeSyncRequest, user: LockedUser, session: DatabaseSession
) -> ChangeSyncResponse:
    today = get_member_today(user.time_zone, user.day_start)
    new_changes = await store_changes(session, user, body.changes, today)
    plan = await get_latest_plan(session, user)
    if plan is None:
        return ChangeSyncResponse(plan=None)
    await adjust_plan(session, user, await load_profile(session, user), plan, today, new_changes)
    [response] = await load_plan_responses(session, user, [plan])
    return ChangeSyncResponse(plan=response)
