import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import jwt
import pytest

from degchi.entitlements.errors import InvalidPurchaseError, StoreUnavailableError
from degchi.entitlements.models import EntitlementStatus
from degchi.entitlements.stores.apple import AppleClient
from degchi.entitlements.stores.base import StorePurchase
from dev.fake_stores.apple_certificates import RECEIPT_SIGNER
from dev.fake_stores.stores import create_apple_credentials
from tests.entitlements.stores.transport import ScriptedTransport

ACCOUNT_ID = uuid4()
EXPIRES_AT = datetime(2027, 2, 10, 10, tzinfo=UTC)
GRACE_ENDS_AT = datetime(2027, 2, 26, 10, tzinfo=UTC)
TRANSACTION = {
    "transactionId": "2000000007",
    "originalTransactionId": "2000000001",
    "bundleId": "app.degchi",
    "productId": "plus",
    "environment": "Production",
    "appAccountToken": str(ACCOUNT_ID),
    "inAppOwnershipType": "PURCHASED",
    "expiresDate": 1802253600000,
    "signedDate": 1799575200000,
}


def build_subscription(status=1, **transaction_changes):
    return {
        "originalTransactionId": "2000000001",
        "status": status,
        "signedTransactionInfo": RECEIPT_SIGNER.sign_payload(TRANSACTION | transaction_changes),
        "signedRenewalInfo": RECEIPT_SIGNER.sign_payload({"gracePeriodExpiresDate": 1803636000000}),
    }


def build_reply(*subscriptions):
    groups = [
        {"subscriptionGroupIdentifier": str(index), "lastTransactions": [subscription]}
        for index, subscription in enumerate(subscriptions)
    ]
    return httpx.Response(200, json={"bundleId": "app.degchi", "data": groups})


def build_error(error_code):
    return httpx.Response(error_code // 10_000, json={"errorCode": error_code, "errorMessage": "."})


def fetch_purchase(transport, token="2000000001"):
    client = AppleClient(create_apple_credentials(), "app.degchi", "plus", transport)
    return asyncio.run(client.fetch_purchase(token))


def test_a_signed_transaction_is_looked_up_by_its_original_id():
    transport = ScriptedTransport(build_reply(build_subscription()))

    purchase = fetch_purchase(transport, RECEIPT_SIGNER.sign_payload(TRANSACTION))

    [request] = transport.requests
    assert request.url == "https://api.storekit.apple.com/inApps/v1/subscriptions/2000000001"
    assert purchase == StorePurchase(
        "2000000001", EntitlementStatus.ACTIVE, EXPIRES_AT, "2000000007", ACCOUNT_ID
    )


def test_the_request_carries_the_documented_jwt():
    transport = ScriptedTransport(build_reply(build_subscription()))

    fetch_purchase(transport)

    token = transport.requests[0].headers["Authorization"].removeprefix("Bearer ")
    public_key = create_apple_credentials().signing_key.prepared.public_key()
    claims = jwt.decode(token, jwt.Key.load(public_key, "ES256"), audience="appstoreconnect-v1")
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "FAKEKEY", "typ": "JWT"}
    assert (claims["iss"], claims["bid"]) == ("fake-issuer", "app.degchi")
    assert 0 < claims["exp"] - claims["iat"] <= 3600


@pytest.mark.parametrize(
    ("apple_status", "expected"),
    [
        (1, ("active", EXPIRES_AT, False)),
        (2, ("expired", EXPIRES_AT, True)),
        (3, ("expired", EXPIRES_AT, False)),
        (4, ("active", GRACE_ENDS_AT, False)),
        (5, ("expired", EXPIRES_AT, True)),
        (99, ("expired", EXPIRES_AT, False)),
    ],
)
def test_each_status_is_mapped(apple_status, expected):
    purchase = fetch_purchase(ScriptedTransport(build_reply(build_subscription(apple_status))))

    assert (purchase.status, purchase.valid_until, purchase.is_final) == expected


def test_a_revocation_date_denies_access():
    reply = build_reply(build_subscription(revocationDate=1799575200000))

    assert fetch_purchase(ScriptedTransport(reply)).status == "expired"


@pytest.mark.parametrize(
    "mismatch", [{"bundleId": "app.other"}, {"productId": "other"}, {"environment": "Sandbox"}]
)
def test_a_mismatched_transaction_is_refused(mismatch):
    with pytest.raises(InvalidPurchaseError):
        fetch_purchase(ScriptedTransport(build_reply(build_subscription(**mismatch))))


def test_plus_is_picked_from_several_subscriptions():
    reply = build_reply(build_subscription(1, productId="other"), build_subscription(2))

    assert fetch_purchase(ScriptedTransport(reply)).status == "expired"


@pytest.mark.parametrize("production_reply", [build_error(4040010), httpx.Response(401)])
def test_the_sandbox_is_asked_after_production(production_reply):
    sandbox_reply = build_reply(build_subscription(environment="Sandbox"))
    transport = ScriptedTransport(production_reply, sandbox_reply)

    purchase = fetch_purchase(transport)

    assert transport.requests[1].url.host == "api.storekit-sandbox.apple.com"
    assert (purchase.status, purchase.is_test_purchase) == ("active", True)


@pytest.mark.parametrize("error_codes", [[4000006], [4040001], [4040003], [4040010, 4040010]])
def test_refusals_are_invalid_purchases(error_codes):
    with pytest.raises(InvalidPurchaseError):
        fetch_purchase(ScriptedTransport(*map(build_error, error_codes)))


def test_an_unknown_app_is_logged_as_an_error(caplog):
    with pytest.raises(InvalidPurchaseError):
        fetch_purchase(ScriptedTransport(build_error(4040003)))

    assert "APPLICATION_ID" in caplog.text


@pytest.mark.parametrize(
    "replies",
    [
        *([build_error(code)] for code in (4040002, 4040004, 4290000, 5000000, 5000001)),
        [httpx.Response(401), httpx.Response(401)],
        [httpx.Response(401), build_error(4040010)],
        [httpx.Response(404, text="Not Found")],
        [httpx.Response(200, text="<html>")],
        [build_reply(build_subscription() | {"signedTransactionInfo": "malformed"})],
        [httpx.ReadTimeout("timeout")],
        [httpx.ConnectError("refused")],
    ],
)
def test_transient_failures_are_outages(replies):
    with pytest.raises(StoreUnavailableError):
        fetch_purchase(ScriptedTransport(*replies))
