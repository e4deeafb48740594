"""Turn a stored photo and its owner into the result columns of a scan."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from aglow.accounts.models import User
from aglow.analysis.face_shape import choose_face_shape
from aglow.analysis.interface import AnalysisProfile
from aglow.analysis.schemas import AnalysisResult, FaceShape
from aglow.core.profile_types import FocusArea, SkinType
from aglow.scans.models import Scan
from aglow.scans.schemas import ScanStatus

MAX_POOLED_SCAN_COUNT = 10


def create_analysis_profile(user: User) -> AnalysisProfile:
    return AnalysisProfile(
        goals=tuple(FocusArea(goal) for goal in user.goals),
        skin_type=SkinType(user.skin_type or SkinType.UNSURE),
        is_minor=user.is_minor,
    )


def create_result_columns(
    session: Session, user_id: UUID, result: AnalysisResult
) -> dict[str, Any]:
    """The face shape is that of the user's latest scans together. Hold the user's lock."""
    latest_scans = session.execute(
        select(Scan.face_shape, Scan.face_proportions, Scan.analysis_version)
        .where(Scan.user_id == user_id, Scan.status == ScanStatus.DONE)
        .order_by(Scan.created_at.desc())
        .limit(MAX_POOLED_SCAN_COUNT - 1)
    ).all()
    proportions = [
        scan.face_proportions
        for scan in latest_scans
        if scan.analysis_version == result.analysis_version
    ]
    current_shape = FaceShape(latest_scans[0].face_shape) if latest_scans else None
    choice = choose_face_shape([result.face_proportions, *proportions], current_shape)
    return result.model_dump(mode="json", by_alias=False) | {
        "attempted_version": result.analysis_version,
        "face_shape": choice.shape,
        "second_face_shape": choice.second_shape,
    }
