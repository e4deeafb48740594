"""Takes a pending scan to `done`, `rejected` or `failed`."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from aglow.accounts.locking import lock_user
from aglow.accounts.models import User
from aglow.analysis.interface import AnalysisProfile, PhotoRejectedError, RejectionReason
from aglow.analysis.runner import run_analysis
from aglow.analysis.schemas import AnalysisResult
from aglow.core.clock import get_now
from aglow.core.jobs import QueueName, use_queue
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit, send_event_after_commit
from aglow.scans.models import Scan
from aglow.scans.refunds import refund_and_delete_photo
from aglow.scans.results import create_analysis_profile, create_result_columns
from aglow.scans.schemas import UNFINISHED_STATUSES, ScanFinishedEvent, ScanStatus

logger = structlog.get_logger()

STALE_SCAN_AGE = timedelta(seconds=10)
# A photo that kills the worker process fails after this many starts.
MAX_ANALYSIS_START_COUNT = 3

# None when the analysis failed.
Outcome = AnalysisResult | RejectionReason | None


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
    finish_scan(context, scan, compute_outcome(context, scan, profile))


def compute_outcome(context: JobContext, scan: Scan, profile: AnalysisProfile) -> Outcome:
    if scan.photo_path is None or scan.analysis_start_count > MAX_ANALYSIS_START_COUNT:
        return None
    try:
        jpeg = context.dependencies.photo_store.get(scan.photo_path)
        return run_analysis(context.dependencies.get_analyser(), jpeg, profile)
    except PhotoRejectedError as error:
        return error.reason
    except Exception:
        logger.exception("analysis_failed", scan_id=str(scan.id))
        return None


def create_outcome_columns(session: Session, user_id: UUID, outcome: Outcome) -> dict[str, Any]:
    if outcome is None:
        return {"status": ScanStatus.FAILED, "error_reason": "analysis_failed"}
    if isinstance(outcome, RejectionReason):
        return {"status": ScanStatus.REJECTED, "error_reason": outcome}
    return {"status": ScanStatus.DONE, **create_result_columns(session, user_id, outcome)}


def finish_scan(context: JobContext, scan: Scan, outcome: Outcome) -> None:
    """Store the outcome, unless the scan was finished, restarted or deleted in the meantime."""
    with context.begin_transaction() as session:
        # Every change to a quota holds the user's row lock.
        lock_user(session, scan.user_id)
        columns = create_outcome_columns(session, scan.user_id, outcome)
        status = columns["status"]
        is_done = status == ScanStatus.DONE
        finished_id = session.scalar(
            update(Scan)
            .where(
                Scan.id == scan.id,
                Scan.photo_path == scan.photo_path,
                Scan.status.in_(UNFINISHED_STATUSES),
            )
            .values(photo_path=scan.photo_path if is_done else None, **columns)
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
