"""Patterns that raise a concern whatever the classifier says."""

import re
from collections.abc import Iterable

from pydantic import BaseModel

from aglow.coach.answering.knowledge import read_yaml
from aglow.coach.safety.concerns import SAFETY_DIRECTORY, Concern


class RuleFile(BaseModel):
    exceptions: list[str]
    concerns: dict[Concern, list[str]]


def compile_patterns(patterns: Iterable[str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `patterns` at word boundaries."""
    return re.compile(rf"\b(?:{'|'.join(patterns)})\b")


class ConcernRules:
    def __init__(self) -> None:
        rule_file = RuleFile.model_validate(read_yaml(SAFETY_DIRECTORY / "rules.yaml"))
        self._exceptions = compile_patterns(rule_file.exceptions)
        self._patterns = {
            concern: compile_patterns(patterns) for concern, patterns in rule_file.concerns.items()
        }

    def remove_exceptions(self, text: str) -> str:
        return self._exceptions.sub("_", text)

    def match_concerns(self, text: str) -> set[Concern]:
        return {concern for concern, pattern in self._patterns.items() if pattern.search(text)}
