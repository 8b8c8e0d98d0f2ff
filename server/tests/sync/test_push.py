import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from degchi.sync.regenerate_epochs import regenerate_epochs
from tests.sync.ops import ROW_FIELDS, build_op, format_timestamp, revise_op


@pytest.mark.parametrize("entity", ROW_FIELDS)
def test_a_pushed_row_is_pulled_unchanged(phone, entity):
    op = build_op(entity)

    phone.push(op)

    assert phone.list_rows(entity) == [op["row"]]


@pytest.mark.parametrize(
    ("seconds", "expected_katoris"),
    [(0.001, 2), (0, 1), (-0.001, 1)],
    ids=["later", "tie", "earlier"],
)
def test_only_a_later_updated_at_replaces_the_stored_row(phone, seconds, expected_katoris):
    op = build_op(katoris=1)
    phone.push(op)

    phone.push(revise_op(op, seconds=seconds, katoris=2))

    assert [row["katoris"] for row in phone.list_rows()] == [expected_katoris]


def test_a_repeated_push_takes_no_version(phone):
    op = build_op()
    phone.push(op)

    response = phone.push(op)

    assert response.json() == {"previousVersion": 1, "version": 1, "rejectedOps": []}


def test_all_entities_draw_versions_from_one_counter(phone):
    phone.push(build_op("member"))

    response = phone.push(build_op("batch"), build_op("serving"), build_op("serving"))

    assert response.json() == {"previousVersion": 1, "version": 4, "rejectedOps": []}


def test_the_latest_of_several_ops_for_one_row_wins(phone):
    op = build_op()
    latest_op = revise_op(op, seconds=2, katoris=3)

    phone.push(op, latest_op, revise_op(op, seconds=1, katoris=2))

    assert phone.list_rows() == [latest_op["row"]]


def test_a_delete_is_pulled_as_a_tombstone(phone):
    op = build_op()
    delete_op = revise_op(op, seconds=1, deletedAt=format_timestamp(1))
    phone.push(op)

    phone.push(delete_op)

    assert phone.list_rows() == [delete_op["row"]]


def test_a_later_upsert_undoes_a_delete(phone):
    delete_op = build_op(deletedAt=format_timestamp())
    undo_op = revise_op(delete_op, seconds=1, deletedAt=None)
    phone.push(delete_op)

    phone.push(undo_op)

    assert phone.list_rows() == [undo_op["row"]]


@pytest.mark.parametrize("updated_at", ["1970-01-01T00:00:00.000Z", "2200-01-01T00:00:00.000Z"])
def test_timestamps_are_not_compared_with_the_server_clock(phone, updated_at):
    phone.push(build_op(updatedAt=updated_at))

    assert [row["updatedAt"] for row in phone.list_rows()] == [updated_at]


def test_a_push_that_fails_halfway_stores_nothing(phone, database):
    database.execute(text("ALTER TABLE reminders ADD CONSTRAINT always_fails CHECK (false)"))
    database.commit()
    try:
        with pytest.raises(IntegrityError):
            phone.push(build_op("serving"), build_op("reminder"))
    finally:
        database.execute(text("ALTER TABLE reminders DROP CONSTRAINT always_fails"))
        database.commit()

    assert (phone.list_rows("serving"), phone.get_state()["version"]) == ([], 0)


def test_a_reader_misses_no_row_of_concurrent_pushes(phone):
    ops = [build_op() for _ in range(40)]
    pulled_ids, cursor, is_finished = [], 0, False

    with ThreadPoolExecutor(max_workers=8) as executor:
        pushes = [executor.submit(phone.push, op) for op in ops]
        while not is_finished:
            is_finished = all(push.done() for push in pushes)
            page = phone.pull(since=cursor)
            pulled_ids += [row["id"] for row in page["rows"]]
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(op["id"] for op in ops)


def test_a_push_from_before_an_epoch_change_is_refused(phone, settings):
    asyncio.run(regenerate_epochs(settings))

    response = phone.push(build_op())

    assert (response.status_code, response.json()["code"]) == (409, "epoch_mismatch")
    assert phone.list_rows() == []


def test_regenerating_epochs_gives_each_user_a_new_one(phone, other_users_phone, settings):
    user_count = asyncio.run(regenerate_epochs(settings))

    old_epochs = {phone.epoch, other_users_phone.epoch}
    new_epochs = {phone.get_state()["epoch"], other_users_phone.get_state()["epoch"]}
    assert (user_count, len(old_epochs | new_epochs)) == (2, 4)
