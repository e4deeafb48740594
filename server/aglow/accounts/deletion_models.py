from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.clock import get_now
from aglow.core.database import Base


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the request is done, so the record identifies nobody.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    status: Mapped[str] = mapped_column(default=DeletionStatus.PENDING)
    requested_at: Mapped[datetime] = mapped_column(default=get_now)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
