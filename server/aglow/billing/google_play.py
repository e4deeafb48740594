"""Queries and acknowledges subscriptions through the Google Play Developer API."""

import re
from datetime import datetime, timedelta

import httpx
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, BaseModel, Field

from aglow.billing.google_transport import HttpxTransport
from aglow.billing.schemas import AccountToken
from aglow.core.clock import get_now
from aglow.core.purchase_verifier import (
    PRODUCT_IDS,
    InvalidReceiptError,
    StoreUnavailableError,
    VerifiedPurchase,
)
from aglow.core.schemas import ApiModel

STORE_NAME = "google"
API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)
FINAL_STATES = ("SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")
# The longest that a refund, a late payment or a resumed subscription goes unnoticed.
CHECK_INTERVAL = timedelta(hours=6)
OVERDUE_RENEWAL_CHECK_INTERVAL = timedelta(minutes=5)


class ServiceAccount(BaseModel):
    """The fields of a Google Cloud service account's JSON key."""

    client_email: str
    private_key: str = Field(repr=False)
    token_uri: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: AccountToken = None


class Subscription(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: tuple[LineItem, ...] = ()
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


def get_next_check_time(state: str, expiry_time: datetime | None, now: datetime) -> datetime | None:
    if state in FINAL_STATES:
        return None
    if state not in ENTITLED_STATES or expiry_time is None:
        return now + CHECK_INTERVAL
    if expiry_time <= now:
        return now + OVERDUE_RENEWAL_CHECK_INTERVAL
    return min(expiry_time, now + CHECK_INTERVAL)


def convert_subscription(
    purchase_token: str, subscription: Subscription, queried_at: datetime
) -> VerifiedPurchase:
    item = next((item for item in subscription.line_items if item.product_id in PRODUCT_IDS), None)
    if item is None:
        raise InvalidReceiptError("the purchase has no line item with a premium productId")
    state = subscription.subscription_state
    is_entitled = state in ENTITLED_STATES
    needs_acknowledgement = (
        is_entitled and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    )
    next_check_at = get_next_check_time(state, item.expiry_time, queried_at)
    expires_at = item.expiry_time
    if expires_at is not None and not is_entitled:
        expires_at = min(expires_at, queried_at)
    return VerifiedPurchase(
        store=STORE_NAME,
        transaction_id=purchase_token,
        subscription_id=purchase_token,
        product_id=item.product_id,
        expires_at=expires_at,
        reported_at=queried_at,
        account_token=subscription.external_account_identifiers.obfuscated_external_account_id,
        needs_acknowledgement=needs_acknowledgement,
        # The check stays due until Play reports the acknowledgement.
        next_check_at=queried_at if needs_acknowledgement else next_check_at,
    )


class GooglePlayVerifier:
    def __init__(self, service_account: ServiceAccount, package_name: str) -> None:
        self._credentials = Credentials.from_service_account_info(
            service_account.model_dump(), scopes=[OAUTH_SCOPE]
        )
        self._purchases_url = f"{API_URL}/applications/{package_name}/purchases"
        self._client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)

    def verify_purchase_token(self, purchase_token: str) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("receipt is not a Play purchase token")
        queried_at = get_now()
        response = self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
        subscription = Subscription.model_validate_json(response.content)
        return convert_subscription(purchase_token, subscription, queried_at)

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase.transaction_id}:acknowledge"
        self._send_request("POST", path, body={})

    def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {self._get_access_token()}"}
            url = f"{self._purchases_url}/{path}"
            response = self._client.request(method, url, headers=headers, json=body)
        except (httpx.HTTPError, GoogleAuthError) as error:
            raise StoreUnavailableError(f"Play request failed: {type(error).__name__}") from error
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidReceiptError("Play does not know the purchase token")
        if not response.is_success:
            raise StoreUnavailableError(f"Play responded with status {response.status_code}")
        return response

    def _get_access_token(self) -> str:
        if not self._credentials.valid:
            self._credentials.refresh(HttpxTransport(self._client))
        return str(self._credentials.token)
