import ssl
import subprocess

import pytest

from aglow.accounts.code_delivery import send_email_code
from aglow.billing.jobs import check_purchase
from aglow.core.jobs import JobQueue, QueueName, get_queue_name
from aglow.job_registry import JOBS, PERIODIC_JOBS
from aglow.privacy.jobs import erase_account
from aglow.scans.jobs import analyse_scan
from aglow.scans.photo_deletion import delete_due_photos
from dev.processes import HOST
from tests.support.tcp import serve_tcp


@pytest.mark.parametrize(
    "job", [analyse_scan, send_email_code, check_purchase, erase_account, delete_due_photos]
)
def test_job_that_calls_an_outside_service_has_a_queue_of_its_own(job):
    queue_name = get_queue_name(job)

    assert queue_name != QueueName.MAINTENANCE
    assert [item for item in [*JOBS, *PERIODIC_JOBS] if get_queue_name(item) == queue_name] == [job]


@pytest.fixture
def certificate_file(tmp_path):
    """A self-signed certificate for HOST, with its key."""
    path = tmp_path / "redis.pem"
    arguments = f"req -x509 -nodes -newkey ed25519 -subj /CN=redis -addext subjectAltName=IP:{HOST}"
    subprocess.run(["openssl", *arguments.split(), "-keyout", path, "-out", path], check=True)
    return path


@pytest.fixture
def count_tls_sessions(settings, certificate_file):
    """Publish a job to a TLS server, and return the number of handshakes that succeeded."""
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_file)
    commands = []

    def receive_command(handler):
        with context.wrap_socket(handler.connection, server_side=True) as connection:
            commands.append(connection.recv(4096))

    def count_tls_sessions(query):
        with serve_tcp(receive_command) as port:
            settings.redis_url = f"rediss://{HOST}:{port}/0{query}"
            JobQueue(settings).publish(analyse_scan)
        return len(commands)

    return count_tls_sessions


def test_bare_tls_url_refuses_an_unknown_certificate(count_tls_sessions):
    assert count_tls_sessions("") == 0


def test_tls_url_can_name_a_certificate_authority(count_tls_sessions, certificate_file):
    assert count_tls_sessions(f"?ssl_ca_certs={certificate_file}") > 0
