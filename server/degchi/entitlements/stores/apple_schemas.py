"""The fields that we read from the App Store Server API's replies."""

from datetime import datetime
from enum import IntEnum
from typing import Annotated, Any
from uuid import UUID

import jwt
from pydantic import BeforeValidator

from degchi.schemas import CamelModel


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


def decode_payload(token: str) -> dict[str, Any]:
    """Skip the signature check: TLS has already authenticated Apple as the sender."""
    return jwt.decode(token, options={"verify_signature": False})


class Transaction(CamelModel):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    # Apple sends Unix milliseconds, which pydantic parses.
    expires_date: datetime
    revocation_date: datetime | None = None
    app_account_token: UUID | None = None


class RenewalInfo(CamelModel):
    grace_period_expires_date: datetime | None = None


class Subscription(CamelModel):
    status: int
    signed_transaction_info: Annotated[Transaction, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]


class SubscriptionGroup(CamelModel):
    last_transactions: list[Subscription]


class StatusResponse(CamelModel):
    data: list[SubscriptionGroup]


class ErrorBody(CamelModel):
    error_code: int
