from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.database import Base


class Purchase(Base):
    """The newest store statement about one transaction; see VerifiedPurchase."""

    __tablename__ = "purchases"
    __table_args__ = (Index(None, "store", "subscription_id"),)

    store: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    subscription_id: Mapped[str]
    # Null while no account holds the purchase.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[str]
    expires_at: Mapped[datetime | None]
    grace_period_ends_at: Mapped[datetime | None]
    is_revoked: Mapped[bool]
    reported_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
