from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from degchi.entitlements.access import get_effective_status
from degchi.entitlements.errors import StoreUnavailableError
from degchi.entitlements.models import Entitlement, Store
from degchi.entitlements.tasks import recheck_entitlements
from degchi.jobs import run_job
from dev.fake_stores.purchases import SUBSCRIPTION_PERIOD, PurchaseState
from tests.entitlements.requests import get_entitlement

for_each_store = pytest.mark.parametrize("store", list(Store))


@pytest.fixture
def buy_plus(free_user, purchases, verify_purchase):
    def create_and_verify_purchase(store=Store.GOOGLE, state=PurchaseState.ACTIVE):
        purchase = purchases.create_purchase(store, free_user.id, state)
        verify_purchase(free_user, purchase).raise_for_status()
        return purchases.find_purchase(purchase.id)

    return create_and_verify_purchase


@pytest.fixture
def run_recheck(settings, fake_stores, database):
    """Runs the job and returns the only entitlement."""

    def run_and_load_entitlement():
        run_job(recheck_entitlements, settings, fake_stores.clients)
        database.expire_all()
        return database.scalars(select(Entitlement)).one()

    return run_and_load_entitlement


def test_a_pending_purchase_becomes_active(buy_plus, purchases, advance_time, run_recheck):
    purchases.set_state(buy_plus(state=PurchaseState.PENDING), PurchaseState.ACTIVE)
    advance_time(minutes=5)

    assert run_recheck().status == "active"


def test_reading_the_entitlement_runs_a_due_recheck(
    client, free_user, buy_plus, purchases, advance_time
):
    purchases.set_state(buy_plus(state=PurchaseState.PENDING), PurchaseState.ACTIVE)
    advance_time(minutes=5)

    assert get_entitlement(client, free_user)["status"] == "active"


def test_an_entitlement_that_is_not_due_is_left_alone(buy_plus, purchases, run_recheck):
    purchases.set_state(buy_plus(), PurchaseState.EXPIRED)

    assert run_recheck().status == "active"


@for_each_store
def test_a_renewal_extends_the_entitlement(buy_plus, purchases, advance_time, run_recheck, store):
    purchase = buy_plus(store)
    advance_time(days=SUBSCRIPTION_PERIOD.days)
    purchases.set_state(purchase, PurchaseState.ACTIVE)

    assert run_recheck().valid_until > purchase.expires_at + SUBSCRIPTION_PERIOD / 2


def test_the_next_recheck_is_no_later_than_the_expiry(buy_plus, advance_time, run_recheck):
    purchase = buy_plus()
    advance_time(days=SUBSCRIPTION_PERIOD.days, hours=-1)

    assert run_recheck().next_check_at == purchase.expires_at


@for_each_store
def test_a_refund_is_found_within_a_day(buy_plus, purchases, advance_time, run_recheck, store):
    purchases.set_state(buy_plus(store), PurchaseState.EXPIRED)
    advance_time(days=1)

    entitlement = run_recheck()

    assert (entitlement.status, entitlement.next_check_at) == ("expired", None)


def test_a_purchase_that_the_store_now_refuses_expires_but_is_rechecked(
    buy_plus, purchases, advance_time, run_recheck
):
    purchases.set_state(buy_plus(), PurchaseState.REFUSED)
    advance_time(days=1)

    entitlement = run_recheck()

    assert entitlement.status == "expired"
    assert entitlement.valid_until <= datetime.now(UTC) < entitlement.next_check_at


@for_each_store
def test_an_outage_across_the_expiry_downgrades_nobody(
    buy_plus, purchases, advance_time, run_recheck, store
):
    purchases.set_state(buy_plus(store), PurchaseState.UNAVAILABLE)
    advance_time(days=SUBSCRIPTION_PERIOD.days + 1)

    assert get_effective_status(run_recheck()) == "active"


def test_an_outage_does_not_activate_a_pending_purchase(
    buy_plus, purchases, advance_time, run_recheck
):
    purchases.set_state(buy_plus(state=PurchaseState.PENDING), PurchaseState.UNAVAILABLE)
    advance_time(minutes=5)

    assert run_recheck().status == "pending"


def test_a_failed_acknowledgement_is_retried(
    buy_plus, fake_stores, purchases, advance_time, run_recheck
):
    async def fail_acknowledgement(purchase_id):
        raise StoreUnavailableError

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(
            fake_stores.clients[Store.GOOGLE], "acknowledge_purchase", fail_acknowledgement
        )
        purchase = buy_plus()
    advance_time(minutes=5)

    run_recheck()

    assert not purchase.is_acknowledged
    assert purchases.find_purchase(purchase.id).is_acknowledged
