"""The production PurchaseVerifier: passes each call to its store, if that store is configured."""

from dataclasses import dataclass
from uuid import UUID

from cryptography import x509

from aglow.billing import app_store, google_play
from aglow.billing.app_store import AppStoreVerifier
from aglow.billing.google_play import GooglePlayVerifier, ServiceAccount
from aglow.core.errors import FieldError
from aglow.core.purchase_verifier import VerifiedPurchase
from aglow.core.settings import ProductionSettings


class UnsupportedStoreError(FieldError):
    def __init__(self) -> None:
        super().__init__("store", "invalid", "store must name a configured store: apple or google")


@dataclass(frozen=True)
class StorePurchaseVerifier:
    apple: AppStoreVerifier | None
    google: GooglePlayVerifier | None

    def verify_receipt(self, store: str, receipt: str, user_id: UUID) -> VerifiedPurchase:
        if store == app_store.STORE_NAME and self.apple:
            return self.apple.verify_transaction(receipt)
        if store == google_play.STORE_NAME and self.google:
            return self.google.verify_purchase_token(receipt)
        raise UnsupportedStoreError

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        if self.apple is None:
            raise UnsupportedStoreError
        return self.apple.verify_notification(signed_payload)

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        if self.google is None:
            raise UnsupportedStoreError
        self.google.acknowledge_purchase(purchase)


def create_purchase_verifier(settings: ProductionSettings) -> StorePurchaseVerifier:
    apple = google = None
    if settings.app_store_root_certificate_file:
        root_der = settings.app_store_root_certificate_file.read_bytes()
        root_certificate = x509.load_der_x509_certificate(root_der)
        apple = AppStoreVerifier(root_certificate, settings.app_store_bundle_id)
    if settings.play_service_account_file:
        account = ServiceAccount.model_validate_json(settings.play_service_account_file.read_text())
        google = GooglePlayVerifier(account, settings.play_package_name)
    return StorePurchaseVerifier(apple, google)
