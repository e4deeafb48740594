from collections.abc import AsyncIterator, Iterator

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from aglow.accounts.authentication import CurrentUser, LockedUser
from aglow.core.errors import StorageUnavailableError
from aglow.core.storage import STORAGE_POOL, get_user_photo_prefix
from aglow.privacy.export import load_photo_keys, load_tables, read_files, stream_zip
from aglow.privacy.service import request_deletion
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.rate_limits import enforce_rate_limit
from aglow.runtime.transactions import release_connection

EXPORTS_PER_HOUR = 20

router = APIRouter(prefix="/me", tags=["privacy"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


async def iterate_in_storage_pool(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    while (chunk := await STORAGE_POOL.run(lambda: next(chunks, None))) is not None:
        yield chunk


@router.delete("", status_code=202, response_class=Response)
async def delete_account(user: LockedUser, session: DatabaseSession) -> None:
    """Revoke every token and free the email now; a job then erases the rows and photos."""
    await request_deletion(session, user)


@router.get("/export", response_class=ZipResponse)
async def export_data(user: CurrentUser, context: Context, session: DatabaseSession) -> ZipResponse:
    await enforce_rate_limit(context, "export", str(user.id), EXPORTS_PER_HOUR, 3600)
    tables = await load_tables(session, user.id)
    photo_keys = await load_photo_keys(session, user.id)
    await release_connection(session)
    photo_store = context.dependencies.photo_store
    try:
        # Once the response has started, a storage outage can only abort it.
        await STORAGE_POOL.run(photo_store.list_keys, get_user_photo_prefix(user.id))
    except OSError as error:
        raise StorageUnavailableError from error
    return ZipResponse(
        iterate_in_storage_pool(stream_zip(read_files(tables, photo_keys, photo_store))),
        headers={"Content-Disposition": 'attachment; filename="aglow-export.zip"'},
    )
