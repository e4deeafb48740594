"""The one owner of database transactions. Routes, jobs and services never commit.

A transaction commits when its block ends and rolls back on an exception. Its jobs and events are
published after the commit, so no consumer looks for a row that is not there yet.
"""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

from redis import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from sqlalchemy.orm import Session, sessionmaker

from aglow.core.errors import ApiError
from aglow.core.event_hub import publish_event
from aglow.core.jobs import Job, JobQueue
from aglow.core.schemas import ApiModel
from aglow.core.settings import Settings

JOBS_KEY = "pending_jobs"
EVENTS_KEY = "pending_events"


def publish_after_commit(session: Session | AsyncSession, job: Job, *arguments: str) -> None:
    session.info.setdefault(JOBS_KEY, []).append((job, arguments))


def send_event_after_commit(
    session: Session | AsyncSession, user_id: UUID, event: ApiModel
) -> None:
    """Send `event` to the user's open WebSockets. It may be lost, so phones poll."""
    session.info.setdefault(EVENTS_KEY, []).append((user_id, event))


def get_pending_events(session: Session | AsyncSession) -> list[tuple[UUID, ApiModel]]:
    return list(session.info.get(EVENTS_KEY, ()))


async def release_connection(session: AsyncSession) -> None:
    """Return the connection and any row lock before slow work. Call it before the first write.

    Loaded objects stay usable, and the next query begins a new transaction.
    """
    # A rollback would expire those objects and make psycopg discard its prepared statements.
    await session.commit()


@asynccontextmanager
async def begin_request_transaction(
    create_session: async_sessionmaker[AsyncSession], job_queue: JobQueue
) -> AsyncIterator[AsyncSession]:
    async with create_session() as session:
        try:
            yield session
        except ApiError as error:
            if error.keeps_changes:
                await session.commit()
            raise
        await session.commit()
    for job, arguments in session.info.get(JOBS_KEY, ()):
        await job_queue.publish_async(job, *arguments)


@contextmanager
def begin_job_transaction(
    create_session: sessionmaker[Session], job_queue: JobQueue, redis: Redis, settings: Settings
) -> Iterator[Session]:
    with create_session.begin() as session:
        yield session
    for user_id, event in get_pending_events(session):
        publish_event(redis, settings, user_id, event)
    for job, arguments in session.info.get(JOBS_KEY, ()):
        job_queue.publish(job, *arguments)
