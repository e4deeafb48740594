"""Storing a batch of exercise logs. The caller holds the user's row lock."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.core.pagination import MICROSECOND
from aglow.exercises.catalogue import get_exercises, get_routines
from aglow.plans.models import ExerciseLog
from aglow.plans.schemas import ExerciseLogEntry, ExerciseLogResult, ExerciseLogStatus

# An earlier `completed_at` comes from a phone whose clock was reset.
EARLIEST_COMPLETION = datetime(2020, 1, 1, tzinfo=UTC)


async def store_exercise_logs(
    session: AsyncSession, user: User, logs: list[ExerciseLogEntry]
) -> list[ExerciseLogResult]:
    """Return one result per log, in the order of `logs`."""
    now = get_now()
    exercise_ids = {entry.id for entry in get_exercises()} | {entry.id for entry in get_routines()}
    stored_ids = await session.scalars(
        select(ExerciseLog.id).where(
            ExerciseLog.user_id == user.id, ExerciseLog.id.in_([log.id for log in logs])
        )
    )
    known_ids: set[UUID] = set(stored_ids)
    first_arrival = await get_next_arrival_time(session, user, now)

    results = []
    new_rows: list[dict[str, Any]] = []
    for log in logs:
        if log.id in known_ids:
            status = ExerciseLogStatus.DUPLICATE
        elif log.exercise_id not in exercise_ids or log.completed_at < EARLIEST_COMPLETION:
            status = ExerciseLogStatus.REFUSED
        else:
            status = ExerciseLogStatus.APPLIED
            known_ids.add(log.id)
            new_rows.append(
                {
                    "user_id": user.id,
                    "id": log.id,
                    "exercise_id": log.exercise_id,
                    "completed_at": min(log.completed_at, now).astimezone(UTC),
                    "practised_seconds": log.practised_seconds,
                    "created_at": first_arrival + len(new_rows) * MICROSECOND,
                }
            )
        results.append(ExerciseLogResult(id=log.id, status=status))
    if new_rows:
        await session.execute(insert(ExerciseLog), new_rows)
    return results


async def get_next_arrival_time(session: AsyncSession, user: User, now: datetime) -> datetime:
    """Return a time after every stored arrival, so a client can stop at a log it has seen."""
    last_arrival = await session.scalar(
        select(func.max(ExerciseLog.created_at)).where(ExerciseLog.user_id == user.id)
    )
    return now if last_arrival is None else max(now, last_arrival + MICROSECOND)
