"""Reading scans."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.errors import NotFoundError
from aglow.core.storage import PhotoStore
from aglow.scans.models import Scan
from aglow.scans.schemas import ScanResponse

SELECT_SCAN = select(Scan).filter_by(id=bindparam("scan_id"), user_id=bindparam("user_id"))


async def get_user_scan(session: AsyncSession, user_id: UUID, scan_id: UUID) -> Scan:
    scan = await session.scalar(SELECT_SCAN, {"scan_id": scan_id, "user_id": user_id})
    if scan is None:
        raise NotFoundError("scan")
    return scan


def create_scan_response(scan: Scan, photo_store: PhotoStore) -> ScanResponse:
    response = ScanResponse.model_validate(scan)
    if scan.photo_path is not None:
        response.photo_url = photo_store.create_signed_url(scan.photo_path)
    return response
