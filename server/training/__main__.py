"""Trains the coach's classifiers and writes aglow/coach/weights: `npm run train:coach`."""

from dataclasses import asdict
from pathlib import Path

import numpy as np

from aglow.coach import weight_files
from aglow.coach.answering.knowledge import load_knowledge
from training.concerns import ConcernTrainer
from training.corpus import read_corpus
from training.digest import DIGEST_PATH, compute_data_digest
from training.topics import TopicTrainer


def write_arrays(path: Path, arrays: weight_files.Arrays) -> None:
    np.savez_compressed(path, allow_pickle=False, **arrays)
    print(f"{path.name}: {path.stat().st_size // 1000} kB", flush=True)


def write_classifier(
    trainer: ConcernTrainer | TopicTrainer, model_path: Path, perceptron_path: Path
) -> None:
    write_arrays(model_path, trainer.train_model().to_arrays())
    write_arrays(perceptron_path, asdict(trainer.train_perceptron()))


def main() -> None:
    digest = compute_data_digest()
    corpus = read_corpus(load_knowledge())
    word_counts = corpus.count_words()
    words, counts = zip(*word_counts.items(), strict=True)
    write_arrays(weight_files.WORDS_PATH, {"words": np.array(words), "counts": np.array(counts)})
    write_classifier(
        ConcernTrainer(corpus, word_counts),
        weight_files.CONCERN_MODEL_PATH,
        weight_files.CONCERN_PERCEPTRON_PATH,
    )
    write_classifier(
        TopicTrainer(corpus, word_counts),
        weight_files.TOPIC_MODEL_PATH,
        weight_files.TOPIC_PERCEPTRON_PATH,
    )
    DIGEST_PATH.write_text(digest, encoding="utf-8")


if __name__ == "__main__":
    main()
