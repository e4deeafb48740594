"""Finds the plan day or week that a normalised message names."""

import re

from aglow.coach.interface import PlanSummary

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")
ORDINAL_WORDS = ("first", "second", "third", "fourth")
NUMBER = rf"(\d{{1,3}}|{'|'.join(NUMBER_WORDS)})"
# The first match wins.
DAY_OFFSETS = {
    "day before yesterday": -2,
    "day after tomorrow": 2,
    "yesterday": -1,
    "last night": -1,
    "tomorrow": 1,
    "today": 0,
}
WEEK_OFFSETS = {"last week": -1, "week before": -1, "next week": 1, "this week": 0}
PERIOD = re.compile(
    rf"\b(?:(?:day|week) {NUMBER}|{NUMBER} days ago|(?:{'|'.join(ORDINAL_WORDS)}) week"
    rf"|{'|'.join([*DAY_OFFSETS, *WEEK_OFFSETS, *WEEKDAYS])})\b"
)


def parse_number(word: str) -> int:
    return int(word) if word.isdecimal() else NUMBER_WORDS.index(word) + 1


def find_offset(text: str, offsets: dict[str, int]) -> int | None:
    return next((offset for phrase, offset in offsets.items() if phrase in text), None)


def find_day(text: str, plan: PlanSummary, is_future: bool) -> int | None:
    """A weekday means its next date if `is_future`, and otherwise its last."""
    if match := re.search(rf"\bday {NUMBER}\b", text):
        return parse_number(match[1])
    if match := re.search(rf"\b{NUMBER} days ago\b", text):
        return plan.day - parse_number(match[1])
    if (offset := find_offset(text, DAY_OFFSETS)) is not None:
        return plan.day + offset
    for weekday, name in enumerate(WEEKDAYS):
        if name in text:
            difference = weekday - plan.today.weekday()
            return plan.day + (difference % 7 if is_future else -(-difference % 7))
    return None


def find_week_index(text: str, plan: PlanSummary) -> int | None:
    if match := re.search(rf"\bweek {NUMBER}\b", text):
        return parse_number(match[1])
    if match := re.search(rf"\b({'|'.join(ORDINAL_WORDS)}) week\b", text):
        return ORDINAL_WORDS.index(match[1]) + 1
    offset = find_offset(text, WEEK_OFFSETS)
    return None if offset is None else plan.week_index + offset
