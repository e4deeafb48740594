from collections import Counter
from dataclasses import replace

import pytest

from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.replies import WEAK_MATCH_TEXT, ReplyBuilder
from aglow.coach.answering.retrieval import TopicMatch
from aglow.coach.interface import CoachContext
from benchmarks.coach_answers import find_outcome, read_question_set
from training.topics import COVERED_GROUP, get_group

TOPICS = load_knowledge().topics


def search_with_match(**changes):
    result = load_answerer().index.search_topics("what about serum")
    return replace(result, nearest_topics=[TOPICS["serums"], TOPICS["toner"]], **changes)


def answer_with_confidence(confidence):
    match = TopicMatch(TOPICS["serums"], confidence)
    return ReplyBuilder(load_knowledge()).answer_match(match, search_with_match(), CoachContext())


@pytest.fixture(scope="module")
def outcome_counts():
    questions = read_question_set("development")
    return Counter(find_outcome(q) for q in questions if get_group(q) == COVERED_GROUP)


@pytest.mark.parametrize("confidence", [0.95, 0.7])
def test_a_certain_or_likely_match_opens_with_the_answer(confidence):
    assert answer_with_confidence(confidence).text.startswith(TOPICS["serums"].answer[:20])


def test_a_certain_match_has_no_alternative():
    assert answer_with_confidence(0.95).alternatives == ()


def test_a_likely_match_offers_the_next_nearest_question():
    assert answer_with_confidence(0.7).alternatives == (TOPICS["toner"].question,)


def test_a_weak_match_offers_its_questions_and_no_answer():
    result = search_with_match(best_match=None, has_weak_match=True)

    reply = ReplyBuilder(load_knowledge()).decline(result, CoachContext())

    assert reply.text == WEAK_MATCH_TEXT
    assert reply.alternatives == (TOPICS["serums"].question, TOPICS["toner"].question)


def test_nine_in_ten_development_questions_get_an_expected_topic_or_its_button(outcome_counts):
    outcomes = ["expected topic, certain", "expected topic, likely", "offered as a button"]

    assert sum(outcome_counts[outcome] for outcome in outcomes) / outcome_counts.total() >= 0.9


def test_under_one_percent_of_development_questions_get_a_certain_wrong_topic(outcome_counts):
    assert outcome_counts["other topic, certain"] / outcome_counts.total() < 0.01
