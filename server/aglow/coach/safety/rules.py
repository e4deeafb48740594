"""Patterns that raise a concern whatever the classifier says."""

import re
from collections.abc import Iterable

import Stemmer
from pydantic import BaseModel

from aglow.coach.answering.knowledge import read_yaml
from aglow.coach.safety.concerns import SAFETY_DIRECTORY, Concern


class RuleFile(BaseModel):
    exceptions: list[str]
    # Single words, separated by spaces. They match by stem.
    terms: dict[Concern, str]
    patterns: dict[Concern, list[str]]


def compile_patterns(patterns: Iterable[str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `patterns` at word boundaries."""
    return re.compile(rf"\b(?:{'|'.join(patterns)})\b")


class ConcernRules:
    def __init__(self) -> None:
        rule_file = RuleFile.model_validate(read_yaml(SAFETY_DIRECTORY / "rules.yaml"))
        self._exceptions = compile_patterns(rule_file.exceptions)
        self._patterns = {
            concern: compile_patterns(patterns) for concern, patterns in rule_file.patterns.items()
        }
        self.term_lists = list(rule_file.terms.values())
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
