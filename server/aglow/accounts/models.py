from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from aglow.core.clock import get_local_today, get_now
from aglow.core.database import Base

MIN_AGE = 13
MAX_MINOR_AGE = 18
DEFAULT_DAY_START = "04:00"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    CONFIRM_EMAIL = "confirm_email"
    DELETE_ACCOUNT = "delete_account"


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower case. Null when an identity provider gave none, when the address went to its real
    # owner, and once deletion is requested.
    email: Mapped[str | None] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    # Wrong names and birth years that were given as proof of owning the account.
    failed_proof_count: Mapped[int] = mapped_column(default=0, server_default="0")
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
    # The local time, as HH:MM, at which the member's day begins.
    day_start: Mapped[str] = mapped_column(
        default=DEFAULT_DAY_START, server_default=DEFAULT_DAY_START
    )
    # The care profile: health data, which is never logged. Null means not answered.
    concern: Mapped[str | None]
    has_sensitive_skin: Mapped[bool | None]
    # Includes trying to conceive and breastfeeding. Always null for a minor.
    is_pregnant: Mapped[bool | None]
    uses_prescription: Mapped[bool | None]
    disclaimer_accepted_at: Mapped[datetime]
    premium_until: Mapped[datetime | None]
    # The rows that the user's requests inserted on this UTC date.
    row_count_date: Mapped[date | None] = mapped_column(deferred=True)
    daily_row_count: Mapped[int] = mapped_column(default=0, server_default="0", deferred=True)
    # Whether the store took back the newest purchase.
    is_premium_refunded: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def is_email_confirmed(self) -> bool:
        return self.email is not None and self.email_confirmed_at is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_now()

    @property
    def is_minor(self) -> bool:
        """An unknown age counts as a minor's."""
        if self.birth_year is None:
            return True
        return get_local_today(self.time_zone).year - self.birth_year <= MAX_MINOR_AGE


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes its refresh tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token.
    generation: Mapped[int]
    expires_at: Mapped[datetime]


class EmailCode(Base):
    __tablename__ = "email_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    purpose: Mapped[str]
    # Null until the first attempt to mail the code.
    code_hash: Mapped[str | None]
    # Null once the mail is delivered or abandoned.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_now)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    # The delivery deadline until the mail is delivered. Using a code expires it.
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Identity(Base):
    """An Apple or Google account that signs in as the user."""

    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    provider: Mapped[str]
    # The `sub` claim. Null once released; the row stays so that its token can be revoked.
    subject: Mapped[str | None]
    encrypted_refresh_token: Mapped[str | None]
