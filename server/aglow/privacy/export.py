"""The data export: a zip with one JSON file per table, and the photos."""

import io
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.core.database import Base
from aglow.core.storage import PhotoStore
from aglow.scans.models import Scan

Rows = Sequence[Row[*tuple[Any, ...]]]


@dataclass(frozen=True)
class ExportedTable:
    name: str
    sort_columns: tuple[str, ...]
    # Credentials and internal state.
    omitted_columns: tuple[str, ...] = ()
    # For a table without `user_id`: the table that it references, which has one.
    parent_name: str | None = None


EXPORTED_TABLES = (
    ExportedTable(
        "users",
        ("id",),
        (
            "password_hash",
            "token_version",
            "failed_proof_count",
            "row_count_date",
            "daily_row_count",
        ),
    ),
    ExportedTable("identities", ("provider",), ("encrypted_refresh_token",)),
    ExportedTable("login_sessions", ("expires_at",), ("id", "generation")),
    ExportedTable("scans", ("created_at",), ("photo_path",)),
    ExportedTable("plans", ("created_at",), ("profile_digest",)),
    ExportedTable("tasks", ("plan_id", "day", "position"), parent_name="plans"),
    ExportedTable("plan_changes", ("changed_at",)),
    ExportedTable("checklist_tasks", ("date", "id")),
    ExportedTable("exercise_logs", ("completed_at",)),
    ExportedTable("products", ("created_at",), ("change_id",)),
    ExportedTable("saved_styles", ("changed_at",)),
    ExportedTable("chat_messages", ("created_at",)),
    ExportedTable("daily_usage", ("date",)),
    ExportedTable("purchases", ("expires_at",), ("transaction_id", "subscription_id")),
)


def create_query(exported: ExportedTable, user_id: UUID) -> Select[*tuple[Any, ...]]:
    table = Base.metadata.tables[exported.name]
    columns = [column for column in table.c if column.name not in exported.omitted_columns]
    query = select(*(column.label(to_camel(column.name)) for column in columns)).order_by(
        *(table.c[name] for name in exported.sort_columns)
    )
    if exported.parent_name is not None:
        parent = Base.metadata.tables[exported.parent_name]
        return query.join_from(table, parent).where(parent.c.user_id == user_id)
    return query.where(table.c["id" if exported.name == "users" else "user_id"] == user_id)


async def load_tables(session: AsyncSession, user_id: UUID) -> dict[str, Rows]:
    return {
        exported.name: (await session.execute(create_query(exported, user_id))).all()
        for exported in EXPORTED_TABLES
    }


async def load_photo_keys(session: AsyncSession, user_id: UUID) -> dict[UUID, str]:
    """Map each scan id to the storage key of its photo."""
    rows = await session.execute(select(Scan.id, Scan.photo_path).filter_by(user_id=user_id))
    return {scan_id: key for scan_id, key in rows if key is not None}


class ChunkBuffer(io.RawIOBase):
    """An unseekable file, so that ZipFile never revisits bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:  # noqa: ANN401
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def drain(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def read_files(
    tables: dict[str, Rows], photo_keys: dict[UUID, str], photo_store: PhotoStore
) -> Iterator[tuple[str, bytes]]:
    for table_name, rows in tables.items():
        yield f"{table_name}.json", to_json([row._asdict() for row in rows], indent=2)
    for scan_id, key in photo_keys.items():
        try:
            yield f"photos/{scan_id}.jpg", photo_store.get(key)
        except FileNotFoundError:
            continue  # Its scan was deleted during the export.


def stream_zip(files: Iterator[tuple[str, bytes]]) -> Iterator[bytes]:
    """Yield a zip of the (name, content) pairs of `files`, holding one file at a time."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in files:
            archive.writestr(name, content)
            yield buffer.drain()
    yield buffer.drain()
