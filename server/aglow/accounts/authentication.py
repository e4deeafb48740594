"""Access tokens, and the dependencies that resolve one to its user."""

from collections.abc import AsyncIterator, Callable
from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, load_only
from starlette.requests import HTTPConnection

from aglow.accounts.change_events import announce_change
from aglow.accounts.locking import lock_user
from aglow.accounts.models import User
from aglow.accounts.row_limit import limit_inserted_rows
from aglow.core.clock import get_now
from aglow.core.errors import ApiError
from aglow.core.middleware.member_limit import admit_member
from aglow.core.settings import Settings
from aglow.runtime.api_context import DatabaseSession, get_context

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ACCESS_TOKEN_AUDIENCE = "aglow:access"
TOKEN_ALGORITHM = "HS256"
WRITE_METHODS = ("POST", "PUT", "PATCH", "DELETE")

SELECT_USER = select(User).where(User.id == bindparam("user_id"))
SELECT_TOKEN_VERSION = SELECT_USER.options(load_only(User.token_version, raiseload=True))

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "unauthorized", message, headers={"WWW-Authenticate": "Bearer"})


def create_access_token(
    settings: Settings, user: User, login_session_id: UUID | None = None
) -> str:
    claims = {
        "sub": str(user.id),
        "sid": str(login_session_id or user.id),
        "ver": user.token_version,
        "aud": ACCESS_TOKEN_AUDIENCE,
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def load_user(session: Session, user_id: UUID) -> User | None:
    return session.scalar(SELECT_USER, {"user_id": user_id})


def load_token_version(session: Session, user_id: UUID) -> User | None:
    """Return the user with only `id` and `token_version`."""
    return session.scalar(SELECT_TOKEN_VERSION, {"user_id": user_id})


async def authenticate_user(
    connection: HTTPConnection,
    session: AsyncSession,
    access_token: str | None,
    load_row: Callable[[Session, UUID], User | None],
) -> User:
    context = await get_context(connection)
    if access_token is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    try:
        claims = jwt.decode(
            access_token,
            context.dependencies.settings.secret_key.get_secret_value(),
            [TOKEN_ALGORITHM],
            audience=ACCESS_TOKEN_AUDIENCE,
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the access token is invalid or expired") from error
    user_id = UUID(claims["sub"])
    # Tokens of version 1.0.0 have no `sid`.
    connection.state.origin_id = UUID(claims.get("sid", claims["sub"]))
    await admit_member(context.member_limiter, connection.scope, user_id)
    async with context.pool_semaphore:
        user = await session.run_sync(load_row, user_id)
    if user is None or user.token_version != claims["ver"]:
        raise UnauthorizedError("the access token is revoked")
    if connection.scope.get("method") in WRITE_METHODS:
        announce_change(session, user.id, connection.state.origin_id)
    return user


async def relock_user(session: AsyncSession, user: User) -> User:
    """Lock and reload the authenticated `user`, unless its tokens were revoked meanwhile."""
    token_version = user.token_version
    locked_user = await session.run_sync(lock_user, user.id)
    if locked_user is None or locked_user.token_version != token_version:
        raise UnauthorizedError("the access token is revoked")
    return locked_user


async def get_current_user(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> User:
    access_token = credentials.credentials if credentials else None
    return await authenticate_user(request, session, access_token, load_user)


async def get_current_user_id(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> UUID:
    access_token = credentials.credentials if credentials else None
    return (await authenticate_user(request, session, access_token, load_token_version)).id


async def lock_current_user(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> AsyncIterator[User]:
    access_token = credentials.credentials if credentials else None
    user = await authenticate_user(request, session, access_token, lock_user)
    if request.method == "DELETE":
        # A member past the row limit can still delete their data.
        yield user
        return
    settings = (await get_context(request)).dependencies.settings
    async with limit_inserted_rows(session, user, settings.member_rows_per_day):
        yield user


CurrentUser = Annotated[User, Depends(get_current_user)]
# Faster, for a route that reads nothing else of the user.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
# Holds the user's row lock until commit, which serialises that user's writes, and counts
# the rows that the route inserts towards the daily limit.
LockedUser = Annotated[User, Depends(lock_current_user, scope="function")]
