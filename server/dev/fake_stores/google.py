"""Answers Google's token exchange and the Play Developer API's read and acknowledge requests."""

from dataclasses import dataclass
from typing import Any

import httpx

from degchi.config import Settings
from degchi.entitlements.models import Store
from dev.fake_stores.purchases import FakePurchase, FakePurchaseRepository, PurchaseState


@dataclass(frozen=True)
class FakePlayStore:
    settings: Settings
    purchases: FakePurchaseRepository

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        if request.url.host == "oauth2.googleapis.com":
            return httpx.Response(200, json={"access_token": "fake", "expires_in": 3600})

        token, _, action = request.url.path.rpartition("/")[2].partition(":")
        purchase = self.purchases.find_purchase(token)
        if (
            purchase is None
            or purchase.store is not Store.GOOGLE
            or purchase.state is PurchaseState.REFUSED
        ):
            return httpx.Response(404, json={"error": {"errors": [{"reason": "notFound"}]}})
        if purchase.state is PurchaseState.UNAVAILABLE:
            return httpx.Response(503)
        if action == "acknowledge":
            self.purchases.save_purchase(purchase.model_copy(update={"is_acknowledged": True}))
            return httpx.Response(204)
        return httpx.Response(200, json=self._describe_purchase(purchase))

    def _describe_purchase(self, purchase: FakePurchase) -> dict[str, Any]:
        line_item = {"productId": self.settings.plus_product_id}
        if purchase.state is not PurchaseState.PENDING:
            line_item["expiryTime"] = purchase.expires_at.isoformat()
            line_item["latestSuccessfulOrderId"] = f"GPA.{purchase.id}"
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        account_id = str(purchase.account_id) if purchase.account_id else None
        return {
            "subscriptionState": f"SUBSCRIPTION_STATE_{purchase.state.name}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": account_id},
            "lineItems": [line_item],
            "testPurchase": {},
        }
