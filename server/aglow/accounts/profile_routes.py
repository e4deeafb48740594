from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUser
from aglow.accounts.schemas import UserResponse

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)
