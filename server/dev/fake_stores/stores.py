"""Connects the real store clients to the fake stores through httpx's mock transport."""

from functools import cache
from pathlib import Path

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from degchi.config import Settings
from degchi.entitlements.models import Store
from degchi.entitlements.stores.apple import AppleClient, AppleCredentials
from degchi.entitlements.stores.apple_schemas import decode_payload
from degchi.entitlements.stores.base import StoreClients
from degchi.entitlements.stores.google import GoogleClient, GoogleCredentials
from dev.fake_stores.apple import FakeAppStore
from dev.fake_stores.apple_certificates import ROOT
from dev.fake_stores.google import FakePlayStore
from dev.fake_stores.purchases import FakePurchase, FakePurchaseRepository


@cache
def create_apple_credentials() -> AppleCredentials:
    signing_key = jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256")
    return AppleCredentials("fake-issuer", "FAKEKEY", signing_key, ROOT.chain[0])


@cache
def create_google_credentials() -> GoogleCredentials:
    signing_key = jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256")
    return GoogleCredentials("fake@example.com", signing_key)


class FakeStores:
    def __init__(self, settings: Settings, directory: Path) -> None:
        self.purchases = FakePurchaseRepository(directory)
        self._app_store = FakeAppStore(settings, self.purchases)
        play_store = FakePlayStore(settings, self.purchases)
        self.clients: StoreClients = {
            Store.APPLE: AppleClient(
                create_apple_credentials(),
                settings.application_id,
                settings.plus_product_id,
                httpx.MockTransport(self._app_store.handle_request),
            ),
            Store.GOOGLE: GoogleClient(
                create_google_credentials(),
                settings.application_id,
                settings.plus_product_id,
                httpx.MockTransport(play_store.handle_request),
            ),
        }

    def create_receipt_token(self, purchase: FakePurchase) -> str:
        """Return what the store would give the buyer's device."""
        if purchase.store is Store.APPLE:
            return self._app_store.sign_transaction(purchase)
        return purchase.id

    def find_purchase_by_token(self, token: str) -> FakePurchase | None:
        try:
            purchase_id = decode_payload(token)["originalTransactionId"]
        except jwt.DecodeError:
            purchase_id = token
        return self.purchases.find_purchase(purchase_id)
