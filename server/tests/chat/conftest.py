import asyncio
from dataclasses import replace

import pytest

from aglow.coach.interface import CoachReply, ReplyCategory


class RecordingCoach:
    """Numbers its replies, and records the context of each."""

    is_remote = True

    def __init__(self):
        self.contexts = []
        self.on_reply = lambda: None

    def needs_member_data(self, text, context):
        return True

    async def create_reply(self, text, context):
        self.contexts.append(context)
        reply_number = len(self.contexts)
        await asyncio.to_thread(self.on_reply)
        return CoachReply(
            f"Reply {reply_number}", ReplyCategory.ANSWER, "topic", "exercise", ("How often?",)
        )


@pytest.fixture
def coach():
    return RecordingCoach()


@pytest.fixture
def dependencies(dependencies, coach):
    return replace(dependencies, coach=coach)


@pytest.fixture
def send_message(client):
    def send_message(member, text="Which cleanser should I use?", **fields):
        return client.post("/chat", json={"text": text, **fields}, headers=member.headers)

    return send_message


@pytest.fixture
def list_messages(client):
    def list_messages(member, **parameters):
        return client.get("/chat", params=parameters, headers=member.headers).json()

    return list_messages


@pytest.fixture
def get_messages_left(client):
    def get_messages_left(member):
        return client.get("/me/usage", headers=member.headers).json()["chatMessagesLeft"]

    return get_messages_left
