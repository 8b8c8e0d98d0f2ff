"""Client of the App Store Server API."""

import logging
import re
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from cryptography import x509

from degchi.entitlements.errors import InvalidPurchaseError
from degchi.entitlements.models import EntitlementStatus, Store
from degchi.entitlements.stores.apple_schemas import (
    ErrorBody,
    StatusResponse,
    Subscription,
    SubscriptionStatus,
)
from degchi.entitlements.stores.apple_signatures import verify_signed_transaction
from degchi.entitlements.stores.base import StorePurchase
from degchi.entitlements.stores.http import connect_to_store

logger = logging.getLogger(__name__)

PRODUCTION = "Production"
SANDBOX = "Sandbox"
BASE_URLS = {
    PRODUCTION: "https://api.storekit.apple.com",
    SANDBOX: "https://api.storekit-sandbox.apple.com",
}
TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
API_TOKEN_LIFETIME = timedelta(minutes=5)

INVALID_TRANSACTION_ID = 4000006
ACCOUNT_NOT_FOUND = 4040001
APP_NOT_FOUND = 4040003
TRANSACTION_NOT_FOUND = 4040010
REFUSAL_CODES = {INVALID_TRANSACTION_ID, ACCOUNT_NOT_FOUND, APP_NOT_FOUND, TRANSACTION_NOT_FOUND}


@dataclass(frozen=True)
class AppleCredentials:
    issuer_id: str
    key_id: str
    signing_key: jwt.Key
    root_certificate: x509.Certificate


@dataclass
class AppleClient:
    credentials: AppleCredentials
    bundle_id: str
    product_id: str
    transport: httpx.AsyncBaseTransport | None = None

    async def fetch_purchase(self, token: str) -> StorePurchase:
        if TRANSACTION_ID_PATTERN.fullmatch(token):
            # Transaction IDs are guessable, so holding one proves nothing.
            return replace(await self._fetch_by_id(token), is_possession_proven=False)
        root_certificate = self.credentials.root_certificate
        return await self._fetch_by_id(verify_signed_transaction(token, root_certificate))

    async def acknowledge_purchase(self, purchase_id: str) -> None:
        """The App Store has no server-side acknowledgement; the device finishes transactions."""

    async def _fetch_by_id(self, transaction_id: str) -> StorePurchase:
        async with connect_to_store(Store.APPLE, self.transport) as client:
            environment, response = await self._request_statuses(client, transaction_id)
            error_code = _get_error_code(response)
            if error_code == APP_NOT_FOUND:
                logger.error("The App Store has no app with APPLICATION_ID %s", self.bundle_id)
            if error_code in REFUSAL_CODES:
                raise InvalidPurchaseError
            statuses = StatusResponse.model_validate_json(response.raise_for_status().content)

        # The reply covers all of the customer's subscriptions in this app.
        purchases = [
            _convert_subscription(subscription)
            for group in statuses.data
            for subscription in group.last_transactions
            if self._is_plus_subscription(subscription, environment)
        ]
        if not purchases:
            raise InvalidPurchaseError
        return max(
            purchases,
            key=lambda purchase: (
                purchase.purchase_id == transaction_id,
                purchase.status is EntitlementStatus.ACTIVE,
            ),
        )

    async def _request_statuses(
        self, client: httpx.AsyncClient, transaction_id: str
    ) -> tuple[str, httpx.Response]:
        """Ask production, then the sandbox. Return the deciding environment and its reply."""
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        headers = {"Authorization": f"Bearer {self._create_api_token()}"}
        production = await client.get(BASE_URLS[PRODUCTION] + path, headers=headers)
        # Production answers 401 until the app's first release.
        is_unauthorized = production.status_code == httpx.codes.UNAUTHORIZED
        if not is_unauthorized and _get_error_code(production) != TRANSACTION_NOT_FOUND:
            return PRODUCTION, production

        sandbox = await client.get(BASE_URLS[SANDBOX] + path, headers=headers)
        # After a 401, a sandbox miss says nothing about a production purchase.
        if is_unauthorized and not sandbox.is_success:
            return PRODUCTION, production
        return SANDBOX, sandbox

    def _create_api_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.credentials.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        headers = {"kid": self.credentials.key_id}
        return jwt.encode(claims, self.credentials.signing_key, headers=headers)

    def _is_plus_subscription(self, subscription: Subscription, environment: str) -> bool:
        transaction = subscription.signed_transaction_info
        return (
            transaction.bundle_id == self.bundle_id
            and transaction.product_id == self.product_id
            and transaction.environment == environment
        )


def _get_error_code(response: httpx.Response) -> int | None:
    if response.status_code not in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
        return None
    return ErrorBody.model_validate_json(response.content).error_code


def _convert_subscription(subscription: Subscription) -> StorePurchase:
    transaction = subscription.signed_transaction_info
    status = SubscriptionStatus.REVOKED if transaction.revocation_date else subscription.status
    valid_until = transaction.expires_date
    if status == SubscriptionStatus.GRACE_PERIOD:
        valid_until = subscription.signed_renewal_info.grace_period_expires_date or valid_until
    is_active = status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)
    return StorePurchase(
        purchase_id=transaction.original_transaction_id,
        status=EntitlementStatus.ACTIVE if is_active else EntitlementStatus.EXPIRED,
        valid_until=valid_until,
        order_id=transaction.transaction_id,
        account_id=transaction.app_account_token,
        is_final=status in (SubscriptionStatus.EXPIRED, SubscriptionStatus.REVOKED),
        is_test_purchase=transaction.environment == SANDBOX,
    )
