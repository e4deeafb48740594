"""The FastAPI application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.ext.asyncio import async_sessionmaker

from aglow.coach.answering.default_coach import load_answerer
from aglow.core.circuit_breaker import CircuitBreaker
from aglow.core.database import create_api_engine
from aglow.core.errors import ErrorResponse, register_error_handlers
from aglow.core.event_hub import open_event_hub
from aglow.core.jobs import JobQueue
from aglow.core.middleware.body_limit import BodyLimitMiddleware
from aglow.core.middleware.member_limit import MemberLimiter, MemberLimitMiddleware
from aglow.core.middleware.no_store import NoStoreMiddleware
from aglow.core.middleware.request_log import RequestLogMiddleware
from aglow.core.redis_clients import create_async_redis
from aglow.privacy.pages import static_files
from aglow.routers import ROUTERS
from aglow.runtime.api_context import ApiContext
from aglow.runtime.dependencies import Dependencies
from aglow.safety.check import load_safety_check

# A smaller response fits TCP's initial window, so it arrives in one round trip anyway.
MIN_COMPRESSED_BYTES = 8192
# At the default of 700, the short-lived objects of one response start several collections.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    dependencies: Dependencies = app.state.dependencies
    settings = dependencies.settings
    engine = create_api_engine(settings.database_url, settings.database_pool_size)
    redis = create_async_redis(settings.redis_url)
    async with open_event_hub(settings, redis) as event_hub:
        app.state.context = ApiContext(
            dependencies=dependencies,
            create_session=async_sessionmaker(engine, expire_on_commit=False),
            pool_semaphore=asyncio.Semaphore(settings.database_pool_size),
            member_limiter=MemberLimiter(settings.member_requests_per_second),
            redis=redis,
            redis_breaker=CircuitBreaker(),
            job_queue=JobQueue(settings),
            event_hub=event_hub,
        )
        yield
    await redis.aclose()
    await engine.dispose()


def create_app(dependencies: Dependencies) -> FastAPI:
    app = FastAPI(
        title="Aglow API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Client error"}},
        docs_url=None,
        redoc_url=None,
    )
    app.state.dependencies = dependencies
    register_error_handlers(app)
    # The middleware that is added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=3)
    app.add_middleware(MemberLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app


def warm_up_app(app: FastAPI) -> FastAPI:
    """Do the work that would otherwise block the event loop. Call it once, before serving."""
    load_safety_check()
    load_answerer()
    # FastAPI builds a router's routes at their first lookup, and this route is in the last router.
    app.url_path_for("get_health")
    # A full collection takes 200 ms over the objects that exist by now, and frees none of them.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
