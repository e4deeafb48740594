from pydantic import AwareDatetime, Field

from aglow.core.schemas import ApiModel

MAX_CHANGE_COUNT = 100
MAX_STYLE_ID_LENGTH = 40


class SavedStyleChange(ApiModel):
    style_id: str = Field(
        max_length=MAX_STYLE_ID_LENGTH,
        description="An id that the catalogue lacks is skipped, so that it blocks no other change.",
    )
    is_saved: bool
    changed_at: AwareDatetime


class SavedStyleSyncRequest(ApiModel):
    changes: list[SavedStyleChange] = Field(max_length=MAX_CHANGE_COUNT)


class SavedStylesResponse(ApiModel):
    style_ids: list[str] = Field(description="Every saved style, newest first.")
