"""Tells a member's open phones that the account changed, so that they sync or sign out."""

from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from aglow.core.schemas import ApiModel
from aglow.runtime.transactions import send_event_after_commit


class ChangeEvent(ApiModel):
    type: Literal["changed"] = "changed"
    # The login session that made the change. Its own socket does not get the event.
    origin_id: UUID | None = None


def announce_change(
    session: Session | AsyncSession, user_id: UUID, origin_id: UUID | None = None
) -> None:
    """Every authenticated write is announced already. Call this for a change from elsewhere."""
    send_event_after_commit(session, user_id, ChangeEvent(origin_id=origin_id))
