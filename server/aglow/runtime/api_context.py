"""Process-wide resources of the API, and the aliases that inject them into routes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated, Any

import structlog
from fastapi import Depends
from redis.asyncio import Redis
from redis.asyncio.client import Pipeline
from redis.exceptions import RedisError
from redis.exceptions import TimeoutError as RedisTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from aglow.core.circuit_breaker import CircuitBreaker
from aglow.core.event_hub import EventHub
from aglow.core.jobs import JobQueue
from aglow.core.middleware.member_limit import MemberLimiter
from aglow.runtime.dependencies import Dependencies
from aglow.runtime.transactions import begin_request_transaction, get_pending_events

logger = structlog.get_logger()


@dataclass(frozen=True)
class ApiContext:
    dependencies: Dependencies
    create_session: async_sessionmaker[AsyncSession]
    # Held during a request's first query. The pool lets newcomers overtake waiting requests, which
    # starves some under overload; a semaphore admits them in order of arrival.
    pool_semaphore: asyncio.Semaphore
    member_limiter: MemberLimiter
    redis: Redis
    redis_breaker: CircuitBreaker
    job_queue: JobQueue
    event_hub: EventHub

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        async with begin_request_transaction(self.create_session, self.job_queue) as session:
            yield session
        for user_id, event in get_pending_events(session):
            self.event_hub.publish_event(user_id, event)

    async def execute_pipeline(self, pipeline: Pipeline) -> list[Any] | None:
        """Return the replies, or None if Redis is unreachable."""
        if not self.redis_breaker.allow_call():
            return None
        try:
            replies = await pipeline.execute()
        except RedisError as error:
            logger.warning("redis_unavailable")
            if isinstance(error, RedisTimeoutError):
                self.redis_breaker.record_timeout()
            return None
        self.redis_breaker.record_success()
        return replies


async def get_context(connection: HTTPConnection) -> ApiContext:
    context: ApiContext = connection.app.state.context
    return context


Context = Annotated[ApiContext, Depends(get_context)]


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # FastAPI resolves a nested dependency again wherever it occurs, so this one is called directly.
    context = await get_context(connection)
    async with context.begin_transaction() as session:
        yield session


# Commits after the route returns and before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
