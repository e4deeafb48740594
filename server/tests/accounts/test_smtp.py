"""Runs against Mailpit: TEST_SMTP_URL=smtp://127.0.0.1:1025 TEST_MAILPIT_URL=http://127.0.0.1:8025."""

import os
from urllib.parse import urlsplit
from uuid import uuid4

import httpx
import pytest

from aglow.core.mail import SmtpMailer
from tests.support.accounts import find_code, log_in, request_code, verify_code

SMTP_URL = os.environ.get("TEST_SMTP_URL")
MAILPIT_URL = os.environ.get("TEST_MAILPIT_URL")

pytestmark = pytest.mark.skipif(
    not (SMTP_URL and MAILPIT_URL), reason="TEST_SMTP_URL and TEST_MAILPIT_URL are not set"
)


@pytest.fixture
def mailer():
    url = urlsplit(SMTP_URL)
    return SmtpMailer(url.hostname, url.port, "Aglow <hello@example.com>", use_starttls=False)


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def fetch_mail(recipient):
    with httpx.Client(base_url=f"{MAILPIT_URL}/api/v1", trust_env=False) as mailpit:
        [summary] = mailpit.get("/search", params={"query": f"to:{recipient}"}).json()["messages"]
        return mailpit.get(f"/message/{summary['ID']}").json()


def test_mail_arrives_with_its_text_intact(mailer, email):
    mailer.send(email, "Café 🌸", "<b>Crème</b> 🌸")

    mail = fetch_mail(email)

    assert mail["Subject"] == "Café 🌸"
    assert mail["Text"].strip() == "<b>Crème</b> 🌸"


def test_password_is_reset_with_the_code_that_arrives(
    client, run_jobs, email, create_confirmed_account
):
    create_confirmed_account(email)
    request_code(client, email)
    run_jobs()

    verify_code(
        client, find_code(fetch_mail(email)["Text"]), email=email, newPassword="new password"
    )

    assert log_in(client, email, "new password").status_code == 200
