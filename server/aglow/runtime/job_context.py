"""Process-wide resources of the worker, which every job receives."""

from contextlib import AbstractContextManager
from dataclasses import dataclass

from redis import Redis
from sqlalchemy.orm import Session, sessionmaker

from aglow.core.database import create_sync_engine
from aglow.core.jobs import JobQueue
from aglow.core.redis_clients import create_sync_redis
from aglow.runtime.dependencies import Dependencies
from aglow.runtime.transactions import begin_job_transaction


@dataclass(frozen=True)
class JobContext:
    dependencies: Dependencies
    create_session: sessionmaker[Session]
    redis: Redis
    job_queue: JobQueue

    def begin_transaction(self) -> AbstractContextManager[Session]:
        return begin_job_transaction(
            self.create_session, self.job_queue, self.redis, self.dependencies.settings
        )


def create_job_context(dependencies: Dependencies) -> JobContext:
    settings = dependencies.settings
    return JobContext(
        dependencies=dependencies,
        create_session=sessionmaker(
            create_sync_engine(settings.database_url), expire_on_commit=False
        ),
        redis=create_sync_redis(settings.redis_url),
        job_queue=JobQueue(settings),
    )
