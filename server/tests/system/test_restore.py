"""Runs the database, backup and restore commands of docs/deployment.md as they are printed."""

import os
import re
import shutil
import subprocess
import sys
from pathlib import Path

import pytest

from dev.database import drop_database, replace_database_name
from dev.processes import HTTP_CLIENT
from dev.settings import SERVER_DIRECTORY
from tests.support.scans import DISTANT_FUTURE, get_scan
from tests.support.system import (
    finish_scan,
    list_photo_keys,
    run_query,
    wait_until_erased,
    wait_until_no_photo_is_orphaned,
)

MANUAL = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

pytestmark = pytest.mark.skipif(not shutil.which("rclone"), reason="not on PATH: rclone")


@pytest.fixture
def run_section(stack, tmp_path):
    """Run the first shell block under a heading of the manual, as the role that it creates."""
    environment = stack.environment | {
        "ADMIN_DATABASE_URL": replace_database_name(stack.database_url, "postgres"),
        "BACKUP_DIRECTORY": str(tmp_path),
        "DATABASE_PASSWORD": "password",
        "DATABASE_URL": stack.database_url.replace("postgres@", "aglow:password@"),
        "HOME": str(tmp_path),
        "PATH": f"{Path(sys.executable).parent}:{os.environ['PATH']}",
    }

    def run_section(heading):
        script = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", MANUAL, re.DOTALL).group(1)
        subprocess.run(["sh", "-euc", script], cwd=SERVER_DIRECTORY, env=environment, check=True)

    return run_section


def test_restore_returns_the_backup_without_what_members_deleted_since(
    stack, worker, client, create_member, run_section
):
    drop_database(stack.database_url)
    run_section("Create the database")
    member, leaving_member = create_member(premium_until=DISTANT_FUTURE), create_member()
    kept_scan_id, deleted_scan_id = finish_scan(client, member), finish_scan(client, member)
    [kept_key] = run_query(stack, "SELECT photo_path FROM scans WHERE id = %s", kept_scan_id)
    run_section("Back up")
    finish_scan(client, member)
    client.delete(f"/scans/{deleted_scan_id}", headers=member.headers)
    client.delete("/me", headers=leaving_member.headers)
    wait_until_erased(stack, leaving_member)
    wait_until_no_photo_is_orphaned(stack, member)
    stack.bucket.Object(kept_key).delete()

    with worker.pause():
        run_section("Restore")

    photo_url = get_scan(client, member, kept_scan_id)["photoUrl"]
    assert client.get("/me", headers=leaving_member.headers).status_code == 401
    assert client.get("/scans/ids", headers=member.headers).json()["ids"] == [kept_scan_id]
    assert list_photo_keys(stack, member) == {kept_key}
    assert HTTP_CLIENT.get(photo_url).status_code == 200
