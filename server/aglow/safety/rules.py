"""Patterns that raise a concern whatever the classifier says."""

import re
from collections.abc import Iterable

import Stemmer
from pydantic import BaseModel

from aglow.coach.answering.knowledge import read_yaml
from aglow.safety.concerns import SAFETY_DIRECTORY, Concern

CAPTURING_GROUP_START = re.compile(r"\((?!\?)")


class RuleFile(BaseModel):
    # Nouns, separated by spaces. In a pattern, `<name>` matches any of them, singular or plural.
    word_classes: dict[str, str]
    exceptions: list[str]
    # Single words, separated by spaces. They match by stem.
    terms: dict[Concern, str]
    patterns: dict[Concern, list[str]]


def compile_patterns(patterns: Iterable[str], word_classes: dict[str, str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `patterns` at word boundaries."""
    # Nothing reads the groups, and matching takes half as long when they do not capture.
    alternation = CAPTURING_GROUP_START.sub("(?:", "|".join(patterns))
    for name, words in word_classes.items():
        alternation = alternation.replace(
            f"<{name}>", rf"(?:(?:{'|'.join(words.split())})(?:e?s)?\b)"
        )
    # The lookahead halves the positions at which the alternatives are tried.
    return re.compile(rf"\b(?=\w)(?:{alternation})\b")


class ConcernRules:
    def __init__(self) -> None:
        rule_file = RuleFile.model_validate(read_yaml(SAFETY_DIRECTORY / "rules.yaml"))
        self._exceptions = compile_patterns(rule_file.exceptions, rule_file.word_classes)
        self._patterns = {
            concern: compile_patterns(patterns, rule_file.word_classes)
            for concern, patterns in rule_file.patterns.items()
        }
        self.term_lists = list(rule_file.terms.values())
        self.word_lists = [*self.term_lists, *rule_file.word_classes.values()]
        self._stemmer = Stemmer.Stemmer("english")
        self._concerns_by_stem = {
            stem: concern
            for concern, terms in rule_file.terms.items()
            for stem in self._stemmer.stemWords(terms.split())
        }

    def remove_exceptions(self, text: str) -> str:
        return self._exceptions.sub("_", text)

    def match_concerns(self, text: str) -> set[Concern]:
        stems = self._concerns_by_stem.keys() & self._stemmer.stemWords(text.split())
        return {
            *(self._concerns_by_stem[stem] for stem in stems),
            *(concern for concern, pattern in self._patterns.items() if pattern.search(text)),
        }
