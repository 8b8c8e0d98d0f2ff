import pytest

from degchi.sync.entities import ENTITIES
from degchi.sync.pull import PAGE_SIZE
from degchi.sync.schemas import PullResponse
from tests.sync.ops import ROW_FIELDS, build_op, format_timestamp, revise_op


def test_an_empty_page_keeps_the_cursor(phone):
    assert phone.pull(since=7) == {"epoch": phone.epoch, "rows": [], "cursor": 7, "hasMore": False}


@pytest.mark.parametrize("entity", ROW_FIELDS)
def test_a_page_matches_the_declared_response_model(phone, entity):
    phone.push(build_op(entity))

    page = PullResponse.model_validate(phone.pull(entity))

    assert [type(row) for row in page.rows] == [ENTITIES[entity].row_schema]


def test_pages_return_each_row_once(phone):
    ops = [build_op() for _ in range(PAGE_SIZE + 1)]
    phone.push(*ops[:PAGE_SIZE])
    phone.push(*ops[PAGE_SIZE:])

    first_page = phone.pull()
    last_page = phone.pull(since=first_page["cursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert first_page["rows"] + last_page["rows"] == [op["row"] for op in ops]


def test_a_changed_row_moves_to_the_end_of_the_version_order(phone):
    first_op, second_op = build_op(), build_op()
    phone.push(first_op, second_op)

    phone.push(revise_op(first_op, seconds=1))

    assert [row["id"] for row in phone.list_rows()] == [second_op["id"], first_op["id"]]


def test_a_late_upload_with_an_old_timestamp_follows_the_cursor(phone):
    phone.push(build_op())
    cursor = phone.pull()["cursor"]
    old_op = build_op(updatedAt=format_timestamp(-86_400))

    phone.push(old_op)

    assert phone.pull(since=cursor)["rows"] == [old_op["row"]]


def test_the_state_has_the_latest_version_of_each_entity(phone):
    phone.push(build_op("batch"), build_op("serving"), build_op("serving"))

    assert phone.get_state() == {
        "userId": str(phone.user.id),
        "epoch": phone.epoch,
        "version": 3,
        "latestVersions": dict.fromkeys(ROW_FIELDS, 0) | {"batch": 1, "serving": 3},
    }


def test_the_summary_counts_a_tombstone_as_a_row_only(client, phone):
    phone.push(build_op("batch"), build_op("serving"), build_op(deletedAt=format_timestamp()))

    response = client.get("/sync/summary", headers=phone.user.headers)

    assert response.json() == {"rowCount": 3, "memberCount": 0, "batchCount": 1, "servingCount": 1}


def test_the_summary_does_not_count_a_standalone_batch(client, phone):
    phone.push(build_op("batch"), build_op("batch", batchType="standalone"))

    response = client.get("/sync/summary", headers=phone.user.headers)

    assert response.json()["batchCount"] == 1


def test_the_summary_does_not_count_the_servings_of_a_deleted_batch(client, phone):
    batch_op = build_op("batch", deletedAt=format_timestamp())
    phone.push(batch_op, build_op("serving", batchId=batch_op["id"]))

    response = client.get("/sync/summary", headers=phone.user.headers)

    assert response.json()["servingCount"] == 0
