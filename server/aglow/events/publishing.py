"""Events that a worker sends, through Redis, to a user's open WebSockets.

An event carries ids only and may be lost, so a phone also polls.
"""

from typing import Literal
from uuid import UUID

import structlog
from redis.exceptions import RedisError

from aglow.core.event_hub import get_event_channel
from aglow.core.schemas import ApiModel
from aglow.runtime.job_context import JobContext
from aglow.scans.schemas import ScanStatus

logger = structlog.get_logger()


class ScanFinishedEvent(ApiModel):
    type: Literal["scan_finished"] = "scan_finished"
    scan_id: UUID
    status: ScanStatus


def publish_event(context: JobContext, user_id: UUID, event: ScanFinishedEvent) -> None:
    channel = get_event_channel(context.dependencies.settings)
    try:
        context.redis.publish(channel, f"{user_id} {event.model_dump_json()}")
    except RedisError:
        logger.warning("event_publish_failed", type=event.type)
