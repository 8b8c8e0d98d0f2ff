"""Reads a user's rows and versions."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ScalarSelect,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.models import User
from degchi.sync.entities import ENTITIES, Entity, EntityName
from degchi.sync.models import Batch, Member, Serving, SyncedModel
from degchi.sync.schemas import BackupSummary, SyncState

PAGE_SIZE = 500

LATEST_VERSIONS_QUERY = select(
    *(
        select(func.coalesce(func.max(entity.model.version), 0))
        .where(entity.model.user_id == bindparam("user_id"))
        .scalar_subquery()
        for entity in ENTITIES.values()
    )
)


@cache
def _build_page_query(entity: Entity) -> Select[str, int, int]:
    model = entity.model
    since = bindparam("since", type_=BigInteger)
    # With a constant limit and an underestimated row count, PostgreSQL sorts all of the user's rows
    # for each page. A limit that the planner cannot see makes it read the index in order.
    page_size = select(literal(PAGE_SIZE)).scalar_subquery()
    page = (
        select(model.version, *entity.build_json_columns())
        .where(model.user_id == bindparam("user_id"), model.version > since)
        .order_by(model.version)
        .limit(page_size)
        .subquery()
    )
    row = select(*(page.c[key] for key in entity.columns_by_json_key)).correlate(page).lateral()
    rows_json = func.json_agg(row.table_valued())
    return select(
        func.coalesce(cast(rows_json, Text), "[]"),
        func.coalesce(func.max(page.c.version), since),
        func.count(),
    ).select_from(page.join(row, true()))


async def read_page_json(session: AsyncSession, user: User, name: EntityName, since: int) -> str:
    """Return a `PullResponse` as JSON. PostgreSQL serializes the rows, which is faster."""
    query = _build_page_query(ENTITIES[name])
    result = await session.execute(query, {"user_id": user.id, "since": since})
    rows_json, cursor, row_count = result.one()
    # After a rollback, psycopg would discard its prepared statements and plan each query again.
    await session.commit()
    has_more = "true" if row_count == PAGE_SIZE else "false"
    return (
        f'{{"epoch":"{user.sync_epoch}","cursor":{cursor},"hasMore":{has_more},"rows":{rows_json}}}'
    )


async def read_sync_state(session: AsyncSession, user: User) -> SyncState:
    """`user` was read first, so `latest_versions` covers every row up to `version`."""
    result = await session.execute(LATEST_VERSIONS_QUERY, {"user_id": user.id})
    return SyncState(
        user_id=user.id,
        epoch=user.sync_epoch,
        version=user.sync_version,
        latest_versions=dict(zip(ENTITIES, result.one(), strict=True)),
    )


def _count_rows(
    model: type[SyncedModel], user_id: UUID, *conditions: ColumnElement[bool]
) -> ScalarSelect[int]:
    return select(func.count()).where(model.user_id == user_id, *conditions).scalar_subquery()


async def summarize_backup(session: AsyncSession, user_id: UUID) -> BackupSummary:
    deleted_batch_ids = select(Batch.id).where(
        Batch.user_id == user_id, Batch.deleted_at.is_not(None)
    )
    result = await session.execute(
        select(
            _count_rows(Member, user_id, Member.deleted_at.is_(None)),
            _count_rows(Batch, user_id, Batch.deleted_at.is_(None), Batch.batch_type == "cooked"),
            _count_rows(
                Serving,
                user_id,
                Serving.deleted_at.is_(None),
                Serving.batch_id.not_in(deleted_batch_ids),
            ),
            *(_count_rows(entity.model, user_id) for entity in ENTITIES.values()),
        )
    )
    member_count, batch_count, serving_count, *row_counts = result.one()
    return BackupSummary(
        row_count=sum(row_counts),
        member_count=member_count,
        batch_count=batch_count,
        serving_count=serving_count,
    )
