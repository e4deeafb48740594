"""Erases the accounts whose deletion is pending."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from aglow.accounts.deletion_models import DeletionRequest, DeletionStatus
from aglow.accounts.identities.service import revoke_apple_tokens
from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.core.identity_verifiers import ProviderUnavailableError
from aglow.core.storage import get_user_photo_prefix
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit

logger = structlog.get_logger()

# After this long, the rows are erased even though Apple has not revoked its token.
APPLE_REVOCATION_TIMEOUT = timedelta(days=1)


def erase_account(context: JobContext, request_id: str) -> None:
    """Erase the photos, revoke Apple's token, then erase the rows. A failure leaves it pending."""
    photo_store = context.dependencies.photo_store
    with context.begin_transaction() as session:
        request = session.scalar(
            select(DeletionRequest).filter_by(id=UUID(request_id)).with_for_update(skip_locked=True)
        )
        if request is None or request.user_id is None:
            return
        for key in photo_store.list_keys(get_user_photo_prefix(request.user_id)):
            photo_store.delete(key)
        try:
            revoke_apple_tokens(context, request.user_id)
        except ProviderUnavailableError:
            if get_now() < request.requested_at + APPLE_REVOCATION_TIMEOUT:
                raise
            logger.error("apple_revocation_abandoned", request_id=request_id)
        # Foreign keys cascade to every other table, and clear `request.user_id`.
        session.execute(delete(User).filter_by(id=request.user_id))
        request.status = DeletionStatus.DONE


def republish_pending_deletions(context: JobContext) -> None:
    with context.begin_transaction() as session:
        request_ids = session.scalars(
            select(DeletionRequest.id).where(DeletionRequest.user_id.is_not(None))
        ).all()
        for request_id in request_ids:
            publish_after_commit(session, erase_account, str(request_id))
