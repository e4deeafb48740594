"""What the server needs from an app store. The methods block on I/O."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from aglow.core.errors import ApiError

MONTHLY_PRODUCT_ID = "aglow.premium.monthly"
YEARLY_PRODUCT_ID = "aglow.premium.yearly"
PRODUCT_IDS = (MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID)


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_receipt", message, {"receipt": "invalid"})


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


@dataclass(frozen=True)
class VerifiedPurchase:
    """A store's statement about one purchase, as of `reported_at`."""

    store: str
    # Apple issues one transaction per period; a Play purchase token spans all its renewals.
    transaction_id: str
    subscription_id: str
    product_id: str
    # None while the payment is pending.
    expires_at: datetime | None
    reported_at: datetime
    # The user id that the app gave the store at checkout.
    account_token: UUID | None = None
    grace_period_ends_at: datetime | None = None
    is_revoked: bool = False
    needs_acknowledgement: bool = False
    # When to verify `transaction_id` again, for a store that sends no notifications.
    next_check_at: datetime | None = None


class PurchaseVerifier(Protocol):
    def verify_receipt(self, store: str, receipt: str, user_id: UUID) -> VerifiedPurchase:
        """Verify the `receipt` that `user_id` presents, or raise an ApiError."""

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Verify an App Store server notification; None if it concerns no subscription."""

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None: ...
