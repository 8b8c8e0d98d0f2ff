"""Verifies a receipt token with its store and binds the purchase to one account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.locks import block_user_deletion
from degchi.accounts.models import User
from degchi.config import Settings
from degchi.entitlements.errors import InvalidPurchaseError, PurchaseOwnedByAnotherAccountError
from degchi.entitlements.models import Entitlement, EntitlementStatus, Store
from degchi.entitlements.recording import record_purchase
from degchi.entitlements.schemas import VerifyPurchaseRequest
from degchi.entitlements.stores.base import StoreClients, StorePurchase, get_store_client
from degchi.rate_limits import RateLimit, enforce_rate_limit


async def verify_receipt(
    session: AsyncSession,
    settings: Settings,
    clients: StoreClients,
    user_id: UUID,
    receipt: VerifyPurchaseRequest,
) -> None:
    max_requests = settings.purchase_checks_per_user_per_hour
    limit = RateLimit("purchase-check", str(user_id), max_requests, timedelta(hours=1))
    # This commits, so no database connection is held while the store answers.
    await enforce_rate_limit(session, settings, limit)

    client = get_store_client(clients, receipt.store)
    purchase = await client.fetch_purchase(receipt.token)
    entitlement = await _bind_purchase(session, user_id, receipt.store, purchase)
    await record_purchase(session, client, entitlement, purchase)


async def _bind_purchase(
    session: AsyncSession, user_id: UUID, store: Store, purchase: StorePurchase
) -> Entitlement:
    """Return the locked entitlement of `purchase`, owned by `user_id`."""
    await block_user_deletion(session, user_id)

    key = {"store": store, "purchase_id": purchase.purchase_id}
    inserted_user_id = await session.scalar(
        insert(Entitlement)
        .values(**key, user_id=user_id, status=EntitlementStatus.NONE)
        .on_conflict_do_nothing()
        .returning(Entitlement.user_id)
    )
    entitlement = await session.get_one(Entitlement, key, with_for_update=True)

    if purchase.account_id == user_id:
        # Apple keeps the purchase ID when its customer resubscribes from another of our accounts.
        entitlement.user_id = user_id
    elif entitlement.user_id != user_id or await _is_existing_user(session, purchase.account_id):
        raise PurchaseOwnedByAnotherAccountError
    elif inserted_user_id and not purchase.is_possession_proven:
        raise InvalidPurchaseError("This purchase must be restored with its signed transaction.")
    return entitlement


async def _is_existing_user(session: AsyncSession, user_id: UUID | None) -> bool:
    return user_id is not None and await session.get(User, user_id) is not None
