from dataclasses import replace

import pytest

from aglow.accounts.identities.settings import IdentitySettings
from aglow.core.identity_verifiers import InvalidIdentityError
from dev.identity_verifiers import FakeGoogleVerifier
from tests.support.accounts import EMAIL
from tests.support.production import load_production_dependencies

FAKE_TOKEN = f"dev:{EMAIL}"


@pytest.fixture
def production_dependencies(monkeypatch, settings, mock_provider, apple_private_key):
    environment = {
        "APPLE_SIGN_IN_CLIENT_ID": "app.aglow.mobile",
        "APPLE_SIGN_IN_TEAM_ID": "TEAM",
        "APPLE_SIGN_IN_KEY_ID": "KEY",
        "APPLE_SIGN_IN_PRIVATE_KEY": apple_private_key,
        "GOOGLE_SIGN_IN_CLIENT_IDS": "ios-client, android-client",
    }
    for name in ("apple.APPLE_KEYS_URL", "google.GOOGLE_KEYS_URL"):
        monkeypatch.setattr(f"aglow.accounts.identities.{name}", f"{mock_provider.url}/keys")
    return load_production_dependencies(monkeypatch, settings, **environment)


@pytest.fixture
def remove_apple_verifier(client, dependencies):
    context = client.app.state.context
    client.app.state.context = replace(
        context, dependencies=replace(dependencies, apple_verifier=None)
    )


def test_dev_verifier_accepts_a_fake_token():
    assert FakeGoogleVerifier().verify(FAKE_TOKEN, "nonce").email == EMAIL


def test_production_refuses_a_fake_apple_token(production_dependencies):
    with pytest.raises(InvalidIdentityError):
        production_dependencies.apple_verifier.verify(FAKE_TOKEN, "nonce", "code")


def test_production_refuses_a_fake_google_token(production_dependencies):
    with pytest.raises(InvalidIdentityError):
        production_dependencies.google_verifier.verify(FAKE_TOKEN, "nonce")


def test_google_client_ids_are_comma_separated(production_dependencies):
    assert production_dependencies.google_verifier.client_ids == ["ios-client", "android-client"]


def test_providers_are_off_by_default():
    settings = IdentitySettings()

    assert settings.create_apple_verifier() is None
    assert settings.create_google_verifier() is None


def test_incomplete_apple_settings_are_refused():
    with pytest.raises(ValueError, match="APPLE_SIGN_IN_TEAM_ID"):
        IdentitySettings(apple_sign_in_client_id="app.aglow.mobile").create_apple_verifier()


def test_only_configured_providers_are_listed(client, remove_apple_verifier):
    assert client.get("/auth/providers").json() == {"providers": ["google"]}


def test_unconfigured_provider_refuses_sign_in(sign_in, remove_apple_verifier):
    assert sign_in("apple").json()["code"] == "provider_not_configured"
