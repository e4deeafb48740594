from uuid import UUID

import structlog
from fastapi import APIRouter
from sqlalchemy import select

from aglow.accounts.authentication import CurrentUser, CurrentUserId
from aglow.chat.models import ChatMessage
from aglow.chat.schemas import ChatMessageResponse, ChatRequest, ChatResponse, ReportRequest
from aglow.chat.service import answer_message
from aglow.core.clock import get_now
from aglow.core.errors import NotFoundError
from aglow.core.pagination import Cursor, PageSize, fetch_page
from aglow.core.schemas import Page
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.rate_limits import enforce_rate_limit

# Above the premium quota, so that it stops only scripted traffic.
RATE_LIMIT_REQUEST_COUNT = 300
RATE_LIMIT_WINDOW_SECONDS = 600

logger = structlog.get_logger()

router = APIRouter(tags=["chat"])


@router.post("/chat")
async def send_chat_message(
    request: ChatRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> ChatResponse:
    await enforce_rate_limit(
        context, "chat", str(user.id), RATE_LIMIT_REQUEST_COUNT, RATE_LIMIT_WINDOW_SECONDS
    )
    return await answer_message(session, context.dependencies.coach, user, request)


@router.get("/chat")
async def list_chat_messages(
    user_id: CurrentUserId, session: DatabaseSession, cursor: Cursor = None, limit: PageSize = 30
) -> Page[ChatMessageResponse]:
    query = select(ChatMessage).where(ChatMessage.user_id == user_id)
    messages, next_cursor = await fetch_page(session, ChatMessage, query, cursor, limit)
    items = [ChatMessageResponse.model_validate(message) for message in messages]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/chat/{message_id}/report")
async def report_chat_reply(
    message_id: UUID, request: ReportRequest, user_id: CurrentUserId, session: DatabaseSession
) -> ChatMessageResponse:
    reply = await session.get(ChatMessage, message_id)
    if reply is None or reply.user_id != user_id or reply.role != "coach":
        raise NotFoundError("reply")
    reply.report_reason = request.reason
    reply.reported_at = get_now()
    logger.info("coach_reply_reported", reason=request.reason.value, topic_id=reply.topic_id)
    return ChatMessageResponse.model_validate(reply)
