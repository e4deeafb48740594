"""Put what the photo shows into the member's words."""

from collections import Counter

from aglow.analysis import notes
from aglow.analysis.face import Face
from aglow.analysis.geometry import DECIMAL_COUNT, create_points
from aglow.analysis.improvements import observe_under_eyes
from aglow.analysis.measurements import Measurements
from aglow.analysis.schemas import Findings, Mark, UnderEyeState
from aglow.analysis.skin import Blob

UNDER_EYE_STATES = {
    notes.RESTED_EYES: UnderEyeState.RESTED,
    notes.SHADOWED_EYES: UnderEyeState.SHADOWED,
    notes.PUFFY_EYES: UnderEyeState.PUFFY,
}


def create_mark(face: Face, blob: Blob) -> Mark:
    radius = blob.radius_mm * face.photo_pixels_per_mm / face.photo_size[0]
    return Mark(
        kind=blob.kind,
        zone=blob.zone,
        centre=create_points(face, face.map_to_photo(blob.centre[None]))[0],
        radius=round(radius, DECIMAL_COUNT),
    )


def create_findings(face: Face, measurements: Measurements) -> Findings:
    skin = measurements.skin
    zones = Counter(notes.ZONE_NAMES[blob.zone] for blob in skin.blobs).most_common(1)
    under_eyes = UNDER_EYE_STATES[observe_under_eyes(measurements.under_eyes).note]
    return Findings(
        summary=f"Some marks, mostly on your {zones[0][0]}." if zones else "Your skin looks clear.",
        strengths=["Your eyes look rested."] if under_eyes == UnderEyeState.RESTED else [],
        marks=[create_mark(face, blob) for blob in skin.blobs],
        under_eyes=under_eyes,
        has_beard=skin.has_beard,
    )
