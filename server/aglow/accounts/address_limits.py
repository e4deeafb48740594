"""Route dependencies that limit requests per client address."""

from fastapi import Request

from aglow.runtime.api_context import Context
from aglow.runtime.rate_limits import enforce_rate_limit

HOUR_SECONDS = 3600


def get_client_address(request: Request) -> str:
    # Uvicorn takes this from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
    return request.client.host if request.client else "unknown"


async def limit_logins_by_address(context: Context, request: Request) -> None:
    """One allowance covers passwords, mailed codes and identity tokens."""
    limit = context.dependencies.settings.logins_per_address_per_hour
    await enforce_rate_limit(context, "login", get_client_address(request), limit, HOUR_SECONDS)


async def limit_signups_by_address(context: Context, request: Request) -> None:
    limit = context.dependencies.settings.signups_per_address_per_hour
    await enforce_rate_limit(context, "signup", get_client_address(request), limit, HOUR_SECONDS)
