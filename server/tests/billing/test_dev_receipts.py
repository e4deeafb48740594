import pytest

from tests.support.billing import submit_receipt


@pytest.mark.parametrize("store", ["apple", "google", "dev"])
def test_dev_receipt_grants_premium(client, member, store):
    assert submit_receipt(client, member, "dev:yearly", store).json()["isPremium"] is True


def test_bare_dev_receipt_serves_every_member(client, create_member):
    submit_receipt(client, create_member(), "dev:yearly")

    assert submit_receipt(client, create_member(), "dev:yearly").json()["isPremium"] is True


def test_replayed_dev_receipt_does_not_extend_premium(client, member):
    first_user = submit_receipt(client, member, "dev:yearly").json()

    assert submit_receipt(client, member, "dev:yearly").json() == first_user


def test_named_dev_receipt_belongs_to_one_member(client, create_member):
    submit_receipt(client, create_member(), "dev:monthly:1")

    assert submit_receipt(client, create_member(), "dev:monthly:1").status_code == 409


@pytest.mark.parametrize("receipt", ["", "dev:weekly", "dev:yearly\x00", "✨", "x" * 16_001])
def test_malformed_receipt_is_refused_with_a_field_error(client, member, receipt):
    response = submit_receipt(client, member, receipt)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["receipt"]
