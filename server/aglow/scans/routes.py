from uuid import UUID

import structlog
from fastapi import APIRouter, Request, Response
from sqlalchemy import select
from starlette.concurrency import run_in_threadpool

from aglow.accounts.authentication import CurrentUser, CurrentUserId, LockedUser
from aglow.core.clock import get_now
from aglow.core.errors import ApiError
from aglow.core.pagination import Cursor, PageSize, fetch_page
from aglow.core.schemas import Page
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.rate_limits import enforce_rate_limit
from aglow.runtime.transactions import publish_after_commit, release_connection
from aglow.scans.models import PhotoDeletion, Scan
from aglow.scans.photo_deletion import delete_due_photos
from aglow.scans.refunds import refund_and_delete_photo
from aglow.scans.schemas import UNFINISHED_STATUSES, ScanIdsResponse, ScanResponse, ScanStatus
from aglow.scans.service import create_scan_response, get_user_scan, load_scan_ids
from aglow.scans.upload import accept_upload
from aglow.scans.upload_form import UPLOAD_FORM_OPENAPI, open_upload_form

# Bounds the decoding of invalid photos, which spend no quota.
UPLOADS_PER_MINUTE = 100

logger = structlog.get_logger()
router = APIRouter(prefix="/scans", tags=["scans"])


@router.post("", status_code=202, openapi_extra=UPLOAD_FORM_OPENAPI)
async def create_scan(
    request: Request, user: CurrentUser, session: DatabaseSession, context: Context
) -> ScanResponse:
    """Repeating an `id` returns the same scan, or restarts it if it failed."""
    # A slow upload must not hold the connection that authenticated it.
    await release_connection(session)
    if not user.photo_consent:
        raise ApiError(403, "photo_consent_required", "photoConsent must be true before a scan")
    await enforce_rate_limit(context, "scan_upload", str(user.id), UPLOADS_PER_MINUTE, 60)
    async with open_upload_form(request) as form:
        scan = await accept_upload(context, user, form)
    return create_scan_response(scan, context.dependencies.photo_store)


@router.get("")
async def list_scans(
    user_id: CurrentUserId,
    session: DatabaseSession,
    context: Context,
    cursor: Cursor = None,
    limit: PageSize = 20,
) -> Page[ScanResponse]:
    query = select(Scan).where(Scan.user_id == user_id)
    scans, next_cursor = await fetch_page(session, Scan, query, cursor, limit)
    photo_store = context.dependencies.photo_store
    # Signing a page of URLs would hold the event loop for tens of milliseconds.
    items = await run_in_threadpool(
        lambda: [create_scan_response(scan, photo_store) for scan in scans]
    )
    return Page(items=items, next_cursor=next_cursor)


@router.get(
    "/ids",
    response_model=ScanIdsResponse,
    responses={204: {"description": "The ids and versions still have `digest`"}},
)
async def list_scan_ids(
    user_id: CurrentUserId, session: DatabaseSession, digest: str | None = None
) -> ScanIdsResponse | Response:
    """A done scan changes only with its analysis version, so a phone compares no other field."""
    response = await load_scan_ids(session, user_id)
    return Response(status_code=204) if response.digest == digest else response


@router.get("/{scan_id}")
async def get_scan(
    scan_id: UUID, user_id: CurrentUserId, session: DatabaseSession, context: Context
) -> ScanResponse:
    scan = await get_user_scan(session, user_id, scan_id)
    return create_scan_response(scan, context.dependencies.photo_store)


@router.post("/{scan_id}/cancel")
async def cancel_scan(
    scan_id: UUID, user: LockedUser, session: DatabaseSession, context: Context
) -> ScanResponse:
    """Fail an unfinished scan, which refunds it. A finished scan is returned unchanged."""
    scan = await get_user_scan(session, user.id, scan_id)
    if scan.status in UNFINISHED_STATUSES:
        await session.run_sync(refund_and_delete_photo, scan)
        scan.status = ScanStatus.FAILED
        scan.error_reason = "cancelled"
        scan.photo_path = None
    return create_scan_response(scan, context.dependencies.photo_store)


@router.delete("/{scan_id}", status_code=204)
async def delete_scan(scan_id: UUID, user: LockedUser, session: DatabaseSession) -> None:
    """Delete the scan and its photo. The quota that it spent is not refunded."""
    scan = await get_user_scan(session, user.id, scan_id)
    if scan.photo_path is not None:
        session.add(PhotoDeletion(photo_path=scan.photo_path, due_at=get_now()))
    await session.delete(scan)
    logger.info("scan_deleted", scan_id=str(scan_id))
    publish_after_commit(session, delete_due_photos)
