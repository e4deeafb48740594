"""Answers from the style guide, for the face shape that the member names or has scanned."""

from collections.abc import Callable
from functools import partial

from aglow.analysis.schemas import FaceShape
from aglow.coach.answering.details import find_face_shape
from aglow.coach.answering.knowledge import Topic
from aglow.coach.answering.message import Message
from aglow.coach.interface import CoachContext
from aglow.styles.advice import (
    describe_group,
    describe_haircuts,
    describe_makeup,
    describe_shape_and_haircuts,
)
from aglow.styles.schemas import StyleGroup

OWN_SHAPE_TOPIC_ID = "my-face-shape"
STYLE_ANSWERS: dict[str, Callable[[FaceShape], str]] = {
    OWN_SHAPE_TOPIC_ID: describe_shape_and_haircuts,
    "hair-by-face-shape": describe_haircuts,
    "glasses-by-face-shape": partial(describe_group, group=StyleGroup.FRAMES),
    "beard-by-face-shape": partial(describe_group, group=StyleGroup.BEARDS),
    "brows-by-face-shape": partial(describe_group, group=StyleGroup.BROWS),
    "makeup-by-face-shape": describe_makeup,
}
# The topics whose reply links to the style guide, which shows no make-up.
STYLE_GUIDE_TOPIC_IDS = STYLE_ANSWERS.keys() - {"makeup-by-face-shape"} | {
    "beard-trimming",
    "face-shapes-explained",
    "haircut-tips",
    "hijab-styles",
}


def create_style_answer(topic: Topic, message: Message, context: CoachContext) -> str:
    scan = context.latest_scan
    named_shape = find_face_shape(message)
    shape = named_shape or (scan.face_shape if scan else None)
    if shape is None:
        return topic.answer
    answer = STYLE_ANSWERS[topic.id](shape)
    if scan and (named_shape is None or topic.id == OWN_SHAPE_TOPIC_ID):
        second_shape = f", close to {scan.second_face_shape}" if scan.second_face_shape else ""
        return f"Your scan shows your face shape as {scan.face_shape}{second_shape}. {answer}"
    return answer
