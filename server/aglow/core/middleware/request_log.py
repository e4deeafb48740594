"""Gives each request an id, one log line and a duration metric."""

import re
import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aglow.core.errors import ApiError
from aglow.core.metrics import get_metrics

logger = structlog.get_logger()

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")


def get_request_id(scope: Scope) -> str:
    """Return the proxy's X-Request-ID if it is well formed, or a new id."""
    request_id = Headers(scope=scope).get("x-request-id", "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else secrets.token_hex(16)


def record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The route's template, because the client controls the path and the query string.
    route = scope["route"].path if "route" in scope else "unmatched"
    method = scope["method"]
    get_metrics().request_duration.labels(method, route, status_code).observe(duration_seconds)
    logger.info(
        "request",
        method=method,
        route=route,
        status=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        request_id = get_request_id(scope)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            # Answered here, so that the response has its id. Uvicorn logs the exception.
            if status_code is None:
                response = ApiError(500, "internal_error", "unexpected server error").to_response()
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            record_request(scope, status_code or 500, time.perf_counter() - start_time)
