"""The fields that we read from the replies of Google's OAuth and Play Developer APIs."""

from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, BaseModel

from degchi.schemas import CamelModel


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


class AccountIdentifiers(CamelModel):
    obfuscated_external_account_id: UUID | None = None


class LineItem(CamelModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None


class SubscriptionPurchase(CamelModel):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    # An empty object on test purchases, absent otherwise.
    test_purchase: dict[str, Any] | None = None
