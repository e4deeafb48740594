from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUserId, LockedUser
from aglow.runtime.api_context import DatabaseSession
from aglow.saved_styles.schemas import SavedStylesResponse, SavedStyleSyncRequest
from aglow.saved_styles.service import apply_style_changes, load_saved_style_ids

router = APIRouter(tags=["styles"])


@router.get("/saved-styles")
async def list_saved_styles(
    user_id: CurrentUserId, session: DatabaseSession
) -> SavedStylesResponse:
    return SavedStylesResponse(style_ids=await load_saved_style_ids(session, user_id))


@router.post("/saved-styles/sync")
async def sync_saved_styles(
    body: SavedStyleSyncRequest, user: LockedUser, session: DatabaseSession
) -> SavedStylesResponse:
    await apply_style_changes(session, user.id, body.changes)
    return SavedStylesResponse(style_ids=await load_saved_style_ids(session, user.id))
