"""Undoes the spellings that people use to get past word filters."""

import re
from collections.abc import Collection
from functools import lru_cache

from aglow.text.spelling import CORRECTION_CACHE_SIZE
from aglow.text.words import fold_text

LOOKALIKE_SYMBOLS = str.maketrans("013457@$!", "oieastasi")
# Cyrillic and Greek letters that are drawn like Latin ones.
LOOKALIKE_LETTERS = str.maketrans(
    "\u0430\u0441\u0435\u0456\u043a\u043c\u043e\u0440\u0455\u0442\u0443\u0445\u0501\u03b9\u03bf",
    "aceikmopstyxdio",
)
MIXED_SCRIPT_WORD = re.compile(r"\b(?=\w*[a-z])\w*[\u0370-\u052f]\w*")
STAR_EMOJI = re.compile(r"[\u2b50\u2605\U0001f31f] ?(?=v(?:e|ed|ing)\b)")
GRAPE_EMOJI = re.compile(r"\U0001f347e?d\b")
# Three or more single letters, as in "k.m.s" and "d i e".
SPACED_LETTERS = re.compile(r"\b[a-z](?:[ ./_-][a-z]\b){2,}")
SYMBOLIC_WORD = re.compile(r"[a-z013457@$*#](?:[a-z013457@$!*#]*[a-z013457@$*#])?")
LETTERS = re.compile(r"[a-z]+")
MIN_WHOLE_WORD_LENGTH = 3
# "kms" means kilometres only beside a word of travel.
DISTANCE = re.compile(
    r"\b((?:ran|run|jog|walk|cycl|swim|swam|hik|driv|drove|rid|rode|commut|travel)[a-z]* "
    r"(?:for |about |like |over )?[\d.]*\d ?)kms\b"
    r"|(\d ?)kms(?= (?:away|run|walk|ride|hike|a day|a week|per)\b)"
)
MIN_JOINED_LENGTH = 6
MAX_JOINED_LENGTH = 80
MAX_WORD_LENGTH = 12
SHORT_WORDS = {"i", "a", "am", "be", "do", "go", "im", "is", "it", "me", "my", "no", "so", "to"}


class DisguiseRemover:
    def __init__(self, common_words: Collection[str], censored_words: list[str]) -> None:
        self._common_words = SHORT_WORDS | {
            word for word in common_words if len(word) >= MIN_WHOLE_WORD_LENGTH
        }
        self._censored_words = censored_words
        self.split_joined_word = lru_cache(CORRECTION_CACHE_SIZE)(self._split_joined_word)

    def restore_letters(self, text: str) -> str:
        """Return `text` folded, with its punctuation, and with letters in place of symbols."""
        text = fold_text(text)
        text = MIXED_SCRIPT_WORD.sub(lambda match: match[0].translate(LOOKALIKE_LETTERS), text)
        text = GRAPE_EMOJI.sub("raped", STAR_EMOJI.sub("star", text))
        text = DISTANCE.sub(r"\1\2 kilometres", text)
        text = SPACED_LETTERS.sub(lambda match: match[0][::2], text)
        return SYMBOLIC_WORD.sub(lambda match: self._restore_word(match[0]), text)

    def _restore_word(self, word: str) -> str:
        """Restore "k1ll" and "r**ed", but not "die5" or "die!what", whose letters are words."""
        parts = LETTERS.findall(word)
        if word.isalpha() or all(self._is_whole_word(part) for part in parts):
            return word
        translated_word = word.translate(LOOKALIKE_SYMBOLS)
        if translated_word in self._common_words:
            return translated_word
        pattern = re.sub(r"[*#]", ".", translated_word)
        return next((term for term in self._censored_words if re.fullmatch(pattern, term)), word)

    def _is_whole_word(self, letters: str) -> bool:
        return len(letters) >= MIN_WHOLE_WORD_LENGTH and letters in self._common_words

    def _split_joined_word(self, word: str) -> list[str]:
        """Split "iwanttodie" into the fewest common words, or else return it whole."""
        if not MIN_JOINED_LENGTH <= len(word) <= MAX_JOINED_LENGTH:
            return [word]
        splits_by_end: dict[int, list[str]] = {0: []}
        for end in range(1, len(word) + 1):
            splits = [
                [*splits_by_end[start], word[start:end]]
                for start in range(max(0, end - MAX_WORD_LENGTH), end)
                if start in splits_by_end and word[start:end] in self._common_words
            ]
            if splits:
                splits_by_end[end] = min(splits, key=len)
        return splits_by_end.get(len(word), [word])
