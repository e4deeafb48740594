"""Limits request bodies. Starlette's own limit answers in plain text, outside our contract."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aglow.core.errors import BodyTooLargeError

# The largest JSON body, a full batch of ticks, has about 90 kB.
DEFAULT_MAX_BODY_BYTES = 256 * 1024
SCOPE_KEY = "aglow.max_body_bytes"


def set_body_limit(request: Request, max_body_bytes: int) -> None:
    """Replace the default limit. Call this before the body is read."""
    request.scope[SCOPE_KEY] = max_body_bytes


def check_body_size(scope: Scope, byte_count: int) -> None:
    max_body_bytes = scope.get(SCOPE_KEY, DEFAULT_MAX_BODY_BYTES)
    if byte_count > max_body_bytes:
        raise BodyTooLargeError(max_body_bytes)


class BodyLimitMiddleware:
    """Refuses a declared size before reading, and a chunked body as it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            if received_byte_count == 0:
                check_body_size(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(scope, received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)
