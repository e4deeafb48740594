"""A mock of Google's token endpoint and of the two Play Developer API methods in use."""

from datetime import timedelta
from functools import cache
from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from aglow.core.clock import get_now

PACKAGE_NAME = "app.aglow.mobile"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    f"/applications/{PACKAGE_NAME}/purchases"
)
CLIENT_EMAIL = "billing@example.com"
PURCHASE_TOKEN = "opaque.AO-J1O_token"


@cache
def get_private_key():
    return rsa.generate_private_key(65537, 2048)


def create_service_account_key():
    pem = get_private_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {"client_email": CLIENT_EMAIL, "private_key": pem.decode(), "token_uri": TOKEN_URL}


def grant_access_token(request):
    form = parse_qs(request.content.decode())
    assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
    public_key = get_private_key().public_key()
    claims = jwt.decode(
        form["assertion"][0], public_key, ["RS256"], audience=TOKEN_URL, issuer=CLIENT_EMAIL
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    return httpx.Response(200, json={"access_token": "granted", "expires_in": 3599})


class MockPlayApi:
    """Knows one subscription, under PURCHASE_TOKEN."""

    def __init__(self, router):
        self.is_acknowledged = False
        self.account_id = None
        self.set_subscription("ACTIVE", days_left=30)
        headers = {"Authorization": "Bearer granted"}
        self.token_route = router.post(TOKEN_URL).mock(side_effect=grant_access_token)
        self.query_route = router.get(
            f"{PURCHASES_URL}/subscriptionsv2/tokens/{PURCHASE_TOKEN}", headers=headers
        ).mock(side_effect=self.get_subscription)
        self.acknowledge_route = router.post(
            f"{PURCHASES_URL}/subscriptions/aglow.premium.monthly"
            f"/tokens/{PURCHASE_TOKEN}:acknowledge",
            headers=headers,
        ).mock(side_effect=self.acknowledge_subscription)
        router.get(url__startswith=f"{PURCHASES_URL}/subscriptionsv2/tokens/").respond(400)

    def set_subscription(self, state, days_left=None, product_id="aglow.premium.monthly"):
        self.state = state
        self.line_item = {"productId": product_id}
        if days_left is not None:
            expiry_time = get_now() + timedelta(days=days_left)
            self.line_item["expiryTime"] = expiry_time.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")

    def get_subscription(self, request):
        acknowledgement_state = "ACKNOWLEDGED" if self.is_acknowledged else "PENDING"
        subscription = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
            "lineItems": [self.line_item],
        }
        if self.account_id:
            identifiers = {"obfuscatedExternalAccountId": str(self.account_id)}
            subscription["externalAccountIdentifiers"] = identifiers
        return httpx.Response(200, json=subscription)

    def acknowledge_subscription(self, request):
        self.is_acknowledged = True
        return httpx.Response(204)
