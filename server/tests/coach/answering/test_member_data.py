"""The API loads a member's scans, plan and shelf only for a reply that reads them."""

import pytest

from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.interface import CoachContext, HistoryMessage, ReplyCategory
from tests.support.coach import MEMBER_DATA
from tests.support.planning import create_product

QUESTIONS = [topic.question for topic in load_knowledge().topics.values()]
FOLLOW_UPS = ["and at night?", "and today?", "and my jawline?", "what about yesterday?", "why?"]
ALL_MEMBER_DATA = MEMBER_DATA | {"shelf": (create_product("Cleanser", "cleanser"),)}


def create_history(question):
    reply = load_answerer().create_reply(question, CoachContext(**ALL_MEMBER_DATA))
    return (
        HistoryMessage("user", question),
        HistoryMessage("coach", reply.text, ReplyCategory.ANSWER, reply.topic_id),
    )


def lacks_member_data(text, history=()):
    """Whether the data would be left out of a reply that it changes."""
    answerer, context = load_answerer(), CoachContext(history=history)
    if answerer.needs_member_data(text, context):
        return False
    full_context = CoachContext(history=history, **ALL_MEMBER_DATA)
    return answerer.create_reply(text, context) != answerer.create_reply(text, full_context)


def test_a_general_question_needs_no_member_data():
    assert not load_answerer().needs_member_data("How often should I exfoliate?", CoachContext())


def test_no_topic_lacks_member_data():
    assert list(filter(lacks_member_data, QUESTIONS)) == []


def test_a_second_question_does_not_lack_member_data():
    assert not lacks_member_data("How often should I exfoliate? What is my streak?")


@pytest.mark.parametrize("text", FOLLOW_UPS)
@pytest.mark.parametrize(
    "question", ["What's on my checklist today?", "What are my scores?", "What is niacinamide?"]
)
def test_no_follow_up_lacks_member_data(question, text):
    assert not lacks_member_data(text, create_history(question))
