"""Erases the accounts whose deletion is pending."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from aglow.accounts.deletion_models import DeletionRequest, DeletionStatus
from aglow.accounts.identities.service import revoke_apple_tokens
from aglow.accounts.models import User
from aglow.core.backoff import get_next_attempt_time
from aglow.core.clock import get_now
from aglow.core.deletion_record import record_deletion
from aglow.core.identity_verifiers import ProviderUnavailableError
from aglow.core.jobs import QueueName, use_queue
from aglow.core.storage import get_user_photo_prefix
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit

logger = structlog.get_logger()

# After this long, the rows are erased even though Apple has not revoked its token.
APPLE_REVOCATION_TIMEOUT = timedelta(days=1)


def erase_rows(session: Session, user_id: UUID) -> None:
    session.execute(
        update(DeletionRequest).filter_by(user_id=user_id).values(status=DeletionStatus.DONE)
    )
    # Foreign keys cascade to every other table, and clear `DeletionRequest.user_id`.
    session.execute(delete(User).filter_by(id=user_id))


@use_queue(QueueName.ERASURE)
def erase_account(context: JobContext, request_id: str) -> None:
    """Erase the photos, revoke Apple's token, then erase the rows. A failure leaves it pending."""
    photo_store = context.dependencies.photo_store
    with context.begin_transaction() as session:
        request = session.scalar(
            select(DeletionRequest).filter_by(id=UUID(request_id)).with_for_update(skip_locked=True)
        )
        if request is None or request.user_id is None:
            return
        record_deletion(photo_store, request.user_id)
        for key in photo_store.list_keys(get_user_photo_prefix(request.user_id)):
            photo_store.delete(key)
        try:
            revoke_apple_tokens(context, request.user_id)
        except ProviderUnavailableError:
            if get_now() < request.requested_at + APPLE_REVOCATION_TIMEOUT:
                raise
            logger.error("apple_revocation_abandoned", request_id=request_id)
        erase_rows(session, request.user_id)


def republish_pending_deletions(context: JobContext) -> None:
    query = select(DeletionRequest).where(
        DeletionRequest.user_id.is_not(None), DeletionRequest.next_attempt_at <= get_now()
    )
    with context.begin_transaction() as session:
        for request in session.scalars(query.with_for_update(skip_locked=True)):
            request.next_attempt_at = get_next_attempt_time(request.requested_at)
            publish_after_commit(session, erase_account, str(request.id))
