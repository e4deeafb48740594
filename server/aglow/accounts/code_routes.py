"""Signing in with a mailed code, which also resets the password."""

from fastapi import APIRouter, Depends, Response

from aglow.accounts.address_limits import FAILED_LOGIN_LIMIT, limit_code_requests_by_address
from aglow.accounts.auth_routes import ACCOUNT_LOGIN_LIMIT_NAME
from aglow.accounts.codes import consume_code, request_code
from aglow.accounts.models import CodePurpose
from aglow.accounts.passwords import hash_password
from aglow.accounts.schemas import CodeRequest, CodeVerificationRequest, SessionResponse
from aglow.accounts.sessions import start_session
from aglow.accounts.users import confirm_email, revoke_password_and_tokens
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.rate_limits import reset_rate_limit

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
    user = await consume_code(context, session, body.email, body.code, CodePurpose.SIGN_IN)
    await confirm_email(session, user)
    revoke_password_and_tokens(user)
    user.password_hash = password_hash
    await reset_rate_limit(context, ACCOUNT_LOGIN_LIMIT_NAME, body.email)
    return await start_session(context.dependencies.settings, session, user)
