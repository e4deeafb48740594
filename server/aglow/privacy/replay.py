"""Repeats members' deletions on a restored database: `python -m aglow.privacy.replay`.

A backup holds accounts and scans that were deleted after it was taken.
"""

import argparse

from sqlalchemy import delete, select

from aglow.accounts.models import User
from aglow.core.deletion_record import RECORD_PREFIX, get_record_key
from aglow.core.storage import PHOTO_PREFIX, get_user_photo_prefix
from aglow.privacy.jobs import erase_rows
from aglow.production import create_production_dependencies
from aglow.runtime.job_context import JobContext, create_job_context
from aglow.scans.models import Scan

BATCH_SIZE = 10_000


def replay_account_deletions(context: JobContext, record_keys: set[str]) -> int:
    """Return the number of accounts erased."""
    photo_store = context.dependencies.photo_store
    with context.begin_transaction() as session:
        user_ids = session.scalars(select(User.id).execution_options(yield_per=BATCH_SIZE))
        deleted_ids = [user_id for user_id in user_ids if get_record_key(user_id) in record_keys]
        for user_id in deleted_ids:
            for key in photo_store.list_keys(get_user_photo_prefix(user_id)):
                photo_store.delete(key)
            erase_rows(session, user_id)
    return len(deleted_ids)


def replay_scan_deletions(context: JobContext, record_keys: set[str]) -> int:
    """Return the number of scans erased."""
    query = select(Scan.id, Scan.photo_path).execution_options(yield_per=BATCH_SIZE)
    with context.begin_transaction() as session:
        deleted_paths = {
            scan_id: photo_path
            for scan_id, photo_path in session.execute(query)
            if photo_path is not None and get_record_key(photo_path) in record_keys
        }
        for scan_id, photo_path in deleted_paths.items():
            context.dependencies.photo_store.delete(photo_path)
            session.execute(delete(Scan).filter_by(id=scan_id))
    return len(deleted_paths)


def delete_unreferenced_photos(context: JobContext) -> int:
    """Return the number of photos deleted. No row would ever delete one newer than the backup."""
    photo_store = context.dependencies.photo_store
    with context.begin_transaction() as session:
        referenced_keys = set(session.scalars(select(Scan.photo_path)))
    keys = [key for key in photo_store.list_keys(PHOTO_PREFIX) if key not in referenced_keys]
    for key in keys:
        photo_store.delete(key)
    return len(keys)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--delete-unreferenced-photos",
        action="store_true",
        help="also delete every photo that no scan references; the API must be stopped",
    )
    arguments = parser.parse_args()
    context = create_job_context(create_production_dependencies())
    record_keys = set(context.dependencies.photo_store.list_keys(RECORD_PREFIX))
    print(f"read {len(record_keys)} deletion records")
    print(f"erased {replay_account_deletions(context, record_keys)} accounts")
    print(f"erased {replay_scan_deletions(context, record_keys)} scans")
    if arguments.delete_unreferenced_photos:
        print(f"deleted {delete_unreferenced_photos(context)} unreferenced photos")


if __name__ == "__main__":
    main()
