import re
from dataclasses import replace

import pytest

from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.plan_answers import PLAN_ANSWERS
from aglow.coach.answering.scan_answers import SCAN_ANSWERS
from tests.support.coach import MEMBER_DATA, PLAN, SCAN, get_reply

TOPICS = load_knowledge().topics


def test_tonight_starts_with_the_unfinished_night_tasks():
    text = get_reply("what's left tonight?", plan=PLAN).text

    assert text.startswith("Left tonight: Night moisturiser.")


def test_this_morning_starts_with_the_unfinished_morning_tasks():
    text = get_reply("anything to do this morning?", plan=PLAN).text

    assert text.startswith("Left this morning: Apply sunscreen.")


def test_today_counts_the_unfinished_tasks():
    assert "3 of 5 tasks left" in get_reply("what have I got left today", plan=PLAN).text


@pytest.mark.parametrize("text", ["What's left today?", "What's left tonight?"])
def test_a_finished_checklist_has_nothing_left(text):
    plan = replace(PLAN, tasks=tuple(replace(task, done=True) for task in PLAN.tasks))

    assert get_reply(text, plan=plan).text.startswith("Nothing is left")


def test_the_plan_day_is_stated():
    assert "day 9 of 30" in get_reply("what day am I on?", plan=PLAN).text


def test_the_week_lists_its_actions():
    assert "Walk outside every day" in get_reply("what week am i on", plan=PLAN).text


def test_a_completed_plan_points_to_the_daily_checklist():
    plan = replace(PLAN, day=31)

    assert "finished all 30 days" in get_reply("What's left today?", plan=plan).text


def test_todays_exercise_is_attached():
    assert get_reply("What's today's exercise?", plan=PLAN).exercise_id == "under-eye-glide"


def test_a_locked_exercise_in_the_plan_is_replaced_for_a_free_member():
    task = replace(PLAN.tasks[4], exercise_id="chin-press")

    reply = get_reply("What's today's exercise?", plan=replace(PLAN, tasks=(task,)))

    assert reply.exercise_id == "cheek-lift"


@pytest.mark.parametrize("topic_id", PLAN_ANSWERS)
def test_a_plan_question_without_a_plan_says_so(topic_id):
    assert re.search(r"plan yet", get_reply(TOPICS[topic_id].question).text)


@pytest.mark.parametrize("topic_id", SCAN_ANSWERS)
def test_a_scan_question_without_a_scan_asks_for_one(topic_id):
    assert re.search(r"Take (one|a scan)", get_reply(TOPICS[topic_id].question).text)


def test_the_lowest_score_is_named():
    assert "jawline, at 62" in get_reply("what's my lowest score?", latest_scan=SCAN).text


def test_a_minor_with_a_low_jawline_score_is_told_that_faces_grow():
    assert "still growing" in get_reply("What's my lowest score?", latest_scan=SCAN).text


def test_the_highest_score_is_named():
    assert "skin clarity, at 81" in get_reply("what's my best score", latest_scan=SCAN).text


def test_all_scores_are_listed():
    text = get_reply("What are my scores?", latest_scan=SCAN).text

    assert "skin clarity 81, jawline 62, symmetry 77, potential 78" in text


def test_an_explanation_of_a_metric_starts_with_the_members_score():
    text = get_reply("What does the symmetry score measure?", latest_scan=SCAN).text

    assert text.startswith("Your latest symmetry score is 77.")


@pytest.mark.parametrize(
    "expected_change",
    [
        "skin clarity is up (71 to 81)",
        "jawline is about the same (63 to 62)",
        "symmetry is a little lower (84 to 77)",
    ],
)
def test_progress_separates_change_from_retake_noise(expected_change):
    assert expected_change in get_reply("did I improve since my last scan?", **MEMBER_DATA).text


def test_progress_needs_a_second_scan():
    assert "one scan so far" in get_reply("Have I improved?", latest_scan=SCAN).text


def test_the_focus_starts_with_the_highest_priority():
    lines = get_reply("what should I focus on?", latest_scan=SCAN).text.splitlines()

    assert lines[1] == "• Puffiness: Your under-eyes look puffy."


def test_no_reply_states_a_hidden_score():
    scores = re.compile(r"\b(?:81|62|77|78|71|63|84|76)\b")

    topic_ids = [
        topic.id
        for topic in TOPICS.values()
        if scores.search(get_reply(topic.question, hide_scores=True, **MEMBER_DATA).text)
    ]

    assert topic_ids == []


def test_hair_advice_uses_the_scanned_face_shape():
    assert "For a round face" in get_reply("what haircut would suit me?", latest_scan=SCAN).text


def test_a_face_shape_in_the_message_overrides_the_scan():
    text = get_reply("best haircut for a square face?", latest_scan=SCAN).text

    assert text.startswith("For a square face")


def test_the_shape_of_glasses_is_not_taken_for_a_face_shape():
    text = get_reply("would square glasses suit me?", latest_scan=SCAN).text

    assert "face shape as round" in text


def test_the_apps_prompt_about_scores_states_them():
    assert "skin clarity 81" in get_reply("Explain my scores", latest_scan=SCAN).text
