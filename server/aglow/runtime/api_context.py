"""Process-wide resources of the API, and the aliases that inject them into routes."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.concurrency import run_in_threadpool
from starlette.requests import HTTPConnection

from aglow.core.event_hub import EventHub
from aglow.core.jobs import Job, JobQueue
from aglow.runtime.dependencies import Dependencies


@dataclass(frozen=True)
class ApiContext:
    dependencies: Dependencies
    create_session: async_sessionmaker[AsyncSession]
    # Autocommit. Under READ COMMITTED, a transaction adds only two round trips to a read.
    create_read_session: async_sessionmaker[AsyncSession]
    # Held during a request's first query. The pool lets newcomers overtake waiting requests, which
    # starves some under overload; a semaphore admits them in order of arrival.
    pool_semaphore: asyncio.Semaphore
    redis: Redis
    job_queue: JobQueue
    event_hub: EventHub

    async def publish_job(self, job: Job, *arguments: str) -> None:
        await run_in_threadpool(self.job_queue.publish, job, *arguments)


async def get_context(connection: HTTPConnection) -> ApiContext:
    context: ApiContext = connection.app.state.context
    return context


Context = Annotated[ApiContext, Depends(get_context)]


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # FastAPI resolves a nested dependency again wherever it occurs, so this one is called directly.
    context = await get_context(connection)
    is_read = connection.scope.get("method") == "GET"
    create_session = context.create_read_session if is_read else context.create_session
    async with create_session() as session:
        yield session


# A GET route only reads. Any other commits explicitly; what it has not committed is rolled back.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
