"""Recognises messages that only make sense after the coach's previous reply."""

import re

from aglow.coach.answering.knowledge import Aspect, Subject
from aglow.coach.answering.message import SHAPE_WORD, SKIN_TYPE_WORD, Message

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
CHECKLIST_TOPIC_IDS = {Aspect.MORNING: "my-tasks-morning", Aspect.NIGHT: "my-tasks-night"}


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


def get_follow_up_answer(subject: Subject, aspect: Aspect, is_minor: bool) -> str | None:
    if is_minor and subject.minor_answer:
        return subject.minor_answer
    if aspect in (Aspect.MORNING, Aspect.NIGHT) and aspect not in subject.answers:
        aspect = Aspect.TIMING
    return subject.answers.get(aspect)


def is_face_shape_only(message: Message) -> bool:
    """Whether the message just states a face shape, as "mine is round" does."""
    return message.find_face_shape() is not None and bool(
        FACE_SHAPE_STATEMENT.fullmatch(message.normalised_text)
    )


def is_skin_type_only(message: Message) -> bool:
    """Whether the message just states a skin type, as "what about dry skin?" does."""
    return message.find_skin_type() is not None and bool(
        SKIN_TYPE_STATEMENT.fullmatch(message.normalised_text)
    )


def has_pronoun(message: Message) -> bool:
    return bool(PRONOUN.search(message.normalised_text))


def asks_about_today(message: Message) -> bool:
    return bool(TODAY.search(message.normalised_text))


def asks_for_more(message: Message) -> bool:
    return bool(MORE.fullmatch(message.normalised_text))
