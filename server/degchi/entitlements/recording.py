"""Records a store's answer on an entitlement. Verification and rechecks both end here."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.entitlements.errors import InvalidPurchaseError, StoreUnavailableError
from degchi.entitlements.models import Entitlement, EntitlementStatus
from degchi.entitlements.stores.base import StoreClient, StorePurchase

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=5)
ROUTINE_CHECK_INTERVAL = timedelta(days=1)


def _compute_next_check(purchase: StorePurchase, now: datetime) -> datetime | None:
    if purchase.is_final:
        return None
    if purchase.status is EntitlementStatus.PENDING or purchase.needs_acknowledgement:
        return now + RETRY_INTERVAL
    if purchase.status is EntitlementStatus.ACTIVE and purchase.valid_until:
        is_overdue = purchase.valid_until <= now
        due_at = now + RETRY_INTERVAL if is_overdue else purchase.valid_until
        return min(due_at, now + ROUTINE_CHECK_INTERVAL)
    return now + ROUTINE_CHECK_INTERVAL


async def record_purchase(
    session: AsyncSession, client: StoreClient, entitlement: Entitlement, purchase: StorePurchase
) -> None:
    """Update the locked `entitlement`, commit, and then acknowledge the purchase if needed."""
    now = datetime.now(UTC)
    entitlement.status = purchase.status
    entitlement.valid_until = purchase.valid_until or entitlement.valid_until
    entitlement.order_id = purchase.order_id or entitlement.order_id
    entitlement.is_test_purchase = purchase.is_test_purchase or entitlement.is_test_purchase
    entitlement.next_check_at = _compute_next_check(purchase, now)
    # A refunded or revoked purchase ends now, whatever period was paid for.
    if purchase.status is EntitlementStatus.EXPIRED and entitlement.valid_until:
        entitlement.valid_until = min(entitlement.valid_until, now)

    if purchase.status is EntitlementStatus.ACTIVE and purchase.replaced_purchase_id:
        await session.execute(
            update(Entitlement)
            .filter_by(store=entitlement.store, purchase_id=purchase.replaced_purchase_id)
            .values(status=EntitlementStatus.EXPIRED, valid_until=now, next_check_at=None)
        )
    await session.commit()

    if purchase.needs_acknowledgement:
        try:
            await client.acknowledge_purchase(purchase.purchase_id)
        except (StoreUnavailableError, InvalidPurchaseError):
            logger.warning("Purchase acknowledgement failed; the next recheck retries it.")
