"""Trains one classifier and writes its weights: `python -m training {safety,coach}`."""

import argparse
from dataclasses import asdict
from pathlib import Path

import numpy as np

from aglow.coach.answering.knowledge import load_knowledge
from aglow.text.data_files import MODEL_FILE_NAME, PERCEPTRON_FILE_NAME, WORDS_FILE_NAME, Arrays
from training.concerns import ConcernTrainer
from training.digest import DIGEST_FILE_NAME
from training.topics import TopicTrainer


def write_arrays(path: Path, arrays: Arrays) -> None:
    np.savez_compressed(path, allow_pickle=False, **arrays)
    print(f"{path.name}: {path.stat().st_size // 1000} kB", flush=True)


def write_weights(trainer: ConcernTrainer | TopicTrainer) -> None:
    directory = trainer.weights_directory
    digest = trainer.compute_digest()
    model, perceptron = trainer.train_classifier()
    words, counts = zip(*trainer.count_words().items(), strict=True)
    write_arrays(
        directory / WORDS_FILE_NAME, {"words": np.array(words), "counts": np.array(counts)}
    )
    write_arrays(directory / MODEL_FILE_NAME, model.to_arrays())
    write_arrays(directory / PERCEPTRON_FILE_NAME, asdict(perceptron))
    (directory / DIGEST_FILE_NAME).write_text(digest, encoding="utf-8")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("classifier", choices=["safety", "coach"])
    is_safety = parser.parse_args().classifier == "safety"
    write_weights(ConcernTrainer() if is_safety else TopicTrainer(load_knowledge()))


if __name__ == "__main__":
    main()
