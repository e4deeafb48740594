"""The standing test logins, and routes that hand a test member to the preview or a test."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import replace
from pathlib import Path
from uuid import uuid4

from fastapi import APIRouter, FastAPI
from sqlalchemy import select

from aglow.accounts.authentication import LockedUser
from aglow.accounts.field_types import TIME_ZONES, TimeZone
from aglow.accounts.models import User
from aglow.accounts.schemas import SessionResponse
from aglow.accounts.sessions import start_session
from aglow.core.schemas import ApiModel
from aglow.runtime.api_context import ApiContext, Context, DatabaseSession
from dev.seeds.elapsing import elapse_day
from dev.seeds.members import create_member
from dev.seeds.personas import PERSONAS, Persona, PersonaName


class MemberRequest(ApiModel):
    persona: PersonaName
    time_zone: TimeZone = "UTC"
    # Overrides of the persona. Without ticks, a test can live the plan's days with its own clock.
    plan_day: int | None = None
    has_ticks: bool = True

    def create_persona(self) -> Persona:
        persona = PERSONAS[self.persona]
        return replace(
            persona, plan_day=self.plan_day or persona.plan_day, has_ticks=self.has_ticks
        )


class ElapseRequest(ApiModel):
    day_count: int
    is_ticking: bool = True


def get_system_time_zone() -> str:
    name = Path("/etc/localtime").resolve().as_posix().rpartition("zoneinfo/")[2]
    return name if name in TIME_ZONES else "UTC"


def create_seed_router() -> APIRouter:
    # The analyser serves one thread at a time.
    seeding_lock = asyncio.Lock()

    async def ensure_member(context: ApiContext, request: MemberRequest, email: str) -> User:
        async with seeding_lock, context.begin_transaction() as session:
            user = await session.scalar(select(User).filter_by(email=email))
            return user or await create_member(
                context.dependencies, session, request.create_persona(), email, request.time_zone
            )

    @asynccontextmanager
    async def seed_standing_members(app: FastAPI) -> AsyncIterator[None]:
        for persona in PersonaName:
            request = MemberRequest(persona=persona, time_zone=get_system_time_zone())
            await ensure_member(app.state.context, request, f"{persona}@example.com")
        yield

    router = APIRouter(prefix="/dev", include_in_schema=False, lifespan=seed_standing_members)

    @router.post("/logins")
    async def log_in_as_standing_member(
        body: MemberRequest, context: Context, session: DatabaseSession
    ) -> SessionResponse:
        """Sign in as `<persona>@example.com`, seeding it again if it was deleted."""
        user = await ensure_member(context, body, f"{body.persona}@example.com")
        return await start_session(context.dependencies.settings, session, user)

    @router.post("/members", status_code=201)
    async def create_fresh_member(
        body: MemberRequest, context: Context, session: DatabaseSession
    ) -> SessionResponse:
        """Sign in as a member that nobody else uses."""
        email = f"{body.persona}-{uuid4().hex[:8]}@example.com"
        user = await ensure_member(context, body, email)
        return await start_session(context.dependencies.settings, session, user)

    @router.post("/elapsed-days", status_code=204)
    async def elapse_days(body: ElapseRequest, user: LockedUser, session: DatabaseSession) -> None:
        for _ in range(body.day_count):
            await elapse_day(session, user, is_ticking=body.is_ticking)

    return router
