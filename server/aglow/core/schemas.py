"""Base classes and field types of the HTTP contract."""

from typing import Generic, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError, PydanticKnownError

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def limit_raw_length(max_length: int) -> BeforeValidator:
    """Refuse a long string before any other validator. Put this last in `Annotated`.

    Unicode normalisation takes quadratic time on a run of combining marks.
    """

    def check_raw_length(value: object) -> object:
        if isinstance(value, str) and len(value) > max_length:
            raise PydanticKnownError("string_too_long", {"max_length": max_length})
        return value

    return BeforeValidator(check_raw_length)


def reject_nul_characters(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("invalid", "text must not contain NUL characters")
    return text


# PostgreSQL cannot store NUL. Add length constraints, which also reject lone surrogates.
STORABLE_TEXT = AfterValidator(reject_nul_characters)
