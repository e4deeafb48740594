"""Signing in with a mailed code, which also resets the password."""

from fastapi import APIRouter, Depends, Response

from aglow.accounts.address_limits import FAILED_LOGIN_LIMIT, limit_code_requests_by_address
from aglow.accounts.codes import check_code, request_code, spend_code
from aglow.accounts.login_limits import reset_login_attempts
from aglow.accounts.models import CodePurpose
from aglow.accounts.ownership import claim_address
from aglow.accounts.passwords import hash_password
from aglow.accounts.schemas import CodeRequest, CodeVerificationRequest, SessionResponse
from aglow.accounts.sessions import start_session
from aglow.accounts.users import lock_user_by_email, revoke_password_and_tokens
from aglow.runtime.api_context import Context, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=202,
    response_class=Response,
    dependencies=[Depends(limit_code_requests_by_address)],
)
async def request_sign_in_code(
    body: CodeRequest, context: Context, session: DatabaseSession
) -> None:
    await request_code(context, session, body.email, CodePurpose.SIGN_IN)


@router.post("/code/verify", dependencies=[FAILED_LOGIN_LIMIT])
async def verify_sign_in_code(
    body: CodeVerificationRequest, context: Context, session: DatabaseSession
) -> SessionResponse:
    """Revokes the old password and every earlier token, then sets `newPassword` if it is given."""
    password_hash = await hash_password(body.new_password) if body.new_password else None
    holder = await lock_user_by_email(session, body.email)
    holder, email_code = await check_code(context, session, holder, body, CodePurpose.SIGN_IN)
    # A missing or wrong proof leaves the code valid for the next request.
    user = await claim_address(context, session, holder, body, body.time_zone)
    spend_code(email_code)
    revoke_password_and_tokens(session, user)
    user.password_hash = password_hash
    await reset_login_attempts(context, body.email)
    return await start_session(context.dependencies.settings, session, user)
