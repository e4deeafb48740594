"""Answers each line of standard input as a new member's first message, as one line of JSON."""

import asyncio
import json
import sys

from aglow.coach.answering.default_coach import DefaultCoach
from aglow.coach.interface import CoachContext
from aglow.coach.responder import create_coach_reply, create_support_reply


async def main() -> None:
    coach = DefaultCoach()
    context = CoachContext()
    for line in sys.stdin.buffer:
        text = line.decode(errors="replace").strip()
        reply = create_support_reply(text, context) or await create_coach_reply(
            coach, text, context
        )
        print(json.dumps({"text": reply.text, "category": reply.category}), flush=True)


if __name__ == "__main__":
    asyncio.run(main())
