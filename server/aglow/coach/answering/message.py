"""A member's message, and the details that it names."""

import re
from dataclasses import dataclass

from aglow.analysis.schemas import FaceShape
from aglow.coach.answering.knowledge import Ingredient, Knowledge
from aglow.coach.answering.tokenizer import Tokenizer
from aglow.core.profile_types import SkinType

FACE_SHAPES_BY_WORD = {shape.value: shape for shape in FaceShape} | {
    "long": FaceShape.OBLONG,
    "rectangular": FaceShape.OBLONG,
    "triangular": FaceShape.TRIANGLE,
}
SHAPE_WORD = "|".join(FACE_SHAPES_BY_WORD)
# A shape counts only when it describes the face: "round glasses" and "long hair" name none.
FACE_SHAPE_PATTERN = re.compile(
    rf"\b({SHAPE_WORD})(?:er|ish)? (?:shaped? )?(?:face|head|jaw)"
    rf"|\b(?:face|shape|mine) is (?:\w+ )?({SHAPE_WORD})\b"
    rf"|^(?:(?:its|it is|i am|what about|and|for|an?) )*({SHAPE_WORD})(?: shaped?)?$"
)
SKIN_TYPES_BY_WORD = {
    "dry": SkinType.DRY,
    "oily": SkinType.OILY,
    "greasy": SkinType.OILY,
    "combination": SkinType.COMBINATION,
    "combo": SkinType.COMBINATION,
    "normal": SkinType.NORMAL,
}
SKIN_TYPE_WORD = "|".join(SKIN_TYPES_BY_WORD)
SKIN_TYPE_PATTERN = re.compile(
    rf"\b({SKIN_TYPE_WORD}) (?:skin|face)|\b(?:skin|face) is (?:\w+ )?({SKIN_TYPE_WORD})\b"
)
# An age counts only as the member's own: "I am 14 days in" and "my 14 year old" state none.
MINOR_AGE_PATTERN = re.compile(
    r"\bi am (?:only |just |an? )?1[0-8]\b(?! (?:days?|weeks?|months?|minutes?|hours?|points?))"
)
QUESTION_BOUNDARY = re.compile(
    r"\?+\s*(?:(?:and|also|oh)\b,?\s*)*"
    r"|\b(?:and also|also|and)\b,?\s+(?=(?:how|whats?|which|why|when|is|are|can|should|do|does)\b)",
    re.IGNORECASE,
)


def split_questions(text: str) -> list[str]:
    """Split `text` after each question mark, and where "and" or "also" starts a new question."""
    return [part for part in QUESTION_BOUNDARY.split(text) if part.strip()]


@dataclass(frozen=True)
class Message:
    normalised_text: str
    stems: list[str]
    # The stems that are not stop words.
    terms: list[str]
    # The terms that name a subject. "how often should I use it?" has none.
    subject_terms: set[str]
    # By term, in the order in which the message names them.
    ingredients: dict[str, Ingredient]

    @property
    def word_count(self) -> int:
        return len(self.normalised_text.split())

    def states_minor_age(self) -> bool:
        return bool(MINOR_AGE_PATTERN.search(self.normalised_text))

    def find_face_shape(self) -> FaceShape | None:
        match = FACE_SHAPE_PATTERN.search(self.normalised_text)
        return FACE_SHAPES_BY_WORD["".join(match.groups(""))] if match else None

    def find_skin_type(self) -> SkinType | None:
        match = SKIN_TYPE_PATTERN.search(self.normalised_text)
        return SKIN_TYPES_BY_WORD["".join(match.groups(""))] if match else None


class MessageParser:
    def __init__(self, knowledge: Knowledge, word_counts: dict[str, int]) -> None:
        self._tokenizer = Tokenizer(knowledge.vocabulary, word_counts)
        self._follow_up_stems = {
            stem
            for word in knowledge.vocabulary.follow_up_words
            for stem in self._tokenizer.get_stems([word])
        }
        self._ingredients_by_term = {
            self._tokenizer.get_stems(self._tokenizer.get_words(ingredient.name))[0]: ingredient
            for ingredient in knowledge.ingredients
        }

    def normalise_text(self, text: str) -> str:
        return " ".join(self._tokenizer.get_words(text))

    def parse_message(self, text: str) -> Message:
        words = self._tokenizer.get_words(text)
        stems = self._tokenizer.get_stems(words)
        terms = self._tokenizer.remove_stop_terms(stems)
        return Message(
            normalised_text=" ".join(words),
            stems=stems,
            terms=terms,
            subject_terms=set(terms) - self._follow_up_stems,
            ingredients={
                term: self._ingredients_by_term[term]
                for term in terms
                if term in self._ingredients_by_term
            },
        )
