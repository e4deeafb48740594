from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.clock import get_now
from aglow.core.database import Base


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[str]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    # The remaining columns are set only where `role` is "coach".
    category: Mapped[str | None]
    topic_id: Mapped[str | None]
    exercise_id: Mapped[str | None]
    suggestions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    alternatives: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    actions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    stated_facts: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    report_reason: Mapped[str | None]
    reported_at: Mapped[datetime | None]
