"""Requests that the accounts tests share."""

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


def get_profile(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
