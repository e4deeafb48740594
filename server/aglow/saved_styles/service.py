"""Reading and changing a user's saved styles."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.clock import clamp_change_time
from aglow.saved_styles.models import SavedStyle
from aglow.saved_styles.schemas import SavedStyleChange
from aglow.styles.catalogue import get_style_catalogue


async def load_saved_style_ids(session: AsyncSession, user_id: UUID) -> list[str]:
    query = (
        select(SavedStyle.style_id)
        .filter_by(user_id=user_id, is_saved=True)
        .order_by(SavedStyle.changed_at.desc(), SavedStyle.style_id)
    )
    return list(await session.scalars(query))


async def apply_style_changes(
    session: AsyncSession, user_id: UUID, changes: list[SavedStyleChange]
) -> None:
    """Keep the latest change of each style. The caller holds the user's row lock."""
    stored_rows = await session.scalars(select(SavedStyle).filter_by(user_id=user_id))
    rows = {row.style_id: row for row in stored_rows}
    for change in changes:
        if change.style_id not in get_style_catalogue().styles:
            continue
        changed_at = clamp_change_time(change.changed_at)
        row = rows.setdefault(
            change.style_id,
            SavedStyle(user_id=user_id, style_id=change.style_id, changed_at=changed_at),
        )
        if changed_at >= row.changed_at:
            row.is_saved = change.is_saved
            row.changed_at = changed_at
    session.add_all(rows.values())
    await session.flush()
