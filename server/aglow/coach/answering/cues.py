"""Reads the form of a message: whether it asks, refers back or only states a detail."""

import re

from aglow.coach.answering.details import (
    SHAPE_WORD,
    SKIN_TYPE_WORD,
    find_face_shape,
    find_skin_type,
)
from aglow.coach.answering.knowledge import Aspect
from aglow.coach.answering.message import Message
from aglow.coach.answering.retrieval import SearchResult

# The first match wins.
ASPECT_PATTERNS = {
    Aspect.FREQUENCY: re.compile(
        r"\b(?:often|frequently|regularly|times|every|daily|twice|once|many days)\b"
    ),
    Aspect.DURATION: re.compile(
        r"\bhow (?:long|soon|fast|quickly|many (?:minutes|hours|weeks))\b|\bresults?\b"
    ),
    Aspect.TIMING: re.compile(r"\b(?:when|time|before or after|(?:morning|night|day|am) or)\b"),
    Aspect.NIGHT: re.compile(r"\b(?:nights?|tonight|evenings?|bed|bedtime|overnight)\b"),
    Aspect.MORNING: re.compile(r"\b(?:mornings?|daytime)\b"),
    Aspect.SAFETY: re.compile(r"\b(?:safe|dangerous|harmful|risks?|side effects?|my age)\b"),
    Aspect.REASON: re.compile(
        r"\b(?:why|how come|what causes|explain|more|how does|(?:it|that) (?:\w+ )?work)\b"
    ),
    Aspect.METHOD: re.compile(r"\bhow\b(?! about)|\b(?:steps|else|with what|what with)\b"),
}
ASPECT_OPENING = re.compile(r"(?:(?:and|but|ok|so) )?(?:how|why|when|what causes)\b(?! about)")
CONTINUATION = re.compile(
    r"^(?:(?:ok|but|so) )?(?:and|what about|how about|what if|even|which one)\b"
    r"|^(?:\w+ ){1,5}(?:it|that|them|they|this|those|one)\b(?! (?:\w+ )?(?:to|that)\b)"
)
MAX_FOLLOW_UP_WORD_COUNT = 12
FACE_SHAPE_STATEMENT = re.compile(
    r"(?:\b(?:an?|about|am|and|face|for|have|i|is|it|its|mine|my|quite|shaped?|think|what"
    rf"|{SHAPE_WORD})\b ?)+"
)
PRONOUN = re.compile(r"\b(?:it|that|them|they|those|one)\b")
SKIN_TYPE_STATEMENT = re.compile(
    rf"(?:\b(?:about|and|but|face|for|have|i|if|is|my|skin|what|with|{SKIN_TYPE_WORD})\b ?)+"
)
MORE = re.compile(r"(?:(?:ok|and|is there) )*(?:anything|what) else")
TODAY = re.compile(r"\b(?:tonight|this (?:morning|evening))\b")
# "it" stands for nothing in "is it ok to…".
BACK_REFERENCE = re.compile(
    r"\b(?:its?|them|they|those)\b(?! (?:is )?(?:\w+ )?(?:to|that|if)\b)"
    r"|\b(?:that|this|one)$|^(?:is )?that\b"
)
DECISION = re.compile(
    r"\b(?:stop|quit|switch|swap|change|replace|keep|continue|carry on|still use|throw|bin|ditch)\b"
)
APPROVAL = re.compile(r"\b(?:safe|dangerous|harmful|ok|fine|alright|bad)\b")
REQUEST = re.compile(
    r"^(?:(?:ok|so|and|but|hey|hi|hello|also|please|coach|um) )*"
    r"(?:what|which|who|whos|when|where|why|how|is|are|am|was|were|do|does|did|can|could|should"
    r"|would|will|has|have|any|best|tips|tell|show|give|list|explain|write|make|find|recommend"
    r"|suggest|translate|solve|fix|calculate|convert|summari[sz]e|define|name|play|book|plan"
    r"|compare|describe|draw|teach|help me (?:with|\w+ (?:a|an|my|the)))\b"
    r"|\b(?:how (?:do|can|to)|what (?:is|are|should|do|can)|(?:can|should) (?:i|you)|any tips)\b"
)
FIRST_PERSON = re.compile(r"\b(?:i|me|my|myself|we|us)\b")
FEELING_WORD = re.compile(
    r"\b(?:feel\w*|felt|sad|cry\w*|cried|lonel\w+|alone|depress\w+|anxious|scared|afraid|hurts?"
    r"|hate|hope\w*|pain|miserable|upset|angry|grief|my life|anymore|listen\w*|sorry"
    r"|(?:one|who) cares|therap\w+|counsel\w+|fuck\w*|shit\w*)\b"
)
DISTRESS_EMOJI = re.compile(
    "[\U0001f494\U0001f614\U0001f616\U0001f61e\U0001f622\U0001f62d\U0001f630]|:'?\\("
)


def match_aspect(text: str) -> Aspect | None:
    return next((aspect for aspect, regex in ASPECT_PATTERNS.items() if regex.search(text)), None)


def find_aspect(text: str, follow_up_words: frozenset[str]) -> Aspect | None:
    """Return what a normalised `text` such as "how often" asks, or None if it has a subject."""
    return match_aspect(text) if follow_up_words.issuperset(text.split()) else None


def guess_aspect(message: Message) -> Aspect | None:
    """Return the aspect that the opening of "how long until it goes?" suggests."""
    text = message.normalised_text
    return match_aspect(text) if ASPECT_OPENING.match(text) else None


def is_short(message: Message) -> bool:
    return message.word_count <= MAX_FOLLOW_UP_WORD_COUNT


def is_continuation(message: Message) -> bool:
    """Whether the message may refer to the previous subject, as "what about in winter?" does."""
    return bool(CONTINUATION.search(message.normalised_text))


def is_face_shape_only(message: Message) -> bool:
    """Whether the message just states a face shape, as "mine is round" does."""
    return find_face_shape(message) is not None and bool(
        FACE_SHAPE_STATEMENT.fullmatch(message.normalised_text)
    )


def is_skin_type_only(message: Message) -> bool:
    """Whether the message just states a skin type, as "what about dry skin?" does."""
    return find_skin_type(message) is not None and bool(
        SKIN_TYPE_STATEMENT.fullmatch(message.normalised_text)
    )


def has_pronoun(message: Message) -> bool:
    return bool(PRONOUN.search(message.normalised_text))


def asks_about_today(message: Message) -> bool:
    return bool(TODAY.search(message.normalised_text))


def asks_for_more(message: Message) -> bool:
    return bool(MORE.fullmatch(message.normalised_text))


def refers_back(message: Message) -> bool:
    """Whether a short message stands on a pronoun, as "what cream should I put on it?" does."""
    match = BACK_REFERENCE.search(message.normalised_text)
    return is_short(message) and match is not None


def asks_for_decision(message: Message) -> bool:
    """Whether the message asks to stop, keep or replace what was discussed."""
    return refers_back(message) and bool(DECISION.search(message.normalised_text))


def asks_for_approval(message: Message) -> bool:
    return bool(APPROVAL.search(message.normalised_text))


def is_request(message: Message) -> bool:
    """Whether the message is a question or an instruction, and not a statement."""
    return "?" in message.text or bool(REQUEST.search(message.normalised_text))


def has_feeling_word(message: Message) -> bool:
    return bool(FEELING_WORD.search(message.normalised_text) or DISTRESS_EMOJI.search(message.text))


def is_fragment(message: Message) -> bool:
    """Whether a message such as "mine is round" or "in winter" can only be adding a detail."""
    is_dependent = is_continuation(message) or refers_back(message) or is_face_shape_only(message)
    is_impersonal = is_short(message) and not FIRST_PERSON.search(message.normalised_text)
    return (is_dependent or is_impersonal) and not has_feeling_word(message)


def may_be_about_feelings(result: SearchResult) -> bool:
    """A statement is presumed personal, unless it plainly belongs to another field."""
    message = result.message
    if has_feeling_word(message):
        return True
    match = result.best_match
    is_understood = match is not None and (match.is_certain or match.topic.is_small_talk)
    if is_understood or is_request(message) or not message.normalised_text:
        return False
    return bool(FIRST_PERSON.search(message.normalised_text)) or not result.is_plainly_off_topic
