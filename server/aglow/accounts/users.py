"""Creating users, and changing who can sign in as one."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.change_events import announce_change
from aglow.accounts.locking import lock_user
from aglow.accounts.models import Identity, User
from aglow.core.clock import get_now
from aglow.core.errors import ApiError


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "email_taken", "email already has an account", {"email": "taken"})


async def create_user(
    session: AsyncSession, email: str | None, time_zone: str, password_hash: str | None = None
) -> User:
    statement = insert(User).values(
        email=email,
        password_hash=password_hash,
        time_zone=time_zone,
        disclaimer_accepted_at=get_now(),
    )
    user: User | None = await session.scalar(statement.on_conflict_do_nothing().returning(User))
    if user is None:
        raise EmailTakenError
    return user


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    user_id = await session.scalar(select(User.id).where(User.email == email))
    user = await session.run_sync(lock_user, user_id) if user_id else None
    # A deletion can free the address between the two queries.
    return user if user is not None and user.email == email else None


async def release_identities(session: AsyncSession, user_id: UUID) -> None:
    """Detach the user's Apple and Google accounts: their next sign-in starts afresh."""
    await session.execute(update(Identity).where(Identity.user_id == user_id).values(subject=None))


def revoke_password_and_tokens(session: AsyncSession, user: User) -> None:
    user.password_hash = None
    user.token_version += 1
    announce_change(session, user.id)
