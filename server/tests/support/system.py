"""Requests, probes and waits for the tests that run real processes."""

import json
import signal
import socket
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from uuid import uuid4

import httpx
import psycopg
from prometheus_client.parser import text_string_to_metric_families
from redis import Redis
from websockets.sync.client import connect

from aglow.core.storage import get_user_photo_prefix
from dev.processes import HOST, WAIT_TIMEOUT_SECONDS, fetch_text, wait_until
from tests.support.scans import PORTRAIT_JPEG, get_scan, upload_photo


def create_client(api):
    return httpx.Client(base_url=api.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_access_token(member):
    return member.headers["Authorization"].removeprefix("Bearer ")


def fail_login(client, forwarded_for):
    body = {"email": f"{uuid4().hex}@example.com", "code": "000000"}
    return client.post("/auth/code/verify", json=body, headers={"X-Forwarded-For": forwarded_for})


def run_query(stack, query, *parameters):
    """Return the first column of each row."""
    with psycopg.connect(stack.database_url) as connection:
        return [row[0] for row in connection.execute(query, parameters)]


@contextmanager
def lock_user_row(stack, member):
    """Block the member's writes."""
    with closing(psycopg.connect(stack.database_url)) as connection:
        connection.execute("SELECT FROM users WHERE id = %s FOR NO KEY UPDATE", [member.user.id])
        yield


def wait_for_blocked_queries(stack, query_count):
    query = "SELECT pid FROM pg_stat_activity WHERE wait_event_type = 'Lock'"
    wait_until(lambda: len(run_query(stack, query)) >= query_count, "the queries wait for a lock")


def wait_for_readiness(client, status, unavailable):
    """On a busy machine, a check of a running service can time out."""
    expected = {"status": status, "unavailable": unavailable}
    wait_until(lambda: client.get("/ready").json() == expected, f"/ready answers {expected}")


def start_scan(client, member, scan_id=None):
    return upload_photo(client, member, scan_id=scan_id).raise_for_status().json()["id"]


def wait_for_final_status(client, member, scan_id):
    def get_final_status():
        status = get_scan(client, member, scan_id)["status"]
        return None if status in ("pending", "analysing") else status

    return wait_until(get_final_status, "the scan is finished")


def finish_scan(client, member):
    scan_id = start_scan(client, member)
    assert wait_for_final_status(client, member, scan_id) == "done"
    return scan_id


@contextmanager
def hold_scan_in_analysis(stack, worker, client, member):
    """Yield the id of a scan whose job waits for its photo until the block ends."""
    with worker.pause():
        scan_id = start_scan(client, member)
        stack.minio.signal_group(signal.SIGSTOP)
    try:
        wait_until(
            lambda: get_scan(client, member, scan_id)["status"] == "analysing", "the job starts"
        )
        yield scan_id
    finally:
        stack.minio.signal_group(signal.SIGCONT)


def list_photo_keys(stack, member):
    prefix = get_user_photo_prefix(member.user.id)
    return {stored_object.key for stored_object in stack.bucket.objects.filter(Prefix=prefix)}


def wait_until_no_photo_is_orphaned(stack, member):
    """Storage must come to hold exactly the photos that the member's scans reference."""
    query = "SELECT photo_path FROM scans WHERE user_id = %s AND photo_path IS NOT NULL"
    wait_until(
        lambda: list_photo_keys(stack, member) == set(run_query(stack, query, member.user.id)),
        "storage matches the scans",
    )


def expire_photo_reservations(stack):
    """Saves waiting for PHOTO_RESERVATION_LIFETIME."""
    run_query(stack, "UPDATE photo_deletions SET due_at = now() RETURNING photo_path")


def make_scans_stale(stack):
    """Saves waiting for STALE_SCAN_AGE."""
    run_query(stack, "UPDATE scans SET updated_at = now() - interval '1 hour' RETURNING id")


def wait_until_erased(stack, member):
    query = "SELECT id FROM users WHERE id = %s"
    wait_until(lambda: not run_query(stack, query, member.user.id), "the account is erased")


def list_mail_texts(stack, recipient):
    api_url = f"{stack.mailpit.url}/api/v1"
    summaries = json.loads(fetch_text(f"{api_url}/search?query=to:{recipient}"))["messages"]
    return [json.loads(fetch_text(f"{api_url}/message/{item['ID']}"))["Text"] for item in summaries]


def wait_for_mail_texts(stack, recipient):
    """Wait until none of the recipient's codes has an attempt to come."""
    query = """
        SELECT next_attempt_at FROM email_codes JOIN users ON users.id = user_id
        WHERE users.email = %s
    """
    wait_until(lambda: not any(run_query(stack, query, recipient)), "the codes are mailed")
    return list_mail_texts(stack, recipient)


def sum_samples(metrics_url, sample_name, **labels):
    return sum(
        sample.value
        for family in text_string_to_metric_families(fetch_text(metrics_url))
        for sample in family.samples
        if sample.name == sample_name and labels.items() <= sample.labels.items()
    )


def list_log_events(process, **fields):
    lines = process.log_file.read_text().splitlines()
    events = [json.loads(line) for line in lines if line.startswith("{") and line.endswith("}")]
    return [event for event in events if fields.items() <= event.items()]


def wait_for_log_events(process, **fields):
    return wait_until(lambda: list_log_events(process, **fields), f"the log has {fields}")


def wait_for_event_subscriptions(stack, process_count):
    """An API process subscribes in the background, at its start and after a Redis restart."""
    with Redis(HOST, stack.redis.port) as redis:
        wait_until(
            lambda: redis.pubsub_numsub("aglow:events")[0][1] == process_count,
            f"{process_count} API processes are subscribed",
        )


def connect_to_events(api):
    url = f"ws://{HOST}:{api.port}/events"
    return connect(url, proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS)


def receive_event(websocket):
    return json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))


@contextmanager
def subscribe_to_events(api, member):
    with connect_to_events(api) as websocket:
        websocket.send(json.dumps({"accessToken": get_access_token(member)}))
        assert receive_event(websocket) == {"type": "ready"}
        yield websocket


@contextmanager
def open_request(api, path, headers):
    """Send the head of a POST, and yield its HTTPConnection for sending the body in parts."""
    with closing(HTTPConnection(HOST, api.port, WAIT_TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", path)
        for name, value in headers.items():
            connection.putheader(name, value)
        connection.endheaders()
        yield connection


@contextmanager
def send_half_of_upload(api, member, scan_id):
    """Yield a function that sends the rest and returns the response's status code."""
    request = httpx.Request(
        "POST", api.url, data={"id": str(scan_id)}, files={"photo": PORTRAIT_JPEG}
    )
    body = request.read()
    headers = {
        **member.headers,
        "Content-Type": request.headers["Content-Type"],
        "Content-Length": len(body),
        "Expect": "100-continue",
    }
    with open_request(api, "/scans", headers) as connection:
        # The interim response shows that the route has started to read the body.
        connection.sock.recv(1, socket.MSG_PEEK)
        connection.send(body[: len(body) // 2])

        def finish_upload():
            connection.send(body[len(body) // 2 :])
            return connection.getresponse().status

        yield finish_upload
