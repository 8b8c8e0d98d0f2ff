import pytest
from sqlalchemy import select

from degchi.sync.entities import ENTITIES
from tests.sync.ops import ROW_FIELDS, build_op, format_timestamp, revise_op

ENDPOINTS = [
    ("GET", "/sync?entity=serving"),
    ("GET", "/sync/state"),
    ("GET", "/sync/summary"),
    ("POST", "/sync/push"),
]


@pytest.mark.parametrize(("method", "url"), ENDPOINTS)
def test_sync_requires_a_token(client, method, url):
    assert client.request(method, url).status_code == 401


@pytest.mark.parametrize(("method", "url"), ENDPOINTS)
def test_sync_requires_plus(client, free_user, method, url):
    response = client.request(method, url, headers=free_user.headers)

    assert (response.status_code, response.json()["code"]) == (403, "plus_required")


@pytest.mark.parametrize("entity", ROW_FIELDS)
def test_two_users_keep_separate_rows_with_the_same_id(phone, other_users_phone, entity):
    op = build_op(entity)
    other_op = revise_op(op, seconds=1, deletedAt=format_timestamp(1))
    phone.push(op)

    other_users_phone.push(other_op)

    assert phone.list_rows(entity) == [op["row"]]
    assert other_users_phone.list_rows(entity) == [other_op["row"]]


def test_a_user_id_in_the_row_is_ignored(phone, other_users_phone):
    user_id = str(phone.user.id)

    other_users_phone.push(build_op(userId=user_id, user_id=user_id))

    assert phone.list_rows() == []


def test_the_epoch_of_another_user_is_refused(phone, other_users_phone):
    other_users_phone.epoch = phone.epoch

    assert other_users_phone.push(build_op()).status_code == 409


def test_the_state_leaves_out_other_users(phone, other_users_phone):
    other_users_phone.push(*map(build_op, ROW_FIELDS))

    assert phone.get_state()["latestVersions"] == dict.fromkeys(ROW_FIELDS, 0)


def test_the_summary_leaves_out_other_users(client, phone, other_users_phone):
    other_users_phone.push(*map(build_op, ROW_FIELDS))

    assert client.get("/sync/summary", headers=phone.user.headers).json()["rowCount"] == 0


def test_account_deletion_removes_only_that_users_rows(client, database, phone, other_users_phone):
    ops = [build_op(entity) for entity in ROW_FIELDS]
    phone.push(*ops)
    other_users_phone.push(*ops)

    client.delete("/account", headers=phone.user.headers)

    user_ids = [database.scalars(select(item.model.user_id)).all() for item in ENTITIES.values()]
    assert user_ids == [[other_users_phone.user.id]] * len(ENTITIES)
