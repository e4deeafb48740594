"""The record of deletions, kept in the bucket so that it outlives a restore of the database.

Each deleted account or photo leaves an empty object whose name is a digest, and identifies nobody.
"""

import hashlib
from uuid import UUID

from aglow.core.storage import PhotoStore

RECORD_PREFIX = "deletions/"


def get_record_key(user_id_or_photo_path: UUID | str) -> str:
    return RECORD_PREFIX + hashlib.sha256(str(user_id_or_photo_path).encode()).hexdigest()


def record_deletion(photo_store: PhotoStore, user_id_or_photo_path: UUID | str) -> None:
    photo_store.put_empty(get_record_key(user_id_or_photo_path))
