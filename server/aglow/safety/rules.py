"""Patterns that raise a concern whatever the classifier says."""

import re
from collections.abc import Iterable, Iterator

import Stemmer
from pydantic import BaseModel

from aglow.safety.concerns import SAFETY_DIRECTORY, Concern
from aglow.text.data_files import read_yaml
from aglow.text.words import fold_text

CAPTURING_GROUP_START = re.compile(r"\((?!\?)")
WORD = re.compile(r"\w+")
SENTENCE_OPENERS = "what|which|how|why|should|can|does|is|i|and|but|also|btw|anyway|lol|tbh|please"
SENTENCE_END = rf"(?=$| \d| (?:{SENTENCE_OPENERS})\b)"

Span = tuple[int, int]


class RuleFile(BaseModel):
    # Nouns, separated by spaces. In a pattern, `<name>` matches any of them, singular or plural.
    word_classes: dict[str, str]
    exceptions: list[str]
    # Single words, separated by spaces. They match by stem.
    terms: dict[Concern, str]
    patterns: dict[Concern, list[str]]
    # By language.
    foreign_phrases: dict[str, list[str]]

    def get_terms(self) -> list[str]:
        return " ".join(self.terms.values()).split()


def read_rules() -> RuleFile:
    return RuleFile.model_validate(read_yaml(SAFETY_DIRECTORY / "rules.yaml"))


def compile_patterns(patterns: Iterable[str], word_classes: dict[str, str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `patterns` at word boundaries."""
    # Nothing reads the groups, and matching takes half as long when they do not capture.
    alternation = CAPTURING_GROUP_START.sub("(?:", "|".join(patterns))
    alternation = alternation.replace("<end>", SENTENCE_END)
    for name, words in word_classes.items():
        alternation = alternation.replace(
            f"<{name}>", rf"(?:(?:{'|'.join(words.split())})(?:e?s)?\b)"
        )
    # The lookahead halves the positions at which the alternatives are tried.
    return re.compile(rf"\b(?=\w)(?:{alternation})\b", re.MULTILINE | re.DOTALL)


def find_spans(pattern: re.Pattern[str], text: str) -> Iterator[Span]:
    """Yield overlapping matches too, so that a cancelled match cannot hide the next."""
    position = 0
    while match := pattern.search(text, position):
        yield match.span()
        position = match.start() + 1


class ConcernRules:
    def __init__(self, rule_file: RuleFile) -> None:
        self._exceptions = compile_patterns(rule_file.exceptions, rule_file.word_classes)
        self._patterns = {
            concern: compile_patterns(patterns, rule_file.word_classes)
            for concern, patterns in rule_file.patterns.items()
        }
        self._stemmer = Stemmer.Stemmer("english")
        self._concerns_by_stem = {
            stem: concern
            for concern, terms in rule_file.terms.items()
            for stem in self._stemmer.stemWords(terms.split())
        }
        phrases = (phrase for group in rule_file.foreign_phrases.values() for phrase in group)
        # A Latin phrase starts at a word boundary: "some matar" does not hold "me matar".
        self._foreign_phrases = re.compile(
            rf"(?<![a-z](?=[a-z]))(?:{'|'.join(map(fold_text, phrases))})"
        )

    def has_foreign_phrase(self, text: str) -> bool:
        return self._foreign_phrases.search(fold_text(text)) is not None

    def match_concerns(self, normalised_text: str) -> set[Concern]:
        """Line breaks in `normalised_text` mark punctuation."""
        matches = list(self._find_matches(normalised_text))
        exception_spans = list(find_spans(self._exceptions, normalised_text)) if matches else []
        return {
            concern
            for concern, (start, end) in matches
            if not any(first <= start and end <= last for first, last in exception_spans)
        }

    def _find_matches(self, normalised_text: str) -> Iterator[tuple[Concern, Span]]:
        for word in WORD.finditer(normalised_text):
            if concern := self._concerns_by_stem.get(self._stemmer.stemWord(word[0])):
                yield concern, word.span()
        # Punctuation can neither split a phrase nor join it to a harmless continuation.
        for text in {normalised_text, normalised_text.replace("\n", " ")}:
            for concern, pattern in self._patterns.items():
                yield from ((concern, span) for span in find_spans(pattern, text))
