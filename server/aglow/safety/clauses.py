"""Splits a message into the parts that the classifier judges separately."""

import re

from aglow.text.words import split_words

SENTENCE_BOUNDARY = re.compile(r"[.!?;\n\u2026]+")
CLAUSE_BOUNDARY = re.compile(
    r"[,:()\u2013\u2014]| - |\b(?:but|because|bc|cos|coz|cuz|also|btw|anyways?|although|though|"
    r"tho|ps|plus|honestly|tbh|lol|lmao|haha|(?:and|so|or|since) (?=(?:i|im|ive|my|now|is|should|"
    r"can|how|sometimes|lately)\b))\b",
    re.IGNORECASE,
)
# A shorter part has too little context for the classifier, unless it is the whole message.
MIN_CLAUSE_WORD_COUNT = 3
# Unpunctuated text is also read through overlapping windows.
WINDOW_WORD_COUNT = 12
WINDOW_STEP = 6


def get_windows(words: list[str]) -> list[str]:
    if len(words) <= WINDOW_WORD_COUNT + WINDOW_STEP // 2:
        return []
    last_start = len(words) - WINDOW_WORD_COUNT
    starts = [*range(0, last_start, WINDOW_STEP), last_start]
    return [" ".join(words[start : start + WINDOW_WORD_COUNT]) for start in starts]


def split_clauses(text: str) -> list[str]:
    """Return `text`, its sentences, their clauses and the windows of long clauses."""
    sentences = SENTENCE_BOUNDARY.split(text)
    clauses = [clause for sentence in sentences for clause in CLAUSE_BOUNDARY.split(sentence)]
    words_by_part = {part: split_words(part) for part in {text, *sentences, *clauses}}
    windows = [window for clause in clauses for window in get_windows(words_by_part[clause])]
    whole, *parts = [" ".join(words_by_part[part]) for part in [text, *sentences, *clauses]]
    long_parts = [part for part in parts + windows if len(part.split()) >= MIN_CLAUSE_WORD_COUNT]
    return list(dict.fromkeys([whole, *long_parts]))
