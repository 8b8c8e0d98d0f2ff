"""Answers the App Store Server API's subscription status request."""

from dataclasses import dataclass
from datetime import UTC, datetime

import httpx

from degchi.config import Settings
from degchi.entitlements.models import Store
from dev.fake_stores.apple_certificates import RECEIPT_SIGNER
from dev.fake_stores.purchases import FakePurchase, FakePurchaseRepository, PurchaseState

STATUS_BY_STATE = {PurchaseState.ACTIVE: 1, PurchaseState.EXPIRED: 2}


@dataclass(frozen=True)
class FakeAppStore:
    settings: Settings
    purchases: FakePurchaseRepository

    def sign_transaction(self, purchase: FakePurchase) -> str:
        return RECEIPT_SIGNER.sign_payload(
            {
                "transactionId": purchase.id,
                "originalTransactionId": purchase.id,
                "bundleId": self.settings.application_id,
                "productId": self.settings.plus_product_id,
                "environment": "Sandbox",
                "appAccountToken": str(purchase.account_id) if purchase.account_id else None,
                "expiresDate": int(purchase.expires_at.timestamp() * 1000),
                "signedDate": int(datetime.now(UTC).timestamp() * 1000),
            }
        )

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        not_found = httpx.Response(404, json={"errorCode": 4040010})
        purchase = self.purchases.find_purchase(request.url.path.rpartition("/")[2])
        if "sandbox" not in request.url.host or not purchase or purchase.store is not Store.APPLE:
            return not_found
        if purchase.state is PurchaseState.UNAVAILABLE:
            return httpx.Response(500, json={"errorCode": 5000001})
        if purchase.state not in STATUS_BY_STATE:
            return not_found
        subscription = {
            "originalTransactionId": purchase.id,
            "status": STATUS_BY_STATE[purchase.state],
            "signedTransactionInfo": self.sign_transaction(purchase),
            "signedRenewalInfo": RECEIPT_SIGNER.sign_payload({}),
        }
        return httpx.Response(200, json={"data": [{"lastTransactions": [subscription]}]})
