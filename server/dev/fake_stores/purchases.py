"""The fake stores' purchases, kept as files so that all API and Celery workers share them."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel

from degchi.entitlements.models import Store

SUBSCRIPTION_PERIOD = timedelta(days=365)


class PurchaseState(StrEnum):
    ACTIVE = "active"
    # Only Google reports pending purchases; the fake App Store does not know them yet.
    PENDING = "pending"
    EXPIRED = "expired"
    REFUSED = "refused"
    # The store answers 5xx for this purchase.
    UNAVAILABLE = "unavailable"


class FakePurchase(BaseModel):
    id: str
    store: Store
    account_id: UUID | None
    state: PurchaseState
    expires_at: datetime
    is_acknowledged: bool = False


def _compute_expiry(state: PurchaseState) -> datetime:
    is_expired = state is PurchaseState.EXPIRED
    return datetime.now(UTC) + (-timedelta(days=1) if is_expired else SUBSCRIPTION_PERIOD)


@dataclass(frozen=True)
class FakePurchaseRepository:
    directory: Path

    def create_purchase(
        self, store: Store, account_id: UUID | None, state: PurchaseState = PurchaseState.ACTIVE
    ) -> FakePurchase:
        purchase = FakePurchase(
            id=str(2 * 10**15 + secrets.randbelow(10**15)),
            store=store,
            account_id=account_id,
            state=state,
            expires_at=_compute_expiry(state),
        )
        self.save_purchase(purchase)
        return purchase

    def set_state(self, purchase: FakePurchase, state: PurchaseState) -> None:
        changes = {"state": state, "expires_at": _compute_expiry(state)}
        self.save_purchase(purchase.model_copy(update=changes))

    def save_purchase(self, purchase: FakePurchase) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so another process never reads half a file.
        temporary_path = self.directory / f"{secrets.token_hex()}.tmp"
        temporary_path.write_text(purchase.model_dump_json())
        temporary_path.replace(self.directory / f"{purchase.id}.json")

    def find_purchase(self, purchase_id: str) -> FakePurchase | None:
        if not (purchase_id.isdigit() and len(purchase_id) == 16):
            return None
        path = self.directory / f"{purchase_id}.json"
        return FakePurchase.model_validate_json(path.read_text()) if path.exists() else None
