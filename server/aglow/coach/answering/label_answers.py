"""Answers a pasted ingredient label, and questions about the member's shelf."""

import re
from itertools import combinations

from aglow.coach.answering.offers import describe_exclusions
from aglow.coach.answering.paragraphs import join_paragraphs
from aglow.coach.interface import CoachContext, CoachReply, ReplyAction, ReplyCategory
from aglow.ingredients.actives import do_actives_clash
from aglow.ingredients.catalogue import find_ingredient, split_words
from aglow.ingredients.findings import get_findings
from aglow.ingredients.labels import is_sentence, read_label
from aglow.ingredients.shelf import SLOTS, ShelfItem

LABEL_TOPIC_ID = "label-check"
SHELF_TOPIC_ID = "my-shelf"
MAX_FINDING_COUNT = 5
MAX_UNKNOWN_NAME_COUNT = 5
MAX_PRODUCT_COUNT = 15
# One entry of a label, or one clause of the text around it.
ENTRY = re.compile(r"[^,.;:!?\n\u2022]+[,.;:!?\n\u2022]*")


def remove_known_names(text: str) -> str:
    entries = ENTRY.findall(text)
    return "".join(entry for entry in entries if not find_ingredient(split_words(entry)))


def get_prose(text: str) -> str:
    """Return what the member wrote around a label."""
    return "".join(filter(is_sentence, ENTRY.findall(text)))


def create_label_reply(text: str, context: CoachContext) -> CoachReply:
    label = read_label(text)
    findings = get_findings(label, context, context.shelf)[:MAX_FINDING_COUNT]
    name_count = len(label.matches) + len(label.unknown)
    unknown_names = ", ".join(label.unknown[:MAX_UNKNOWN_NAME_COUNT])
    answer = join_paragraphs(
        f"I know {len(label.matches)} of the {name_count} names on that label.",
        "\n".join(f"• {finding.title}: {finding.text}" for finding in findings)
        or "None of them is on my list of things to watch for you.",
        f"Names I don't know include: {unknown_names}." if unknown_names else None,
        "A label can't show how your skin will react, so patch test anything new.",
    )
    return CoachReply(
        answer, ReplyCategory.ANSWER, LABEL_TOPIC_ID, actions=(ReplyAction.OPEN_SHELF,)
    )


def describe_product(item: ShelfItem, context: CoachContext) -> str:
    if not item.is_allowed(context):
        return f"• {item.name}: paused. {describe_exclusions(sorted(item.actives), context)}"
    slots = " and ".join(slot for slot in SLOTS if slot in item.slots)
    return f"• {item.name}: {slots or 'not in your routine'}"


def describe_shelf(context: CoachContext) -> str:
    items = context.shelf[:MAX_PRODUCT_COUNT]
    count = len(context.shelf)
    heading = f"You have {count} {'product' if count == 1 else 'products'} on your shelf."
    clashes = [
        f"Keep {first.name} and {second.name} apart, as their actives clash."
        for first, second in combinations([item for item in items if item.is_allowed(context)], 2)
        if any(do_actives_clash(one, other) for one in first.actives for other in second.actives)
    ]
    lines = [heading, *(describe_product(item, context) for item in items)]
    return join_paragraphs("\n".join(lines), " ".join(clashes[:2]))
