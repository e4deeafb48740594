from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.clock import get_now
from aglow.core.pagination import MICROSECOND
from aglow.plans.checklist_models import ChecklistTask
from aglow.plans.models import Plan

LATEST_UPDATE_TIMES = [
    select(func.max(table.c.updated_at))
    .where(table.c.user_id == bindparam("owner_id"))
    .scalar_subquery()
    for table in (Plan.__table__.alias(), ChecklistTask.__table__)
]
# An `updated_at` after all the others of `owner_id`, even if this clock's `now` is behind.
NEXT_UPDATE_TIME = func.greatest(
    bindparam("now", type_=DateTime(timezone=True)),
    *(latest + MICROSECOND for latest in LATEST_UPDATE_TIMES),
)
SELECT_NEXT_UPDATE_TIME = select(NEXT_UPDATE_TIME)


async def get_next_update_time(session: AsyncSession, user_id: UUID) -> datetime:
    result = await session.execute(SELECT_NEXT_UPDATE_TIME, {"owner_id": user_id, "now": get_now()})
    update_time: datetime = result.scalar_one()
    return update_time
