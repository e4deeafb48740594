"""Scan and chat quotas. Callers that spend quota hold the user's row lock."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from aglow.accounts.models import User
from aglow.core.clock import get_local_midnight, get_local_today, get_now
from aglow.core.errors import ApiError
from aglow.usage.models import DailyUsage
from aglow.usage.schemas import UsageResponse

FREE_CHAT_LIMIT = 10
PREMIUM_CHAT_LIMIT = 200
FREE_SCAN_LIMIT = 1
FREE_SCAN_INTERVAL = timedelta(days=7)
PREMIUM_SCAN_LIMIT = 3
SCAN_ATTEMPT_LIMIT = 20
ONE_DAY = timedelta(days=1)

SELECT_LATEST_USAGE = (
    select(DailyUsage)
    .where(DailyUsage.user_id == bindparam("user_id"))
    .order_by(DailyUsage.date.desc())
    .limit(1)
    # A row that the session read before it took the user's lock can be out of date.
    .execution_options(populate_existing=True)
)


def get_chat_limit(user: User) -> int:
    return PREMIUM_CHAT_LIMIT if user.is_premium else FREE_CHAT_LIMIT


def count_chat_messages_left(user: User, usage: DailyUsage) -> int:
    return max(0, get_chat_limit(user) - usage.chat_count)


async def get_current_usage(session: AsyncSession, user: User) -> DailyUsage:
    """Return the current day's counters; add them to `session` to store a change."""
    latest = await session.scalar(SELECT_LATEST_USAGE, {"user_id": user.id})
    if latest is not None and get_now() < latest.resets_at:
        return latest
    usage_date = get_local_today(user.time_zone)
    if latest is not None:
        # After a move west the local date can still be one that was already used.
        usage_date = max(usage_date, latest.date + ONE_DAY)
    return DailyUsage(
        user_id=user.id,
        date=usage_date,
        resets_at=get_local_midnight(usage_date + ONE_DAY, user.time_zone),
        chat_count=0,
        scan_count=0,
        scan_attempt_count=0,
    )


async def get_next_scan_time(
    session: AsyncSession, user: User, usage: DailyUsage
) -> datetime | None:
    """Return when the next scan opens, or None if one is available now."""
    if user.is_premium:
        return usage.resets_at if usage.scan_count >= PREMIUM_SCAN_LIMIT else None
    last_scan_date = await session.scalar(
        select(DailyUsage.date)
        .where(
            DailyUsage.user_id == user.id,
            DailyUsage.date > usage.date - FREE_SCAN_INTERVAL,
            DailyUsage.scan_count > 0,
        )
        .order_by(DailyUsage.date.desc())
        .limit(1)
    )
    if last_scan_date is None:
        return None
    opens_at = get_local_midnight(last_scan_date + FREE_SCAN_INTERVAL, user.time_zone)
    return max(opens_at, usage.resets_at)


async def check_scan_quota(session: AsyncSession, user: User) -> DailyUsage:
    """Return the current day's counters, or raise 429 if `user` cannot scan now."""
    usage = await get_current_usage(session, user)
    next_scan_at = await get_next_scan_time(session, user, usage)
    if next_scan_at is not None:
        raise ApiError(429, "scan_limit", f"the next scan opens at {next_scan_at.isoformat()}")
    if usage.scan_attempt_count >= SCAN_ATTEMPT_LIMIT:
        message = f"more than {SCAN_ATTEMPT_LIMIT} scan attempts in one day"
        raise ApiError(429, "scan_attempt_limit", message)
    return usage


async def charge_scan(session: AsyncSession, user: User) -> date:
    """Spend one scan and one attempt, and return the date that they were charged to."""
    usage = await check_scan_quota(session, user)
    usage.scan_count += 1
    usage.scan_attempt_count += 1
    session.add(usage)
    return usage.date


def refund_scan(session: Session, user_id: UUID, usage_date: date) -> None:
    """Give back the scan charged to `usage_date`. The attempt stays spent."""
    session.execute(
        update(DailyUsage)
        .where(DailyUsage.user_id == user_id, DailyUsage.date == usage_date)
        .values(scan_count=DailyUsage.scan_count - 1)
    )


async def summarise_usage(session: AsyncSession, user: User) -> UsageResponse:
    usage = await get_current_usage(session, user)
    next_scan_at = await get_next_scan_time(session, user, usage)
    scan_limit = PREMIUM_SCAN_LIMIT if user.is_premium else FREE_SCAN_LIMIT
    return UsageResponse(
        scan_limit=scan_limit,
        scans_left=0 if next_scan_at else scan_limit - usage.scan_count,
        next_scan_at=next_scan_at,
        chat_limit=get_chat_limit(user),
        chat_messages_left=count_chat_messages_left(user, usage),
        chat_resets_at=usage.resets_at,
    )
