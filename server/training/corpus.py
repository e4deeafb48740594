"""Reads the labelled messages in examples/."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from aglow.text.words import STRETCHED_LETTER, split_words

EXAMPLES_DIRECTORY = Path(__file__).resolve().parent / "examples"
# Written without sight of the topics and labelled afterwards, so they resemble real traffic.
QUESTIONS_PATH = EXAMPLES_DIRECTORY / "questions.tsv"
OFF_TOPIC_PATH = EXAMPLES_DIRECTORY / "off_topic.txt"


@dataclass(frozen=True)
class Question:
    # The ids of the topics that answer it, best first, or `uncovered` or `off-topic`.
    labels: list[str]
    text: str


def read_lines(path: Path) -> list[str]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


def read_questions(path: Path) -> list[Question]:
    """Each line of `path` holds comma-separated labels, a tab and a message."""
    rows = (line.split("\t") for line in read_lines(path))
    return [Question(labels.split(","), text) for labels, text in rows]


def count_words(texts: Iterable[str]) -> dict[str, int]:
    """Return the count of each word, most frequent first."""
    # A counted word is never corrected, so "dieee" must not make "diee" a word.
    words = [word for word in " ".join(texts).split() if not STRETCHED_LETTER.search(word)]
    return dict(Counter(split_words(" ".join(words))).most_common())
