"""The user's row lock, which serialises the writes of one user until the transaction ends."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from aglow.accounts.models import User

# FOR NO KEY UPDATE: other transactions can still insert rows that reference the user.
LOCK_USER = (
    select(User).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
).execution_options(populate_existing=True)


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Lock and reload the user. Take this lock before any other row's, so none can deadlock.

    Routes use `LockedUser`, or `relock_user` after they have released the connection.
    """
    return session.scalar(LOCK_USER, {"user_id": user_id})
