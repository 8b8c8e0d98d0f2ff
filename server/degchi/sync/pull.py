"""Reads a user's rows and versions."""

from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, Select, Text, bindparam, cast, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.models import User
from degchi.sync.entities import ENTITIES, Entity, EntityName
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


async def summarize_backup(session: AsyncSession, user_id: UUID) -> BackupSummary:
    row_count, undeleted_counts = 0, {}
    for name, entity in ENTITIES.items():
        model = entity.model
        result = await session.execute(
            select(func.count(), func.count(model.deleted_at)).where(model.user_id == user_id)
        )
        total_count, deleted_count = result.one()
        row_count += total_count
        undeleted_counts[name] = total_count - deleted_count
    return BackupSummary(
        row_count=row_count,
        member_count=undeleted_counts[EntityName.MEMBER],
        batch_count=undeleted_counts[EntityName.BATCH],
        serving_count=undeleted_counts[EntityName.SERVING],
    )
