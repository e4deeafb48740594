from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from aglow.clock import get_local_today, get_now
from aglow.database import Base

MAX_MINOR_AGE = 18


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower case. Null when an identity provider gave none, and once deletion is requested.
    email: Mapped[str | None] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    # Tokens carry this number, so incrementing it revokes all of them.
    token_version: Mapped[int] = mapped_column(default=0)
    display_name: Mapped[str | None]
    birth_year: Mapped[int | None]
    skin_type: Mapped[str | None]
    goals: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    time_zone: Mapped[str]
    photo_consent: Mapped[bool] = mapped_column(default=False)
    hide_scores: Mapped[bool] = mapped_column(default=False)
    morning_reminder: Mapped[str | None]
    night_reminder: Mapped[str | None]
    disclaimer_accepted_at: Mapped[datetime]
    premium_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_now()

    @property
    def is_minor(self) -> bool:
        """An unknown age counts as a minor's."""
        if self.birth_year is None:
            return True
        return get_local_today(self.time_zone).year - self.birth_year <= MAX_MINOR_AGE
