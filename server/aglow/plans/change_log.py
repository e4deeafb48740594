"""Storing and reading a member's changes. Callers that write hold the user's row lock."""

from collections.abc import Iterable
from datetime import date, timedelta
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Row, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import User
from aglow.core.clock import EARLIEST_CHANGE, clamp_change_time
from aglow.core.pagination import MICROSECOND
from aglow.core.recordsets import create_recordset, encode_records
from aglow.plans.change_schemas import Change, ChangeBase
from aglow.plans.models import PlanChange

CHANGES_ADAPTER = TypeAdapter(list[Change])
COLUMN_FIELDS = {*ChangeBase.model_fields, "type"}
# These concern only their own date and the few days after it.
DAILY_TYPES = ("record_check_in", "take_light_day")
# Far above what a member makes in years. It bounds the time that an adjustment can take.
MAX_LOADED_CHANGE_COUNT = 1000

CHANGES = PlanChange.metadata.tables["plan_changes"]
INSERT_CHANGES = (
    insert(CHANGES)
    .from_select(CHANGES.c.keys(), select(create_recordset("changes", CHANGES.c)))
    .on_conflict_do_nothing()
    .returning(CHANGES)
)


async def store_changes(
    session: AsyncSession, user: User, changes: list[Change], today: date
) -> list[Change]:
    """Store `changes`, and return those that are not replays, oldest first."""
    if not changes:
        return []
    changes = sorted(changes, key=lambda change: change.changed_at)
    # A phone that has flown east can be a day ahead of the stored time zone.
    last_date = today + timedelta(days=1)
    rows = [
        {
            "user_id": user.id,
            "id": change.id,
            "type": change.type,
            "date": min(max(change.date, EARLIEST_CHANGE.date()), last_date),
            # The offset keeps the order of changes that have one time, or all clamp to now.
            "changed_at": clamp_change_time(change.changed_at) + index * MICROSECOND,
            "details": change.model_dump(mode="json", exclude=COLUMN_FIELDS),
        }
        for index, change in enumerate(changes)
    ]
    return parse_changes(await session.execute(INSERT_CHANGES, {"changes": encode_records(rows)}))


async def load_changes(session: AsyncSession, user: User, first_date: date) -> list[Change]:
    """Return the lasting changes, and the daily ones from `first_date` on, oldest first."""
    query = select(CHANGES).where(
        PlanChange.user_id == user.id,
        or_(PlanChange.type.not_in(DAILY_TYPES), PlanChange.date >= first_date),
    )
    latest = query.order_by(PlanChange.changed_at.desc()).limit(MAX_LOADED_CHANGE_COUNT)
    return parse_changes(await session.execute(latest))


def parse_changes(rows: Iterable[Row[*tuple[Any, ...]]]) -> list[Change]:
    return CHANGES_ADAPTER.validate_python(
        {**row.details, **{name: getattr(row, name) for name in COLUMN_FIELDS}}
        for row in sorted(rows, key=lambda row: row.changed_at)
    )
