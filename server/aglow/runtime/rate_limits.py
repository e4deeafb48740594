"""Fixed-window rate limits in Redis, shared by all API processes.

Requests pass while Redis is unreachable; quotas live in PostgreSQL and still hold.
"""

import hashlib

from aglow.core.errors import RateLimitedError
from aglow.runtime.api_context import ApiContext


def build_counter_key(context: ApiContext, name: str, subject: str) -> str:
    subject_digest = hashlib.sha256(subject.encode()).hexdigest()
    return f"{context.dependencies.settings.redis_key_prefix}:rate:{name}:{subject_digest}"


async def reset_rate_limit(context: ApiContext, name: str, subject: str) -> None:
    pipeline = context.redis.pipeline()
    pipeline.delete(build_counter_key(context, name, subject))
    await context.execute_pipeline(pipeline)


async def add_to_counter(
    context: ApiContext, name: str, subject: str, amount: int, window_seconds: int
) -> tuple[int, int]:
    """Return the new count, and the seconds that its window has left."""
    key = build_counter_key(context, name, subject)
    pipeline = context.redis.pipeline()
    pipeline.set(key, 0, ex=window_seconds, nx=True)
    pipeline.incrby(key, amount)
    pipeline.ttl(key)
    _, count, remaining_seconds = await context.execute_pipeline(pipeline) or (None, 0, 0)
    return count, remaining_seconds


async def enforce_rate_limit(
    context: ApiContext, name: str, subject: str, limit: int, window_seconds: int
) -> None:
    """Count one request by `subject`, and raise 429 beyond `limit` in `window_seconds`."""
    count, remaining_seconds = await add_to_counter(context, name, subject, 1, window_seconds)
    if count > limit:
        message = f"more than {limit} {name} requests in {window_seconds} seconds"
        raise RateLimitedError(message, remaining_seconds)
