"""`WS /events`. The token comes in the first message, because URLs end up in access logs."""

import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from aglow.accounts.authentication import (
    ACCESS_TOKEN_LIFETIME,
    UnauthorizedError,
    authenticate_user,
    load_token_version,
)
from aglow.accounts.change_events import ChangeEvent
from aglow.core.database import DATABASE_OUTAGE_ERRORS
from aglow.core.schemas import ApiModel
from aglow.runtime.api_context import ApiContext, Context

AUTHENTICATION_TIMEOUT_SECONDS = 5

router = APIRouter()


class AuthenticationMessage(ApiModel):
    access_token: str


async def authenticate_connection(context: ApiContext, websocket: WebSocket) -> UUID:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        message = AuthenticationMessage.model_validate_json(frame.get("text") or "")
        async with context.begin_transaction() as session:
            user = await authenticate_user(
                websocket, session, message.access_token, load_token_version
            )
            return user.id
    except (TimeoutError, ValidationError, UnauthorizedError) as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "unauthorized") from error
    except DATABASE_OUTAGE_ERRORS as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable") from error


async def send_events(websocket: WebSocket, queue: asyncio.Queue[str]) -> None:
    own_change = ChangeEvent(origin_id=websocket.state.origin_id).model_dump_json()
    with suppress(WebSocketDisconnect):
        await websocket.send_json({"type": "ready"})
        while True:
            if (event := await queue.get()) != own_change:
                await websocket.send_text(event)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        user_id = await authenticate_connection(context, websocket)
    except WebSocketDisconnect:
        return
    lifetime = anyio.move_on_after(ACCESS_TOKEN_LIFETIME.total_seconds())
    with context.event_hub.subscribe(user_id) as queue, lifetime as lifetime_scope:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_events, websocket, queue)
            await wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()
    if lifetime_scope.cancelled_caught:
        await websocket.close()
