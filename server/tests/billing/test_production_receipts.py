import json

import pytest
import respx
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.app_store import AppStoreSigner
from tests.support.billing import is_premium, submit_receipt
from tests.support.google_play import PURCHASE_TOKEN, MockPlayApi, create_service_account_key
from tests.support.production import load_production_dependencies


@pytest.fixture(autouse=True)
def play():
    with respx.mock(assert_all_called=False) as router:
        yield MockPlayApi(router)


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def store_variables(tmp_path, signer):
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(signer.root.certificate.public_bytes(Encoding.DER))
    account_file = tmp_path / "account.json"
    account_file.write_text(json.dumps(create_service_account_key()))
    return {"APP_STORE_ROOT_CERTIFICATE_FILE": root_file, "PLAY_SERVICE_ACCOUNT_FILE": account_file}


@pytest.fixture
def dependencies(monkeypatch, settings, store_variables):
    dependencies = load_production_dependencies(monkeypatch, settings, **store_variables)
    # The member fixture signs its tokens with these settings.
    settings.secret_key = dependencies.settings.secret_key
    return dependencies


@pytest.mark.parametrize("store", ["apple", "google", "dev"])
@pytest.mark.parametrize("receipt", ["dev:yearly", "dev:monthly:1"])
def test_production_refuses_a_fake_receipt(client, member, store, receipt):
    response = submit_receipt(client, member, receipt, store)

    assert response.status_code == 422
    assert is_premium(client, member) is False


@pytest.mark.parametrize("store_variables", [{}])
@pytest.mark.parametrize("store", ["apple", "google"])
def test_store_that_is_not_configured_refuses_every_receipt(client, member, store):
    response = submit_receipt(client, member, "dev:yearly", store)

    assert response.json()["fieldErrors"] == {"store": "invalid"}


def test_production_trusts_the_configured_apple_root(client, member, signer):
    assert submit_receipt(client, member, signer.sign_transaction()).json()["isPremium"] is True


def test_production_queries_play_as_the_configured_account(client, member):
    assert submit_receipt(client, member, PURCHASE_TOKEN, "google").json()["isPremium"] is True
