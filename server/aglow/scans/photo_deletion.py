"""Deletes photos that no scan references.

Storage and PostgreSQL share no transaction. The transaction that drops a reference therefore
also inserts a `PhotoDeletion` row, which stays until storage has confirmed the deletion.
"""

from sqlalchemy import select

from aglow.core.clock import get_now
from aglow.core.deletion_record import record_deletion
from aglow.core.jobs import QueueName, use_queue
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit
from aglow.scans.models import PhotoDeletion

BATCH_SIZE = 100


@use_queue(QueueName.STORAGE)
def delete_due_photos(context: JobContext) -> None:
    photo_store = context.dependencies.photo_store
    with context.begin_transaction() as session:
        deletions = session.scalars(
            select(PhotoDeletion)
            .where(PhotoDeletion.due_at <= get_now())
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for deletion in deletions:
            record_deletion(photo_store, deletion.photo_path)
            photo_store.delete(deletion.photo_path)
            session.delete(deletion)
        if len(deletions) == BATCH_SIZE:
            publish_after_commit(session, delete_due_photos)
