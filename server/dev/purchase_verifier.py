"""Accepts the fake store's receipts, whichever store the request names.

`dev:yearly` and `dev:monthly` are a separate purchase for each user. `dev:yearly:<id>` and
`dev:monthly:<id>` name one purchase, which a single account can hold at a time.
"""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from aglow.core.clock import get_now
from aglow.core.purchase_verifier import (
    MONTHLY_PRODUCT_ID,
    YEARLY_PRODUCT_ID,
    InvalidReceiptError,
    VerifiedPurchase,
)

RECEIPT_PATTERN = re.compile(r"dev:(?P<period>monthly|yearly)(:(?P<id>[\w-]{1,64}))?")
PRODUCTS = {
    "monthly": (MONTHLY_PRODUCT_ID, timedelta(days=30)),
    "yearly": (YEARLY_PRODUCT_ID, timedelta(days=365)),
}
# Constant, so that a replay is never newer than the first submission.
REPORTED_AT = datetime.fromtimestamp(0, UTC)


class FakePurchaseVerifier:
    def verify_receipt(self, store: str, receipt: str, user_id: UUID) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt must be dev:monthly[:<id>] or dev:yearly[:<id>]")
        product_id, duration = PRODUCTS[match["period"]]
        transaction_id = f"{match['period']}:{match['id'] or user_id}"
        return VerifiedPurchase(
            store="dev",
            transaction_id=transaction_id,
            subscription_id=transaction_id,
            product_id=product_id,
            expires_at=get_now() + duration,
            reported_at=REPORTED_AT,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        raise InvalidReceiptError("the fake store sends no notifications")

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """The fake store needs no acknowledgement."""
