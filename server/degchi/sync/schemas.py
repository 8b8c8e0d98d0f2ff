from typing import Annotated, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from degchi.schemas import CamelModel
from degchi.sync import rows
from degchi.sync.entities import EntityName
from degchi.sync.fields import Timestamp

MAX_OPS_PER_PUSH = 500

RowT = TypeVar("RowT", bound=rows.SyncedRow)


class SyncOp(CamelModel, Generic[RowT]):
    entity: EntityName
    id: UUID
    op: Literal["upsert", "delete"]
    """`delete` if `row.deletedAt` is set. It also carries the whole row, so it can be undone."""
    row: RowT
    updated_at: Timestamp

    @model_validator(mode="after")
    def validate_envelope(self) -> Self:
        if (self.id, self.updated_at) != (self.row.id, self.row.updated_at):
            raise ValueError("id and updatedAt must equal row.id and row.updatedAt")
        if (self.op == "delete") != (self.row.deleted_at is not None):
            raise ValueError("op must be delete if and only if row.deletedAt is set")
        return self


class SettingsOp(SyncOp[rows.SyncedSettings]):
    entity: Literal[EntityName.SETTINGS]


class MemberOp(SyncOp[rows.SyncedMember]):
    entity: Literal[EntityName.MEMBER]


class IngredientOp(SyncOp[rows.SyncedIngredient]):
    entity: Literal[EntityName.INGREDIENT]


class BatchOp(SyncOp[rows.SyncedBatch]):
    entity: Literal[EntityName.BATCH]


class ServingOp(SyncOp[rows.SyncedServing]):
    entity: Literal[EntityName.SERVING]


class ReminderOp(SyncOp[rows.SyncedReminder]):
    entity: Literal[EntityName.REMINDER]


def _capture_validation_error(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError as error:
        return error


class PushRequest(CamelModel):
    epoch: UUID
    # An invalid op is replaced by its ValidationError, so that it does not fail the request.
    ops: list[
        Annotated[
            SettingsOp | MemberOp | IngredientOp | BatchOp | ServingOp | ReminderOp,
            Field(discriminator="entity"),
            WrapValidator(_capture_validation_error),
        ]
    ] = Field(max_length=MAX_OPS_PER_PUSH)


class RejectedOp(CamelModel):
    index: int
    """The index in the request's `ops`."""
    message: str


class PushResponse(CamelModel):
    previous_version: int
    version: int
    """Every version above `previousVersion`, up to this one, belongs to a row of this push."""
    rejected_ops: list[RejectedOp]


class PullResponse(CamelModel):
    epoch: UUID
    rows: (
        list[rows.SyncedSettings]
        | list[rows.SyncedMember]
        | list[rows.SyncedIngredient]
        | list[rows.SyncedBatch]
        | list[rows.SyncedServing]
        | list[rows.SyncedReminder]
    )
    cursor: int
    """The version of the last row: the `since` of the next request."""
    has_more: bool


class SyncState(CamelModel):
    user_id: UUID
    epoch: UUID
    version: int
    latest_versions: dict[EntityName, int]
    """The highest version of each entity, or 0 if it has no rows."""


class BackupSummary(CamelModel):
    row_count: int
    """Rows of all entities, including deleted ones."""
    member_count: int
    batch_count: int
    """Cooked batches only."""
    serving_count: int
    """Leaves out the servings of deleted batches, as the app does."""


class SocketCredentials(CamelModel):
    """The client's only WebSocket message. A token in the URL would reach access logs."""

    access_token: str = Field(max_length=4096)


class VersionSignal(CamelModel):
    epoch: UUID
    version: int
