"""Bounds the share of one API process that one member can use.

A member past the limits waits before being refused. A prompt refusal costs nearly as much as an
answer, so a client in a tight loop would fill the event loop all the same.
"""

import asyncio
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from functools import lru_cache, partial
from uuid import UUID

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aglow.core.errors import RateLimitedError

MAX_RUNNING_REQUESTS = 4
MAX_OPEN_REQUESTS = 64
# Below the phone's timeout of 30 seconds.
MAX_WAIT_SECONDS = 20
# An idle member can spend this many seconds of allowance at once.
BURST_SECONDS = 15
# A request counts once, and once more for each such number of bytes in either direction.
BYTES_PER_REQUEST = 1024
# The event loop only spools a photo, whereas it validates or serialises JSON.
UPLOAD_BYTE_WEIGHT = 1 / 64
MAX_REQUEST_COST = 50
MAX_TRACKED_MEMBERS = 10_000
SCOPE_KEY = "aglow.member_admission"


@dataclass
class MemberState:
    semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_RUNNING_REQUESTS)
    )
    open_request_count: int = 0
    # The monotonic time at which the member's past requests are paid for.
    paid_until: float = 0


class MemberLimiter:
    def __init__(self, requests_per_second: float) -> None:
        self._requests_per_second = requests_per_second
        self._get_state = lru_cache(MAX_TRACKED_MEMBERS)(lambda user_id: MemberState())

    async def acquire(self, user_id: UUID) -> MemberState:
        state: MemberState = self._get_state(user_id)
        if state.open_request_count >= MAX_OPEN_REQUESTS:
            raise RateLimitedError(f"more than {MAX_OPEN_REQUESTS} open requests", 5)
        state.open_request_count += 1
        deadline = time.monotonic() + MAX_WAIT_SECONDS
        await state.semaphore.acquire()
        start_time = state.paid_until - BURST_SECONDS
        delay_seconds = start_time - time.monotonic()
        if delay_seconds > 0 and start_time > deadline:
            self.release(state, 0)
            raise RateLimitedError(f"more than {self._requests_per_second} requests a second", 5)
        self._charge(state, 1)
        if delay_seconds > 0:
            await asyncio.sleep(delay_seconds)
        return state

    def release(self, state: MemberState, byte_count: float) -> None:
        self._charge(state, min(byte_count / BYTES_PER_REQUEST, MAX_REQUEST_COST))
        state.semaphore.release()
        state.open_request_count -= 1

    def _charge(self, state: MemberState, cost: float) -> None:
        start_time = max(state.paid_until, time.monotonic())
        state.paid_until = start_time + cost / self._requests_per_second


@dataclass
class Admission:
    # Takes the request's byte count. None until the request is authenticated.
    release: Callable[[float], None] | None = None


async def admit_member(limiter: MemberLimiter, scope: Scope, user_id: UUID) -> None:
    """Wait until the request may run. It counts as running until its response has ended."""
    # A WebSocket has no admission, because it stays open while idle.
    admission: Admission | None = scope.get(SCOPE_KEY)
    if admission is not None and admission.release is None:
        admission.release = partial(limiter.release, await limiter.acquire(user_id))


class MemberLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        admission = scope[SCOPE_KEY] = Admission()
        is_upload = Headers(scope=scope).get("content-type", "").startswith("multipart/")
        byte_count = 0.0

        async def receive_and_count() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b"")) * (UPLOAD_BYTE_WEIGHT if is_upload else 1)
            return message

        async def send_and_count(message: Message) -> None:
            nonlocal byte_count
            byte_count += len(message.get("body", b""))
            await send(message)

        try:
            await self._app(scope, receive_and_count, send_and_count)
        finally:
            if admission.release is not None:
                admission.release(byte_count)
