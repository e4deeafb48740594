"""Finds the most urgent concern in a message, by rules and a classifier."""

from functools import cache

from aglow.coach.answering.knowledge import Knowledge, load_knowledge
from aglow.coach.answering.tokenizer import Tokenizer
from aglow.coach.safety.classifier import HARMLESS_LABEL, ConcernClassifier, read_examples
from aglow.coach.safety.clauses import restore_letters, split_clauses
from aglow.coach.safety.concerns import Concern
from aglow.coach.safety.features import FeatureExtractor, read_lexicon
from aglow.coach.safety.rules import ConcernRules


class SafetyCheck:
    def __init__(self, knowledge: Knowledge) -> None:
        lexicon = read_lexicon()
        examples = read_examples()
        topics = knowledge.topics.values()
        questions = [text for topic in topics for text in (topic.question, *topic.phrasings)]
        questions += knowledge.off_topic_examples
        example_texts = [text for group in examples.values() for text in group]
        self._rules = ConcernRules()
        lexicon_texts = [*lexicon.concepts.values(), *lexicon.expansions.values()]
        self._tokenizer = Tokenizer(
            knowledge.vocabulary.model_copy(update={"expansions": lexicon.expansions}),
            [*example_texts, *questions, *lexicon_texts, *self._rules.term_lists],
            [*(topic.answer for topic in topics), lexicon.protected_words],
        )

        # Every clause of a harmless message is harmless. The reverse does not hold.
        harmless_clauses = [
            clause for text in examples[HARMLESS_LABEL] for clause in split_clauses(text)
        ]
        examples[HARMLESS_LABEL] = list(dict.fromkeys(harmless_clauses + questions))
        training_clauses = {
            label: [self._prepare_clause(text) for text in group]
            for label, group in examples.items()
        }
        self._classifier = ConcernClassifier(FeatureExtractor(lexicon), training_clauses)

    def normalise_text(self, text: str) -> str:
        """Return lower-case words with slang expanded and typos corrected."""
        return self._tokenizer.normalise_text(restore_letters(text))

    def find_concern(self, text: str) -> Concern | None:
        message, *parts = map(self._prepare_clause, split_clauses(restore_letters(text)))
        concerns = self._rules.match_concerns(message)
        concerns |= self._classifier.predict_concerns(message, parts)
        return next((concern for concern in Concern if concern in concerns), None)

    def _prepare_clause(self, clause: str) -> str:
        return self._rules.remove_exceptions(self.normalise_text(clause))


@cache
def load_safety_check() -> SafetyCheck:
    return SafetyCheck(load_knowledge())
