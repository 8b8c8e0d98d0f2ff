"""Builds the store clients from settings. Unusable credentials stop the server at start-up."""

import json

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key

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


def _load_apple_credentials(apple: AppleSettings) -> AppleCredentials:
    private_key = load_pem_private_key(apple.private_key_file.read_bytes(), password=None)
    if not isinstance(private_key, EllipticCurvePrivateKey):
        raise ValueError("APPLE__PRIVATE_KEY_FILE must hold an elliptic-curve key (.p8).")
    root_certificate = x509.load_der_x509_certificate(apple.root_certificate_file.read_bytes())
    return AppleCredentials(apple.issuer_id, apple.key_id, private_key, root_certificate)


def _load_google_credentials(google: GoogleSettings) -> GoogleCredentials:
    service_account = json.loads(google.service_account_file.read_text())
    private_key = load_pem_private_key(service_account["private_key"].encode(), password=None)
    if not isinstance(private_key, RSAPrivateKey):
        raise ValueError("GOOGLE__SERVICE_ACCOUNT_FILE must hold an RSA key.")
    return GoogleCredentials(service_account["client_email"], private_key)
