"""Asks the stores again about entitlements whose `next_check_at` has passed."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.entitlements.errors import InvalidPurchaseError, StoreUnavailableError
from degchi.entitlements.models import Entitlement, EntitlementStatus, Store
from degchi.entitlements.recording import RETRY_INTERVAL, record_purchase
from degchi.entitlements.stores.base import StoreClients, StorePurchase, get_store_client

# How far ahead an active entitlement stays valid while its store cannot confirm the renewal.
OUTAGE_EXTENSION = timedelta(hours=6)


async def recheck_due_entitlements(
    session: AsyncSession, clients: StoreClients, user_id: UUID | None = None
) -> None:
    """Recheck the due entitlements of `user_id`, or of all users. Safe to run concurrently."""
    started_at = datetime.now(UTC)
    query = (
        select(Entitlement)
        .where(Entitlement.next_check_at <= started_at)
        .order_by(Entitlement.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if user_id:
        query = query.filter_by(user_id=user_id)

    while entitlement := await session.scalar(query):
        # Postponing claims the row, and schedules the retry if this attempt fails or is killed.
        entitlement.next_check_at = datetime.now(UTC) + RETRY_INTERVAL
        await session.commit()
        await _recheck_purchase(session, clients, entitlement.store, entitlement.purchase_id)


async def _recheck_purchase(
    session: AsyncSession, clients: StoreClients, store: Store, purchase_id: str
) -> None:
    purchase = await _fetch_purchase_if_available(clients, store, purchase_id)
    entitlement = await session.get(
        Entitlement, (store, purchase_id), with_for_update=True, populate_existing=True
    )
    # The account was deleted while the store answered.
    if entitlement is None:
        return
    if purchase:
        await record_purchase(session, clients[store], entitlement, purchase)
        return
    if entitlement.status is EntitlementStatus.ACTIVE and entitlement.valid_until:
        entitlement.valid_until = max(entitlement.valid_until, datetime.now(UTC) + OUTAGE_EXTENSION)
    await session.commit()


async def _fetch_purchase_if_available(
    clients: StoreClients, store: Store, purchase_id: str
) -> StorePurchase | None:
    try:
        return await get_store_client(clients, store).fetch_purchase(purchase_id)
    except InvalidPurchaseError:
        # Not final: a refusal caused by our own configuration heals once that is corrected.
        return StorePurchase(purchase_id, EntitlementStatus.EXPIRED)
    except StoreUnavailableError:
        return None
