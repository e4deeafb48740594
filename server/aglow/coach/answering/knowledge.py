"""The schema of the files in aglow/coach/knowledge, and their loader."""

from enum import StrEnum
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from aglow.core.profile_types import SkinType
from aglow.ingredients.actives import Active
from aglow.text.data_files import read_yaml

KNOWLEDGE_DIRECTORY = Path(__file__).resolve().parent.parent / "knowledge"
WEIGHTS_DIRECTORY = KNOWLEDGE_DIRECTORY.with_name("weights")
PAIR_TOPIC_ID = "mixing-ingredients"


class KnowledgeModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Topic(KnowledgeModel):
    id: str
    # The main phrasing, which is also offered as a suggestion.
    question: str
    phrasings: tuple[str, ...]
    # `answer` suits every age. Adults get `adult_answer` instead, and `adult_note` after it.
    answer: str
    adult_answer: str | None = None
    adult_note: str | None = None
    subject_id: str | None = None
    skin_note_id: str | None = None
    # In order of preference. The first that the member can open is attached.
    exercise_ids: tuple[str, ...] = ()
    # False for small talk, and for subjects that the coach never raises first.
    is_suggested: bool = True
    # Small talk is never answered from a guess, or as one of two questions.
    is_small_talk: bool = False
    # "thanks" or "bye" answers something. As a first message, it may be a farewell.
    needs_conversation: bool = False
    # "I finally did it" is praised only when it says what was done.
    needs_field_word: bool = False

    def get_answer(self, is_minor: bool) -> str:
        if is_minor:
            return self.answer
        return " ".join(filter(None, [self.adult_answer or self.answer, self.adult_note]))


class Aspect(StrEnum):
    """What a follow-up question asks about the previous subject."""

    FREQUENCY = "frequency"
    TIMING = "timing"
    MORNING = "morning"
    NIGHT = "night"
    REASON = "reason"
    DURATION = "duration"
    METHOD = "method"
    SAFETY = "safety"


class Subject(KnowledgeModel):
    """Answers to follow-up questions, shared by the topics on one subject."""

    name: str
    # Set when the subject is an active, which the ingredient rules may exclude.
    active: Active | None = None
    answers: dict[Aspect, str]
    # When set, a minor gets this in place of every entry of `answers`.
    minor_answer: str | None = None


class Ingredient(KnowledgeModel):
    name: str
    active: Active | None = None
    # A lower number goes on the skin first.
    layer_index: int
    purpose: str


class Vocabulary(KnowledgeModel):
    # Slang and abbreviations, expanded before spelling correction.
    expansions: dict[str, str]
    # Each listed word or phrase is indexed as its key.
    synonyms: dict[str, tuple[str, ...]]
    stop_words: frozenset[str]
    # A message made only of these words has no subject of its own.
    follow_up_words: frozenset[str]


class FieldWords(KnowledgeModel):
    """Words separated by spaces."""

    care: str
    related: str


class Knowledge(KnowledgeModel):
    topics: dict[str, Topic]
    subjects: dict[str, Subject]
    skin_notes: dict[str, dict[SkinType, str]]
    ingredients: tuple[Ingredient, ...]
    vocabulary: Vocabulary
    field_words: FieldWords


@cache
def load_knowledge() -> Knowledge:
    sections = {path.stem: read_yaml(path) for path in KNOWLEDGE_DIRECTORY.glob("*.yaml")}
    sections["topics"] = {
        topic["id"]: topic
        for path in sorted(KNOWLEDGE_DIRECTORY.glob("topics/*.yaml"))
        for topic in read_yaml(path)
    }
    return Knowledge.model_validate(sections)
