"""Maps each synced entity to its table and row schema. Push, pull and export are driven by it."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Label, func

from degchi.sync import models, rows

# ECMAScript's date format, which is the only one that every JavaScript engine must parse.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
# A zone name would be looked up for each value.
UTC_OFFSET = timedelta(0)


class EntityName(StrEnum):
    SETTINGS = "settings"
    MEMBER = "member"
    INGREDIENT = "ingredient"
    BATCH = "batch"
    SERVING = "serving"
    REMINDER = "reminder"


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(UTC_OFFSET, column), TIMESTAMP_FORMAT)
    return column


@dataclass(frozen=True)
class Entity:
    model: type[models.SyncedModel]
    row_schema: type[rows.SyncedRow]

    @property
    def columns_by_json_key(self) -> dict[str, ColumnElement[Any]]:
        columns = self.model.__table__.columns
        return {to_camel(name): columns[name] for name in self.row_schema.model_fields}

    def build_json_columns(self) -> list[Label[Any]]:
        """Return columns that PostgreSQL serializes to the JSON form of `row_schema`."""
        return [
            _format_column(column).label(key) for key, column in self.columns_by_json_key.items()
        ]


ENTITIES = {
    EntityName.SETTINGS: Entity(models.HouseholdSettings, rows.SyncedSettings),
    EntityName.MEMBER: Entity(models.Member, rows.SyncedMember),
    EntityName.INGREDIENT: Entity(models.Ingredient, rows.SyncedIngredient),
    EntityName.BATCH: Entity(models.Batch, rows.SyncedBatch),
    EntityName.SERVING: Entity(models.Serving, rows.SyncedServing),
    EntityName.REMINDER: Entity(models.Reminder, rows.SyncedReminder),
}
