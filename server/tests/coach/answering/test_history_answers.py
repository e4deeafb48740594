from dataclasses import replace

import pytest

from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.interface import ReplyAction
from aglow.coach.score_hiding import hide_scores
from tests.support.coach import FIRST_SCAN, MEMBER_DATA, SUMMARY, get_reply


def get_text(*texts, **changes):
    return get_reply(*texts, **MEMBER_DATA | changes).text


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("whats my streak", "Your streak is 4 days, and your best is 6 days"),
        ("how did i do yesterday?", "5 of 5 tasks yesterday (day 8), which is 100%"),
        ("how did day 4 go", "1 of 5 tasks on day 4, which is 20%"),
        ("how did i do on monday", "4 of 5 tasks on day 7"),
        ("which days did i miss", "1 day, most recently day 4"),
        ("how did i do last week?", "Week 1: you've ticked 30 of 35 tasks, which is 86%"),
        ("what's on tomorrow", "Night: Change your pillowcase."),
        ("what's next week's focus", "The focus: Add one step."),
        ("is this working?", "skin clarity is up (43 to 81)"),
        ("is this working?", "on track on 7 of 9 days"),
        ("how much have i improved since my first scan", "skin clarity is up (43 to 81)"),
        ("have my wrinkles improved?", "doesn't score wrinkles"),
    ],
)
def test_a_question_about_the_history_gets_its_figures(question, expected_text):
    assert expected_text in get_text(question)


@pytest.mark.parametrize(
    ("question", "follow_up", "expected_text"),
    [
        ("what's my skin clarity score", "and my jawline?", "jawline 62"),
        ("is this working?", "and my jawline?", "first scan, jawline is up (55 to 62)."),
        ("did i improve since my last scan", "and my jawline?", "about the same (63 to 62)."),
        ("did i improve since my last scan", "since my first scan?", "(43 to 81)"),
        ("how is my week going?", "and last week?", "Week 1"),
        ("how did i do yesterday?", "what about day 4", "1 of 5"),
        ("Which SPF should I use?", "is this working?", "(43 to 81)"),
    ],
)
def test_a_follow_up_about_the_history_gets_its_figures(question, follow_up, expected_text):
    assert expected_text in get_text(question, follow_up)


def test_scans_of_different_analysis_versions_are_not_compared():
    old_scan = replace(FIRST_SCAN, analysis_version=1)

    text = get_text("Have I improved?", first_scan=old_scan)

    assert "different versions" in text
    assert "43" not in text


def test_a_routine_that_is_done_is_still_listed():
    tasks = [task.model_copy(update={"done": True}) for task in SUMMARY.tasks]

    text = get_text("what's my night routine", summary=SUMMARY.model_copy(update={"tasks": tasks}))

    assert "Cleanse gently; Night moisturiser" in text


def test_a_routine_comes_with_its_card():
    reply = get_reply("What's left tonight?", **MEMBER_DATA)

    assert reply.actions == (ReplyAction.NIGHT_ROUTINE,)


@pytest.mark.parametrize(
    "question",
    [
        "What are my scores?",
        "What's my lowest score?",
        "Have I improved?",
        "What does the jawline score measure?",
    ],
)
def test_an_earlier_score_can_be_hidden(question):
    assert "62" not in hide_scores(get_text(question))


def test_no_other_answer_is_taken_for_a_score():
    topics = load_knowledge().topics.values()

    topic_ids = {topic.id for topic in topics if hide_scores(topic.get_answer(is_minor=False))}

    assert topic_ids == set()
