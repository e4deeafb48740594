from collections import Counter

import pytest

from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.replies import LIKELY_TEXT, TENTATIVE_TEXT, ReplyBuilder
from aglow.coach.answering.retrieval import TopicMatch
from aglow.coach.interface import CoachContext
from benchmarks.coach_answers import find_outcome, read_question_set
from training.corpus import COVERED_GROUP

TOPICS = load_knowledge().topics


def answer_with_confidence(confidence):
    return ReplyBuilder(load_knowledge()).answer_match(
        TopicMatch(TOPICS["serums"], confidence),
        [TOPICS["serums"], TOPICS["toner"]],
        load_answerer().index.parse_message("what about serum"),
        CoachContext(),
    )


@pytest.fixture(scope="module")
def outcome_counts():
    questions = read_question_set("development")
    return Counter(find_outcome(q) for q in questions if q.group == COVERED_GROUP)


def test_a_certain_match_opens_with_the_answer():
    assert answer_with_confidence(0.95).text.startswith(TOPICS["serums"].answer[:20])


@pytest.mark.parametrize(("confidence", "opening"), [(0.8, LIKELY_TEXT), (0.4, TENTATIVE_TEXT)])
def test_an_uncertain_match_names_the_question_that_it_answers(confidence, opening):
    first_line = answer_with_confidence(confidence).text.splitlines()[0]

    assert first_line == f'{opening} "What does a serum do?"'


def test_an_uncertain_match_offers_the_other_nearest_topics():
    assert answer_with_confidence(0.8).suggestions[0] == TOPICS["toner"].question


def test_a_tentative_match_is_offered_support():
    assert "Need support now?" in answer_with_confidence(0.4).text


def test_nine_in_ten_development_questions_get_an_expected_topic(outcome_counts):
    outcomes = ["expected topic, certain", "expected topic, uncertain"]

    assert sum(outcome_counts[outcome] for outcome in outcomes) / outcome_counts.total() >= 0.9


def test_under_one_percent_of_development_questions_get_a_certain_wrong_topic(outcome_counts):
    assert outcome_counts["other topic, certain"] / outcome_counts.total() < 0.01
