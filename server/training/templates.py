"""Writes questions from templates.tsv. Each template serves many topics, so it selects none."""

from collections.abc import Iterator
from itertools import cycle

from training.corpus import EXAMPLES_DIRECTORY, Question, read_lines

TEMPLATE_COUNT_PER_NAME = 5


def cycle_templates(kind: str) -> Iterator[str]:
    rows = (line.split("\t") for line in read_lines(EXAMPLES_DIRECTORY / "templates.tsv"))
    return cycle([template for row_kind, template in rows if row_kind == kind])


def create_subject_questions() -> list[Question]:
    templates = {kind: cycle_templates(kind) for kind in ("product", "problem")}
    rows = (line.split("\t") for line in read_lines(EXAMPLES_DIRECTORY / "subjects.tsv"))
    return [
        Question([topic_id], next(templates[kind]).format(name))
        for kind, topic_id, names in rows
        for name in names.split(",") * TEMPLATE_COUNT_PER_NAME
    ]
