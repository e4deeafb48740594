"""Answers a message, then stores it with its reply and charges the quota in one transaction."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import any_, bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.authentication import relock_user
from aglow.accounts.models import User
from aglow.chat.member_context import add_member_data, fetch_conversation_context
from aglow.chat.models import ChatMessage
from aglow.chat.schemas import ChatMessageResponse, ChatRequest, ChatResponse, ChatUsage
from aglow.coach.interface import Coach, CoachContext, CoachReply
from aglow.coach.responder import create_coach_reply, create_support_reply
from aglow.core.clock import get_now
from aglow.core.errors import ApiError, NotFoundError
from aglow.runtime.transactions import release_connection
from aglow.usage.models import DailyUsage
from aglow.usage.service import count_chat_messages_left, get_chat_limit, get_current_usage

# By primary key alone: given `user_id` too, the generic plan reads all of that user's messages.
SELECT_MESSAGES = (
    select(ChatMessage)
    .where(ChatMessage.id == any_(bindparam("ids")))
    .order_by(ChatMessage.created_at)
)

# A member's message and the coach's reply.
Exchange = tuple[ChatMessage, ChatMessage]


class ChatLimitError(ApiError):
    def __init__(self, limit: int) -> None:
        super().__init__(429, "chat_limit", f"the daily limit of {limit} messages is reached")


def get_reply_id(message_id: UUID) -> UUID:
    return uuid5(message_id, "reply")


def create_exchange(user: User, request: ChatRequest, reply: CoachReply) -> Exchange:
    now = get_now()
    return (
        ChatMessage(id=request.id, user_id=user.id, role="user", text=request.text, created_at=now),
        ChatMessage(
            id=get_reply_id(request.id),
            user_id=user.id,
            role="coach",
            text=reply.text,
            # The app orders messages by milliseconds.
            created_at=now + timedelta(milliseconds=1),
            category=reply.category,
            topic_id=reply.topic_id,
            exercise_id=reply.exercise_id,
            suggestions=list(reply.suggestions),
            alternatives=list(reply.alternatives),
            actions=list(reply.actions),
            stated_facts=sorted(reply.stated_facts),
        ),
    )


def create_response(user: User, exchange: Exchange, usage: DailyUsage) -> ChatResponse:
    message, reply = exchange
    return ChatResponse(
        **dict(ChatMessageResponse.model_validate(reply)),
        user_message=ChatMessageResponse.model_validate(message),
        usage=ChatUsage(
            chat_limit=get_chat_limit(user),
            chat_messages_left=count_chat_messages_left(user, usage),
            chat_resets_at=usage.resets_at,
        ),
    )


async def find_exchange(session: AsyncSession, user: User, message_id: UUID) -> Exchange | None:
    """Raise NotFoundError if `message_id` belongs to another member's message, or to a reply."""
    message_ids = [message_id, get_reply_id(message_id)]
    messages = (await session.scalars(SELECT_MESSAGES, {"ids": message_ids})).all()
    if not messages:
        return None
    if len(messages) != 2 or any(message.user_id != user.id for message in messages):
        raise NotFoundError("message")
    return messages[0], messages[1]


async def store_exchange(
    session: AsyncSession, user: User, request: ChatRequest, reply: CoachReply | None
) -> ChatResponse:
    """`reply` is None if the coach was not asked because no quota was left."""
    await relock_user(session, user)
    usage = await get_current_usage(session, user)
    if stored_exchange := await find_exchange(session, user, request.id):
        return create_response(user, stored_exchange, usage)
    if reply is None:
        raise ChatLimitError(get_chat_limit(user))
    if not reply.category.is_supportive:
        if count_chat_messages_left(user, usage) == 0:
            raise ChatLimitError(get_chat_limit(user))
        usage.chat_count += 1
        session.add(usage)
    exchange = create_exchange(user, request, reply)
    session.add_all(exchange)
    try:
        await session.flush()
    except IntegrityError as error:
        # A parallel request of another member stored request.id first.
        raise NotFoundError("message") from error
    return create_response(user, exchange, usage)


async def ask_coach(
    session: AsyncSession, coach: Coach, user: User, request: ChatRequest, context: CoachContext
) -> CoachReply | None:
    """Return None, and spare a remote coach the request, if no quota is left."""
    if coach.needs_member_data(request.text, context):
        context = await add_member_data(session, user, context, request.summary)
    if coach.is_remote:
        if count_chat_messages_left(user, await get_current_usage(session, user)) == 0:
            return None
        await release_connection(session)
    return await create_coach_reply(coach, request.text, context)


async def answer_message(
    session: AsyncSession, coach: Coach, user: User, request: ChatRequest
) -> ChatResponse:
    context = await fetch_conversation_context(session, user)
    reply = create_support_reply(request.text, context) or await ask_coach(
        session, coach, user, request, context
    )
    return await store_exchange(session, user, request, reply)
