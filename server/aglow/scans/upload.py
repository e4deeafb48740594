"""Accepts an uploaded photo as a pending scan.

No database connection is held while the photo is decoded or stored.
"""

import asyncio
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4
from weakref import WeakValueDictionary

import structlog
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.authentication import relock_user
from aglow.accounts.models import User
from aglow.analysis.photo import InvalidPhotoError, normalise_photo
from aglow.core.clock import get_now
from aglow.core.errors import NotFoundError, StorageUnavailableError
from aglow.core.storage import STORAGE_POOL, get_user_photo_prefix
from aglow.core.threads import create_low_priority_pool
from aglow.runtime.api_context import ApiContext
from aglow.runtime.transactions import publish_after_commit
from aglow.scans.jobs import analyse_scan
from aglow.scans.models import PhotoDeletion, Scan
from aglow.scans.schemas import ScanStatus
from aglow.scans.upload_form import UploadForm, convert_photo_error
from aglow.usage.service import charge_scan, check_scan_quota

logger = structlog.get_logger()

# Longer than the photo store's timeouts, so that no write lands after its own deletion.
PHOTO_RESERVATION_LIFETIME = timedelta(seconds=30)
# Two threads bound the memory of decoding and leave the shared thread pool to other requests.
DECODING_EXECUTOR = create_low_priority_pool(2, "photo_decoding")
UPLOAD_LOCKS: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


async def accept_upload(context: ApiContext, user: User, form: UploadForm) -> Scan:
    """Return the scan with `form.scan_id`, creating it or restarting it if it failed."""
    # One upload at a time for each user, so that the quota refuses the next before its decoding.
    async with UPLOAD_LOCKS.setdefault(user.id, asyncio.Lock()):
        async with context.begin_transaction() as session:
            # The row lock keeps another process from committing between the two checks.
            locked_user = await relock_user(session, user)
            scan = await find_scan(session, user.id, form.scan_id)
            if scan is not None and scan.status != ScanStatus.FAILED:
                return scan
            await check_scan_quota(session, locked_user)
        jpeg = await decode_photo(form.photo_file)
        photo_path = await store_reserved_photo(context, user.id, jpeg)
        async with context.begin_transaction() as session:
            return await start_scan(session, user, form.scan_id, photo_path)


async def find_scan(session: AsyncSession, user_id: UUID, scan_id: UUID) -> Scan | None:
    scan = await session.get(Scan, scan_id)
    if scan is not None and scan.user_id != user_id:
        raise NotFoundError("scan")
    return scan


async def decode_photo(photo_file: BinaryIO) -> bytes:
    try:
        return await asyncio.get_running_loop().run_in_executor(
            DECODING_EXECUTOR, lambda: normalise_photo(photo_file.read())
        )
    except InvalidPhotoError as error:
        raise convert_photo_error(error) from error


async def store_reserved_photo(context: ApiContext, user_id: UUID, jpeg: bytes) -> str:
    """Store `jpeg` under a new key that is deleted unless `start_scan` claims it in time."""
    photo_path = f"{get_user_photo_prefix(user_id)}{uuid4()}.jpg"
    async with context.begin_transaction() as session:
        due_at = get_now() + PHOTO_RESERVATION_LIFETIME
        session.add(PhotoDeletion(photo_path=photo_path, due_at=due_at))
    try:
        await STORAGE_POOL.run(context.dependencies.photo_store.put, photo_path, jpeg)
    except OSError as error:
        logger.warning("photo_store_unavailable")
        raise StorageUnavailableError from error
    return photo_path


async def start_scan(session: AsyncSession, user: User, scan_id: UUID, photo_path: str) -> Scan:
    """Under the user's row lock, charge the quota and attach the photo to a pending scan."""
    locked_user = await relock_user(session, user)
    scan = await find_scan(session, user.id, scan_id)
    if scan is not None and scan.status != ScanStatus.FAILED:
        return scan
    usage_date = await charge_scan(session, locked_user)
    claimed_path = await session.scalar(
        delete(PhotoDeletion)
        .where(PhotoDeletion.photo_path == photo_path, PhotoDeletion.due_at > get_now())
        .returning(PhotoDeletion.photo_path)
    )
    if claimed_path is None:
        raise StorageUnavailableError
    scan = scan or Scan(id=scan_id, user_id=user.id)
    scan.photo_path = photo_path
    scan.status = ScanStatus.PENDING
    scan.error_reason = None
    scan.usage_date = usage_date
    scan.analysis_start_count = 0
    session.add(scan)
    try:
        await session.flush()
    except IntegrityError as error:
        # Another user inserted a scan with this id at the same time.
        raise NotFoundError("scan") from error
    publish_after_commit(session, analyse_scan, str(scan.id))
    return scan
