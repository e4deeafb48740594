from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUser, LockedUser
from aglow.accounts.models import MIN_AGE, User
from aglow.accounts.schemas import ProfileUpdate, UserResponse
from aglow.core.clock import get_local_today
from aglow.core.errors import FieldError

router = APIRouter(tags=["profile"])


def check_birth_year(user: User, birth_year: int, time_zone: str) -> None:
    if user.birth_year not in (None, birth_year):
        raise FieldError("birthYear", "immutable", "birthYear cannot change once it is set")
    age = get_local_today(time_zone).year - birth_year
    if age < 0:
        raise FieldError("birthYear", "invalid", "birthYear must not be in the future")
    if age < MIN_AGE:
        raise FieldError("birthYear", "too_young", f"the age must be at least {MIN_AGE}")


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, user: LockedUser) -> UserResponse:
    if body.birth_year is not None:
        check_birth_year(user, body.birth_year, body.time_zone or user.time_zone)
    if "display_name" in body.model_fields_set and body.display_name is None and user.has_password:
        raise FieldError("displayName", "required", "an account with a password needs displayName")
    for name, value in body.model_dump(mode="json", by_alias=False, exclude_unset=True).items():
        setattr(user, name, value)
    if body.is_pregnant is not None and user.is_minor:
        raise FieldError("isPregnant", "adults_only", "isPregnant must be null for a minor")
    return UserResponse.model_validate(user)
