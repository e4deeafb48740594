from datetime import datetime

from pydantic import Field

from aglow.core.schemas import ApiModel


class UsageResponse(ApiModel):
    scan_limit: int
    scans_left: int
    next_scan_at: datetime | None = Field(description="Null while a scan is available.")
    chat_limit: int
    chat_messages_left: int
    chat_resets_at: datetime
