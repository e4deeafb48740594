"""What the photo shows, as the app presents it."""

from aglow.analysis import notes
from aglow.analysis.blemishes import Blob
from aglow.analysis.face import Face
from aglow.analysis.geometry import DECIMAL_COUNT, create_points
from aglow.analysis.measurements import Measurements
from aglow.analysis.schemas import Findings, Mark, SkinZoneName, UnderEyeState
from aglow.analysis.skin_description import SkinArea, create_summary, group_areas

MAX_MARK_COUNT = 60


def create_mark(face: Face, zone: SkinZoneName, blob: Blob) -> Mark:
    radius = blob.radius_mm * face.photo_pixels_per_mm / face.photo_size[0]
    return Mark(
        kind=blob.kind,
        zone=zone,
        centre=create_points(face, face.map_to_photo(blob.centre[None]))[0],
        radius=round(radius, DECIMAL_COUNT),
    )


def list_strengths(areas: list[SkinArea], under_eyes: UnderEyeState) -> list[str]:
    strengths = []
    clear_names = [area.name for area in areas if not area.kinds and not area.has_patch]
    # When every area is clear, the summary says so.
    if 0 < len(clear_names) < len(areas):
        *first_names, last_name = clear_names
        names = f"{', '.join(first_names)} and {last_name}" if first_names else last_name
        strengths.append(notes.CLEAR_AREAS.format(areas=names))
    if under_eyes == UnderEyeState.RESTED:
        strengths.append(notes.RESTED_EYES)
    return strengths


def create_findings(face: Face, measurements: Measurements) -> Findings:
    skin = measurements.skin
    areas = group_areas(skin)
    marks = [
        create_mark(face, name, blob) for name, zone in skin.zones.items() for blob in zone.blobs
    ]
    return Findings(
        summary=create_summary(areas),
        strengths=list_strengths(areas, measurements.under_eyes.state),
        marks=sorted(marks, key=lambda mark: -mark.radius)[:MAX_MARK_COUNT],
        under_eyes=measurements.under_eyes.state,
        has_beard=skin.has_beard,
    )
