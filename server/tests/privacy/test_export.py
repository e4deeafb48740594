import json
import re
from io import BytesIO
from unittest.mock import patch
from zipfile import ZipFile

from aglow.models import metadata
from aglow.privacy.export import EXPORTED_TABLES, stream_zip

# Tables that hold only credentials or bookkeeping.
UNEXPORTED_TABLES = {"deletion_requests", "email_codes", "photo_deletions", "task_changes"}


def download_export(client, member):
    response = client.get("/me/export", headers=member.headers)
    assert response.headers["content-type"] == "application/zip"
    archive = ZipFile(BytesIO(response.content))
    return {name: archive.read(name) for name in archive.namelist()}


def load_records(files):
    return {name: json.loads(files[name]) for name in files if name.endswith(".json")}


def test_every_table_is_exported_or_deliberately_left_out():
    assert set(metadata.tables) - {table.name for table in EXPORTED_TABLES} == UNEXPORTED_TABLES


def test_every_exported_table_has_the_members_rows(client, active_member):
    records = load_records(download_export(client, active_member))

    assert {name for name in records if records[name]} == {
        f"{table.name}.json" for table in EXPORTED_TABLES
    }


def test_message_text_is_exported_unchanged(client, active_member):
    messages = load_records(download_export(client, active_member))["chat_messages.json"]

    assert messages[0]["text"] == "Is SPF 30 enough? ☀️"


def test_photo_is_named_after_its_scan(client, active_member, dependencies):
    [key] = dependencies.photo_store.list_keys("photos/")

    files = download_export(client, active_member)

    assert files[f"photos/{active_member.scan_id}.jpg"] == dependencies.photo_store.get(key)


def test_export_holds_no_credential(client, active_member):
    records = load_records(download_export(client, active_member))

    field_names = {name for rows in records.values() for name in rows[0]}

    assert [name for name in field_names if re.search("(?i)hash|token|secret|transac", name)] == []


def test_export_holds_nothing_of_another_member(client, active_member, create_active_member):
    text = str(download_export(client, create_active_member()))

    assert [marker for marker in active_member.markers if marker in text] == []


def test_photo_deleted_during_the_export_is_skipped(client, active_member, dependencies):
    with patch.object(dependencies.photo_store, "get", side_effect=FileNotFoundError):
        files = download_export(client, active_member)

    assert [name for name in files if not name.endswith(".json")] == []


def test_storage_outage_is_an_error_instead_of_a_partial_zip(client, member, dependencies):
    with patch.object(dependencies.photo_store, "list_keys", side_effect=ConnectionError):
        response = client.get("/me/export", headers=member.headers)

    assert response.status_code == 503
    assert response.json()["code"] == "storage_unavailable"


def test_zip_is_sent_before_the_next_file_is_read():
    files = iter([("first.txt", b"1"), ("second.txt", b"2")])

    first_chunk = next(stream_zip(files))

    assert b"first.txt" in first_chunk
    assert list(files) == [("second.txt", b"2")]
