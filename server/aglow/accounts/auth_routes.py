"""Signing up, in and out with a password, and refreshing tokens."""

from contextlib import suppress

from fastapi import APIRouter, Depends
from sqlalchemy import select

from aglow.accounts.address_limits import FAILED_LOGIN_LIMIT, limit_signups_by_address
from aglow.accounts.codes import request_confirmation_code
from aglow.accounts.deletion_models import DeletionRequest
from aglow.accounts.login_limits import count_login_attempt, reset_login_attempts
from aglow.accounts.models import User
from aglow.accounts.passwords import hash_password, verify_password
from aglow.accounts.schemas import (
    AccountStatusRequest,
    AccountStatusResponse,
    LoginRequest,
    RefreshRequest,
    SessionResponse,
    SignupRequest,
    TokenResponse,
)
from aglow.accounts.sessions import end_session, rotate_tokens, start_session
from aglow.accounts.users import create_user
from aglow.core.errors import ApiError, RateLimitedError
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.transactions import release_connection

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, dependencies=[Depends(limit_signups_by_address)])
async def sign_up(
    body: SignupRequest, context: Context, session: DatabaseSession
) -> SessionResponse:
    password_hash = await hash_password(body.password)
    user = await create_user(session, body.email, body.time_zone, password_hash)
    # An address that has had today's codes can still sign up, and is confirmed later.
    with suppress(RateLimitedError):
        await request_confirmation_code(context, session, user, body.email)
    return await start_session(context.dependencies.settings, session, user)


@router.post("/login", dependencies=[FAILED_LOGIN_LIMIT])
async def log_in(body: LoginRequest, context: Context, session: DatabaseSession) -> SessionResponse:
    await count_login_attempt(context, body.email)
    user = await session.scalar(select(User).where(User.email == body.email))
    # Returns the connection to the pool before hashing. Tokens carry the version read above, so
    # a password reset during the hashing revokes them too.
    await release_connection(session)
    is_correct = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise ApiError(
            401, "invalid_credentials", "email or password is incorrect", {"password": "incorrect"}
        )
    await reset_login_attempts(context, body.email)
    return await start_session(context.dependencies.settings, session, user)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, context: Context, session: DatabaseSession
) -> TokenResponse:
    return await rotate_tokens(context.dependencies.settings, session, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshRequest, context: Context, session: DatabaseSession) -> None:
    await end_session(context.dependencies.settings, session, body.refresh_token)


@router.post("/account-status")
async def get_account_status(
    body: AccountStatusRequest, session: DatabaseSession
) -> AccountStatusResponse:
    """Tells a phone whose session has ended whether to erase its copy of the account."""
    query = select(User.id).outerjoin(DeletionRequest).where(DeletionRequest.id.is_(None))
    live_user_id = await session.scalar(query.where(User.id == body.user_id))
    return AccountStatusResponse(is_deleted=live_user_id is None)
