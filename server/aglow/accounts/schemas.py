from datetime import datetime
from uuid import UUID

from aglow.profile_types import FocusArea, SkinType
from aglow.schemas import ApiModel


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    birth_year: int | None
    is_minor: bool
    skin_type: SkinType | None
    goals: list[FocusArea]
    time_zone: str
    photo_consent: bool
    hide_scores: bool
    morning_reminder: str | None
    night_reminder: str | None
    disclaimer_accepted_at: datetime
    is_premium: bool
    premium_until: datetime | None
    created_at: datetime
