"""Writes everything held for one user to a ZIP of JSON files, a chunk of rows at a time."""

import asyncio
import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from sqlalchemy import Label, Select, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from degchi.accounts.models import User
from degchi.auth.models import DeviceSession
from degchi.entitlements.models import Entitlement
from degchi.sync.entities import ENTITIES

FORMAT_VERSION = 1
CHUNK_ROW_COUNT = 1_000


def _label_columns(*columns: InstrumentedAttribute[Any]) -> list[Label[Any]]:
    return [column.label(to_camel(column.key)) for column in columns]


def build_table_queries(user_id: UUID) -> dict[str, Select[*tuple[Any, ...]]]:
    """Return one query per table with rows of `user_id`. Credentials are left out."""
    user_columns = _label_columns(User.id, User.email, User.created_at)
    session_columns = _label_columns(DeviceSession.id, DeviceSession.expires_at)
    entitlement_columns = _label_columns(
        Entitlement.store, Entitlement.status, Entitlement.valid_until, Entitlement.order_id
    )
    return {
        User.__tablename__: select(*user_columns).filter_by(id=user_id),
        DeviceSession.__tablename__: select(*session_columns).filter_by(user_id=user_id),
        Entitlement.__tablename__: select(*entitlement_columns).filter_by(user_id=user_id),
    } | {
        entity.model.__tablename__: select(*entity.build_json_columns())
        .where(entity.model.user_id == user_id)
        .order_by(entity.model.version)
        for entity in ENTITIES.values()
    }


async def _write_json_array(
    session: AsyncSession, archive: ZipFile, file_name: str, query: Select[*tuple[Any, ...]]
) -> None:
    row_json = cast(func.row_to_json(query.subquery().table_valued()), Text)
    rows = await session.stream_scalars(select(row_json))
    with archive.open(file_name, "w", force_zip64=True) as file:
        file.write(b"[")
        separator = "\n"
        async for chunk in rows.partitions(CHUNK_ROW_COUNT):
            # Compression runs in a thread, so that it does not block the event loop.
            await asyncio.to_thread(file.write, (separator + ",\n".join(chunk)).encode())
            separator = ",\n"
        file.write(b"\n]\n")


async def write_archive(session: AsyncSession, user_id: UUID, path: Path) -> None:
    manifest = {"formatVersion": FORMAT_VERSION, "exportedAt": datetime.now(UTC).isoformat()}
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        archive.writestr("manifest.json", json.dumps(manifest, indent=2))
        for table_name, query in build_table_queries(user_id).items():
            await _write_json_array(session, archive, f"{table_name}.json", query)
