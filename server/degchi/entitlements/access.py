"""Decides whether a user has Plus, from the stored entitlements alone."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.entitlements.models import Entitlement, EntitlementStatus
from degchi.entitlements.schemas import EntitlementResponse, Plan

# Covers the interval between `valid_until` and the recheck that finds the renewal.
RENEWAL_GRACE_PERIOD = timedelta(minutes=15)

# Built once, because it runs on every sync request.
ENTITLEMENTS_QUERY = (
    select(Entitlement)
    .filter_by(user_id=bindparam("user_id"))
    .order_by(Entitlement.valid_until.desc().nulls_last())
    .execution_options(populate_existing=True)
)


def get_effective_status(entitlement: Entitlement) -> EntitlementStatus:
    """Return the stored status, or EXPIRED if an active entitlement has run out."""
    if entitlement.status is EntitlementStatus.ACTIVE and (
        entitlement.valid_until is None
        or entitlement.valid_until + RENEWAL_GRACE_PERIOD <= datetime.now(UTC)
    ):
        return EntitlementStatus.EXPIRED
    return entitlement.status


async def list_entitlements(session: AsyncSession, user_id: UUID) -> list[Entitlement]:
    """Return the entitlements of `user_id`, latest `valid_until` first."""
    return list(await session.scalars(ENTITLEMENTS_QUERY, {"user_id": user_id}))


async def has_plus(session: AsyncSession, user_id: UUID) -> bool:
    entitlements = await list_entitlements(session, user_id)
    return EntitlementStatus.ACTIVE in map(get_effective_status, entitlements)


async def summarize_entitlements(session: AsyncSession, user_id: UUID) -> EntitlementResponse:
    """Describe the best entitlement of `user_id`, so an old purchase never hides an active one."""
    entitlements = await list_entitlements(session, user_id)
    for status in (EntitlementStatus.ACTIVE, EntitlementStatus.PENDING, EntitlementStatus.EXPIRED):
        for entitlement in entitlements:
            if get_effective_status(entitlement) is status:
                return EntitlementResponse(
                    plan=Plan.PLUS if status is EntitlementStatus.ACTIVE else Plan.FREE,
                    status=status,
                    valid_until=entitlement.valid_until,
                    order_id=entitlement.order_id,
                    store=entitlement.store,
                )
    return EntitlementResponse(
        plan=Plan.FREE, status=EntitlementStatus.NONE, valid_until=None, order_id=None, store=None
    )
