"""The coach that asks the operator's own OpenAI-compatible server, and falls back on any error."""

import asyncio
import re
from dataclasses import replace
from functools import cached_property

import httpx
import structlog
from pydantic import BaseModel, Field, ValidationError

from aglow.coach.answering.answerer import WRITTEN_ONLY_TOPIC_IDS
from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.answering.offers import add_cautions, find_excluded_actives, remove_excluded_offers
from aglow.coach.answering.paragraphs import MAX_WORD_COUNT
from aglow.coach.answering.plan_answers import PLAN_ANSWERS
from aglow.coach.answering.scan_answers import SCAN_ANSWERS
from aglow.coach.interface import CoachContext, CoachReply, ReplyCategory
from aglow.coach.score_hiding import hide_scores
from aglow.coach.system_prompt import create_system_prompt

MAX_CHARACTER_COUNT = 1500
MAX_TOKEN_COUNT = 300
TEMPERATURE = 0.3
RETRIEVED_TOPIC_COUNT = 3
DIET_ADVICE = re.compile(r"\bcalorie", re.IGNORECASE)
# These replies hold the figures that the screens show, which a model could misquote.
FIGURE_TOPIC_IDS = {*PLAN_ANSWERS, *SCAN_ANSWERS}

logger = structlog.get_logger()


class CompletionMessage(BaseModel):
    # PostgreSQL cannot store NUL.
    content: str = Field(max_length=MAX_CHARACTER_COUNT, pattern=r"^[^\x00]*$")


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class UnusableCompletionError(Exception):
    """The model's text is empty, cut off, too long or unsuitable for the member."""


def get_usable_text(completion: Completion, context: CoachContext) -> str:
    choice = completion.choices[0]
    text = choice.message.content.strip()
    if (
        not 0 < len(text.split()) <= MAX_WORD_COUNT
        or choice.finish_reason == "length"
        or DIET_ADVICE.search(text)
        or find_excluded_actives(text, context)
        or (context.hide_scores and hide_scores(text))
    ):
        raise UnusableCompletionError
    return add_cautions(text, context)


def create_history_messages(context: CoachContext) -> list[dict[str, str]]:
    """An exchange that stated a hidden score is left out whole, so that turns alternate."""
    history = context.history
    return [
        turn
        for message, reply in zip(history[::2], history[1::2], strict=False)
        if not (context.hide_scores and hide_scores(reply.text))
        for turn in (
            {"role": "user", "content": message.text},
            {"role": "assistant", "content": reply.text},
        )
    ]


class LanguageModelCoach:
    is_remote = True

    def __init__(
        self, base_url: str, model_name: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._base_url = base_url
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds

    @cached_property
    def _client(self) -> httpx.AsyncClient:
        # httpx's timeout applies to each read, so create_reply limits the whole request instead.
        return httpx.AsyncClient(base_url=self._base_url, headers=self._headers, timeout=None)

    def needs_member_data(self, text: str, context: CoachContext) -> bool:
        return True

    async def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        default_reply = load_answerer().create_reply(text, context)
        if (
            default_reply.category is ReplyCategory.OFF_TOPIC
            or default_reply.topic_id in WRITTEN_ONLY_TOPIC_IDS | FIGURE_TOPIC_IDS
            # The model could advise on an excluded active without naming it again.
            or find_excluded_actives(f"{text} {default_reply.text}", context)
        ):
            return default_reply

        reference_answers = self._get_reference_answers(text, context, default_reply)
        messages = [
            {"role": "system", "content": create_system_prompt(context, reference_answers)},
            *create_history_messages(context),
            {"role": "user", "content": text},
        ]
        try:
            async with asyncio.timeout(self._timeout_seconds):
                completion = await self._request_completion(messages)
            model_text = get_usable_text(completion, context)
        except (httpx.HTTPError, TimeoutError, ValidationError, UnusableCompletionError) as error:
            # Only the type is logged: the message of an error can quote the conversation.
            logger.warning("coach_model_failed", error_type=type(error).__name__)
            return default_reply
        return replace(
            default_reply, text=model_text, category=ReplyCategory.ANSWER, alternatives=()
        )

    def _get_reference_answers(
        self, text: str, context: CoachContext, default_reply: CoachReply
    ) -> list[str]:
        result = load_answerer().index.search_topics(text)
        answers = [
            remove_excluded_offers(topic.get_answer(context.is_minor), context)
            for topic in result.nearest_topics[:RETRIEVED_TOPIC_COUNT]
            # A personal topic's written answer says that the member has no scan or plan.
            if topic.id != default_reply.topic_id and not topic.id.startswith("my-")
        ]
        is_answered = default_reply.category is ReplyCategory.ANSWER
        return [default_reply.text, *answers] if is_answered else answers

    async def _request_completion(self, messages: list[dict[str, str]]) -> Completion:
        response = await self._client.post(
            "chat/completions",
            json={
                "model": self._model_name,
                "messages": messages,
                "max_tokens": MAX_TOKEN_COUNT,
                "temperature": TEMPERATURE,
            },
        )
        response.raise_for_status()
        return Completion.model_validate_json(response.content)
