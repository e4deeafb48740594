"""Digests of what each classifier was trained on. They show when its weights are out of date."""

import hashlib
import inspect
from collections.abc import Iterable
from pathlib import Path
from types import ModuleType

from aglow.text import linear_model, ngrams, spelling, words
from training import corpus, fitting

DIGEST_FILE_NAME = "training.sha256"
SHARED_MODULES = (corpus, fitting, linear_model, ngrams, spelling, words)


def compute_digest(texts: Iterable[str], paths: Iterable[Path], *modules: ModuleType) -> str:
    """`modules` are the classifier's own feature code. The shared code is always covered."""
    parts = [
        *texts,
        *(path.read_text(encoding="utf-8") for path in [*paths, spelling.PROTECTED_WORDS_PATH]),
        *map(inspect.getsource, [*modules, *SHARED_MODULES]),
    ]
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()
