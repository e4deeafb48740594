"""Repeats members' deletions on a restored database: `python -m aglow.privacy.replay < api.log`.

A backup holds accounts and scans that were deleted after it was taken. The API's log is the
record of those deletions that outlives the database.
"""

import json
import sys
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from aglow.accounts.deletion_models import DeletionRequest
from aglow.accounts.models import User
from aglow.privacy.jobs import erase_account
from aglow.production import create_production_dependencies
from aglow.runtime.job_context import JobContext, create_job_context
from aglow.scans.models import Scan


def replay_account_deletion(context: JobContext, user_id: UUID) -> bool:
    with context.begin_transaction() as session:
        if session.get(User, user_id) is None:
            return False
        request = session.scalar(select(DeletionRequest).filter_by(user_id=user_id))
        request = request or DeletionRequest(user_id=user_id)
        session.add(request)
    erase_account(context, str(request.id))
    return True


def replay_scan_deletion(context: JobContext, scan_id: UUID) -> bool:
    with context.begin_transaction() as session:
        scan = session.get(Scan, scan_id)
        if scan is None:
            return False
        if scan.photo_path is not None:
            context.dependencies.photo_store.delete(scan.photo_path)
        session.delete(scan)
    return True


def replay_deletions(context: JobContext, log_lines: Iterable[str]) -> int:
    """Return the number of accounts and scans that existed and are now erased."""
    deleted_count = 0
    for line in log_lines:
        if '"account_deleted"' in line:
            deleted_count += replay_account_deletion(context, UUID(json.loads(line)["user_id"]))
        elif '"scan_deleted"' in line:
            deleted_count += replay_scan_deletion(context, UUID(json.loads(line)["scan_id"]))
    return deleted_count


if __name__ == "__main__":
    job_context = create_job_context(create_production_dependencies())
    print(f"erased {replay_deletions(job_context, sys.stdin)} accounts and scans")
