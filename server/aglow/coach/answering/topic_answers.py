"""Fits a topic's answer to the member: their data, age, skin type and face shape."""

from aglow.coach.answering.cues import find_aspect
from aglow.coach.answering.details import find_skin_type
from aglow.coach.answering.knowledge import Aspect, Knowledge, Subject, Topic
from aglow.coach.answering.label_answers import SHELF_TOPIC_ID, describe_shelf
from aglow.coach.answering.message import Message
from aglow.coach.answering.paragraphs import get_opening, join_paragraphs, split_paragraphs
from aglow.coach.answering.plan_answers import PLAN_ANSWERS, find_exercise_task
from aglow.coach.answering.scan_answers import SCAN_ANSWERS, SCORE_TOPIC_IDS, create_score_note
from aglow.coach.answering.style_answers import STYLE_ANSWERS, create_style_answer
from aglow.coach.interface import CoachContext
from aglow.core.profile_types import SkinType
from aglow.exercises.catalogue import get_exercises

# An ingredient's own answer opens with what it does, and so already covers these.
OVERVIEW_ASPECTS = (Aspect.REASON, Aspect.METHOD)
# The topics whose reply reads the member's plan, scans or shelf.
PERSONAL_TOPIC_IDS = {*PLAN_ANSWERS, *SCORE_TOPIC_IDS, *STYLE_ANSWERS, SHELF_TOPIC_ID}


def create_topic_answer(
    topic: Topic, message: Message, context: CoachContext, knowledge: Knowledge
) -> str:
    """A personal topic's written answer is the one for a member who lacks the data."""
    if topic.id in PLAN_ANSWERS and context.plan:
        return PLAN_ANSWERS[topic.id](context.plan, context, message.normalised_text)
    if topic.id in SCAN_ANSWERS and context.latest_scan:
        return SCAN_ANSWERS[topic.id](context.latest_scan, context, message.normalised_text)
    if topic.id == SHELF_TOPIC_ID and context.shelf:
        return describe_shelf(context)
    if topic.id in STYLE_ANSWERS:
        return split_paragraphs(create_style_answer(topic, message, context))
    if topic.id == "my-skin-type" and context.skin_type is not SkinType.UNSURE:
        note = knowledge.skin_notes["routine"][context.skin_type]
        return f"Your profile says you have {context.skin_type} skin. {note}"

    answer = split_paragraphs(topic.get_answer(context.is_minor))
    if usage_answer := find_usage_answer(topic, message, context, knowledge):
        answer = join_paragraphs(usage_answer, get_opening(answer))
    skin_notes = knowledge.skin_notes[topic.skin_note_id] if topic.skin_note_id else {}
    return join_paragraphs(
        create_score_note(topic.id, context),
        answer,
        skin_notes.get(find_skin_type(message) or context.skin_type),
    )


def get_follow_up_answer(subject: Subject, aspect: Aspect, is_minor: bool) -> str | None:
    if is_minor and subject.minor_answer:
        return subject.minor_answer
    if aspect in (Aspect.MORNING, Aspect.NIGHT) and aspect not in subject.answers:
        aspect = Aspect.TIMING
    return subject.answers.get(aspect)


def find_usage_answer(
    topic: Topic, message: Message, context: CoachContext, knowledge: Knowledge
) -> str | None:
    """Return the direct answer to a question such as "can I use niacinamide in the morning?"."""
    subject = knowledge.subjects.get(topic.id)
    if subject is None or all(subject.name != i.name.lower() for i in knowledge.ingredients):
        return None
    # The full answer on an adult-only ingredient holds cautions that must not be left out.
    if subject.minor_answer:
        return None
    name_words = {*subject.name.split(), "serum"}
    other_words = [word for word in message.normalised_text.split() if word not in name_words]
    aspect = find_aspect(" ".join(other_words), knowledge.vocabulary.follow_up_words)
    if aspect is None or aspect in OVERVIEW_ASPECTS:
        return None
    return get_follow_up_answer(subject, aspect, context.is_minor)


def choose_exercise_id(topic: Topic, context: CoachContext) -> str | None:
    """Return the topic's first exercise that the member can open."""
    exercise_ids: list[str | None] = list(topic.exercise_ids)
    if topic.id == "my-exercise" and context.plan:
        task = find_exercise_task(context.plan)
        exercise_ids.insert(0, task.exercise_id if task else None)
    unlocked_ids = {e.id for e in get_exercises() if context.is_premium or not e.premium}
    return next((exercise_id for exercise_id in exercise_ids if exercise_id in unlocked_ids), None)
