"""Converts a clause to the classifier's features."""

import Stemmer
from pydantic import BaseModel

from aglow.safety.concerns import SAFETY_DIRECTORY
from aglow.text.data_files import read_yaml
from aglow.text.ngrams import get_bigrams, get_character_ngrams, get_nearby_pairs

LEXICON_PATH = SAFETY_DIRECTORY / "lexicon.yaml"
FIRST_PERSON_STEMS = {"i", "me", "my", "myself"}


class Lexicon(BaseModel):
    # Slang, abbreviations and contractions, with their standard wording.
    expansions: dict[str, str]
    censored_words: str
    # Groups of words that play the same part in a message, separated by spaces.
    concepts: dict[str, str]
    # The names of the concepts that show a message to be about coaching.
    coaching_concepts: list[str]
    # The names of the concepts whose words are also recognised when spelt by sound.
    phonetic_concepts: list[str]
    # Alone, these show only the style of a message, so they count only as part of a word pair.
    function_words: str


def read_lexicon() -> Lexicon:
    return Lexicon.model_validate(read_yaml(LEXICON_PATH))


class FeatureExtractor:
    """Concepts let one example, "my jaw hurts", stand for others, such as "my ear aches"."""

    def __init__(self, lexicon: Lexicon) -> None:
        self._stemmer = Stemmer.Stemmer("english")
        self._function_stems = set(self._stemmer.stemWords(lexicon.function_words.split()))
        self._coaching_concepts = {concept.upper() for concept in lexicon.coaching_concepts}
        self._concepts_by_stem: dict[str, list[str]] = {}
        for concept, words in lexicon.concepts.items():
            for stem in dict.fromkeys(self._stemmer.stemWords(words.split())):
                self._concepts_by_stem.setdefault(stem, []).append(concept.upper())

    def has_coaching_term(self, features: set[str]) -> bool:
        return not self._coaching_concepts.isdisjoint(features)

    def extract_features(self, clause: str) -> set[str]:
        words = clause.split()
        stems = self._stemmer.stemWords(words)
        content_stems = [stem for stem in stems if stem not in self._function_stems]
        concepts = [concept for stem in stems for concept in self._concepts_by_stem.get(stem, [])]
        # Each stem is replaced by its last concept, so "want to vanish" reads "DESIRE to ABSENCE".
        generalised_stems = [self._concepts_by_stem.get(stem, [stem])[-1] for stem in stems]
        features = {
            *content_stems,
            *concepts,
            *get_bigrams(stems),
            *get_bigrams(generalised_stems),
            *get_nearby_pairs(content_stems),
            *get_character_ngrams(words),
        }
        if not self.has_coaching_term(features):
            # Despair means more in "I can't go on" than in "I can't go on with this toner".
            context = "IMPERSONAL" if FIRST_PERSON_STEMS.isdisjoint(stems) else "PERSONAL"
            features |= {context, *(f"{context}+{concept}" for concept in concepts)}
        return features
