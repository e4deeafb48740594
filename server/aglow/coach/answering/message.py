"""A member's message as words, stems and terms."""

from dataclasses import dataclass

from aglow.coach.answering.knowledge import Ingredient, Knowledge
from aglow.coach.answering.tokenizer import Tokenizer


@dataclass(frozen=True)
class Message:
    text: str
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


class MessageParser:
    def __init__(self, knowledge: Knowledge, word_counts: dict[str, int]) -> None:
        self._tokenizer = Tokenizer(knowledge.vocabulary, word_counts)
        self._follow_up_stems = {
            stem
            for word in knowledge.vocabulary.follow_up_words
            for stem in self._tokenizer.get_stems([word])
        }
        self._ingredients_by_term = {
            self.get_stems(ingredient.name)[0]: ingredient for ingredient in knowledge.ingredients
        }

    def normalise_text(self, text: str) -> str:
        return " ".join(self._tokenizer.get_words(text))

    def get_stems(self, text: str) -> list[str]:
        return self._tokenizer.get_stems(self._tokenizer.get_words(text))

    def parse_message(self, text: str) -> Message:
        words = self._tokenizer.get_words(text)
        stems = self._tokenizer.get_stems(words)
        terms = self._tokenizer.remove_stop_terms(stems)
        return Message(
            text=text,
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
