"""Confirming the signed-in member's email, or changing it. Both take a code mailed to it."""

from fastapi import APIRouter, Depends, Response
from sqlalchemy.exc import IntegrityError

from aglow.accounts.address_limits import limit_code_requests_by_address
from aglow.accounts.authentication import LockedUser
from aglow.accounts.codes import check_code, request_confirmation_code, spend_code
from aglow.accounts.models import CodePurpose
from aglow.accounts.schemas import CodeEntry, CodeRequest, UserResponse
from aglow.accounts.users import EmailTakenError
from aglow.core.clock import get_now
from aglow.runtime.api_context import Context, DatabaseSession

router = APIRouter(prefix="/me/email", tags=["profile"])


@router.post(
    "/code",
    status_code=202,
    response_class=Response,
    dependencies=[Depends(limit_code_requests_by_address)],
)
async def request_email_code(
    body: CodeRequest, user: LockedUser, context: Context, session: DatabaseSession
) -> None:
    await request_confirmation_code(context, session, user, body.email)


@router.post("")
async def confirm_email(
    body: CodeEntry, user: LockedUser, context: Context, session: DatabaseSession
) -> UserResponse:
    """Make `email` the account's confirmed address. Repeating the request changes nothing."""
    if user.email == body.email and user.is_email_confirmed:
        return UserResponse.model_validate(user)
    _, email_code = await check_code(context, session, user, body, CodePurpose.CONFIRM_EMAIL)
    spend_code(email_code)
    user.email = body.email
    user.email_confirmed_at = get_now()
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return UserResponse.model_validate(user)
