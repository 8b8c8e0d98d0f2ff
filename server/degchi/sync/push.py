"""Applies a device's ops: the row with the later `updatedAt` wins, and the stored one on a tie."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy import BigInteger, Select, Text, Uuid, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.models import User
from degchi.auth.errors import AccountDeletedError
from degchi.sync.entities import ENTITIES, Entity, EntityName
from degchi.sync.errors import EpochMismatchError
from degchi.sync.rows import SyncedRow
from degchi.sync.schemas import PushRequest, PushResponse, RejectedOp, SyncOp
from degchi.sync.signals import notify_user_changed

# A validation message can quote the input.
MAX_REJECTION_LENGTH = 200


@cache
def _build_upsert(entity: Entity) -> Select[int]:
    """Upsert the JSON array `rows` in one statement, and select the highest version stored."""
    model, columns = entity.model, entity.columns_by_json_key
    incoming_rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(key, value.type) for key, value in columns.items()))
        .render_derived(with_types=True)
    )
    version = bindparam("base_version", type_=BigInteger) + func.row_number().over()
    statement = insert(model).from_select(
        ["user_id", "version", *columns.values()],
        select(bindparam("user_id", type_=Uuid), version, incoming_rows),
    )
    accepted_rows = (
        statement.on_conflict_do_update(
            index_elements=[model.user_id, model.id],
            set_={value.name: value for value in statement.excluded if not value.primary_key},
            where=statement.excluded.updated_at > model.updated_at,
        )
        .returning(model.version)
        .cte()
    )
    return select(func.max(accepted_rows.c.version))


def _group_latest_rows(ops: Iterable[SyncOp[Any]]) -> dict[EntityName, list[SyncedRow]]:
    """Keep one row per ID, because a single upsert cannot write the same row twice."""
    latest_rows: defaultdict[EntityName, dict[UUID, SyncedRow]] = defaultdict(dict)
    for op in ops:
        rows_by_id = latest_rows[op.entity]
        if op.updated_at > rows_by_id.setdefault(op.id, op.row).updated_at:
            rows_by_id[op.id] = op.row
    return {name: list(rows_by_id.values()) for name, rows_by_id in latest_rows.items()}


def _describe_rejection(index: int, error: ValidationError) -> RejectedOp:
    first_error = error.errors(include_input=False)[0]
    path = ".".join(map(str, first_error["loc"])) or "op"
    return RejectedOp(index=index, message=f"{path}: {first_error['msg']}"[:MAX_REJECTION_LENGTH])


async def _lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialize the user's pushes, so that versions commit in order and no pull can skip one."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise AccountDeletedError
    return user


async def apply_push(session: AsyncSession, user_id: UUID, request: PushRequest) -> PushResponse:
    valid_ops: list[SyncOp[Any]] = []
    rejected_ops: list[RejectedOp] = []
    for index, op in enumerate(request.ops):
        if isinstance(op, ValidationError):
            rejected_ops.append(_describe_rejection(index, op))
        else:
            valid_ops.append(op)

    user = await _lock_user(session, user_id)
    if request.epoch != user.sync_epoch:
        raise EpochMismatchError

    previous_version = version = user.sync_version
    for name, rows in _group_latest_rows(valid_ops).items():
        parameters = {"user_id": user_id, "base_version": version, "rows": to_json(rows).decode()}
        version = await session.scalar(_build_upsert(ENTITIES[name]), parameters) or version

    if version > previous_version:
        user.sync_version = version
        await notify_user_changed(session, user_id)
    await session.commit()
    return PushResponse(
        previous_version=previous_version, version=version, rejected_ops=rejected_ops
    )
