from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from aglow.analysis.interface import RejectionReason
from aglow.analysis.schemas import ChangeThresholds, FaceGeometry, FaceShape, Improvement
from aglow.core.schemas import ApiModel


class ScanStatus(StrEnum):
    PENDING = "pending"
    ANALYSING = "analysing"
    DONE = "done"
    FAILED = "failed"
    REJECTED = "rejected"


UNFINISHED_STATUSES = (ScanStatus.PENDING, ScanStatus.ANALYSING)


class ScanResponse(ApiModel):
    id: UUID
    status: ScanStatus
    error_reason: RejectionReason | Literal["analysis_failed"] | None
    photo_url: str | None = None
    analysis_version: int | None
    face_shape: FaceShape | None
    skin_clarity: int | None
    jawline: int | None
    symmetry: int | None
    potential_score: int | None
    improvements: list[Improvement]
    geometry: FaceGeometry | None
    change_thresholds: ChangeThresholds | None
    created_at: datetime


class ScanIdsResponse(ApiModel):
    ids: list[str] = Field(description="The id of every scan with the status `done`.")
