"""Mailed codes, which prove that the caller receives the mail of an address.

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
from aglow.accounts.schemas import CodeEntry
from aglow.accounts.users import lock_user_by_email
from aglow.core.clock import get_now
from aglow.core.errors import ApiError, RateLimitedError
from aglow.core.settings import Settings
from aglow.runtime.api_context import ApiContext
from aglow.runtime.rate_limits import enforce_rate_limit, reset_rate_limit
from aglow.runtime.transactions import publish_after_commit

LIMIT_WINDOW = timedelta(days=1)
LIMIT_WINDOW_SECONDS = int(LIMIT_WINDOW.total_seconds())
MAX_CODES_PER_DAY = 5
MAX_FAILED_ATTEMPTS_PER_CODE = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 10


class InvalidCodeError(ApiError):
    """403 for a signed-in caller, to whom 401 means that the access token has expired."""

    keeps_changes = True

    def __init__(self, purpose: CodePurpose, *, is_expired: bool = False) -> None:
        status_code = 403 if purpose == CodePurpose.CONFIRM_EMAIL else 401
        if is_expired:
            super().__init__(status_code, "code_expired", "code is expired, spent or replaced")
        else:
            super().__init__(status_code, "invalid_code", "code is wrong", {"code": "incorrect"})


async def list_recent_codes(session: AsyncSession, user_id: UUID) -> list[EmailCode]:
    """Return the codes that were requested or still valid within `LIMIT_WINDOW`, newest first."""
    query = select(EmailCode).where(
        EmailCode.user_id == user_id, EmailCode.expires_at > get_now() - LIMIT_WINDOW
    )
    return list(await session.scalars(query.order_by(EmailCode.created_at.desc())))


async def count_code_request(context: ApiContext, email: str) -> None:
    await enforce_rate_limit(context, "code", email, MAX_CODES_PER_DAY, LIMIT_WINDOW_SECONDS)


def queue_code(session: AsyncSession, user: User, recipient: str, purpose: CodePurpose) -> None:
    email_code = EmailCode(
        id=uuid4(),
        user_id=user.id,
        recipient=recipient,
        purpose=purpose,
        expires_at=get_now() + CODE_DELIVERY_TIMEOUT,
    )
    session.add(email_code)
    publish_after_commit(session, send_email_code, str(email_code.id))


async def request_code(
    context: ApiContext, session: AsyncSession, email: str, purpose: CodePurpose
) -> None:
    """Mail a code if the normalised `email` has an account."""
    await count_code_request(context, email)
    user = await lock_user_by_email(session, email)
    if user is not None and len(await list_recent_codes(session, user.id)) < MAX_CODES_PER_DAY:
        queue_code(session, user, email, purpose)


async def request_confirmation_code(
    context: ApiContext, session: AsyncSession, user: User, email: str
) -> None:
    """Mail a code that makes `email` the confirmed address of the locked `user`."""
    if len(await list_recent_codes(session, user.id)) >= MAX_CODES_PER_DAY:
        raise RateLimitedError(
            f"more than {MAX_CODES_PER_DAY} codes in a day", LIMIT_WINDOW_SECONDS
        )
    await count_code_request(context, email)
    queue_code(session, user, email, CodePurpose.CONFIRM_EMAIL)


def is_code_of(settings: Settings, email_code: EmailCode, code: str) -> bool:
    return hmac.compare_digest(hash_code(settings, email_code.id, code), email_code.code_hash or "")


def is_usable(email_code: EmailCode, recent_codes: list[EmailCode]) -> bool:
    return (
        email_code.expires_at > get_now()
        and email_code.failed_attempt_count < MAX_FAILED_ATTEMPTS_PER_CODE
        and sum(code.failed_attempt_count for code in recent_codes) < MAX_FAILED_ATTEMPTS_PER_DAY
    )


async def check_code(
    context: ApiContext,
    session: AsyncSession,
    user: User | None,
    entry: CodeEntry,
    purpose: CodePurpose,
) -> tuple[User, EmailCode]:
    """Return the locked `user` and its matching code, or count a wrong guess and raise.

    Only the newest code that was mailed to the address for `purpose` can be valid.
    """
    await enforce_rate_limit(
        context, "code_attempt", entry.email, MAX_FAILED_ATTEMPTS_PER_DAY, LIMIT_WINDOW_SECONDS
    )
    if user is None:
        raise InvalidCodeError(purpose)
    settings = context.dependencies.settings
    recent_codes = await list_recent_codes(session, user.id)
    mailed_codes = [
        code
        for code in recent_codes
        if code.purpose == purpose and code.recipient == entry.email and code.code_hash
    ]
    if mailed_codes and is_usable(mailed_codes[0], recent_codes):
        if is_code_of(settings, mailed_codes[0], entry.code):
            await reset_rate_limit(context, "code_attempt", entry.email)
            return user, mailed_codes[0]
        mailed_codes[0].failed_attempt_count += 1
    was_mailed = any(is_code_of(settings, code, entry.code) for code in mailed_codes)
    raise InvalidCodeError(purpose, is_expired=was_mailed)


def spend_code(email_code: EmailCode) -> None:
    email_code.expires_at = get_now()
