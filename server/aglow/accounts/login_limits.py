"""The limit on wrong passwords for one email, whether or not it has an account."""

from aglow.runtime.api_context import ApiContext
from aglow.runtime.rate_limits import enforce_rate_limit, reset_rate_limit

LIMIT_NAME = "account_login"
MAX_FAILED_LOGINS = 10
FAILED_LOGIN_WINDOW_SECONDS = 900


async def count_login_attempt(context: ApiContext, email: str) -> None:
    await enforce_rate_limit(
        context, LIMIT_NAME, email, MAX_FAILED_LOGINS, FAILED_LOGIN_WINDOW_SECONDS
    )


async def reset_login_attempts(context: ApiContext, email: str) -> None:
    await reset_rate_limit(context, LIMIT_NAME, email)
