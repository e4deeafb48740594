"""Features that both classifiers derive from words. A prefix names the kind of each."""

from collections.abc import Sequence
from itertools import pairwise

CHARACTER_NGRAM_LENGTH = 4
MAX_PAIR_DISTANCE = 4

BIGRAM_PREFIX = "bigram:"
PAIR_PREFIX = "pair:"
CHARACTERS_PREFIX = "characters:"


def get_bigrams(words: Sequence[str]) -> set[str]:
    """The start and the end of the text count as words."""
    return {f"{BIGRAM_PREFIX}{first} {second}" for first, second in pairwise(["^", *words, "$"])}


def get_nearby_pairs(words: Sequence[str]) -> set[str]:
    """Pairs are unordered, so "spots on my chin" and "chin spots" share one."""
    return {
        f"{PAIR_PREFIX}{min(first, second)} {max(first, second)}"
        for index, first in enumerate(words)
        for second in words[index + 1 : index + 1 + MAX_PAIR_DISTANCE]
    }


def get_character_ngrams(words: Sequence[str]) -> set[str]:
    """These relate misspelt and compound words to known ones."""
    return {
        CHARACTERS_PREFIX + marked_word[index : index + CHARACTER_NGRAM_LENGTH]
        for marked_word in {f"<{word}>" for word in words}
        for index in range(len(marked_word) - CHARACTER_NGRAM_LENGTH + 1)
    }
