from dataclasses import replace

from aglow.analysis.schemas import FaceShape
from aglow.coach.interface import ReplyAction
from aglow.styles.catalogue import get_suggestions
from aglow.styles.schemas import StyleGroup
from tests.support.coach import SCAN, get_reply

GLASSES_QUESTION = "Which glasses suit my face shape?"


def test_the_answer_names_the_first_suggestion_of_the_guide():
    style, _ = get_suggestions(SCAN.face_shape, StyleGroup.FRAMES)[0]

    assert style.name in get_reply(GLASSES_QUESTION, latest_scan=SCAN).text


def test_the_answer_links_to_the_guide():
    assert get_reply(GLASSES_QUESTION).actions == (ReplyAction.OPEN_STYLES,)


def test_the_answer_says_when_a_face_is_between_two_shapes():
    scan = replace(SCAN, second_face_shape=FaceShape.OVAL)

    assert "round, close to oval" in get_reply(GLASSES_QUESTION, latest_scan=scan).text
