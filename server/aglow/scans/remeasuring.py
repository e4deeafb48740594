"""Measures stored photos again after ANALYSIS_VERSION rises, so that scans stay comparable."""

from uuid import UUID

import structlog
from sqlalchemy import select, update

from aglow.accounts.locking import lock_user
from aglow.accounts.models import User
from aglow.analysis.interface import ANALYSIS_VERSION, AnalysisProfile, PhotoRejectedError
from aglow.analysis.runner import run_analysis
from aglow.core.jobs import QueueName, use_queue
from aglow.runtime.job_context import JobContext
from aglow.scans.models import Scan
from aglow.scans.results import create_analysis_profile, create_result_columns
from aglow.scans.schemas import ScanStatus

logger = structlog.get_logger()

BATCH_SIZE = 25
IS_OUTDATED = (Scan.attempted_version < ANALYSIS_VERSION) & (
    Scan.analysis_version < ANALYSIS_VERSION
)


@use_queue(QueueName.BACKGROUND)
def remeasure_outdated_scans(context: JobContext) -> None:
    """Measure one batch, newest first. If storage is unavailable, the next run takes it again."""
    with context.begin_transaction() as session:
        scans = session.execute(
            select(Scan.id, Scan.user_id, Scan.photo_path)
            .where(Scan.status == ScanStatus.DONE, IS_OUTDATED)
            .order_by(Scan.attempted_version.desc(), Scan.created_at.desc())
            .limit(BATCH_SIZE)
        ).all()
    for scan in scans:
        jpeg = fetch_photo(context, scan.photo_path)
        profile = claim_scan(context, scan.id)
        if jpeg is not None and profile is not None:
            remeasure_scan(context, scan.id, scan.user_id, jpeg, profile)


def fetch_photo(context: JobContext, photo_path: str) -> bytes | None:
    try:
        return context.dependencies.photo_store.get(photo_path)
    except FileNotFoundError:
        return None


def claim_scan(context: JobContext, scan_id: UUID) -> AnalysisProfile | None:
    """Record the attempt first, so a photo that kills the worker is tried only once.

    Return None if the scan was deleted, or claimed by another worker.
    """
    with context.begin_transaction() as session:
        user_id = session.scalar(
            update(Scan)
            .where(Scan.id == scan_id, IS_OUTDATED)
            .values(attempted_version=ANALYSIS_VERSION)
            .returning(Scan.user_id)
        )
        return create_analysis_profile(session.get_one(User, user_id)) if user_id else None


def remeasure_scan(
    context: JobContext, scan_id: UUID, user_id: UUID, jpeg: bytes, profile: AnalysisProfile
) -> None:
    try:
        result = run_analysis(context.dependencies.get_analyser(), jpeg, profile)
    except PhotoRejectedError:
        logger.info("scan_kept_old_result", scan_id=str(scan_id))
        return
    with context.begin_transaction() as session:
        lock_user(session, user_id)
        columns = create_result_columns(session, user_id, result)
        session.execute(update(Scan).where(Scan.id == scan_id).values(**columns))
