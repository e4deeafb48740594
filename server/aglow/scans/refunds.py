"""Gives back what a scan without a result has taken."""

from sqlalchemy.orm import Session

from aglow.core.clock import get_now
from aglow.runtime.transactions import publish_after_commit
from aglow.scans.models import PhotoDeletion, Scan
from aglow.scans.photo_deletion import delete_due_photos
from aglow.usage.service import refund_scan


def refund_and_delete_photo(session: Session, scan: Scan) -> None:
    """The caller holds the user's row lock, and clears the row's `photo_path`."""
    refund_scan(session, scan.user_id, scan.usage_date)
    session.add(PhotoDeletion(photo_path=scan.photo_path, due_at=get_now()))
    publish_after_commit(session, delete_due_photos)
