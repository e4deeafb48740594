"""A certificate chain shaped like the App Store's, and the payloads that it signs."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from aglow.core.clock import get_now

BUNDLE_ID = "app.aglow.mobile"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def issue_certificate(common_name, issuer, *, is_authority, oid=None, lifetime_days=365):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    builder = x509.CertificateBuilder(
        subject_name=name,
        issuer_name=issuer.certificate.subject if issuer else name,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_now() - timedelta(days=365),
        not_valid_after=get_now() + timedelta(days=lifetime_days),
    ).add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, SHA256()))


def get_milliseconds(days_from_now):
    return int((get_now() + timedelta(days=days_from_now)).timestamp() * 1000)


class AppStoreSigner:
    def __init__(self):
        self.root = issue_certificate("Root", None, is_authority=True)
        self.issue_chain()

    def issue_chain(
        self,
        leaf_oid=LEAF_OID,
        leaf_lifetime_days=365,
        intermediate_oid=INTERMEDIATE_OID,
        is_intermediate_authority=True,
    ):
        intermediate = issue_certificate(
            "Intermediate", self.root, is_authority=is_intermediate_authority, oid=intermediate_oid
        )
        leaf = issue_certificate(
            "Leaf", intermediate, is_authority=False, oid=leaf_oid, lifetime_days=leaf_lifetime_days
        )
        self.key = leaf.key
        self.chain = [leaf.certificate, intermediate.certificate, self.root.certificate]

    def sign_payload(self, payload, algorithm="ES256"):
        x5c = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.chain]
        claims = {"signedDate": get_milliseconds(0)} | payload
        return jwt.encode(claims, self.key, algorithm, headers={"x5c": x5c})

    def sign_transaction(self, algorithm="ES256", **overrides):
        transaction = {
            "transactionId": "1",
            "originalTransactionId": "1",
            "bundleId": BUNDLE_ID,
            "productId": "aglow.premium.monthly",
            "type": "Auto-Renewable Subscription",
            "environment": "Production",
            "expiresDate": get_milliseconds(30),
        }
        return self.sign_payload(transaction | overrides, algorithm)

    def sign_notification(self, notification_type, signed_transaction, **renewal_info):
        data = {
            "bundleId": BUNDLE_ID,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self.sign_payload(renewal_info),
        }
        return self.sign_payload({"notificationType": notification_type, "data": data})
