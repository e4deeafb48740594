"""Finds the most urgent concern in a message, by rules and a classifier."""

from functools import cache

from aglow.coach.answering.knowledge import Knowledge, load_knowledge
from aglow.coach.answering.tokenizer import Tokenizer, split_words
from aglow.coach.safety.classifier import HARMLESS_LABEL, ConcernClassifier, read_examples
from aglow.coach.safety.clauses import restore_letters, split_clauses
from aglow.coach.safety.concerns import Concern
from aglow.coach.safety.features import FeatureExtractor, read_lexicon
from aglow.coach.safety.rules import ConcernRules
from aglow.coach.safety.spelling import PhoneticCorrector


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
        target_texts = [*example_texts, *questions, *lexicon_texts, *self._rules.word_lists]
        other_texts = [*(topic.answer for topic in topics), lexicon.protected_words]
        self._tokenizer = Tokenizer(
            knowledge.vocabulary.model_copy(update={"expansions": lexicon.expansions}),
            target_texts,
            other_texts,
        )
        known_words = split_words(" ".join(target_texts + other_texts))
        sensitive_terms = [lexicon.concepts[concept] for concept in lexicon.phonetic_concepts]
        self._phonetic_corrector = PhoneticCorrector(
            " ".join([*sensitive_terms, *self._rules.term_lists]).split(),
            [*known_words, *knowledge.vocabulary.common_words],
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
        words = self._tokenizer.get_words(restore_letters(text))
        return " ".join(map(self._phonetic_corrector.correct_word, words))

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
