"""Rules that every entry of the knowledge base must follow."""

import re
from dataclasses import replace
from itertools import combinations

import pytest

from aglow.analysis.schemas import Improvement
from aglow.coach.answering.answerer import WRITTEN_ONLY_TOPIC_IDS
from aglow.coach.answering.conversation import CHECKLIST_TOPIC_IDS, TODAY_TOPIC_ID
from aglow.coach.answering.knowledge import KNOWLEDGE_DIRECTORY, PAIR_TOPIC_ID, load_knowledge
from aglow.coach.answering.label_answers import LABEL_TOPIC_ID
from aglow.coach.answering.plan_answers import PLAN_ANSWERS
from aglow.coach.answering.replies import SHELF_TOPIC_IDS, STARTER_TOPIC_IDS
from aglow.coach.answering.scan_answers import METRICS_BY_TOPIC_ID, SCAN_ANSWERS
from aglow.coach.answering.style_answers import STYLE_ANSWERS, STYLE_GUIDE_TOPIC_IDS
from aglow.core.profile_types import FocusArea, SkinType
from aglow.exercises.catalogue import get_exercises
from aglow.text.data_files import read_yaml
from tests.support.coach import MEMBER_DATA, SCAN, get_reply

MAX_WORD_COUNT = 129
KNOWLEDGE = load_knowledge()
TOPICS = list(KNOWLEDGE.topics.values())
# The only topics that name these ingredients to a minor, in order to advise against them.
ADULT_INGREDIENT_TOPIC_IDS = {
    "aha",
    "aha-vs-bha",
    "retinol",
    "retinol-age",
    "retinol-irritation",
    "teen-skincare",
}


def test_there_are_at_least_200_topics():
    assert len(TOPICS) >= 200


def test_topic_ids_are_unique():
    paths = KNOWLEDGE_DIRECTORY.glob("topics/*.yaml")

    assert sum(len(read_yaml(path)) for path in paths) == len(TOPICS)


def test_every_topic_has_several_phrasings():
    assert [topic.id for topic in TOPICS if len(topic.phrasings) < 4] == []


def test_every_subject_id_exists():
    assert {topic.subject_id for topic in TOPICS} - {None} == set(KNOWLEDGE.subjects)


def test_every_skin_note_id_exists():
    assert {topic.skin_note_id for topic in TOPICS} - {None} == set(KNOWLEDGE.skin_notes)


def test_every_exercise_id_exists():
    exercise_ids = {exercise_id for topic in TOPICS for exercise_id in topic.exercise_ids}

    assert exercise_ids <= {exercise.id for exercise in get_exercises()}


def test_every_topic_id_named_in_code_exists():
    topic_ids = {
        TODAY_TOPIC_ID,
        *WRITTEN_ONLY_TOPIC_IDS - {LABEL_TOPIC_ID},
        *SHELF_TOPIC_IDS,
        *STARTER_TOPIC_IDS,
        *CHECKLIST_TOPIC_IDS.values(),
        *PLAN_ANSWERS,
        *SCAN_ANSWERS,
        *METRICS_BY_TOPIC_ID,
        *STYLE_ANSWERS,
        *STYLE_GUIDE_TOPIC_IDS,
    }

    assert topic_ids <= set(KNOWLEDGE.topics)


def test_every_suggested_question_reaches_its_own_topic():
    topics = [topic for topic in TOPICS if not topic.needs_conversation]

    assert [topic.id for topic in topics if get_reply(topic.question).topic_id != topic.id] == []


@pytest.mark.parametrize(
    ("is_minor", "skin_type"), [(True, SkinType.COMBINATION), (False, SkinType.DRY)]
)
def test_every_answer_is_under_130_words(is_minor, skin_type):
    longest_note = Improvement(area=FocusArea.SKIN, note="word " * 40, priority=1)
    scan = replace(SCAN, improvements=(longest_note,) * 6)
    fields = MEMBER_DATA | {"latest_scan": scan, "is_minor": is_minor, "skin_type": skin_type}

    word_counts = {
        topic.id: len(get_reply(topic.question, **fields).text.split()) for topic in TOPICS
    }

    assert {topic_id: n for topic_id, n in word_counts.items() if n > MAX_WORD_COUNT} == {}


def test_every_ingredient_pair_has_an_answer():
    topic_ids = {
        get_reply(f"Can I use {first.name} with {second.name}?").topic_id
        for first, second in combinations(KNOWLEDGE.ingredients, 2)
    }

    assert topic_ids == {PAIR_TOPIC_ID}


def test_answers_for_minors_do_not_raise_retinoids_or_strong_acids():
    pattern = re.compile(r"retin|glycolic|lactic|mandelic|\bAHA", re.IGNORECASE)

    topic_ids = {topic.id for topic in TOPICS if pattern.search(topic.get_answer(is_minor=True))}

    assert topic_ids == ADULT_INGREDIENT_TOPIC_IDS


def test_no_answer_uses_the_word_flaw():
    assert [topic.id for topic in TOPICS if "flaw" in topic.get_answer(is_minor=False)] == []


def test_no_answer_opens_with_yes_or_no():
    """A topic answers both "do I need it?" and "can I skip it?", so it must state the fact."""
    answers = [topic.get_answer(is_minor) for topic in TOPICS for is_minor in (True, False)]
    answers += [
        text for subject in KNOWLEDGE.subjects.values() for text in subject.answers.values()
    ]

    assert [answer for answer in answers if re.match(r"(Yes|No)[,.:]", answer)] == []
