"""Converts a message to the topic classifier's features."""

from aglow.coach.answering.message import Message
from aglow.text.ngrams import get_bigrams, get_character_ngrams, get_nearby_pairs

INGREDIENT_TERM = "INGREDIENT"
INGREDIENT_PAIR_FEATURE = "INGREDIENT_PAIR"


def extract_topic_features(message: Message) -> set[str]:
    features = {
        *message.terms,
        *get_bigrams(message.stems),
        *get_nearby_pairs(message.terms),
        *get_character_ngrams(message.normalised_text.split()),
    }
    if len(message.ingredients) >= 2:
        # One example of combining two ingredients then stands for every pair.
        stems = [INGREDIENT_TERM if stem in message.ingredients else stem for stem in message.stems]
        features |= {INGREDIENT_PAIR_FEATURE, *get_bigrams(stems)}
    return features
