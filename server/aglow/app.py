"""The FastAPI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import async_sessionmaker

from aglow.context import ApiContext
from aglow.database import create_api_engine
from aglow.dependencies import Dependencies
from aglow.errors import ErrorResponse, register_error_handlers
from aglow.events.hub import open_event_hub
from aglow.jobs import JobQueue
from aglow.privacy.pages import static_files
from aglow.routers import ROUTERS


def create_app(dependencies: Dependencies) -> FastAPI:
    settings = dependencies.settings

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        engine = create_api_engine(settings.database_url, settings.database_pool_size)
        redis = Redis.from_url(settings.redis_url, socket_connect_timeout=2)
        async with open_event_hub(settings) as event_hub:
            app.state.context = ApiContext(
                dependencies=dependencies,
                create_session=async_sessionmaker(engine, expire_on_commit=False),
                redis=redis,
                job_queue=JobQueue(settings),
                event_hub=event_hub,
            )
            yield
        await redis.aclose()
        await engine.dispose()

    app = FastAPI(
        title="Aglow API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Client error"}},
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app
