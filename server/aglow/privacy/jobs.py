"""Erases the accounts whose deletion is pending."""

from uuid import UUID

from sqlalchemy import delete, select

from aglow.accounts.models import User
from aglow.jobs import JobContext
from aglow.privacy.models import DeletionRequest, DeletionStatus
from aglow.storage import get_user_photo_prefix


def erase_account(context: JobContext, request_id: str) -> None:
    """Erase the photos, then the rows. After a failure the request stays pending."""
    photo_store = context.dependencies.photo_store
    with context.create_session.begin() as session:
        request = session.scalar(
            select(DeletionRequest).filter_by(id=UUID(request_id)).with_for_update(skip_locked=True)
        )
        if request is None or request.user_id is None:
            return
        for key in photo_store.list_keys(get_user_photo_prefix(request.user_id)):
            photo_store.delete(key)
        # Foreign keys cascade to every other table, and clear `request.user_id`.
        session.execute(delete(User).filter_by(id=request.user_id))
        request.status = DeletionStatus.DONE


def republish_pending_deletions(context: JobContext) -> None:
    with context.create_session() as session:
        request_ids = session.scalars(
            select(DeletionRequest.id).where(DeletionRequest.user_id.is_not(None))
        ).all()
    for request_id in request_ids:
        context.job_queue.publish(erase_account, str(request_id))
