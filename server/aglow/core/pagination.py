"""Keyset pagination, newest first, over models with `created_at` and `id`."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Protocol, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

Cursor = Annotated[
    str | None, Query(pattern=r"^[0-9]{1,16}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")
]
PageSize = Annotated[int, Query(ge=1, le=100)]


class Paginated(Protocol):
    # A mapped column has one type on the class and another on an instance.
    id: Any
    created_at: Any


RowT = TypeVar("RowT", bound=Paginated)


async def fetch_page(
    session: AsyncSession, model: type[RowT], query: Select[RowT], cursor: str | None, limit: int
) -> tuple[list[RowT], str | None]:
    """Return up to `limit` rows of `query` after `cursor`, and the next page's cursor."""
    if cursor is not None:
        microseconds, row_id = cursor.split("_")
        boundary = tuple_(literal(EPOCH + int(microseconds) * MICROSECOND), literal(UUID(row_id)))
        query = query.where(tuple_(model.created_at, model.id) < boundary)
    ordered_query = query.order_by(model.created_at.desc(), model.id.desc()).limit(limit + 1)
    rows = list(await session.scalars(ordered_query))
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    return rows[:limit], f"{(last_row.created_at - EPOCH) // MICROSECOND}_{last_row.id}"
