from fastapi import APIRouter

from degchi.auth.dependencies import CurrentUser
from degchi.auth.errors import AUTH_ERRORS
from degchi.dependencies import AppSettings, DatabaseSession
from degchi.entitlements.access import summarize_entitlements
from degchi.entitlements.dependencies import AppStoreClients
from degchi.entitlements.errors import (
    InvalidPurchaseError,
    PurchaseOwnedByAnotherAccountError,
    StoreUnavailableError,
)
from degchi.entitlements.rechecks import recheck_due_entitlements
from degchi.entitlements.schemas import EntitlementResponse, VerifyPurchaseRequest
from degchi.entitlements.verification import verify_receipt
from degchi.errors import describe_errors
from degchi.rate_limits import RateLimitedError

router = APIRouter(prefix="/entitlement", tags=["entitlement"])


@router.get("", responses=describe_errors(*AUTH_ERRORS))
async def get_entitlement(
    session: DatabaseSession, clients: AppStoreClients, user: CurrentUser
) -> EntitlementResponse:
    """Returns the account's entitlement, after asking the store if a recheck is due."""
    await recheck_due_entitlements(session, clients, user.id)
    return await summarize_entitlements(session, user.id)


@router.post(
    "/verify",
    responses=describe_errors(
        *AUTH_ERRORS,
        InvalidPurchaseError,
        PurchaseOwnedByAnotherAccountError,
        RateLimitedError,
        StoreUnavailableError,
    ),
)
async def verify_purchase(
    body: VerifyPurchaseRequest,
    session: DatabaseSession,
    settings: AppSettings,
    clients: AppStoreClients,
    user: CurrentUser,
) -> EntitlementResponse:
    """Checks a purchased or restored receipt and returns the account's entitlement.

    Safe to repeat. An expired receipt never lowers the entitlement of another, active purchase.
    """
    await verify_receipt(session, settings, clients, user.id, body)
    return await summarize_entitlements(session, user.id)
