"""Process-wide resources of the API, and the aliases that inject them into routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.concurrency import run_in_threadpool
from starlette.requests import HTTPConnection

from aglow.dependencies import Dependencies
from aglow.events.hub import EventHub
from aglow.jobs import Job, JobQueue


@dataclass(frozen=True)
class ApiContext:
    dependencies: Dependencies
    create_session: async_sessionmaker[AsyncSession]
    redis: Redis
    job_queue: JobQueue
    event_hub: EventHub

    async def publish_job(self, job: Job, *arguments: str) -> None:
        await run_in_threadpool(self.job_queue.publish, job, *arguments)


async def get_context(connection: HTTPConnection) -> ApiContext:
    context: ApiContext = connection.app.state.context
    return context


Context = Annotated[ApiContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as session:
        yield session


# A route commits explicitly; whatever it has not committed is rolled back.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
