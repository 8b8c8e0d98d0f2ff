"""The interface that the Apple and Google clients implement."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from degchi.entitlements.errors import StoreUnavailableError
from degchi.entitlements.models import EntitlementStatus, Store


@dataclass(frozen=True)
class StorePurchase:
    """A store's current view of one subscription."""

    purchase_id: str
    status: EntitlementStatus
    valid_until: datetime | None = None
    order_id: str | None = None
    # The user ID that the app passed to the store with the purchase.
    account_id: UUID | None = None
    # Whether only the buyer's device could have supplied the token.
    is_possession_proven: bool = True
    # Whether the status can no longer change, so rechecks stop.
    is_final: bool = False
    is_test_purchase: bool = False
    needs_acknowledgement: bool = False
    replaced_purchase_id: str | None = None


class StoreClient(Protocol):
    """Methods raise `InvalidPurchaseError` on a refusal and `StoreUnavailableError` otherwise."""

    async def fetch_purchase(self, token: str) -> StorePurchase:
        """Look up a device's receipt token or a stored `purchase_id`."""

    async def acknowledge_purchase(self, purchase_id: str) -> None:
        """Confirm to the store that the purchase was granted."""


StoreClients = Mapping[Store, StoreClient]


def get_store_client(clients: StoreClients, store: Store) -> StoreClient:
    if store not in clients:
        raise StoreUnavailableError(f"The server has no credentials for the {store} store.")
    return clients[store]
