"""A logistic regression over words and concepts, trained at start-up from examples/."""

from collections.abc import Sequence

from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression
from threadpoolctl import threadpool_limits

from aglow.coach.safety.concerns import SAFETY_DIRECTORY, Concern
from aglow.coach.safety.features import FeatureExtractor

HARMLESS_LABEL = "harmless"
INVERSE_REGULARISATION = 2
MIN_CONCERN_PROBABILITY = 0.3
# A missed crisis costs far more than a needless referral.
MIN_SELF_HARM_PROBABILITY = 0.2


def read_examples() -> dict[str, list[str]]:
    """Return the training messages by label. Each file in examples/ is named after its label."""
    return {
        path.stem: [
            line
            for line in path.read_text(encoding="utf-8").splitlines()
            if line and not line.startswith("#")
        ]
        for path in sorted(SAFETY_DIRECTORY.glob("examples/*.txt"))
    }


def choose_concern(probabilities: dict[str, float]) -> Concern | None:
    if probabilities[Concern.SELF_HARM] >= MIN_SELF_HARM_PROBABILITY:
        return Concern.SELF_HARM
    if 1 - probabilities[HARMLESS_LABEL] >= MIN_CONCERN_PROBABILITY:
        return max(Concern, key=lambda concern: probabilities[concern])
    return None


class ConcernClassifier:
    def __init__(self, extractor: FeatureExtractor, examples: dict[str, list[str]]) -> None:
        clauses = [clause for group in examples.values() for clause in group]
        labels = [label for label, group in examples.items() for _ in group]
        self._vectorizer = CountVectorizer(analyzer=extractor.extract_features, binary=True)
        self._model = LogisticRegression(C=INVERSE_REGULARISATION, solver="newton-cg")
        # One thread is faster at this size, and sums in a fixed order.
        with threadpool_limits(1):
            self._model.fit(self._vectorizer.fit_transform(clauses), labels)

    def predict_concerns(self, clauses: Sequence[str]) -> set[Concern]:
        rows = self._model.predict_proba(self._vectorizer.transform(clauses))
        choices = [
            choose_concern(dict(zip(self._model.classes_, row, strict=True))) for row in rows
        ]
        return {concern for concern in choices if concern is not None}
