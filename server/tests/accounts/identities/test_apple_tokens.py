from uuid import UUID

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import SecretStr
from sqlalchemy import select
from structlog.testing import capture_logs

from aglow.accounts.identities.service import revoke_apple_tokens
from aglow.accounts.models import Identity
from aglow.core.identity_verifiers import ProviderUnavailableError


@pytest.fixture
def user_id(sign_in):
    return UUID(sign_in("apple").json()["user"]["id"])


def test_code_exchange_sends_a_signed_client_secret(user_id, mock_provider, apple_private_key):
    client_secret = mock_provider.forms["/auth/token"]["client_secret"]
    public_key = load_pem_private_key(apple_private_key.encode(), None).public_key()

    claims = jwt.decode(client_secret, public_key, ["ES256"], audience="https://appleid.apple.com")

    assert claims["iss"] == "TEAM"
    assert claims["sub"] == "app.aglow.mobile"
    assert jwt.get_unverified_header(client_secret)["kid"] == "KEY"


def test_used_authorization_code_is_refused(user_id, sign_in, mock_provider):
    used_code = mock_provider.forms["/auth/token"]["code"]

    assert sign_in("apple", body={"authorizationCode": used_code}).status_code == 401


def test_authorization_code_of_another_subject_is_refused(sign_in, mock_provider):
    mock_provider.authorization_codes["other-code"] = "other-subject"

    assert sign_in("apple", body={"authorizationCode": "other-code"}).status_code == 401


@pytest.mark.parametrize("failure", [(502, "<html>"), (400, {"error": "invalid_client"})], ids=str)
def test_failed_code_exchange_is_unavailable(sign_in, mock_provider, failure):
    mock_provider.failures["/auth/token"] = failure

    assert sign_in("apple").json()["code"] == "provider_unavailable"


def test_refresh_token_is_stored_encrypted(user_id, session):
    assert "refresh-token" not in session.scalar(select(Identity.encrypted_refresh_token))


def test_revocation_sends_the_refresh_token(user_id, job_context, mock_provider):
    revoke_apple_tokens(job_context, user_id)

    form = mock_provider.forms["/auth/revoke"]
    assert form["token"] == "refresh-token"
    assert form["token_type_hint"] == "refresh_token"


def test_revocation_raises_while_apple_is_unreachable(user_id, job_context, mock_provider):
    mock_provider.stop()

    with pytest.raises(ProviderUnavailableError):
        revoke_apple_tokens(job_context, user_id)


def test_refused_revocation_is_logged_and_not_retried(user_id, job_context, mock_provider):
    mock_provider.failures["/auth/revoke"] = (400, {"error": "invalid_client"})

    with capture_logs() as logs:
        revoke_apple_tokens(job_context, user_id)

    assert [log["event"] for log in logs] == ["apple_revocation_refused"]


def test_revocation_skips_a_token_of_an_old_secret_key(
    user_id, job_context, mock_provider, settings
):
    settings.secret_key = SecretStr("another-key" * 4)

    revoke_apple_tokens(job_context, user_id)

    assert "/auth/revoke" not in mock_provider.forms
