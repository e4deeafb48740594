"""Signing up, in and out with a password, and refreshing tokens."""

from fastapi import APIRouter, Depends
from sqlalchemy import select

from aglow.accounts.address_limits import FAILED_LOGIN_LIMIT, limit_signups_by_address
from aglow.accounts.models import User
from aglow.accounts.passwords import hash_password, verify_password
from aglow.accounts.schemas import (
    LoginRequest,
    RefreshRequest,
    SessionResponse,
    SignupRequest,
    TokenResponse,
)
from aglow.accounts.sessions import end_session, rotate_tokens, start_session
from aglow.accounts.users import create_user
from aglow.core.errors import ApiError
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.rate_limits import enforce_rate_limit, reset_rate_limit
from aglow.runtime.transactions import release_connection

ACCOUNT_LOGIN_LIMIT_NAME = "account_login"
MAX_FAILED_LOGINS = 10
FAILED_LOGIN_WINDOW_SECONDS = 900

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, dependencies=[Depends(limit_signups_by_address)])
async def sign_up(
    body: SignupRequest, context: Context, session: DatabaseSession
) -> SessionResponse:
    password_hash = await hash_password(body.password)
    user = await create_user(session, body.email, body.time_zone, password_hash)
    return await start_session(context.dependencies.settings, session, user)


@router.post("/login", dependencies=[FAILED_LOGIN_LIMIT])
async def log_in(body: LoginRequest, context: Context, session: DatabaseSession) -> SessionResponse:
    await enforce_rate_limit(
        context,
        ACCOUNT_LOGIN_LIMIT_NAME,
        body.email,
        MAX_FAILED_LOGINS,
        FAILED_LOGIN_WINDOW_SECONDS,
    )
    user = await session.scalar(select(User).where(User.email == body.email))
    # Returns the connection to the pool before hashing. Tokens carry the version read above, so
    # a password reset during the hashing revokes them too.
    await release_connection(session)
    is_correct = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise ApiError(
            401, "invalid_credentials", "email or password is incorrect", {"password": "incorrect"}
        )
    await reset_rate_limit(context, ACCOUNT_LOGIN_LIMIT_NAME, body.email)
    return await start_session(context.dependencies.settings, session, user)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, context: Context, session: DatabaseSession
) -> TokenResponse:
    return await rotate_tokens(context.dependencies.settings, session, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshRequest, context: Context, session: DatabaseSession) -> None:
    await end_session(context.dependencies.settings, session, body.refresh_token)
