from base64 import b64decode, b64encode

import jwt
import pytest
from jwt.utils import base64url_encode

from aglow.billing.app_store import AppStoreVerifier
from aglow.core.purchase_verifier import InvalidReceiptError
from tests.support.app_store import BUNDLE_ID, AppStoreSigner, get_milliseconds


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def verifier(signer):
    return AppStoreVerifier(signer.root.certificate, BUNDLE_ID)


def test_expiry_is_read_as_milliseconds(signer, verifier):
    purchase = verifier.verify_transaction(signer.sign_transaction(expiresDate=1_900_000_000_000))

    assert purchase.expires_at.isoformat() == "2030-03-17T17:46:40+00:00"


def test_chain_under_another_root_is_refused(verifier):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(AppStoreSigner().sign_transaction())


def test_foreign_chain_that_ends_in_the_configured_root_is_refused(signer, verifier):
    other_signer = AppStoreSigner()
    other_signer.chain[2] = signer.root.certificate

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(other_signer.sign_transaction())


def test_leaf_that_the_intermediate_did_not_issue_is_refused(signer, verifier):
    other_signer = AppStoreSigner()
    other_signer.chain[1:] = signer.chain[1:]

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(other_signer.sign_transaction())


def test_signature_by_another_key_is_refused(signer, verifier):
    signer.key = AppStoreSigner().key

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(signer.sign_transaction())


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_other_algorithm_is_refused(signer, verifier, algorithm, key):
    signer.key = key

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(signer.sign_transaction(algorithm))


@pytest.mark.parametrize("certificate_count", [0, 2, 4])
def test_chain_needs_exactly_three_certificates(signer, verifier, certificate_count):
    signer.chain = (signer.chain * 2)[:certificate_count]

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(signer.sign_transaction())


@pytest.mark.parametrize(
    "defect",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"is_intermediate_authority": False},
        {"leaf_lifetime_days": -1},
    ],
)
def test_defective_certificate_is_refused(signer, verifier, defect):
    signer.issue_chain(**defect)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(signer.sign_transaction())


def test_certificate_that_expired_after_signing_is_accepted(signer, verifier):
    signer.issue_chain(leaf_lifetime_days=-1)

    purchase = verifier.verify_transaction(signer.sign_transaction(signedDate=get_milliseconds(-2)))

    assert purchase.product_id == "aglow.premium.monthly"


@pytest.mark.parametrize(
    "claims", [{"bundleId": "com.example.other"}, {"productId": "coins"}, {"expiresDate": None}]
)
def test_transaction_for_something_else_is_refused(signer, verifier, claims):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(signer.sign_transaction(**claims))


def test_notification_with_an_unverified_transaction_is_refused(signer, verifier):
    notification = signer.sign_notification("DID_RENEW", AppStoreSigner().sign_transaction())

    with pytest.raises(InvalidReceiptError):
        verifier.verify_notification(notification)


@pytest.mark.parametrize(
    "header",
    [
        "{}",
        "[]",
        '{"x5c": 3}',
        '{"x5c": [1, 2, 3]}',
        '{"x5c": "abc"}',
        pytest.param("[" * 10_000, id="deep"),
    ],
)
def test_malformed_header_is_refused(verifier, header):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(f"{base64url_encode(header.encode()).decode()}.e30.AA")


@pytest.mark.filterwarnings("ignore::cryptography.utils.CryptographyDeprecationWarning")
def test_damage_to_any_byte_of_the_leaf_certificate_is_refused(signer, verifier):
    x5c = jwt.get_unverified_header(signer.sign_transaction())["x5c"]
    claims = jwt.decode(signer.sign_transaction(), options={"verify_signature": False})
    leaf = b64decode(x5c[0])

    for index in range(len(leaf)):
        damaged_leaf = leaf[:index] + bytes([leaf[index] ^ 0x08]) + leaf[index + 1 :]
        headers = {"x5c": [b64encode(damaged_leaf).decode(), *x5c[1:]]}
        with pytest.raises(InvalidReceiptError):
            verifier.verify_transaction(jwt.encode(claims, signer.key, "ES256", headers=headers))
