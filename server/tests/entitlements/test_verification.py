from dataclasses import replace
from datetime import datetime

import pytest
from sqlalchemy import select

from degchi.entitlements.models import Entitlement, Store
from dev.fake_stores.purchases import PurchaseState
from tests.entitlements.requests import get_entitlement, post_receipt
from tests.responses import get_error

OWNED_BY_ANOTHER_ACCOUNT = (409, "purchase_owned_by_another_account")
for_each_store = pytest.mark.parametrize("store", list(Store))


def test_a_new_account_has_no_entitlement(client, free_user):
    assert get_entitlement(client, free_user) == {
        "plan": "free",
        "status": "none",
        "validUntil": None,
        "orderId": None,
        "store": None,
    }


@for_each_store
def test_an_active_purchase_grants_plus(client, free_user, purchases, verify_purchase, store):
    purchase = purchases.create_purchase(store, free_user.id)

    body = verify_purchase(free_user, purchase).json()

    assert (body["plan"], body["status"], body["store"]) == ("plus", "active", store)
    assert datetime.fromisoformat(body["validUntil"]).date() == purchase.expires_at.date()
    assert purchase.id in body["orderId"]
    assert get_entitlement(client, free_user) == body


@pytest.mark.parametrize("state", [PurchaseState.PENDING, PurchaseState.EXPIRED])
def test_an_unpaid_purchase_grants_nothing(free_user, purchases, verify_purchase, state):
    purchase = purchases.create_purchase(Store.GOOGLE, free_user.id, state)

    body = verify_purchase(free_user, purchase).json()

    assert (body["plan"], body["status"]) == ("free", state)


@for_each_store
def test_a_refused_purchase_is_reported(free_user, purchases, verify_purchase, store):
    purchase = purchases.create_purchase(store, free_user.id, PurchaseState.REFUSED)

    assert get_error(verify_purchase(free_user, purchase)) == (400, "invalid_purchase")


@pytest.mark.parametrize("token", ["", "..", "a/../b", "a?b", "a b", "a" * 20_000])
def test_a_malformed_token_never_reaches_the_store(client, free_user, token):
    response = post_receipt(client, free_user, {"store": "google", "token": token})

    assert get_error(response) == (422, "invalid_request")


@for_each_store
def test_verification_is_safe_to_repeat(free_user, purchases, verify_purchase, store):
    purchase = purchases.create_purchase(store, free_user.id)
    first_body = verify_purchase(free_user, purchase).json()

    assert verify_purchase(free_user, purchase).json() == first_body


@for_each_store
def test_another_users_receipt_is_refused(client, create_user, purchases, verify_purchase, store):
    buyer, other_user = create_user(), create_user()
    purchase = purchases.create_purchase(store, buyer.id)

    assert get_error(verify_purchase(other_user, purchase)) == OWNED_BY_ANOTHER_ACCOUNT
    assert get_entitlement(client, other_user)["status"] == "none"


@for_each_store
def test_a_purchase_without_an_account_id_belongs_to_its_first_verifier(
    create_user, purchases, verify_purchase, store
):
    purchase = purchases.create_purchase(store, account_id=None)
    verify_purchase(create_user(), purchase).raise_for_status()

    assert get_error(verify_purchase(create_user(), purchase)) == OWNED_BY_ANOTHER_ACCOUNT


@for_each_store
def test_a_deleted_accounts_purchase_can_be_restored(
    client, create_user, purchases, verify_purchase, store
):
    buyer = create_user()
    purchase = purchases.create_purchase(store, buyer.id)
    verify_purchase(buyer, purchase)
    client.delete("/account", headers=buyer.headers)

    assert verify_purchase(create_user(), purchase).json()["plan"] == "plus"


def test_a_purchase_moves_to_the_account_that_the_store_now_names(
    client, create_user, purchases, verify_purchase
):
    first_user, second_user = create_user(), create_user()
    purchase = purchases.create_purchase(Store.APPLE, first_user.id)
    verify_purchase(first_user, purchase)
    purchase.account_id = second_user.id
    purchases.save_purchase(purchase)

    assert verify_purchase(second_user, purchase).json()["plan"] == "plus"
    assert get_entitlement(client, first_user)["plan"] == "free"


def test_a_bare_apple_transaction_id_works_for_the_named_account(client, free_user, purchases):
    purchase = purchases.create_purchase(Store.APPLE, free_user.id)

    response = post_receipt(client, free_user, {"store": "apple", "token": purchase.id})

    assert response.json()["plan"] == "plus"


def test_a_bare_apple_transaction_id_cannot_claim_a_purchase(client, free_user, purchases):
    purchase = purchases.create_purchase(Store.APPLE, account_id=None)

    response = post_receipt(client, free_user, {"store": "apple", "token": purchase.id})

    assert get_error(response) == (400, "invalid_purchase")


def test_an_expired_receipt_does_not_hide_an_active_one(plus_user, purchases, verify_purchase):
    old_purchase = purchases.create_purchase(Store.APPLE, plus_user.id, PurchaseState.EXPIRED)

    assert verify_purchase(plus_user, old_purchase).json()["status"] == "active"


@for_each_store
def test_an_outage_is_reported_and_changes_nothing(
    client, free_user, purchases, verify_purchase, store
):
    purchase = purchases.create_purchase(store, free_user.id)
    entitlement = verify_purchase(free_user, purchase).json()
    purchases.set_state(purchase, PurchaseState.UNAVAILABLE)

    assert get_error(verify_purchase(free_user, purchase)) == (503, "store_unavailable")
    assert get_entitlement(client, free_user) == entitlement


def test_a_store_without_credentials_is_unavailable(client, free_user, fake_stores):
    del fake_stores.clients[Store.APPLE]

    response = post_receipt(client, free_user, {"store": "apple", "token": "1"})

    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize(
    ("state", "is_acknowledged"), [(PurchaseState.ACTIVE, True), (PurchaseState.PENDING, False)]
)
def test_only_a_granted_google_purchase_is_acknowledged(
    free_user, purchases, verify_purchase, state, is_acknowledged
):
    purchase = purchases.create_purchase(Store.GOOGLE, free_user.id, state)

    verify_purchase(free_user, purchase)

    assert purchases.find_purchase(purchase.id).is_acknowledged is is_acknowledged


def test_a_replacement_purchase_retires_the_linked_one(
    create_user, client, fake_stores, purchases, verify_purchase, monkeypatch
):
    first_user, second_user = create_user(), create_user()
    old_purchase = purchases.create_purchase(Store.GOOGLE, first_user.id)
    verify_purchase(first_user, old_purchase)
    fetch_purchase = fake_stores.clients[Store.GOOGLE].fetch_purchase

    async def fetch_linked_purchase(token):
        return replace(await fetch_purchase(token), replaced_purchase_id=old_purchase.id)

    monkeypatch.setattr(fake_stores.clients[Store.GOOGLE], "fetch_purchase", fetch_linked_purchase)

    verify_purchase(second_user, purchases.create_purchase(Store.GOOGLE, second_user.id))

    assert get_entitlement(client, first_user)["status"] == "expired"


@for_each_store
def test_a_test_purchase_is_flagged(free_user, database, purchases, verify_purchase, store):
    verify_purchase(free_user, purchases.create_purchase(store, free_user.id))

    assert database.scalar(select(Entitlement.is_test_purchase)) is True


def test_verifications_are_rate_limited(settings, free_user, purchases, verify_purchase):
    settings.purchase_checks_per_user_per_hour = 1
    purchase = purchases.create_purchase(Store.GOOGLE, free_user.id)
    verify_purchase(free_user, purchase)

    assert get_error(verify_purchase(free_user, purchase)) == (429, "rate_limited")
