import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from degchi.config import AppleSettings, GoogleSettings
from degchi.entitlements.models import Store
from degchi.entitlements.stores.factory import create_store_clients
from dev.fake_stores.stores import create_apple_credentials, create_google_credentials


def encode_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def write_apple_settings(directory, private_key):
    root_certificate = create_apple_credentials().root_certificate
    (directory / "key.p8").write_text(encode_key(private_key))
    (directory / "root.cer").write_bytes(root_certificate.public_bytes(Encoding.DER))
    return AppleSettings(
        issuer_id="issuer",
        key_id="KEY",
        private_key_file=directory / "key.p8",
        root_certificate_file=directory / "root.cer",
    )


def test_only_the_configured_store_gets_a_client(settings, tmp_path):
    settings.apple = write_apple_settings(tmp_path, create_apple_credentials().signing_key.prepared)

    assert list(create_store_clients(settings)) == [Store.APPLE]


def test_google_credentials_come_from_the_service_account_file(settings, tmp_path):
    path = tmp_path / "service-account.json"
    private_key = encode_key(create_google_credentials().signing_key.prepared)
    path.write_text(json.dumps({"client_email": "play@example.com", "private_key": private_key}))
    settings.google = GoogleSettings(service_account_file=path)

    client = create_store_clients(settings)[Store.GOOGLE]

    assert client.credentials.client_email == "play@example.com"


def test_a_key_of_the_wrong_type_names_its_setting(settings, tmp_path):
    settings.apple = write_apple_settings(
        tmp_path, create_google_credentials().signing_key.prepared
    )

    with pytest.raises(ValueError, match="APPLE__PRIVATE_KEY_FILE"):
        create_store_clients(settings)
