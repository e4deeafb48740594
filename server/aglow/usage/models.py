import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.database import Base


class DailyUsage(Base):
    __tablename__ = "daily_usage"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # Local midnight in the time zone of the day's first use; a later zone change cannot move it.
    resets_at: Mapped[dt.datetime]
    chat_count: Mapped[int]
    scan_count: Mapped[int]
    scan_attempt_count: Mapped[int]
