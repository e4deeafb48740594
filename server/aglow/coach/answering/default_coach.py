"""The coach that answers from the written knowledge base."""

import asyncio
from functools import cache
from threading import Lock

from aglow.coach.answering.answerer import Answerer
from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.interface import CoachContext, CoachReply
from aglow.exercises.catalogue import get_exercises

LOAD_LOCK = Lock()


@cache
def build_answerer() -> Answerer:
    # Fills the catalogue's cache, so that no reply reads a file on the event loop.
    get_exercises()
    return Answerer(load_knowledge())


def load_answerer() -> Answerer:
    """Return the process's one Answerer. Parallel first calls wait for a single build."""
    with LOAD_LOCK:
        return build_answerer()


class DefaultCoach:
    def __init__(self) -> None:
        self._answerer: Answerer | None = None

    async def get_answerer(self) -> Answerer:
        if self._answerer is None:
            self._answerer = await asyncio.to_thread(load_answerer)
        return self._answerer

    async def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        return (await self.get_answerer()).create_reply(text, context)
