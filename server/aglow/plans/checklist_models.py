from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.database import Base


class ChecklistTask(Base):
    """A task of the daily checklist that follows a plan. A date's first tick creates its rows."""

    __tablename__ = "checklist_tasks"
    __table_args__ = (Index(None, "user_id", "updated_at"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[date]
    slot: Mapped[str]
    done: Mapped[bool]
    done_at: Mapped[datetime | None]
    changed_at: Mapped[datetime | None]
    utc_offset_minutes: Mapped[int | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
