from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.database import Base


class SavedStyle(Base):
    """A user's latest choice for a style. Unsaving keeps the row, which rejects older saves."""

    __tablename__ = "saved_styles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    style_id: Mapped[str] = mapped_column(primary_key=True)
    is_saved: Mapped[bool]
    changed_at: Mapped[datetime]
