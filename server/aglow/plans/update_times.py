from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.clock import get_now
from aglow.core.pagination import MICROSECOND
from aglow.plans.models import Plan


async def get_next_update_time(session: AsyncSession, user_id: UUID) -> datetime:
    """Return a `Plan.updated_at` after all the user's others, even if this clock is behind."""
    latest = await session.scalar(select(func.max(Plan.updated_at)).where(Plan.user_id == user_id))
    return get_now() if latest is None else max(get_now(), latest + MICROSECOND)
