"""Fixed-window rate limits in Redis, shared by all API processes."""

import hashlib

import structlog
from redis.exceptions import RedisError

from aglow.core.errors import ApiError
from aglow.runtime.api_context import ApiContext

logger = structlog.get_logger()


def build_counter_key(context: ApiContext, name: str, subject: str) -> str:
    subject_digest = hashlib.sha256(subject.encode()).hexdigest()
    return f"{context.dependencies.settings.redis_key_prefix}:rate:{name}:{subject_digest}"


async def reset_rate_limit(context: ApiContext, name: str, subject: str) -> None:
    try:
        await context.redis.delete(build_counter_key(context, name, subject))
    except RedisError:
        logger.warning("rate_limit_unavailable", name=name)


async def enforce_rate_limit(
    context: ApiContext, name: str, subject: str, limit: int, window_seconds: int
) -> None:
    """Count one request by `subject`, and raise 429 beyond `limit` in `window_seconds`.

    Requests pass while Redis is unreachable; quotas live in PostgreSQL and still hold.
    """
    key = build_counter_key(context, name, subject)
    pipeline = context.redis.pipeline()
    pipeline.set(key, 0, ex=window_seconds, nx=True)
    pipeline.incr(key)
    pipeline.ttl(key)
    try:
        _, request_count, remaining_seconds = await pipeline.execute()
    except RedisError:
        logger.warning("rate_limit_unavailable", name=name)
        return
    if request_count > limit:
        raise ApiError(
            429,
            "rate_limited",
            f"more than {limit} {name} requests in {window_seconds} seconds",
            headers={"Retry-After": str(remaining_seconds)},
        )
