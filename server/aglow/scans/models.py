from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.clock import get_now
from aglow.core.database import Base


class Scan(Base):
    __tablename__ = "scans"
    __table_args__ = (
        # With these columns, listing a user's ids reads the index alone.
        Index(
            None, "user_id", "created_at", "id", postgresql_include=["status", "analysis_version"]
        ),
        Index(None, "attempted_version", "created_at", postgresql_where="status = 'done'"),
        Index(None, "updated_at", postgresql_where="status IN ('pending', 'analysing')"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null for a failed or rejected scan, whose photo is not kept.
    photo_path: Mapped[str | None]
    status: Mapped[str]
    error_reason: Mapped[str | None]
    # The date of the DailyUsage row that this scan was charged to.
    usage_date: Mapped[date]
    analysis_start_count: Mapped[int] = mapped_column(server_default="0")
    analysis_version: Mapped[int | None]
    # The newest analysis version that was tried on the photo, whether or not it gave a result.
    attempted_version: Mapped[int] = mapped_column(server_default="1")
    face_shape: Mapped[str | None]
    second_face_shape: Mapped[str | None]
    # Pooled over a user's scans, which keeps face_shape stable.
    face_proportions: Mapped[list[float] | None] = mapped_column(JSONB(none_as_null=True))
    skin_clarity: Mapped[int | None]
    jawline: Mapped[int | None]
    symmetry: Mapped[int | None]
    potential_score: Mapped[int | None]
    improvements: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    geometry: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    findings: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    landmarks: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    conditions: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    change_thresholds: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)


class PhotoDeletion(Base):
    """A storage key that no scan references and that a job deletes at `due_at`.

    It has no foreign key, because it must outlive its scan and its user.
    """

    __tablename__ = "photo_deletions"

    photo_path: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
