"""Redis clients that fail within seconds. Every caller can do without Redis."""

from redis import Redis
from redis.asyncio import BlockingConnectionPool
from redis.asyncio import Redis as AsyncRedis
from redis.asyncio.retry import Retry as AsyncRetry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.retry import Retry

REDIS_TIMEOUT_SECONDS = 2
TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
# One retry replaces a pooled connection that a restart closed. A timeout is not retried.
RETRY_ARGUMENTS = (NoBackoff(), 1, (RedisConnectionError,))


def create_sync_redis(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, retry=Retry(*RETRY_ARGUMENTS), **TIMEOUT_OPTIONS)


def create_async_redis(redis_url: str) -> AsyncRedis:
    # The default pool fails when it is exhausted, which would let a burst past the rate limits.
    pool = BlockingConnectionPool.from_url(
        redis_url, timeout=5, retry=AsyncRetry(*RETRY_ARGUMENTS), **TIMEOUT_OPTIONS
    )
    return AsyncRedis.from_pool(pool)
