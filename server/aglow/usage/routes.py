from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUser
from aglow.runtime.api_context import DatabaseSession
from aglow.usage.schemas import UsageResponse
from aglow.usage.service import summarise_usage

router = APIRouter(tags=["usage"])


@router.get("/me/usage")
async def get_usage(user: CurrentUser, session: DatabaseSession) -> UsageResponse:
    return await summarise_usage(session, user)
