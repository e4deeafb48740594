"""Mailed codes, which prove that the caller owns an account's email address.

No outcome depends visibly on whether the address has an account. The daily limits are therefore
counted twice: in Redis for any address, to tell the caller, and in PostgreSQL for accounts,
silently, so that they hold without Redis.
"""

import hmac
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.code_delivery import CODE_DELIVERY_TIMEOUT, hash_code, send_email_code
from aglow.accounts.models import CodePurpose, EmailCode, User
from aglow.accounts.users import lock_user_by_email
from aglow.core.clock import get_now
from aglow.core.errors import ApiError
from aglow.runtime.api_context import ApiContext
from aglow.runtime.rate_limits import enforce_rate_limit, reset_rate_limit
from aglow.runtime.transactions import publish_after_commit

LIMIT_WINDOW = timedelta(days=1)
LIMIT_WINDOW_SECONDS = int(LIMIT_WINDOW.total_seconds())
MAX_CODES_PER_DAY = 5
MAX_FAILED_ATTEMPTS_PER_CODE = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 10


class InvalidCodeError(ApiError):
    keeps_changes = True

    def __init__(self) -> None:
        super().__init__(401, "invalid_code", "code is incorrect or expired", {"code": "incorrect"})


async def list_recent_codes(session: AsyncSession, user_id: UUID) -> list[EmailCode]:
    """Return the codes that were requested or still valid within `LIMIT_WINDOW`."""
    query = select(EmailCode).where(
        EmailCode.user_id == user_id, EmailCode.expires_at > get_now() - LIMIT_WINDOW
    )
    return list(await session.scalars(query))


async def request_code(
    context: ApiContext, session: AsyncSession, email: str, purpose: CodePurpose
) -> None:
    """Mail a code if the normalised `email` has an account."""
    await enforce_rate_limit(context, "code", email, MAX_CODES_PER_DAY, LIMIT_WINDOW_SECONDS)
    user = await lock_user_by_email(session, email)
    if user is None or len(await list_recent_codes(session, user.id)) >= MAX_CODES_PER_DAY:
        return
    email_code = EmailCode(
        id=uuid4(), user_id=user.id, purpose=purpose, expires_at=get_now() + CODE_DELIVERY_TIMEOUT
    )
    session.add(email_code)
    publish_after_commit(session, send_email_code, str(email_code.id))


def find_valid_code(recent_codes: list[EmailCode], purpose: CodePurpose) -> EmailCode | None:
    """Only the newest mailed code for `purpose` can be valid."""
    mailed_codes = [code for code in recent_codes if code.purpose == purpose and code.code_hash]
    newest_code = max(mailed_codes, key=lambda code: code.created_at, default=None)
    if (
        newest_code is None
        or newest_code.expires_at <= get_now()
        or newest_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE
        or sum(code.failed_attempt_count for code in recent_codes) >= MAX_FAILED_ATTEMPTS_PER_DAY
    ):
        return None
    return newest_code


async def consume_code(
    context: ApiContext, session: AsyncSession, email: str, code: str, purpose: CodePurpose
) -> User:
    """Return the locked user if `code` is valid, and spend it. Otherwise count the attempt."""
    await enforce_rate_limit(
        context, "code_attempt", email, MAX_FAILED_ATTEMPTS_PER_DAY, LIMIT_WINDOW_SECONDS
    )
    user = await lock_user_by_email(session, email)
    if user is None:
        raise InvalidCodeError
    email_code = find_valid_code(await list_recent_codes(session, user.id), purpose)
    if email_code is None:
        raise InvalidCodeError
    code_hash = hash_code(context.dependencies.settings, email_code.id, code)
    if not hmac.compare_digest(code_hash, email_code.code_hash or ""):
        email_code.failed_attempt_count += 1
        raise InvalidCodeError
    email_code.expires_at = get_now()
    await reset_rate_limit(context, "code_attempt", email)
    return user
