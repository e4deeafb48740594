"""Lays out a reply as short paragraphs."""

import re

MAX_WORD_COUNT = 129
PARAGRAPH_BREAK = "\n\n"
MAX_SINGLE_PARAGRAPH_WORD_COUNT = 40
FIRST_PARAGRAPH_SHARE = 0.45
# A sentence that refers back to the previous one stays in its paragraph.
PARAGRAPH_START = re.compile(
    r"(?<=[.?!]) (?=[A-Z])(?!(?:It|They|That|This|These|Then|Otherwise|Either way)\b)"
)
SENTENCE_BOUNDARY = re.compile(r"(?<=[.?!])\s+")


def split_sentences(text: str) -> list[str]:
    return SENTENCE_BOUNDARY.split(text)


def count_words(text: str) -> int:
    return len(text.split())


def split_paragraphs(text: str) -> str:
    """Break a long `text` in two, at the sentence boundary nearest to its middle."""
    boundaries = [match.start() for match in PARAGRAPH_START.finditer(text)]
    if count_words(text) <= MAX_SINGLE_PARAGRAPH_WORD_COUNT or not boundaries:
        return text
    index = min(boundaries, key=lambda index: abs(index - FIRST_PARAGRAPH_SHARE * len(text)))
    return f"{text[:index]}{PARAGRAPH_BREAK}{text[index + 1 :]}"


def join_paragraphs(*paragraphs: str | None) -> str:
    return PARAGRAPH_BREAK.join(filter(None, paragraphs))


def get_opening(text: str) -> str:
    return text.partition(PARAGRAPH_BREAK)[0]


def join_answers(*answers: str) -> str:
    """Give each answer one paragraph: all of its text if that fits, or else its opening."""
    if sum(map(count_words, answers)) <= MAX_WORD_COUNT:
        return join_paragraphs(*(answer.replace(PARAGRAPH_BREAK, " ") for answer in answers))
    return join_paragraphs(*map(get_opening, answers))
