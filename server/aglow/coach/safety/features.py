"""Converts a clause to the classifier's features."""

from itertools import combinations, pairwise

import Stemmer
from pydantic import BaseModel

from aglow.coach.answering.knowledge import read_yaml
from aglow.coach.safety.concerns import SAFETY_DIRECTORY

END_MARKER = "$"


class Lexicon(BaseModel):
    # Slang, abbreviations and contractions, with their standard wording.
    expansions: dict[str, str]
    # Groups of words that play the same part in a message, separated by spaces.
    concepts: dict[str, str]
    # Words one typo away from a sensitive word, which spelling correction must leave unchanged.
    protected_words: str
    # Alone, these show only the style of a message, so they count only as part of a word pair.
    function_words: str


def read_lexicon() -> Lexicon:
    return Lexicon.model_validate(read_yaml(SAFETY_DIRECTORY / "lexicon.yaml"))


class FeatureExtractor:
    """Concepts let one example, "my jaw hurts", stand for others, such as "my ear aches"."""

    def __init__(self, lexicon: Lexicon) -> None:
        self._stemmer = Stemmer.Stemmer("english")
        self._function_stems = set(self._stemmer.stemWords(lexicon.function_words.split()))
        self._concepts_by_stem: dict[str, list[str]] = {}
        for concept, words in lexicon.concepts.items():
            for stem in dict.fromkeys(self._stemmer.stemWords(words.split())):
                self._concepts_by_stem.setdefault(stem, []).append(concept.upper())

    def extract_features(self, clause: str) -> list[str]:
        stems = self._stemmer.stemWords(clause.split())
        concepts = {concept for stem in stems for concept in self._concepts_by_stem.get(stem, [])}
        return [
            *(stem for stem in stems if stem not in self._function_stems),
            *map(" ".join, pairwise([*stems, END_MARKER])),
            *concepts,
            *map("+".join, combinations(sorted(concepts), 2)),
        ]
