"""Requests that the accounts tests share."""

import re
from dataclasses import dataclass, field

EMAIL = "maya@example.com"
PASSWORD = "correct horse"
NEW_ACCOUNT_FIELDS = {"disclaimerAccepted": True, "timeZone": "Europe/London"}


def sign_up(client, **overrides):
    body = {"email": EMAIL, "password": PASSWORD} | NEW_ACCOUNT_FIELDS | overrides
    return client.post("/auth/signup", json=body)


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_profile(client, tokens):
    return client.get("/me", headers=get_headers(tokens))


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, **overrides):
    return client.post("/auth/code/verify", json={"email": EMAIL, "code": code} | overrides)


def find_code(mail_body):
    return re.search(r"\b\d{6}\b", mail_body).group()


@dataclass
class RecordingMailer:
    bodies: list = field(default_factory=list)
    recipients: list = field(default_factory=list)
    failed_bodies: list = field(default_factory=list)
    # Maps a recipient to the exception that sending to it raises.
    errors: dict = field(default_factory=dict)

    def send(self, recipient, subject, body):
        if recipient in self.errors:
            self.failed_bodies.append(body)
            raise self.errors[recipient]
        self.bodies.append(body)
        self.recipients.append(recipient)
