"""The user's row lock, which serialises the writes of one user until the transaction ends."""

from uuid import UUID

from sqlalchemy.orm import Session

from aglow.accounts.models import User


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Lock and reload the user. Take this lock before any other row's, so none can deadlock.

    Routes use `LockedUser`, or `relock_user` after they have released the connection.
    """
    # FOR NO KEY UPDATE: other transactions can still insert rows that reference the user.
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
