from sqlalchemy import text

from aglow.core import database

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
""")


def test_idle_connection_that_was_closed_is_replaced(client, member, session, monkeypatch):
    monkeypatch.setattr(database, "MAX_UNCHECKED_IDLE_SECONDS", 0)
    client.get("/me", headers=member.headers)

    session.execute(TERMINATE_OTHER_CONNECTIONS)

    assert client.get("/me", headers=member.headers).status_code == 200
