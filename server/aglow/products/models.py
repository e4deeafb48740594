from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.database import Base


class Product(Base):
    """A product on a user's shelf. Removing it empties the row, which then rejects older edits."""

    __tablename__ = "products"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    type: Mapped[str]
    label: Mapped[str]
    slots: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Derived from `name`, `type` and `label` on each write, so that planning parses no label.
    actives: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_removed: Mapped[bool]
    change_id: Mapped[UUID]
    changed_at: Mapped[datetime]
    created_at: Mapped[datetime]
