"""Passes many rows to one statement, as a single JSON parameter.

A parameter set for each row, or an array for each column, costs the driver several times as much.
"""

from collections.abc import Iterable
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Column, Text, bindparam, cast, column, func
from sqlalchemy.sql.selectable import TableValuedAlias


def create_recordset(parameter_name: str, columns: Iterable[Column[Any]]) -> TableValuedAlias:
    """Return a table with the names and types of `columns`, filled from `parameter_name`."""
    records = func.json_to_recordset(cast(bindparam(parameter_name, type_=Text), JSON))
    table = records.table_valued(*(column(item.name, item.type) for item in columns))
    return table.render_derived(with_types=True)


def encode_records(records: list[Any]) -> str:
    """`records` are dictionaries, dataclasses or models. Fields without a column are ignored."""
    return to_json(records, by_alias=False).decode()
