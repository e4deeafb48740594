"""Liveness and readiness probes."""

import asyncio
from collections.abc import Awaitable
from concurrent.futures import ThreadPoolExecutor
from typing import Literal

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from aglow.accounts.models import User
from aglow.core.errors import DatabaseUnavailableError
from aglow.core.jobs import get_heartbeat_key
from aglow.core.schemas import ApiModel
from aglow.runtime.api_context import ApiContext, Context

CHECK_TIMEOUT_SECONDS = 3
# A pool of its own, so that probes of stalled storage cannot use up the threads of other routes.
STORAGE_CHECK_POOL = ThreadPoolExecutor(1, "storage_check")

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


class ReadinessResponse(ApiModel):
    status: Literal["ok", "degraded"]
    unavailable: list[str]


async def check_database(context: ApiContext) -> None:
    async with context.begin_transaction() as session:
        # Reading a table also fails on a database that was never migrated.
        await session.execute(select(User.id).limit(0))


async def check_redis(context: ApiContext) -> None:
    await context.redis.ping()


async def check_worker(context: ApiContext) -> None:
    if not await context.redis.exists(get_heartbeat_key(context.dependencies.settings)):
        raise TimeoutError("no worker has reported recently")


async def check_storage(context: ApiContext) -> None:
    await asyncio.get_running_loop().run_in_executor(
        STORAGE_CHECK_POOL, context.dependencies.photo_store.list_keys, "readiness/"
    )


async def is_passing(check: Awaitable[None]) -> bool:
    try:
        await asyncio.wait_for(check, CHECK_TIMEOUT_SECONDS)
    except (OSError, RedisError, SQLAlchemyError):
        return False
    return True


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse()


@router.get("/ready")
async def get_readiness(context: Context) -> ReadinessResponse:
    """503 without PostgreSQL. Most routes work without the others, so those only degrade."""
    checks = {
        "database": check_database,
        "redis": check_redis,
        "storage": check_storage,
        "worker": check_worker,
    }
    results = await asyncio.gather(*(is_passing(check(context)) for check in checks.values()))
    unavailable = [name for name, has_passed in zip(checks, results, strict=True) if not has_passed]
    if "database" in unavailable:
        raise DatabaseUnavailableError
    return ReadinessResponse(status="degraded" if unavailable else "ok", unavailable=unavailable)
