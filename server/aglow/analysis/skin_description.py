"""Describe the skin in the member's words, scaled to its most marked area."""

from collections import Counter
from dataclasses import dataclass

from aglow.analysis import notes
from aglow.analysis.schemas import MarkKind
from aglow.analysis.skin import SkinMeasurement

# Counts are of one area; both cheeks are one.
MIN_SEVERAL_COUNT = 5
MIN_MANY_COUNT = 12
# Marks that merge are few blobs, so their area also counts, in marks of this size.
TYPICAL_MARK_AREA_MM2 = 8
MIN_MENTIONED_KIND_SHARE = 1 / 3
MIN_PATCH_AREA_MM2 = 200
MIN_WIDE_PATCH_AREA_MM2 = 900


@dataclass(frozen=True)
class SkinArea:
    name: str
    kinds: tuple[MarkKind, ...]  # of each mark
    mark_area_mm2: float
    patch_area_mm2: float

    @property
    def mark_count(self) -> int:
        merged_count = int(self.mark_area_mm2 / TYPICAL_MARK_AREA_MM2) if self.kinds else 0
        return max(len(self.kinds), merged_count)

    @property
    def has_patch(self) -> bool:
        return self.patch_area_mm2 >= MIN_PATCH_AREA_MM2

    @property
    def main_kinds(self) -> list[MarkKind]:
        """The most frequent first."""
        min_count = MIN_MENTIONED_KIND_SHARE * len(self.kinds)
        return [kind for kind, count in Counter(self.kinds).most_common() if count >= min_count]


def group_areas(skin: SkinMeasurement) -> list[SkinArea]:
    """Return the visible areas, the most marked first."""

    def create_area(name: str) -> SkinArea:
        zones = [zone for key, zone in skin.zones.items() if notes.ZONE_NAMES[key] == name]
        return SkinArea(
            name=name,
            kinds=tuple(blob.kind for zone in zones for blob in zone.blobs),
            mark_area_mm2=sum(zone.mark_area_mm2 for zone in zones),
            patch_area_mm2=sum(zone.patch_area_mm2 for zone in zones),
        )

    names = dict.fromkeys(notes.ZONE_NAMES[key] for key in skin.zones)
    return sorted(map(create_area, names), key=lambda area: -area.mark_count)


def find_reddest_area(areas: list[SkinArea]) -> SkinArea:
    return max(areas, key=lambda area: area.patch_area_mm2)


def describe_amount(area: SkinArea) -> str:
    if area.mark_count >= MIN_MANY_COUNT:
        return "many"
    if area.mark_count >= MIN_SEVERAL_COUNT:
        return "several"
    return "a few" if area.mark_count > 1 else "one"


def describe_marks(area: SkinArea) -> str:
    """Return a phrase such as "a few red spots on your chin"."""
    suffix = "s" if area.mark_count > 1 else ""
    kinds = " and ".join(notes.MARK_NAMES[kind] + suffix for kind in area.main_kinds)
    return f"{describe_amount(area)} {kinds} on your {area.name}"


def describe_patch(area: SkinArea) -> str:
    is_wide = area.patch_area_mm2 >= MIN_WIDE_PATCH_AREA_MM2
    return f"{'wide patches' if is_wide else 'a patch'} of redness on your {area.name}"


def list_main_findings(areas: list[SkinArea]) -> list[str]:
    """Return up to two phrases, about different areas."""
    marked_areas = [area for area in areas if area.kinds]
    reddest = find_reddest_area(areas)
    if reddest.has_patch and areas[0].mark_count < MIN_SEVERAL_COUNT:
        other_areas = [area for area in marked_areas if area is not reddest]
        return [describe_patch(reddest), *map(describe_marks, other_areas[:1])]
    match marked_areas:
        case [first, second, *_] if set(first.main_kinds) == set(second.main_kinds):
            return [describe_marks(first), f"{describe_amount(second)} on your {second.name}"]
        case _:
            return [describe_marks(area) for area in marked_areas[:2]]


def create_summary(areas: list[SkinArea]) -> str:
    phrases = list_main_findings(areas)
    return f"{', and '.join(phrases).capitalize()}." if phrases else notes.CLEAR_SKIN
