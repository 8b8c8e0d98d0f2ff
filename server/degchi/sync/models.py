"""Tables of synced rows. Rows arrive in any order, so none has a foreign key to another."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from degchi.database import Base


class SyncedModel(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # Drawn from `User.sync_version` each time the row is accepted.
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "version"),)


class HouseholdSettings(SyncedModel):
    __tablename__ = "settings"

    region: Mapped[str]
    katori_ml: Mapped[int]
    locale: Mapped[str]


class Member(SyncedModel):
    __tablename__ = "members"

    name: Mapped[str]
    kcal_target: Mapped[int]
    protein_g: Mapped[int]
    carbs_g: Mapped[int]
    fat_g: Mapped[int]
    sort_order: Mapped[int]
    previous_targets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class Ingredient(SyncedModel):
    __tablename__ = "ingredients"

    name: Mapped[str]
    source: Mapped[str]
    fdc_id: Mapped[int | None]
    catalog_id: Mapped[str | None]
    is_approximate: Mapped[bool]
    kcal_per100: Mapped[float] = mapped_column(Double)
    protein_per100: Mapped[float] = mapped_column(Double)
    carbs_per100: Mapped[float] = mapped_column(Double)
    fat_per100: Mapped[float] = mapped_column(Double)
    g_per_ml: Mapped[float] = mapped_column(Double)
    unit_grams: Mapped[dict[str, float]] = mapped_column(JSONB)


class Batch(SyncedModel):
    __tablename__ = "batches"

    dish_name: Mapped[str]
    batch_type: Mapped[str]
    cooked_at: Mapped[datetime]
    yield_katori: Mapped[float] = mapped_column(Double)
    portion_unit: Mapped[str]
    katori_ml: Mapped[int]
    note: Mapped[str | None]
    status: Mapped[str]
    total_kcal: Mapped[float] = mapped_column(Double)
    total_protein: Mapped[float] = mapped_column(Double)
    total_carbs: Mapped[float] = mapped_column(Double)
    total_fat: Mapped[float] = mapped_column(Double)
    # Embedded, so that two concurrent edits of a batch never mix their lines.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class Serving(SyncedModel):
    __tablename__ = "servings"

    batch_id: Mapped[UUID]
    member_id: Mapped[UUID | None]
    katoris: Mapped[float] = mapped_column(Double)
    served_at: Mapped[datetime]
    kcal: Mapped[float] = mapped_column(Double)
    protein: Mapped[float] = mapped_column(Double)
    carbs: Mapped[float] = mapped_column(Double)
    fat: Mapped[float] = mapped_column(Double)


class Reminder(SyncedModel):
    __tablename__ = "reminders"

    label: Mapped[str]
    time: Mapped[str]
    weekdays: Mapped[list[int]] = mapped_column(JSONB)
    enabled: Mapped[bool]
