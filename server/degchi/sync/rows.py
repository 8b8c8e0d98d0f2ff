"""Synced rows as they are pushed and pulled. The server stores each value unchanged.

Large collections set `fail_fast`: a body within the size limit can hold millions of invalid items,
and collecting an error for each would block the worker.
"""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from degchi.schemas import CamelModel
from degchi.sync.fields import (
    MAX_INT32,
    MAX_LINE_GRAMS,
    MAX_LINE_QUANTITY,
    HouseholdUnit,
    IngredientName,
    KatoriMl,
    KcalPer100,
    KcalTarget,
    MacroPer100,
    MacroTarget,
    Number,
    NutrientTotal,
    PortionCount,
    Text,
    Timestamp,
    Weekday,
)


class SyncedRow(CamelModel):
    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None


class SyncedSettings(SyncedRow):
    region: str = Field(pattern=r"^[A-Z]{2}$")
    katori_ml: KatoriMl
    locale: str = Field(pattern=r"^[a-z]{2,3}-[A-Z]{2}$")


class Targets(CamelModel):
    kcal_target: KcalTarget
    protein_g: MacroTarget
    carbs_g: MacroTarget
    fat_g: MacroTarget


class PreviousTargets(Targets):
    last_date: date


class SyncedMember(Targets, SyncedRow):
    name: Text = Field(max_length=40)
    sort_order: StrictInt = Field(ge=0, le=MAX_INT32)
    previous_targets: list[PreviousTargets] = Field(max_length=4_000, fail_fast=True)


class NutrientsPer100(CamelModel):
    kcal_per100: KcalPer100
    protein_per100: MacroPer100
    carbs_per100: MacroPer100
    fat_per100: MacroPer100


class SyncedIngredient(NutrientsPer100, SyncedRow):
    name: IngredientName
    source: Literal["manual", "fdc", "cofid"]
    fdc_id: Annotated[StrictInt, Field(gt=0, le=MAX_INT32)] | None
    catalog_id: Annotated[str, Field(pattern=r"^[a-z0-9-]{1,60}$")] | None
    is_approximate: StrictBool
    g_per_ml: Number = Field(ge=0.01, le=5)
    unit_grams: dict[HouseholdUnit, Annotated[Number, Field(gt=0, le=MAX_LINE_GRAMS)]] = Field(
        fail_fast=True
    )


class BatchIngredient(NutrientsPer100):
    id: UUID
    ingredient_id: UUID
    name: IngredientName
    quantity: Number = Field(ge=0, le=MAX_LINE_QUANTITY)
    unit: Literal["g", "ml"]
    grams: Number = Field(ge=0, le=MAX_LINE_GRAMS)
    household_unit: HouseholdUnit | None
    household_quantity: Annotated[Number, Field(gt=0, le=MAX_LINE_QUANTITY)] | None


class SyncedBatch(SyncedRow):
    dish_name: Text = Field(max_length=60)
    batch_type: Literal["cooked", "standalone"]
    cooked_at: Timestamp
    yield_katori: PortionCount
    portion_unit: Literal["katori", "piece", "cup"]
    katori_ml: KatoriMl
    note: Annotated[Text, Field(max_length=1_000)] | None
    status: Literal["open", "finished", "discarded"]
    total_kcal: NutrientTotal
    total_protein: NutrientTotal
    total_carbs: NutrientTotal
    total_fat: NutrientTotal
    lines: list[BatchIngredient] = Field(max_length=100, fail_fast=True)


class SyncedServing(SyncedRow):
    batch_id: UUID
    member_id: UUID | None
    katoris: PortionCount
    served_at: Timestamp
    kcal: NutrientTotal
    protein: NutrientTotal
    carbs: NutrientTotal
    fat: NutrientTotal


class SyncedReminder(SyncedRow):
    label: Text = Field(max_length=40)
    time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    weekdays: list[Weekday] = Field(min_length=1, max_length=7)
    enabled: StrictBool
