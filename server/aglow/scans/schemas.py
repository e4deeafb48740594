from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from aglow.analysis.interface import RejectionReason
from aglow.analysis.schemas import (
    CaptureConditions,
    ChangeThresholds,
    FaceGeometry,
    FaceLandmarks,
    FaceShape,
    Findings,
    Improvement,
)
from aglow.core.schemas import ApiModel


class ScanStatus(StrEnum):
    PENDING = "pending"
    ANALYSING = "analysing"
    DONE = "done"
    FAILED = "failed"
    REJECTED = "rejected"


UNFINISHED_STATUSES = (ScanStatus.PENDING, ScanStatus.ANALYSING)


class ScanResponse(ApiModel):
    """A result of analysis version 1 has no findings, landmarks or conditions."""

    id: UUID
    status: ScanStatus
    error_reason: RejectionReason | Literal["analysis_failed", "cancelled"] | None
    photo_url: str | None = None
    analysis_version: int | None
    face_shape: FaceShape | None
    second_face_shape: FaceShape | None = Field(description="Set when it is almost as likely.")
    skin_clarity: int | None
    jawline: int | None
    symmetry: int | None
    potential_score: int | None
    improvements: list[Improvement]
    findings: Findings | None
    geometry: FaceGeometry | None
    landmarks: FaceLandmarks | None
    conditions: CaptureConditions | None
    change_thresholds: ChangeThresholds | None
    created_at: datetime


class ScanFinishedEvent(ApiModel):
    type: Literal["scan_finished"] = "scan_finished"
    scan_id: UUID
    status: ScanStatus


class ScanIdsResponse(ApiModel):
    ids: list[str] = Field(description="The id of every scan with the status `done`.")
    analysis_versions: list[int] = Field(description="The version of each, in the order of ids.")
    digest: str = Field(description="Of both lists. Send it with the next request.")
