"""Limits for each client address. A whole school can share one, so they are generous."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, Request

from aglow.core.errors import ApiError
from aglow.runtime.api_context import ApiContext, Context
from aglow.runtime.rate_limits import add_to_counter, enforce_rate_limit

HOUR_SECONDS = 3600
FAILED_LOGIN_LIMIT_NAME = "failed_login"


def get_client_address(request: Request) -> str:
    # Uvicorn takes this from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
    return request.client.host if request.client else "unknown"


@asynccontextmanager
async def count_failed_login(context: ApiContext, request: Request) -> AsyncIterator[None]:
    """Count the block if it raises 401. One allowance covers passwords, codes and identities."""
    address = get_client_address(request)
    limit = context.dependencies.settings.logins_per_address_per_hour
    # Counted first and refunded afterwards, so that parallel guesses cannot pass the limit.
    await enforce_rate_limit(context, FAILED_LOGIN_LIMIT_NAME, address, limit, HOUR_SECONDS)
    has_failed = False
    try:
        yield
    except ApiError as error:
        has_failed = error.status_code == 401
        raise
    finally:
        if not has_failed:
            await add_to_counter(context, FAILED_LOGIN_LIMIT_NAME, address, -1, HOUR_SECONDS)


async def limit_logins_by_address(context: Context, request: Request) -> AsyncIterator[None]:
    async with count_failed_login(context, request):
        yield


async def limit_signups_by_address(context: Context, request: Request) -> None:
    limit = context.dependencies.settings.signups_per_address_per_hour
    await enforce_rate_limit(context, "signup", get_client_address(request), limit, HOUR_SECONDS)


async def limit_code_requests_by_address(context: Context, request: Request) -> None:
    """Like a sign-up, a request for a code sends mail."""
    limit = context.dependencies.settings.signups_per_address_per_hour
    address = get_client_address(request)
    await enforce_rate_limit(context, "code_request", address, limit, HOUR_SECONDS)


FAILED_LOGIN_LIMIT = Depends(limit_logins_by_address, scope="function")
