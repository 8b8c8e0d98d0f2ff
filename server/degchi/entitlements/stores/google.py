"""Client of the Google Play Developer API."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
import jwt

from degchi.entitlements.errors import InvalidPurchaseError
from degchi.entitlements.models import EntitlementStatus, Store
from degchi.entitlements.stores.base import StorePurchase
from degchi.entitlements.stores.google_schemas import (
    AccessTokenResponse,
    LineItem,
    SubscriptionPurchase,
)
from degchi.entitlements.stores.http import connect_to_store

TOKEN_URL = "https://oauth2.googleapis.com/token"
APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
# Real tokens have a few hundred characters. The token is also a key in a PostgreSQL index.
MAX_PURCHASE_TOKEN_LENGTH = 2048

STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_ON_HOLD": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PAUSED": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": EntitlementStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING": EntitlementStatus.PENDING,
}
FINAL_STATES = {"SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


@dataclass(frozen=True)
class GoogleCredentials:
    client_email: str
    signing_key: jwt.Key


@dataclass(frozen=True)
class AccessToken:
    value: str = field(repr=False)
    expires_at: datetime


@dataclass
class GoogleClient:
    credentials: GoogleCredentials
    package_name: str
    product_id: str
    transport: httpx.AsyncBaseTransport | None = None
    _access_token: AccessToken | None = field(default=None, init=False)

    async def fetch_purchase(self, token: str) -> StorePurchase:
        if len(token) > MAX_PURCHASE_TOKEN_LENGTH:
            raise InvalidPurchaseError
        async with connect_to_store(Store.GOOGLE, self.transport) as client:
            response = await self._send_request(client, "GET", f"subscriptionsv2/tokens/{token}")
            if response.status_code == httpx.codes.GONE:
                return StorePurchase(token, EntitlementStatus.EXPIRED, is_final=True)
            if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
                raise InvalidPurchaseError
            content = response.raise_for_status().content
            subscription = SubscriptionPurchase.model_validate_json(content)

        for line_item in subscription.line_items:
            if line_item.product_id == self.product_id:
                return _convert_subscription(token, subscription, line_item)
        raise InvalidPurchaseError

    async def acknowledge_purchase(self, purchase_id: str) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{self.product_id}/tokens/{purchase_id}:acknowledge"
        async with connect_to_store(Store.GOOGLE, self.transport) as client:
            response = await self._send_request(client, "POST", path, body={})
            response.raise_for_status()

    async def _send_request(
        self, client: httpx.AsyncClient, method: str, path: str, body: object = None
    ) -> httpx.Response:
        """Send an authorised request, and once more with a new access token on 401 or 403."""
        url = f"{APPLICATIONS_URL}/{self.package_name}/purchases/{path}"
        response = await client.request(
            method, url, json=body, headers=await self._get_authorization(client)
        )
        if response.status_code not in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
            return response
        self._access_token = None
        return await client.request(
            method, url, json=body, headers=await self._get_authorization(client)
        )

    async def _get_authorization(self, client: httpx.AsyncClient) -> dict[str, str]:
        if self._access_token is None or self._access_token.expires_at <= datetime.now(UTC):
            self._access_token = await self._fetch_access_token(client)
        return {"Authorization": f"Bearer {self._access_token.value}"}

    async def _fetch_access_token(self, client: httpx.AsyncClient) -> AccessToken:
        now = datetime.now(UTC)
        claims = {
            "iss": self.credentials.client_email,
            "scope": SCOPE,
            "aud": TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self.credentials.signing_key),
        }
        response = await client.post(TOKEN_URL, data=form)
        reply = AccessTokenResponse.model_validate_json(response.raise_for_status().content)
        lifetime = timedelta(seconds=reply.expires_in) - ACCESS_TOKEN_EXPIRY_MARGIN
        return AccessToken(reply.access_token, now + lifetime)


def _convert_subscription(
    token: str, subscription: SubscriptionPurchase, line_item: LineItem
) -> StorePurchase:
    state = subscription.subscription_state
    status = STATUS_BY_STATE.get(state, EntitlementStatus.NONE)
    # A cancelled subscription lasts until the end of the paid period, with no renewal to await.
    is_paid_up = line_item.expiry_time is not None and line_item.expiry_time > datetime.now(UTC)
    if state == "SUBSCRIPTION_STATE_CANCELED" and not is_paid_up:
        status = EntitlementStatus.EXPIRED
    return StorePurchase(
        purchase_id=token,
        status=status,
        valid_until=line_item.expiry_time,
        order_id=line_item.latest_successful_order_id,
        account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
        is_final=state in FINAL_STATES,
        is_test_purchase=subscription.test_purchase is not None,
        needs_acknowledgement=status is EntitlementStatus.ACTIVE
        and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        replaced_purchase_id=subscription.linked_purchase_token,
    )
