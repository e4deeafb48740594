from datetime import date, datetime
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime
from sqlalchemy import select

from aglow.accounts.authentication import CurrentUserId
from aglow.core.pagination import Cursor, fetch_page
from aglow.core.schemas import Page
from aglow.plans.checklist_models import ChecklistTask
from aglow.plans.content_schemas import TaskSlot
from aglow.plans.schemas import TaskState
from aglow.runtime.api_context import DatabaseSession

PAGE_SIZE = 500

router = APIRouter(tags=["plans"])


class ChecklistTaskResponse(TaskState):
    date: date
    slot: TaskSlot
    updated_at: datetime


@router.get("/checklist-tasks")
async def list_checklist_tasks(
    user_id: CurrentUserId,
    session: DatabaseSession,
    updated_after: Annotated[AwareDatetime | None, Query(alias="updatedAfter")] = None,
    cursor: Cursor = None,
) -> Page[ChecklistTaskResponse]:
    query = select(ChecklistTask).where(ChecklistTask.user_id == user_id)
    if updated_after is not None:
        query = query.where(ChecklistTask.updated_at > updated_after)
    tasks, next_cursor = await fetch_page(session, ChecklistTask, query, cursor, PAGE_SIZE)
    items = [ChecklistTaskResponse.model_validate(task) for task in tasks]
    return Page(items=items, next_cursor=next_cursor)
