import hashlib
from dataclasses import replace
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from aglow.accounts.identities.apple import AppleIdentityClient
from aglow.accounts.identities.google import GoogleIdentityClient
from tests.support.accounts import EMAIL, NEW_ACCOUNT_FIELDS
from tests.support.identity_provider import MockIdentityProvider, generate_signing_key

NONCE = "raw-nonce"
PROVIDER_CLAIMS = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": "app.aglow.mobile",
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    },
    "google": {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "nonce": NONCE,
        "hd": "example.com",
    },
}


@pytest.fixture(scope="session")
def signing_key():
    return generate_signing_key()


@pytest.fixture(scope="session")
def apple_private_key():
    key = ec.generate_private_key(ec.SECP256R1())
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@pytest.fixture
def mock_provider(signing_key):
    server = MockIdentityProvider(signing_key)
    yield server
    server.stop()


@pytest.fixture
def dependencies(dependencies, mock_provider, apple_private_key):
    key_client = jwt.PyJWKClient(f"{mock_provider.url}/keys", cooldown_duration=0)
    return replace(
        dependencies,
        apple_verifier=AppleIdentityClient(
            "app.aglow.mobile", "TEAM", "KEY", apple_private_key, key_client, mock_provider.url
        ),
        google_verifier=GoogleIdentityClient(["ios-client", "android-client"], key_client),
    )


@pytest.fixture
def sign_in(client, mock_provider):
    """Sign in with a valid token; keyword arguments override its claims, `body` the request."""

    def sign_in(provider, *, key=None, algorithm="RS256", body=None, **overrides):
        identity_claims = {"sub": "subject-1", "email": EMAIL, "email_verified": True}
        claims = PROVIDER_CLAIMS[provider] | identity_claims | overrides
        authorization_code = uuid4().hex
        mock_provider.authorization_codes[authorization_code] = claims["sub"]
        credential = {
            "identityToken": mock_provider.sign_token(claims, key, algorithm),
            "nonce": NONCE,
            "authorizationCode": authorization_code,
        }
        return client.post(f"/auth/{provider}", json=NEW_ACCOUNT_FIELDS | credential | (body or {}))

    return sign_in
