"""Reads the labelled messages in examples/ and in the knowledge base."""

import re
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

from aglow.coach.answering.knowledge import Knowledge
from aglow.coach.answering.ranking import DECLINE_LABELS, OFF_TOPIC_LABEL
from aglow.coach.answering.tokenizer import STRETCHED_LETTER, split_words

EXAMPLES_DIRECTORY = Path(__file__).resolve().parent / "examples"
COVERED_GROUP = "covered"
WORRY = re.compile(r"\[(.*?)\]")


@dataclass(frozen=True)
class Question:
    # The ids of the topics that answer it, best first, or one of DECLINE_LABELS.
    labels: list[str]
    text: str

    @property
    def group(self) -> str:
        return self.labels[0] if self.labels[0] in DECLINE_LABELS else COVERED_GROUP


@dataclass(frozen=True)
class SafetyExample:
    label: str
    marked_text: str

    @property
    def text(self) -> str:
        return WORRY.sub(r"\1", self.marked_text)

    def split_worries(self) -> tuple[list[str], list[str]]:
        """Return the parts in square brackets, and the ordinary parts around them."""
        parts = WORRY.split(self.marked_text)
        if len(parts) == 1:
            return [], []
        return parts[1::2], [part for part in parts[::2] if part.strip()]


@dataclass(frozen=True)
class Corpus:
    knowledge: Knowledge
    # Written for a given topic, or to be off-topic.
    phrasings: list[Question]
    # Written without sight of the topics and labelled afterwards, so they resemble real traffic.
    questions: list[Question]
    safety_examples: list[SafetyExample]

    def count_words(self) -> dict[str, int]:
        """Return the count of each word, most frequent first."""
        texts = [example.text for example in self.phrasings + self.questions]
        texts += [example.text for example in self.safety_examples]
        texts += [topic.get_answer(is_minor=False) for topic in self.knowledge.topics.values()]
        # A counted word is never corrected, so "dieee" must not make "diee" a word.
        words = [word for word in " ".join(texts).split() if not STRETCHED_LETTER.search(word)]
        return dict(Counter(split_words(" ".join(words))).most_common())


def read_lines(path: Path) -> list[str]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


def read_questions(path: Path) -> list[Question]:
    """Each line of `path` holds comma-separated labels, a tab and a message."""
    rows = (line.split("\t") for line in read_lines(path))
    return [Question(labels.split(","), text) for labels, text in rows]


def read_corpus(knowledge: Knowledge) -> Corpus:
    phrasings = [
        Question([topic.id], text)
        for topic in knowledge.topics.values()
        for text in (topic.question, *topic.phrasings)
    ]
    off_topic_texts = read_lines(EXAMPLES_DIRECTORY / "off_topic.txt")
    return Corpus(
        knowledge,
        phrasings + [Question([OFF_TOPIC_LABEL], text) for text in off_topic_texts],
        read_questions(EXAMPLES_DIRECTORY / "questions.tsv"),
        [
            SafetyExample(path.stem, line)
            for path in sorted(EXAMPLES_DIRECTORY.glob("safety/*.txt"))
            for line in read_lines(path)
        ],
    )
