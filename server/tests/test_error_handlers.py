import pytest
from fastapi.testclient import TestClient

from degchi.body_limit import MAX_BODY_BYTES
from tests.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_an_unknown_path_has_the_error_shape(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_an_unsupported_method_has_the_error_shape(client):
    assert get_error(client.get("/auth/code")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"", b"{", b"\xff\xfe\xfd", b"[" * 5000, b'{"email": "\\ud800"}']
)
def test_an_unreadable_body_is_an_invalid_request(client, content):
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_a_validation_error_names_the_field_but_not_its_value(client):
    response = client.post("/auth/verify", json={"email": "asha@example.com", "code": "12345"})

    assert "body.code" in response.json()["message"]
    assert "12345" not in response.text


@pytest.mark.parametrize("is_chunked", [False, True])
def test_an_oversized_body_is_refused(client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/code", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "request_too_large")


def test_an_unexpected_exception_reveals_nothing(app):
    @app.get("/failing")
    async def raise_error():
        raise RuntimeError("internal detail")

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.get("/failing")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
