"""Validated input types. The app's forms take their limits from these, through openapi.json."""

import unicodedata
from importlib.resources import files
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from aglow.core.profile_types import FocusArea
from aglow.core.schemas import limit_raw_length

# From the locked package and not the system, so that every server and the app have the same list.
TIME_ZONES = frozenset(files("tzdata").joinpath("zones").read_text().split())
MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 200
CODE_LENGTH = 6
MAX_PASTED_CODE_LENGTH = 64
# Letters and a symbol that draw nothing: the Hangul fillers and the empty Braille pattern.
BLANK_CHARACTERS = frozenset("\u115f\u1160\u3164\uffa0\u2800")


def check_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return time_zone


def compose_characters(value: object) -> object:
    """Apply NFC first, so that a length limit counts an accented letter once."""
    return unicodedata.normalize("NFC", value) if isinstance(value, str) else value


def remove_format_characters(value: object) -> object:
    """Copying an address can bring direction marks and zero-width spaces with it."""
    if not isinstance(value, str):
        return value
    return "".join(character for character in value if unicodedata.category(character) != "Cf")


def is_visible(character: str) -> bool:
    category = unicodedata.category(character)
    return category != "Cf" and category[0] not in "MZ" and character not in BLANK_CHARACTERS


def check_display_name(display_name: str) -> str:
    if "Cc" in map(unicodedata.category, display_name):
        raise ValueError("must not contain control characters")
    if not any(map(is_visible, display_name)):
        raise ValueError("must contain a visible character")
    return display_name


def normalise_code(value: object) -> object:
    """Accept a pasted code with separators, and the digits of any script."""
    if not isinstance(value, str) or len(value) > MAX_PASTED_CODE_LENGTH:
        return value
    return "".join(str(int(character)) for character in value if character.isdecimal())


def remove_duplicate_goals(goals: list[FocusArea]) -> list[FocusArea]:
    return list(dict.fromkeys(goals))


Email = Annotated[
    EmailStr,
    Field(max_length=MAX_EMAIL_LENGTH),
    AfterValidator(str.lower),
    BeforeValidator(remove_format_characters),
    limit_raw_length(MAX_EMAIL_LENGTH),
]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
Code = Annotated[
    str, Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH), BeforeValidator(normalise_code)
]
Token = Annotated[str, Field(min_length=1, max_length=8192)]
TimeZone = Annotated[str, Field(max_length=64), AfterValidator(check_time_zone)]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=40),
    BeforeValidator(compose_characters),
    AfterValidator(check_display_name),
    limit_raw_length(200),
]
BirthYear = Annotated[int, Field(ge=1900, le=9999)]
Goals = Annotated[
    list[FocusArea], Field(max_length=len(FocusArea)), AfterValidator(remove_duplicate_goals)
]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
