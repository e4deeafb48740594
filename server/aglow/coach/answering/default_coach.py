"""The coach that answers from the written knowledge base."""

from functools import cache

from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.retrieval import TopicIndex
from aglow.coach.interface import CoachContext, CoachReply, ReplyCategory

UNKNOWN_TEXT = (
    "I'm not sure I have a good answer to that. Try asking it another way, or pick one of these. "
    'If something is worrying you, tap "Need support now?" or talk to someone you trust.'
)


@cache
def load_topic_index() -> TopicIndex:
    return TopicIndex(load_knowledge())


class DefaultCoach:
    async def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        matches = load_topic_index().search_topics(text)
        if not matches[0].is_confident:
            suggestions = tuple(match.topic.question for match in matches)
            return CoachReply(UNKNOWN_TEXT, ReplyCategory.UNKNOWN, suggestions=suggestions)
        topic = matches[0].topic
        return CoachReply(topic.answer, topic.category, topic.id)
