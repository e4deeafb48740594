import structlog
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.deletion_models import DeletionRequest
from aglow.accounts.models import EmailCode, User
from aglow.accounts.users import release_identities, revoke_password_and_tokens
from aglow.billing.service import release_purchases
from aglow.privacy.jobs import erase_account
from aglow.runtime.transactions import publish_after_commit

logger = structlog.get_logger()


async def request_deletion(session: AsyncSession, user: User) -> None:
    """Close the account of the locked `user` and queue its erasure.

    The email, identities and purchases are free for a new account when this returns.
    """
    user.email = None
    revoke_password_and_tokens(session, user)
    await session.execute(delete(EmailCode).filter_by(user_id=user.id))
    await release_identities(session, user.id)
    await session.run_sync(release_purchases, user.id)
    request = DeletionRequest(user_id=user.id)
    session.add(request)
    await session.flush()
    logger.info("account_deleted", user_id=str(user.id))
    publish_after_commit(session, erase_account, str(request.id))
