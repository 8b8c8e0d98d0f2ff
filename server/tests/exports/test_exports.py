import json
import os
import time
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from degchi.database import Base
from degchi.exports import archive
from degchi.exports.service import EXPORT_LIFETIME, MAX_EXPORTS_PER_HOUR
from degchi.exports.tasks import delete_expired_exports
from degchi.jobs import run_job
from degchi.sync.entities import ENTITIES
from tests.sync.ops import ROW_FIELDS, SyncClient, build_op


def create_export_url(client, user):
    return f"/exports/{client.post('/exports', headers=user.headers).json()['id']}"


def download_files(client, user):
    response = client.get(create_export_url(client, user), headers=user.headers)
    with ZipFile(BytesIO(response.content)) as files:
        return {name: json.loads(files.read(name)) for name in files.namelist()}


def list_archives(settings):
    return list(settings.user_files_directory.rglob("*.zip"))


def expire_archives(settings):
    modified_at = time.time() - EXPORT_LIFETIME.total_seconds()
    for path in list_archives(settings):
        os.utime(path, (modified_at, modified_at))


@pytest.mark.parametrize("entity", ROW_FIELDS)
def test_the_archive_has_the_users_rows_and_no_others(client, plus_user, create_user, entity):
    op = build_op(entity)
    SyncClient(client, plus_user).push(op)
    SyncClient(client, create_user(has_plus=True)).push(op, build_op(entity))

    files = download_files(client, plus_user)

    assert files[f"{ENTITIES[entity].model.__tablename__}.json"] == [op["row"]]


def test_the_archive_has_the_users_account_and_no_other(client, plus_user, create_user):
    create_user(has_plus=True)

    files = download_files(client, plus_user)

    assert [user["email"] for user in files["users.json"]] == [plus_user.email]
    assert (len(files["entitlements.json"]), len(files["device_sessions.json"])) == (1, 1)


def test_the_archive_covers_every_table_with_a_user_id(client, free_user):
    tables = Base.metadata.tables.values()
    expected_names = {f"{table.name}.json" for table in tables if "user_id" in table.columns}

    assert download_files(client, free_user).keys() >= expected_names


def test_the_manifest_has_the_format_version(client, free_user):
    assert download_files(client, free_user)["manifest.json"]["formatVersion"] == 1


def test_chunks_join_into_one_array(client, plus_user, monkeypatch):
    monkeypatch.setattr(archive, "CHUNK_ROW_COUNT", 2)
    ops = [build_op() for _ in range(5)]
    SyncClient(client, plus_user).push(*ops)

    assert download_files(client, plus_user)["servings.json"] == [op["row"] for op in ops]


def test_the_download_is_an_uncached_zip_attachment(client, free_user):
    headers = client.get(create_export_url(client, free_user), headers=free_user.headers).headers

    assert headers["Content-Type"] == "application/zip"
    assert headers["Content-Disposition"] == 'attachment; filename="degchi-account.zip"'
    assert headers["Cache-Control"] == "no-store"


def test_a_download_requires_a_token(client, free_user):
    assert client.get(create_export_url(client, free_user)).status_code == 401


def test_another_user_cannot_download_an_archive(client, free_user, plus_user):
    url = create_export_url(client, free_user)

    assert client.get(url, headers=plus_user.headers).status_code == 404


def test_an_unknown_export_is_not_found(client, free_user):
    assert client.get(f"/exports/{uuid4()}", headers=free_user.headers).status_code == 404


def test_an_expired_archive_is_not_served(client, free_user, settings):
    url = create_export_url(client, free_user)

    expire_archives(settings)

    assert client.get(url, headers=free_user.headers).status_code == 404


def test_only_expired_archives_are_deleted(client, free_user, settings):
    create_export_url(client, free_user)
    expire_archives(settings)
    current_url = create_export_url(client, free_user)

    run_job(delete_expired_exports, settings, store_clients={})

    assert len(list_archives(settings)) == 1
    assert client.get(current_url, headers=free_user.headers).status_code == 200


def test_account_deletion_removes_the_archives(client, free_user, settings):
    create_export_url(client, free_user)

    client.delete("/account", headers=free_user.headers)

    assert list_archives(settings) == []


def test_exports_are_rate_limited(client, free_user):
    for _ in range(MAX_EXPORTS_PER_HOUR):
        create_export_url(client, free_user)

    assert client.post("/exports", headers=free_user.headers).status_code == 429
