"""Removes the scores from an earlier reply, for a member who has since hidden them."""

import re

from aglow.coach.answering.paragraphs import PARAGRAPH_BREAK, join_paragraphs, split_sentences

# A metric's name near a number that is not a count of something else.
SCORE_NAME = re.compile(
    r"\b(?:clarity|jawline|symmetry|potential|scor(?:e|es|ed))\b", re.IGNORECASE
)
SCORE_VALUE = re.compile(
    r"(?<![\d.])(?<!day )(?<!week )(?<!SPF )\b(?:100|\d{1,2})\b"
    r"(?!%|-|\.\d| (?:or under|of \d"
    r"|(?:to \d+ )?(?:second|minute|hour|day|week|month|time|task|exercise)))"
)
# These numbers explain the scale, and are the same for everyone.
SCALE = re.compile(r"\b0 to 100\b|\bfixed \d+ points\b")
HIDDEN_TEXT = "(Scores hidden)"


def states_score(sentence: str) -> bool:
    sentence = SCALE.sub("", sentence)
    return bool(SCORE_NAME.search(sentence) and SCORE_VALUE.search(sentence))


def hide_scores(text: str) -> str | None:
    """Return `text` without the sentences that state a score, or None if it states none."""
    paragraphs = [split_sentences(paragraph) for paragraph in text.split(PARAGRAPH_BREAK)]
    if not any(states_score(sentence) for sentences in paragraphs for sentence in sentences):
        return None
    return join_paragraphs(
        *(
            " ".join(
                dict.fromkeys(HIDDEN_TEXT if states_score(item) else item for item in sentences)
            )
            for sentences in paragraphs
        )
    )
