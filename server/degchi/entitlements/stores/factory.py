"""Builds the store clients from settings. Unusable credentials stop the server at start-up."""

import json

import jwt
from cryptography import x509

from degchi.config import AppleSettings, GoogleSettings, Settings
from degchi.entitlements.models import Store
from degchi.entitlements.stores.apple import AppleClient, AppleCredentials
from degchi.entitlements.stores.base import StoreClient, StoreClients
from degchi.entitlements.stores.google import GoogleClient, GoogleCredentials


def create_store_clients(settings: Settings) -> StoreClients:
    clients: dict[Store, StoreClient] = {}
    if settings.apple:
        clients[Store.APPLE] = AppleClient(
            _load_apple_credentials(settings.apple),
            settings.application_id,
            settings.plus_product_id,
        )
    if settings.google:
        clients[Store.GOOGLE] = GoogleClient(
            _load_google_credentials(settings.google),
            settings.application_id,
            settings.plus_product_id,
        )
    return clients


def _load_signing_key(pem: str, algorithm: str, setting_name: str) -> jwt.Key:
    try:
        return jwt.Key.load(pem, algorithm)
    except jwt.InvalidKeyError as error:
        raise ValueError(f"{setting_name} must hold a PEM private key for {algorithm}.") from error


def _load_apple_credentials(apple: AppleSettings) -> AppleCredentials:
    key = _load_signing_key(apple.private_key_file.read_text(), "ES256", "APPLE__PRIVATE_KEY_FILE")
    root_certificate = x509.load_der_x509_certificate(apple.root_certificate_file.read_bytes())
    return AppleCredentials(apple.issuer_id, apple.key_id, key, root_certificate)


def _load_google_credentials(google: GoogleSettings) -> GoogleCredentials:
    account = json.loads(google.service_account_file.read_text())
    key = _load_signing_key(account["private_key"], "RS256", "GOOGLE__SERVICE_ACCOUNT_FILE")
    return GoogleCredentials(account["client_email"], key)
