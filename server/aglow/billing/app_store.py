"""Verifies StoreKit 2 transactions and App Store server notifications, without a network call."""

from base64 import b64decode
from dataclasses import dataclass, replace
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime

from aglow.billing.schemas import AccountToken
from aglow.core.purchase_verifier import PRODUCT_IDS, InvalidReceiptError, VerifiedPurchase
from aglow.core.schemas import ApiModel

STORE_NAME = "apple"
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignedPayload(ApiModel):
    """Apple states every time in milliseconds since the epoch, which Pydantic parses."""

    signed_date: AwareDatetime


class Transaction(SignedPayload):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    app_account_token: AccountToken = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_chain(chain: list[x509.Certificate], signed_at: datetime) -> None:
    """Raise unless `chain` (leaf, intermediate, root) could sign App Store data at `signed_at`."""
    leaf, intermediate, root = chain
    leaf.verify_directly_issued_by(intermediate)
    intermediate.verify_directly_issued_by(root)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("the intermediate certificate is not a certificate authority")
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError("a certificate was not valid at signedDate")


@dataclass(frozen=True)
class AppStoreVerifier:
    root_certificate: x509.Certificate
    bundle_id: str

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        transaction = self._decode_payload(signed_transaction, Transaction)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError("the transaction's bundleId names another app")
        if transaction.product_id not in PRODUCT_IDS:
            raise InvalidReceiptError("the transaction's productId is not a premium product")
        # App Review buys in the Sandbox environment, which numbers its transactions separately.
        return VerifiedPurchase(
            store=STORE_NAME,
            transaction_id=f"{transaction.environment}:{transaction.transaction_id}",
            subscription_id=f"{transaction.environment}:{transaction.original_transaction_id}",
            product_id=transaction.product_id,
            expires_at=transaction.expires_date,
            reported_at=transaction.signed_date,
            account_token=transaction.app_account_token,
            is_revoked=transaction.revocation_date is not None or transaction.is_upgraded,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """The enclosed transaction states the outcome, so the notification's type is not read."""
        data = self._decode_payload(signed_payload, Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        purchase = self.verify_transaction(data.signed_transaction_info)
        if data.signed_renewal_info is None:
            return purchase
        renewal = self._decode_payload(data.signed_renewal_info, RenewalInfo)
        return replace(purchase, grace_period_ends_at=renewal.grace_period_expires_date)

    def _decode_payload(self, jws: str, payload_type: type[PayloadT]) -> PayloadT:
        try:
            # The third certificate is the sender's own root, which proves nothing.
            leaf, intermediate, _ = (
                x509.load_der_x509_certificate(b64decode(certificate, validate=True))
                for certificate in jwt.get_unverified_header(jws).get("x5c", [])
            )
            public_key = leaf.public_key()
            if not isinstance(public_key, EllipticCurvePublicKey):
                raise TypeError("the leaf certificate has no elliptic curve key")
            payload = payload_type.model_validate(jwt.decode(jws, public_key, ["ES256"]))
            verify_chain([leaf, intermediate, self.root_certificate], payload.signed_date)
        except (
            jwt.PyJWTError,
            InvalidSignature,
            UnsupportedAlgorithm,
            x509.ExtensionNotFound,
            x509.InvalidVersion,
            TypeError,
            ValueError,
        ) as error:
            raise InvalidReceiptError(
                f"the JWS is not a {payload_type.__name__} signed by the App Store"
            ) from error
        return payload
