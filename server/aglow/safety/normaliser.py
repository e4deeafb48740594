"""Rewrites a message in standard words, for the rules and the classifier."""

from aglow.coach.answering.knowledge import Vocabulary
from aglow.coach.answering.tokenizer import Tokenizer, split_words
from aglow.safety.clauses import restore_letters, split_clauses
from aglow.safety.features import Lexicon
from aglow.safety.rules import ConcernRules
from aglow.safety.spelling import PhoneticCorrector


class Normaliser:
    def __init__(
        self,
        vocabulary: Vocabulary,
        word_counts: dict[str, int],
        lexicon: Lexicon,
        rules: ConcernRules,
    ) -> None:
        self._rules = rules
        lexicon_texts = [*lexicon.concepts.values(), *lexicon.expansions.values()]
        terms = split_words(" ".join([*rules.word_lists, *lexicon_texts]))
        self._tokenizer = Tokenizer(
            vocabulary.model_copy(update={"expansions": lexicon.expansions}), word_counts, terms
        )
        phonetic_texts = [lexicon.concepts[concept] for concept in lexicon.phonetic_concepts]
        self._phonetic_corrector = PhoneticCorrector(
            " ".join([*phonetic_texts, *rules.term_lists]).split(),
            known_words=[*terms, *word_counts, *vocabulary.protected_words],
        )

    def normalise_text(self, text: str) -> str:
        """Return lower-case words with slang expanded and typos corrected."""
        words = self._tokenizer.get_words(restore_letters(text))
        return " ".join(map(self._phonetic_corrector.correct_word, words))

    def prepare_clauses(self, text: str) -> list[str]:
        """Return the whole of `text` and then its parts, without their harmless phrases."""
        clauses = split_clauses(restore_letters(text))
        return [self._rules.remove_exceptions(self.normalise_text(clause)) for clause in clauses]
