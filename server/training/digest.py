"""A digest of the data that the weights were trained on, which shows when they are out of date."""

import hashlib

from aglow.coach.answering.knowledge import KNOWLEDGE_DIRECTORY
from aglow.safety.concerns import SAFETY_DIRECTORY
from training.corpus import EXAMPLES_DIRECTORY

DIGEST_PATH = EXAMPLES_DIRECTORY.with_name("data.sha256")


def compute_data_digest() -> str:
    paths = [
        *sorted(KNOWLEDGE_DIRECTORY.glob("topics/*.yaml")),
        KNOWLEDGE_DIRECTORY / "ingredients.yaml",
        KNOWLEDGE_DIRECTORY / "vocabulary.yaml",
        SAFETY_DIRECTORY / "lexicon.yaml",
        SAFETY_DIRECTORY / "rules.yaml",
        *sorted(EXAMPLES_DIRECTORY.rglob("*.txt")),
        *sorted(EXAMPLES_DIRECTORY.glob("*.tsv")),
    ]
    text = "".join(path.read_text(encoding="utf-8") for path in paths)
    return hashlib.sha256(text.encode()).hexdigest()
