from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.clock import get_now
from aglow.core.pagination import MICROSECOND
from aglow.plans.checklist_models import ChecklistTask
from aglow.plans.models import Plan


async def get_next_update_time(session: AsyncSession, user_id: UUID) -> datetime:
    """Return an `updated_at` after all the user's others, even if this clock is behind."""
    latest_times = [
        select(func.max(model.updated_at)).where(model.user_id == user_id).scalar_subquery()
        for model in (Plan, ChecklistTask)
    ]
    latest: datetime | None = await session.scalar(select(func.greatest(*latest_times)))
    return get_now() if latest is None else max(get_now(), latest + MICROSECOND)
