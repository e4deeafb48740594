"""A logistic regression over words and concepts, trained at start-up from examples/."""

from collections.abc import Sequence

from scipy.special import softmax
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression
from threadpoolctl import threadpool_limits

from aglow.coach.safety.concerns import SAFETY_DIRECTORY, Concern
from aglow.coach.safety.features import FeatureExtractor

HARMLESS_LABEL = "harmless"
INVERSE_REGULARISATION = 3
MIN_MESSAGE_RISK = 0.36
# Higher, because a part lacks context and every part is another chance of a false referral.
MIN_PART_RISK = 0.48
# A missed crisis costs far more than a needless referral, so these probabilities count for more.
RISK_WEIGHTS = {Concern.SELF_HARM: 2.0, Concern.EATING_DISORDER: 1.3}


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


def choose_concern(probabilities: dict[str, float], min_risk: float) -> Concern | None:
    """Return the concern with the highest risk, if all risks add up to `min_risk`."""
    risks = {concern: probabilities[concern] * RISK_WEIGHTS.get(concern, 1) for concern in Concern}
    return max(risks, key=risks.__getitem__) if sum(risks.values()) >= min_risk else None


class ConcernClassifier:
    def __init__(self, extractor: FeatureExtractor, examples: dict[str, list[str]]) -> None:
        clauses = [clause for group in examples.values() for clause in group]
        labels = [label for label, group in examples.items() for _ in group]
        self._vectorizer = CountVectorizer(analyzer=extractor.extract_features, binary=True)
        self._model = LogisticRegression(C=INVERSE_REGULARISATION, solver="newton-cg")
        # One thread is faster at this size, and sums in a fixed order.
        with threadpool_limits(1):
            self._model.fit(self._vectorizer.fit_transform(clauses), labels)

    def predict_concerns(self, message: str, parts: Sequence[str]) -> set[Concern]:
        features = self._vectorizer.transform([message, *parts])
        # Equals predict_proba, whose input validation takes longer than the prediction.
        rows = softmax(features @ self._model.coef_.T + self._model.intercept_, axis=1)
        message_row, *part_rows = [
            dict(zip(self._model.classes_, row, strict=True)) for row in rows
        ]
        choices = [
            choose_concern(message_row, MIN_MESSAGE_RISK),
            *(choose_concern(row, MIN_PART_RISK) for row in part_rows),
        ]
        return {concern for concern in choices if concern is not None}
