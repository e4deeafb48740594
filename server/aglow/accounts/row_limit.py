"""Bounds the rows that one member's requests insert in a day, in whichever table."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Any

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_local_midnight, get_now
from aglow.core.errors import RateLimitedError


def charge_rows(user: User, row_count: int, limit: int) -> None:
    now = get_now()
    if user.row_count_date != now.date():
        user.row_count_date, user.daily_row_count = now.date(), 0
    user.daily_row_count += row_count
    if user.daily_row_count > limit:
        remaining_time = get_local_midnight(now.date() + timedelta(days=1), "UTC") - now
        raise RateLimitedError(f"more than {limit} new rows in a day", remaining_time.seconds + 1)


@asynccontextmanager
async def limit_inserted_rows(session: AsyncSession, user: User, limit: int) -> AsyncIterator[None]:
    """Charge the block's inserts to the locked `user`. Past `limit`, raise 429 and roll back."""
    row_counts: list[int] = []

    def record_row_count(**execution: Any) -> None:  # noqa: ANN401
        if execution["context"].isinsert:
            row_counts.append(execution["cursor"].rowcount)

    # The listener ends with this transaction's Connection object.
    connection = (await session.connection()).sync_connection
    event.listen(connection, "after_cursor_execute", record_row_count, named=True)
    yield
    await session.flush()
    if row_count := sum(row_counts):
        charge_rows(user, row_count, limit)
