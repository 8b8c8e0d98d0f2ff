from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from degchi.database import Base


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class EntitlementStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ACTIVE = "active"
    EXPIRED = "expired"


class Entitlement(Base):
    """One store purchase, bound to one user. A user with several gets the best of them."""

    __tablename__ = "entitlements"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's originalTransactionId or Google's purchase token.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[EntitlementStatus]
    valid_until: Mapped[datetime | None]
    order_id: Mapped[str | None]
    is_test_purchase: Mapped[bool] = mapped_column(default=False)
    # Null once the store can no longer change the status.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
