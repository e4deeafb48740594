"""The coach that answers from the written knowledge base."""

from functools import cache

from aglow.coach.answering.answerer import Answerer
from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.interface import CoachContext, CoachReply
from aglow.exercises.catalogue import get_exercises


@cache
def load_answerer() -> Answerer:
    # Fills the catalogue's cache, so that no reply reads a file on the event loop.
    get_exercises()
    return Answerer(load_knowledge())


class DefaultCoach:
    is_remote = False

    def needs_member_data(self, text: str, context: CoachContext) -> bool:
        return load_answerer().needs_member_data(text, context)

    async def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        return load_answerer().create_reply(text, context)
