from uuid import uuid4

import pytest

from degchi.body_limit import MAX_BODY_BYTES
from degchi.sync.schemas import MAX_OPS_PER_PUSH, PushRequest
from tests.sync.ops import LINE, build_op, format_timestamp

INVALID_OPS = {
    "NaN": build_op(kcal=float("nan")),
    "infinity": build_op(kcal=float("inf")),
    "number beyond a double": build_op(kcal=10**400),
    "number as text": build_op(kcal="170"),
    "negative number": build_op(kcal=-1),
    "quarter katori": build_op(katoris=0.75),
    "integer beyond int32": build_op("member", sortOrder=2**31),
    "NUL": build_op("member", name="A\x00"),
    "NUL in a line": build_op("batch", lines=[LINE | {"name": "\x00"}]),
    "lone surrogate": build_op("batch", note="\ud83c"),
    "lone surrogate in a key": build_op("ingredient", unitGrams={"\ud83c": 1}),
    "lone surrogate as the entity": build_op() | {"entity": "\ud83c"},
    "lone surrogate as the ID": build_op(id="\ud83c"),
    "lone surrogate as a date": build_op(servedAt="\ud83c"),
    "empty name": build_op("member", name=""),
    "41-character name": build_op("member", name="🍲" * 41),
    "101 lines": build_op("batch", lines=[LINE] * 101),
    "year 1": build_op(servedAt="0001-01-01T00:00:00+23:59"),
    "year 1969": build_op(servedAt="1969-12-31T23:59:59Z"),
    "year 9999": build_op(updatedAt="9999-12-31T23:59:59-23:59"),
    "no time zone": build_op(servedAt="2027-01-10T00:00:00"),
    "unknown entity": build_op() | {"entity": "users"},
    "ID unlike the row's": build_op() | {"id": str(uuid4())},
    "updatedAt unlike the row's": build_op() | {"updatedAt": format_timestamp(1)},
    "delete without deletedAt": build_op() | {"op": "delete"},
    "null": None,
}


@pytest.mark.parametrize("invalid_op", INVALID_OPS.values(), ids=INVALID_OPS)
def test_an_invalid_op_is_rejected_and_does_not_block_the_others(phone, invalid_op):
    first_op, last_op = build_op(), build_op()

    response = phone.push(first_op, invalid_op, last_op)

    assert [rejection["index"] for rejection in response.json()["rejectedOps"]] == [1]
    assert phone.list_rows() == [first_op["row"], last_op["row"]]


def test_a_rejection_names_the_field(phone):
    response = phone.push(build_op(kcal=-1))

    assert response.json()["rejectedOps"][0]["message"].startswith("serving.row.kcal: ")


def test_a_rejection_does_not_repeat_a_long_input(phone):
    response = phone.push(build_op() | {"entity": "x" * 100_000})

    assert len(response.content) < 1_000


@pytest.mark.parametrize(
    "op",
    [
        build_op("member", previousTargets=[None] * 100),
        build_op("batch", lines=[None] * 100),
        build_op("ingredient", unitGrams={f"unit{index}": 1 for index in range(100)}),
    ],
    ids=lambda op: op["entity"],
)
def test_validation_stops_at_the_first_invalid_item_of_a_collection(op):
    [error] = PushRequest.model_validate({"epoch": uuid4(), "ops": [op]}).ops

    assert error.error_count() == 1


def test_text_length_is_counted_in_code_points(phone):
    response = phone.push(build_op("member", name="🍲" * 40))

    assert response.json()["rejectedOps"] == []


def test_an_offset_that_postgresql_refuses_is_converted_to_utc(phone):
    phone.push(build_op(servedAt="2027-01-10T23:59:00+23:59"))

    assert phone.list_rows()[0]["servedAt"] == "2027-01-10T00:00:00.000Z"


def test_the_smallest_double_is_stored(phone):
    phone.push(build_op(fat=5e-324))

    assert phone.list_rows()[0]["fat"] == 5e-324


def test_too_many_ops_are_refused(phone):
    response = phone.push(*(build_op() for _ in range(MAX_OPS_PER_PUSH + 1)))

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]
    assert phone.list_rows() == []


def test_an_oversized_body_is_refused(phone):
    response = phone.push(build_op(), "x" * MAX_BODY_BYTES)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert phone.list_rows() == []


@pytest.mark.parametrize(
    "body", [b"", b"\xff", b"[" * 100_000, b'{"ops": 1}'], ids=["empty", "binary", "deep", "shape"]
)
def test_a_malformed_body_is_refused(client, plus_user, body):
    headers = {**plus_user.headers, "Content-Type": "application/json"}

    response = client.post("/sync/push", content=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("since", [-1, 2**63, format_timestamp()])
def test_a_cursor_that_is_not_a_version_is_refused(phone, since):
    assert phone.pull(since=since)["code"] == "invalid_request"
