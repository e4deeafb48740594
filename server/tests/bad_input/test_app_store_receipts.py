"""The route tests use the development verifier, so the real one gets the odd values here."""

import json

import pytest
from jwt.utils import base64url_encode

from aglow.billing.app_store import AppStoreVerifier
from aglow.core.purchase_verifier import InvalidReceiptError
from tests.support.app_store import BUNDLE_ID, AppStoreSigner
from tests.support.odd_values import ODD_TEXTS, ODD_VALUES


def create_unsigned_jws(header):
    return f"{base64url_encode(json.dumps(header).encode()).decode()}.e30.e30"


def test_odd_receipt_is_refused():
    verifier = AppStoreVerifier(AppStoreSigner().root.certificate, BUNDLE_ID)
    headers = [
        header
        for value in ODD_VALUES
        for header in (value, {"x5c": value}, {"x5c": [value] * 3}, {"kid": value, "crit": value})
    ]

    for receipt in [*ODD_TEXTS, *map(create_unsigned_jws, headers)]:
        with pytest.raises(InvalidReceiptError):
            verifier.verify_transaction(receipt)
