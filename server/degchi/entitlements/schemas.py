from datetime import datetime
from enum import StrEnum

from pydantic import Field

from degchi.entitlements.models import EntitlementStatus, Store
from degchi.schemas import CamelModel

# An Apple signed transaction with its certificate chain is about 6 kB.
MAX_RECEIPT_TOKEN_LENGTH = 16_384


class Plan(StrEnum):
    FREE = "free"
    PLUS = "plus"


class VerifyPurchaseRequest(CamelModel):
    store: Store
    token: str = Field(max_length=MAX_RECEIPT_TOKEN_LENGTH, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")
    """Google: the purchase token. Apple: the signed transaction (JWS) or a transaction ID."""


class EntitlementResponse(CamelModel):
    plan: Plan
    status: EntitlementStatus
    valid_until: datetime | None
    order_id: str | None
    store: Store | None
