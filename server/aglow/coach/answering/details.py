"""Finds the details that a message names, and its separate questions."""

import re

from aglow.analysis.schemas import FaceShape
from aglow.coach.answering.message import Message
from aglow.core.profile_types import SkinType

FACE_SHAPES_BY_WORD = {shape.value: shape for shape in FaceShape} | {
    "long": FaceShape.OBLONG,
    "rectangular": FaceShape.OBLONG,
    "triangular": FaceShape.TRIANGLE,
}
SHAPE_WORD = "|".join(FACE_SHAPES_BY_WORD)
# A shape counts only when it describes the face: "round glasses" and "long hair" name none.
FACE_SHAPE_PATTERN = re.compile(
    rf"\b({SHAPE_WORD})(?:er|ish)? (?:shaped? )?(?:face|head|jaw)"
    rf"|\b(?:face|shape|mine) is (?:\w+ )?({SHAPE_WORD})\b"
    rf"|^(?:(?:its|it is|i am|what about|and|for|an?) )*({SHAPE_WORD})(?: shaped?)?$"
)
SKIN_TYPES_BY_WORD = {
    "dry": SkinType.DRY,
    "oily": SkinType.OILY,
    "greasy": SkinType.OILY,
    "combination": SkinType.COMBINATION,
    "combo": SkinType.COMBINATION,
    "normal": SkinType.NORMAL,
}
SKIN_TYPE_WORD = "|".join(SKIN_TYPES_BY_WORD)
SKIN_TYPE_PATTERN = re.compile(
    rf"\b({SKIN_TYPE_WORD}) (?:skin|face)|\b(?:skin|face) is (?:\w+ )?({SKIN_TYPE_WORD})\b"
)
QUESTION_BOUNDARY = re.compile(
    r"\?+\s*(?:(?:and|also|oh)\b,?\s*)*"
    r"|\b(?:and also|also|and)\b,?\s+(?=(?:how|whats?|which|why|when|is|are|can|should|do|does)\b)",
    re.IGNORECASE,
)


def split_questions(text: str) -> list[str]:
    """Split `text` after each question mark, and where "and" or "also" starts a new question."""
    return [part for part in QUESTION_BOUNDARY.split(text) if part.strip()]


def find_face_shape(message: Message) -> FaceShape | None:
    match = FACE_SHAPE_PATTERN.search(message.normalised_text)
    return FACE_SHAPES_BY_WORD["".join(match.groups(""))] if match else None


def find_skin_type(message: Message) -> SkinType | None:
    match = SKIN_TYPE_PATTERN.search(message.normalised_text)
    return SKIN_TYPES_BY_WORD["".join(match.groups(""))] if match else None
