"""Takes a pending scan to `done`, `rejected` or `failed`."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import select, update

from aglow.accounts.locking import lock_user
from aglow.accounts.models import User
from aglow.analysis.interface import AnalysisProfile, PhotoRejectedError
from aglow.analysis.runner import run_analysis
from aglow.core.clock import get_now
from aglow.core.jobs import QueueName, use_queue
from aglow.core.profile_types import FocusArea, SkinType
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit, send_event_after_commit
from aglow.scans.models import Scan
from aglow.scans.refunds import refund_and_delete_photo
from aglow.scans.schemas import UNFINISHED_STATUSES, ScanFinishedEvent, ScanStatus

logger = structlog.get_logger()

STALE_SCAN_AGE = timedelta(seconds=10)
# A photo that kills the worker process fails after this many starts.
MAX_ANALYSIS_START_COUNT = 3
FAILED_COLUMNS = {"status": ScanStatus.FAILED, "error_reason": "analysis_failed"}


@use_queue(QueueName.SCANS)
def analyse_scan(context: JobContext, scan_id: str) -> None:
    with context.begin_transaction() as session:
        scan = session.scalar(
            update(Scan)
            .where(Scan.id == UUID(scan_id), Scan.status == ScanStatus.PENDING)
            .values(status=ScanStatus.ANALYSING, analysis_start_count=Scan.analysis_start_count + 1)
            .returning(Scan)
        )
        if scan is None:
            return
        profile = create_analysis_profile(session.get_one(User, scan.user_id))
    finish_scan(context, scan, compute_result_columns(context, scan, profile))


def create_analysis_profile(user: User) -> AnalysisProfile:
    return AnalysisProfile(
        goals=tuple(FocusArea(goal) for goal in user.goals),
        skin_type=SkinType(user.skin_type or SkinType.UNSURE),
        is_minor=user.is_minor,
    )


def compute_result_columns(
    context: JobContext, scan: Scan, profile: AnalysisProfile
) -> dict[str, Any]:
    if scan.photo_path is None or scan.analysis_start_count > MAX_ANALYSIS_START_COUNT:
        return FAILED_COLUMNS
    try:
        jpeg = context.dependencies.photo_store.get(scan.photo_path)
        result = run_analysis(context.dependencies.get_analyser(), jpeg, profile)
    except PhotoRejectedError as error:
        return {"status": ScanStatus.REJECTED, "error_reason": error.reason}
    except Exception:
        logger.exception("analysis_failed", scan_id=str(scan.id))
        return FAILED_COLUMNS
    return {"status": ScanStatus.DONE, **result.model_dump(mode="json", by_alias=False)}


def finish_scan(context: JobContext, scan: Scan, result_columns: dict[str, Any]) -> None:
    """Store the result, unless the scan was finished, restarted or deleted in the meantime."""
    status = result_columns["status"]
    is_done = status == ScanStatus.DONE
    with context.begin_transaction() as session:
        # Every change to a quota holds the user's row lock.
        lock_user(session, scan.user_id)
        finished_id = session.scalar(
            update(Scan)
            .where(
                Scan.id == scan.id,
                Scan.photo_path == scan.photo_path,
                Scan.status.in_(UNFINISHED_STATUSES),
            )
            .values(photo_path=scan.photo_path if is_done else None, **result_columns)
            .returning(Scan.id)
        )
        if finished_id is None:
            return
        if not is_done:
            refund_and_delete_photo(session, scan)
        event = ScanFinishedEvent(scan_id=scan.id, status=status)
        send_event_after_commit(session, scan.user_id, event)
    logger.info("scan_finished", scan_id=str(scan.id), status=status)


def republish_stale_scans(context: JobContext) -> None:
    """Queue again each scan whose message was lost or whose worker died."""
    stale_ids = (
        select(Scan.id)
        .where(Scan.status.in_(UNFINISHED_STATUSES), Scan.updated_at < get_now() - STALE_SCAN_AGE)
        .with_for_update(skip_locked=True)
    )
    with context.begin_transaction() as session:
        scan_ids = session.scalars(
            update(Scan)
            .where(Scan.id.in_(stale_ids))
            .values(status=ScanStatus.PENDING)
            .returning(Scan.id)
        ).all()
        for scan_id in scan_ids:
            publish_after_commit(session, analyse_scan, str(scan_id))
