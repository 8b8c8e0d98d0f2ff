"""Field types of synced rows. The limits equal those in the app's domain/limits.ts."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field, StrictInt

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)
MAX_INT32 = 2**31 - 1
MAX_LINE_GRAMS = 50_000
MAX_LINE_QUANTITY = 5_000_000


def _convert_to_utc(timestamp: datetime) -> datetime:
    """RFC 3339 allows offsets up to 23:59, but PostgreSQL refuses those above 15:59."""
    return timestamp.astimezone(UTC)


Timestamp = Annotated[
    AwareDatetime, Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP), AfterValidator(_convert_to_utc)
]
# PostgreSQL cannot store NUL. Pydantic refuses lone surrogates in any constrained string.
Text = Annotated[str, Field(min_length=1, pattern=r"^[^\x00]*$")]
Number = Annotated[float, Field(strict=True, allow_inf_nan=False)]

IngredientName = Annotated[Text, Field(max_length=80)]
KatoriMl = Annotated[StrictInt, Field(ge=50, le=400)]
KcalTarget = Annotated[StrictInt, Field(ge=0, le=10_000)]
MacroTarget = Annotated[StrictInt, Field(ge=0, le=1_000)]
KcalPer100 = Annotated[Number, Field(ge=0, le=950)]
MacroPer100 = Annotated[Number, Field(ge=0, le=100)]
NutrientTotal = Annotated[Number, Field(ge=0, le=50_000_000)]
PortionCount = Annotated[Number, Field(ge=0.5, le=500, multiple_of=0.5)]
Weekday = Annotated[StrictInt, Field(ge=1, le=7)]

HouseholdUnit = Literal[
    "tsp",
    "tbsp",
    "cup",
    "katori",
    "glass",
    "piece",
    "pinch",
    "clove",
    "inch",
    "sprig",
    "bunch",
    "handful",
]
