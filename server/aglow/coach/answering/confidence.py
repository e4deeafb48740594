"""Decides whether a topic really answers a message, and whether a message is off-topic."""

from collections import Counter
from collections.abc import Sequence
from itertools import chain

from aglow.coach.answering.ranking import TopicTerms, get_max_similarity

# Coverage is the weighted share of a message's terms that occur in a topic.
COMMON_TERM_WEIGHT = 0.2
OFF_TOPIC_TERM_WEIGHT = 1.5
# A domain word that few topics have as a keyword, such as "mewing", identifies the topic alone.
SPECIFIC_KEYWORD_WEIGHT = 1.5
MAX_SPECIFIC_KEYWORD_TOPIC_COUNT = 4
# In a skincare question, a missing term that another topic knows seldom changes the question:
# "can I exfoliate with spots?" is about exfoliation, while "is sunscreen flammable?" is new.
RELATED_TERM_FACTOR = 0.6
MIN_COVERAGE_WITH_DOMAIN_TERM = 0.55
MIN_COVERAGE_WITHOUT_DOMAIN_TERM = 0.7
MIN_COVERAGE_WITHOUT_KEYWORD = 0.85
MIN_VAGUE_MESSAGE_SIMILARITY = 0.55
MIN_OFF_TOPIC_SIMILARITY = 0.5


def get_specific_keywords(topics: Sequence[TopicTerms], domain_terms: set[str]) -> list[set[str]]:
    keywords = [domain_terms.intersection(chain(*topic.keywords)) for topic in topics]
    topic_counts = Counter(chain(*keywords))
    return [
        {term for term in terms if topic_counts[term] <= MAX_SPECIFIC_KEYWORD_TOPIC_COUNT}
        for terms in keywords
    ]


class ConfidenceCheck:
    def __init__(
        self,
        topics: Sequence[TopicTerms],
        common_terms: set[str],
        domain_terms: set[str],
        off_topic_examples: list[set[str]],
    ) -> None:
        self._common_terms = common_terms
        self._domain_terms = domain_terms
        self._off_topic_examples = off_topic_examples
        self._known_terms = [{*topic.get_question_terms(), *topic.answer} for topic in topics]
        self._phrasings = [list(map(set, topic.phrasings)) for topic in topics]
        self._specific_keywords = get_specific_keywords(topics, domain_terms)
        self._all_topic_terms = set(chain(*self._known_terms))
        self._off_topic_terms = (
            set(chain(*off_topic_examples)) - self._all_topic_terms - common_terms
        )

    def has_domain_term(self, terms: list[str]) -> bool:
        return not self._domain_terms.isdisjoint(terms)

    def has_off_topic_subject(self, terms: list[str]) -> bool:
        return not self._off_topic_terms.isdisjoint(terms) and not self.has_domain_term(terms)

    def resembles_off_topic_example(self, terms: list[str]) -> bool:
        return (
            not self.has_domain_term(terms)
            and get_max_similarity(terms, self._off_topic_examples) >= MIN_OFF_TOPIC_SIMILARITY
        )

    def get_coverage(self, topic_index: int, terms: list[str]) -> float:
        known_terms = self._known_terms[topic_index].intersection(terms)
        known_weight = sum(
            SPECIFIC_KEYWORD_WEIGHT
            if term in self._specific_keywords[topic_index]
            else self._get_term_weight(term)
            for term in known_terms
        )
        related_terms = self._all_topic_terms if self.has_domain_term(terms) else set()
        missing_weight = sum(
            self._get_term_weight(term) * (RELATED_TERM_FACTOR if term in related_terms else 1.0)
            for term in set(terms) - known_terms
        )
        return known_weight / (known_weight + missing_weight) if terms else 0.0

    def is_answered(self, topic_index: int, terms: list[str], has_keyword: bool) -> bool:
        coverage = self.get_coverage(topic_index, terms)
        if not has_keyword and coverage < MIN_COVERAGE_WITHOUT_KEYWORD:
            return False
        known_terms = self._known_terms[topic_index].intersection(terms)
        if self.has_domain_term(terms) and (has_keyword or known_terms & self._domain_terms):
            return coverage >= MIN_COVERAGE_WITH_DOMAIN_TERM
        if coverage < MIN_COVERAGE_WITHOUT_DOMAIN_TERM:
            return False

        similarity = get_max_similarity(terms, self._phrasings[topic_index])
        # Some topic covers every vague message, such as "I feel weird", by chance.
        is_vague = not has_keyword or known_terms <= self._common_terms
        if is_vague and similarity < MIN_VAGUE_MESSAGE_SIMILARITY:
            return False
        # "How do I make coffee?" has a keyword, but is nearer to an off-topic example on coffee.
        subject_terms = set(terms) - self._common_terms
        examples = [example for example in self._off_topic_examples if example & subject_terms]
        return not examples or similarity > get_max_similarity(terms, examples)

    def _get_term_weight(self, term: str) -> float:
        if term in self._off_topic_terms:
            return OFF_TOPIC_TERM_WEIGHT
        is_common = term in self._common_terms or len(term) == 1 or term.isdigit()
        return COMMON_TERM_WEIGHT if is_common else 1.0
