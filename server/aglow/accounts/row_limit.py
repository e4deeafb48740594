"""Bounds the rows that one member's requests insert in a day, in whichever table."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Any

from sqlalchemy import bindparam, case, event, update
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import get_local_midnight, get_now
from aglow.core.errors import RateLimitedError

USERS = User.metadata.tables["users"]
TODAY_ROW_COUNT = case(
    (USERS.c.row_count_date == bindparam("today"), USERS.c.daily_row_count), else_=0
)
ADD_ROW_COUNT = (
    update(USERS)
    .where(USERS.c.id == bindparam("user_id"))
    .values(row_count_date=bindparam("today"), daily_row_count=TODAY_ROW_COUNT + bindparam("count"))
    .returning(USERS.c.daily_row_count)
)


async def charge_rows(session: AsyncSession, user: User, row_count: int, limit: int) -> None:
    now = get_now()
    parameters = {"user_id": user.id, "today": now.date(), "count": row_count}
    if (await session.execute(ADD_ROW_COUNT, parameters)).scalar_one() > limit:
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
        await charge_rows(session, user, row_count, limit)
