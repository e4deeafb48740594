"""The backup and restore procedure of docs/deployment.md."""

import subprocess
import sys

from dev.database import drop_database, replace_database_name
from dev.settings import SERVER_DIRECTORY
from tests.support.scans import DISTANT_FUTURE
from tests.support.system import finish_scan, wait_until_erased


def test_replay_removes_what_members_deleted_after_the_backup(stack, api, client, create_member):
    member, leaving_member = create_member(premium_until=DISTANT_FUTURE), create_member()
    kept_scan_id, deleted_scan_id = finish_scan(client, member), finish_scan(client, member)
    backup = subprocess.check_output(["pg_dump", "--format=custom", stack.database_url])
    client.delete(f"/scans/{deleted_scan_id}", headers=member.headers)
    client.delete("/me", headers=leaving_member.headers)
    wait_until_erased(stack, leaving_member)
    drop_database(stack.database_url)
    server_url = replace_database_name(stack.database_url, "postgres")
    subprocess.run(["pg_restore", "--create", "--dbname", server_url], input=backup, check=True)
    assert client.get("/me", headers=leaving_member.headers).status_code == 200

    subprocess.run(
        [sys.executable, "-m", "aglow.privacy.replay"],
        input=api.log_file.read_bytes(),
        cwd=SERVER_DIRECTORY,
        env=stack.environment,
        check=True,
    )

    assert client.get("/me", headers=leaving_member.headers).status_code == 401
    assert client.get("/scans/ids", headers=member.headers).json()["ids"] == [kept_scan_id]
