from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from degchi.database import Base


class User(Base):
    """An account. Every table with per-user rows references it with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Regenerated after a database restore, which makes every device upload its rows again.
    sync_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    # The version assigned to the user's most recently accepted synced row.
    sync_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
