"""Sends an API process's events to Redis, and relays everyone's to that process's WebSockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import anyio
import structlog
from redis import Redis as SyncRedis
from redis.asyncio import Redis
from redis.exceptions import RedisError

from aglow.core.schemas import ApiModel
from aglow.core.settings import Settings

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 3
MAX_UNSENT_EVENT_COUNT = 10_000
# Under load, the events of this interval share one round trip.
BATCH_INTERVAL_SECONDS = 0.05


def get_event_channel(settings: Settings) -> str:
    """Return the channel whose messages have the form `<user id> <event JSON>`."""
    return f"{settings.redis_key_prefix}:events"


def format_event(user_id: UUID, event: ApiModel) -> str:
    return f"{user_id} {event.model_dump_json()}"


def publish_event(redis: SyncRedis, settings: Settings, user_id: UUID, event: ApiModel) -> None:
    try:
        redis.publish(get_event_channel(settings), format_event(user_id, event))
    except RedisError:
        logger.warning("event_publish_failed", type=type(event).__name__)


class EventHub:
    def __init__(self) -> None:
        self._queues_by_user_id: dict[str, set[asyncio.Queue[str]]] = {}
        self._unsent_messages: asyncio.Queue[str] = asyncio.Queue(MAX_UNSENT_EVENT_COUNT)

    def publish_event(self, user_id: UUID, event: ApiModel) -> None:
        """Queue `event`, so that no response waits for Redis. A full queue drops it."""
        with suppress(asyncio.QueueFull):
            self._unsent_messages.put_nowait(format_event(user_id, event))

    async def take_unsent_messages(self) -> list[str]:
        """Wait for a message, and return it with all that are queued behind it."""
        queue = self._unsent_messages
        return [await queue.get(), *(queue.get_nowait() for _ in range(queue.qsize()))]

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue()
        queues = self._queues_by_user_id.setdefault(str(user_id), set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[str(user_id)]

    def dispatch_message(self, message: str) -> None:
        user_id, _, event_json = message.partition(" ")
        for queue in self._queues_by_user_id.get(user_id, ()):
            queue.put_nowait(event_json)


async def send_messages(redis: Redis, channel: str, hub: EventHub) -> None:
    """Publish the hub's messages on `channel` until cancelled. A failed batch is dropped."""
    while True:
        pipeline = redis.pipeline(transaction=False)
        for message in await hub.take_unsent_messages():
            pipeline.publish(channel, message)
        try:
            await pipeline.execute()
        except (RedisError, OSError):
            logger.warning("event_publish_failed")
        await asyncio.sleep(BATCH_INTERVAL_SECONDS)


async def relay_messages(redis: Redis, channel: str, hub: EventHub) -> None:
    """Dispatch the messages of `channel` until cancelled, subscribing again after an outage."""
    while True:
        try:
            async with redis.pubsub(ignore_subscribe_messages=True) as subscription:
                await subscription.subscribe(channel)
                while True:
                    message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                    if message is not None:
                        hub.dispatch_message(message["data"])
        except (RedisError, OSError):
            logger.warning("event_subscription_lost")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_event_hub(settings: Settings, publishing_redis: Redis) -> AsyncIterator[EventHub]:
    hub = EventHub()
    redis = Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        socket_connect_timeout=2,
    )
    # AnyIO repeats a cancellation; redis-py can swallow asyncio's single one while it writes.
    async with redis, anyio.create_task_group() as task_group:
        task_group.start_soon(relay_messages, redis, get_event_channel(settings), hub)
        task_group.start_soon(send_messages, publishing_redis, get_event_channel(settings), hub)
        yield hub
        task_group.cancel_scope.cancel()
