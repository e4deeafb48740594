"""The daily checklist after day 30. The phone derives it offline, and a tick describes its day."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.plans.checklist_models import ChecklistTask
from aglow.plans.models import Plan
from aglow.plans.schedule import PLAN_DAY_COUNT, get_unclamped_day
from aglow.plans.schemas import ChecklistDay


async def load_checklist_tasks(
    session: AsyncSession, user: User, days: Iterable[ChecklistDay], updated_at: datetime
) -> dict[UUID, ChecklistTask]:
    """Return the tasks of `days` by id, creating the new ones of days that follow a plan."""
    entries = {entry.id: (day.date, entry.slot) for day in days for entry in day.tasks}
    if not entries:
        return {}
    stored_tasks = await session.scalars(
        select(ChecklistTask).where(ChecklistTask.user_id == user.id, ChecklistTask.id.in_(entries))
    )
    tasks = {task.id: task for task in stored_tasks}
    first_start_date = await session.scalar(
        select(func.min(Plan.start_date)).where(Plan.user_id == user.id)
    )
    if first_start_date is None:
        return tasks
    for task_id, (date, slot) in entries.items():
        if task_id not in tasks and get_unclamped_day(first_start_date, date) > PLAN_DAY_COUNT:
            tasks[task_id] = ChecklistTask(
                user_id=user.id,
                id=task_id,
                date=date,
                slot=slot,
                done=False,
                created_at=updated_at,
                updated_at=updated_at,
            )
            session.add(tasks[task_id])
    return tasks
