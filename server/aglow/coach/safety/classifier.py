"""A logistic regression over words and concepts, trained at start-up from examples/."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.special import expit
from sklearn.feature_extraction.text import CountVectorizer, TfidfTransformer
from sklearn.linear_model import SGDClassifier

from aglow.coach.safety.concerns import SAFETY_DIRECTORY, Concern
from aglow.coach.safety.features import FeatureExtractor

HARMLESS_LABEL = "harmless"
CONCERNS = list(Concern)
REGULARISATION = 1e-7
LEARNING_RATE = 8.0
EPOCH_COUNT = 5
# A missed crisis costs far more than a needless referral, so these probabilities count for more.
RISK_WEIGHTS = {Concern.SELF_HARM: 2.0, Concern.EATING_DISORDER: 1.3}
# The whole message's share in the score of each part. Without it, every part of a long harmless
# message is another chance of a false referral; with too much, ordinary text hides a worry.
CONTEXT_WEIGHT = 0.4
# A score is the log-odds of any concern against none.
MIN_SCORE = -1.0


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


class ConcernClassifier:
    def __init__(self, extractor: FeatureExtractor, examples: dict[str, list[str]]) -> None:
        clauses = [clause for group in examples.values() for clause in group]
        labels = [label for label, group in examples.items() for _ in group]
        self._vectorizer = CountVectorizer(
            analyzer=extractor.extract_features, binary=True, dtype=np.float32
        )
        tfidf = TfidfTransformer()
        model = SGDClassifier(
            loss="log_loss",
            alpha=REGULARISATION,
            learning_rate="constant",
            eta0=LEARNING_RATE,
            # The mean of the weights over all steps depends little on the order of the examples.
            average=True,
            max_iter=EPOCH_COUNT,
            tol=None,
            random_state=0,
        )
        model.fit(tfidf.fit_transform(self._vectorizer.fit_transform(clauses)), labels)

        label_indices = [list(model.classes_).index(label) for label in [HARMLESS_LABEL, *CONCERNS]]
        self._weights = np.ascontiguousarray((model.coef_[label_indices] * tfidf.idf_).T)
        self._intercepts = model.intercept_[label_indices]
        self._squared_idf = tfidf.idf_**2

    def predict_concerns(self, message: str, parts: Sequence[str]) -> set[Concern]:
        """Return the likeliest concern of `message`, and of each part, that reaches MIN_SCORE."""
        probabilities = self._predict_probabilities([message, *parts])
        risks = probabilities[:, 1:] * [RISK_WEIGHTS.get(concern, 1) for concern in CONCERNS]
        log_odds = np.log(risks.sum(axis=1) / probabilities[:, 0])
        # Context only lowers a score, or one concern would raise others in the neutral parts.
        scores = log_odds - CONTEXT_WEIGHT * np.maximum(log_odds - log_odds[0], 0)
        return {CONCERNS[index] for index in risks[scores >= MIN_SCORE].argmax(axis=1)}

    def _predict_probabilities(self, clauses: list[str]) -> NDArray[np.float32]:
        """Return a row for each clause, with a column for HARMLESS_LABEL and then CONCERNS.

        Proportional to scikit-learn's TF-IDF transform followed by predict_proba, whose input
        validation takes longer than the prediction.
        """
        features = self._vectorizer.transform(clauses)
        # An IDF is at least 1, so the floor applies only to a clause with no known feature.
        norms = np.maximum(np.sqrt(features @ self._squared_idf), 1)
        return np.asarray(expit(features @ self._weights / norms[:, np.newaxis] + self._intercepts))
