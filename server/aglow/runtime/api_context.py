"""Process-wide resources of the API, and the aliases that inject them into routes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from aglow.core.circuit_breaker import CircuitBreaker
from aglow.core.event_hub import EventHub
from aglow.core.jobs import JobQueue
from aglow.runtime.dependencies import Dependencies
from aglow.runtime.transactions import begin_request_transaction


@dataclass(frozen=True)
class ApiContext:
    dependencies: Dependencies
    create_session: async_sessionmaker[AsyncSession]
    # Held during a request's first query. The pool lets newcomers overtake waiting requests, which
    # starves some under overload; a semaphore admits them in order of arrival.
    pool_semaphore: asyncio.Semaphore
    redis: Redis
    redis_breaker: CircuitBreaker
    job_queue: JobQueue
    event_hub: EventHub

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return begin_request_transaction(self.create_session, self.job_queue)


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
