from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from degchi.database import Base


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


class OneTimeCode(Base):
    """The most recent code mailed to an email for one purpose."""

    __tablename__ = "one_time_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_digest: Mapped[str]
    previous_refresh_token_digest: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
