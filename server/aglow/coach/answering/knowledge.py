"""The schema of the files in aglow/coach/knowledge, and their loader."""

from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

import yaml
from pydantic import BaseModel, ConfigDict

from aglow.analysis.schemas import FaceShape
from aglow.core.profile_types import SkinType

KNOWLEDGE_DIRECTORY = Path(__file__).resolve().parent.parent / "knowledge"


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
    # Small talk is never answered tentatively, or as one of two questions.
    is_small_talk: bool = False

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
    answers: dict[Aspect, str]
    # When set, a minor gets this in place of every entry of `answers`.
    minor_answer: str | None = None


class IngredientKind(StrEnum):
    """From the most irritating to the least."""

    RETINOID = "retinoid"
    STRONG_ACID = "strong_acid"
    BENZOYL_PEROXIDE = "benzoyl_peroxide"
    MILD_ACID = "mild_acid"
    VITAMIN_C = "vitamin_c"
    GENTLE = "gentle"


class Ingredient(KnowledgeModel):
    name: str
    kind: IngredientKind
    # A lower number goes on the skin first.
    layer_index: int
    purpose: str


class FaceShapeAdvice(KnowledgeModel):
    description: str
    hair: str
    glasses: str
    beard: str
    brows: str
    makeup: str


class Vocabulary(KnowledgeModel):
    # Slang and abbreviations, expanded before spelling correction.
    expansions: dict[str, str]
    # Each listed word or phrase is indexed as its key.
    synonyms: dict[str, tuple[str, ...]]
    stop_words: frozenset[str]
    # A message made only of these words has no subject of its own.
    follow_up_words: frozenset[str]
    # Correctly spelt words that the training text may lack.
    protected_words: frozenset[str]


class Knowledge(KnowledgeModel):
    topics: dict[str, Topic]
    subjects: dict[str, Subject]
    skin_notes: dict[str, dict[SkinType, str]]
    ingredients: tuple[Ingredient, ...]
    face_shapes: dict[FaceShape, FaceShapeAdvice]
    vocabulary: Vocabulary


def read_yaml(path: Path) -> Any:  # noqa: ANN401
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)


@cache
def load_knowledge() -> Knowledge:
    sections = {path.stem: read_yaml(path) for path in KNOWLEDGE_DIRECTORY.glob("*.yaml")}
    sections["topics"] = {
        topic["id"]: topic
        for path in sorted(KNOWLEDGE_DIRECTORY.glob("topics/*.yaml"))
        for topic in read_yaml(path)
    }
    return Knowledge.model_validate(sections)
