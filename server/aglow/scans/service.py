"""Reading scans."""

from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.errors import NotFoundError
from aglow.core.storage import PhotoStore
from aglow.scans.models import Scan
from aglow.scans.schemas import ScanIdsResponse, ScanResponse, ScanStatus

SELECT_SCAN = select(Scan).filter_by(id=bindparam("scan_id"), user_id=bindparam("user_id"))
SELECT_DONE_IDS = select(func.json_agg(Scan.id), func.json_agg(Scan.analysis_version)).filter_by(
    user_id=bindparam("user_id"), status=ScanStatus.DONE
)


async def get_user_scan(session: AsyncSession, user_id: UUID, scan_id: UUID) -> Scan:
    scan = await session.scalar(SELECT_SCAN, {"scan_id": scan_id, "user_id": user_id})
    if scan is None:
        raise NotFoundError("scan")
    return scan


async def load_scan_ids(session: AsyncSession, user_id: UUID) -> ScanIdsResponse:
    ids, versions = (await session.execute(SELECT_DONE_IDS, {"user_id": user_id})).one()
    digest = sha256(to_json([ids, versions])).hexdigest()
    return ScanIdsResponse(ids=ids or [], analysis_versions=versions or [], digest=digest)


def create_scan_response(scan: Scan, photo_store: PhotoStore) -> ScanResponse:
    response = ScanResponse.model_validate(scan)
    if scan.photo_path is not None:
        response.photo_url = photo_store.create_signed_url(scan.photo_path)
    return response
