from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.clock import get_now
from aglow.core.pagination import MICROSECOND
from aglow.plans.checklist_models import ChecklistTask
from aglow.plans.models import Plan

LATEST_UPDATE_TIMES = [
    select(func.max(model.updated_at)).filter_by(user_id=bindparam("user_id")).scalar_subquery()
    for model in (Plan, ChecklistTask)
]
SELECT_LATEST_UPDATE_TIME = select(func.greatest(*LATEST_UPDATE_TIMES))


async def get_next_update_time(session: AsyncSession, user_id: UUID) -> datetime:
    """Return an `updated_at` after all the user's others, even if this clock is behind."""
    latest: datetime | None = await session.scalar(SELECT_LATEST_UPDATE_TIME, {"user_id": user_id})
    return get_now() if latest is None else max(get_now(), latest + MICROSECOND)
