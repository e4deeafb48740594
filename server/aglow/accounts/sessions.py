"""Login sessions and their rotating refresh tokens.

Each refresh issues the next generation. The previous generation stays valid until the newest
is used, because the client may never have received the newest. An older generation can only be
a copy, so it revokes the session.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.authentication import TOKEN_ALGORITHM, UnauthorizedError, create_access_token
from aglow.accounts.models import LoginSession, User
from aglow.accounts.schemas import SessionResponse, TokenResponse, UserResponse
from aglow.core.clock import get_now
from aglow.core.settings import Settings

SESSION_IDLE_LIFETIME = timedelta(days=90)
REFRESH_TOKEN_AUDIENCE = "aglow:refresh"


class SessionRevokedError(UnauthorizedError):
    keeps_changes = True


def create_refresh_token(settings: Settings, user: User, login_session: LoginSession) -> str:
    claims = {
        "sid": str(login_session.id),
        "gen": login_session.generation,
        "ver": user.token_version,
        "aud": REFRESH_TOKEN_AUDIENCE,
        "exp": login_session.expires_at,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_refresh_token(settings: Settings, refresh_token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            refresh_token,
            settings.secret_key.get_secret_value(),
            [TOKEN_ALGORITHM],
            audience=REFRESH_TOKEN_AUDIENCE,
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("refreshToken is invalid or expired") from error


async def start_session(settings: Settings, session: AsyncSession, user: User) -> SessionResponse:
    login_session = LoginSession(
        id=uuid4(), user_id=user.id, generation=0, expires_at=get_now() + SESSION_IDLE_LIFETIME
    )
    session.add(login_session)
    try:
        await session.flush()
    except IntegrityError as error:
        raise UnauthorizedError("the account was deleted during the sign-in") from error
    return SessionResponse(
        access_token=create_access_token(settings, user, login_session.id),
        refresh_token=create_refresh_token(settings, user, login_session),
        user=UserResponse.model_validate(user),
    )


async def rotate_tokens(
    settings: Settings, session: AsyncSession, refresh_token: str
) -> TokenResponse:
    claims = decode_refresh_token(settings, refresh_token)
    login_session = await session.get(LoginSession, UUID(claims["sid"]), with_for_update=True)
    if login_session is None:
        raise UnauthorizedError("refreshToken is revoked")
    user = await session.get_one(User, login_session.user_id)
    if claims["ver"] != user.token_version or claims["gen"] < login_session.generation - 1:
        await session.delete(login_session)
        raise SessionRevokedError("refreshToken is revoked")
    login_session.generation = claims["gen"] + 1
    login_session.expires_at = get_now() + SESSION_IDLE_LIFETIME
    return TokenResponse(
        access_token=create_access_token(settings, user, login_session.id),
        refresh_token=create_refresh_token(settings, user, login_session),
    )


async def end_session(settings: Settings, session: AsyncSession, refresh_token: str) -> None:
    """Revoke the session of `refresh_token`. An invalid token has none to revoke."""
    try:
        claims = decode_refresh_token(settings, refresh_token)
    except UnauthorizedError:
        return
    await session.execute(delete(LoginSession).where(LoginSession.id == UUID(claims["sid"])))
