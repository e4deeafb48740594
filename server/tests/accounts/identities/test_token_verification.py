import pytest

from tests.support.accounts import EMAIL, get_profile
from tests.support.identity_provider import generate_signing_key

pytestmark = pytest.mark.parametrize("provider", ["apple", "google"])


def test_valid_token_signs_in(client, sign_in, provider):
    assert get_profile(client, sign_in(provider).json()).json()["email"] == EMAIL


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another.app"},
        {"iss": "https://issuer.example.com"},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
        {"algorithm": "none"},
        {"algorithm": "HS256", "key": "k" * 32},
        {"algorithm": "RS512"},
        {"body": {"identityToken": "not a token 🌸"}},
        {"body": {"identityToken": f"dev:{EMAIL}"}},
    ],
    ids=ascii,
)
def test_invalid_token_is_refused(sign_in, provider, overrides):
    response = sign_in(provider, **overrides)

    assert response.status_code == 401
    assert response.json()["code"] == "invalid_identity"


def test_token_signed_with_another_key_is_refused(sign_in, provider):
    assert sign_in(provider, key=generate_signing_key()).status_code == 401


def test_keys_are_fetched_once(sign_in, mock_provider, provider):
    sign_in(provider)
    sign_in(provider)

    assert mock_provider.key_request_count == 1


def test_rotated_key_is_fetched(sign_in, mock_provider, provider):
    sign_in(provider)
    mock_provider.rotate_key()

    assert sign_in(provider).status_code == 200


def test_cached_keys_outlast_an_outage(sign_in, mock_provider, provider):
    sign_in(provider)
    mock_provider.failures["/keys"] = (500, "")

    assert sign_in(provider).status_code == 200


@pytest.mark.parametrize("failure", [(500, ""), (200, "<html>"), (200, {"keys": []})], ids=str)
def test_broken_key_endpoint_is_unavailable(sign_in, mock_provider, provider, failure):
    mock_provider.failures["/keys"] = failure

    assert sign_in(provider).json()["code"] == "provider_unavailable"


def test_unreachable_provider_is_unavailable(sign_in, mock_provider, provider):
    mock_provider.stop()

    assert sign_in(provider).status_code == 503
