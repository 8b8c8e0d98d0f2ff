"""Imitates a PostgreSQL restart on the test database alone, leaving the server running."""

from contextlib import contextmanager

import pytest
from sqlalchemy import text

from degchi.database import parse_database_url
from dev.database import connect_to_maintenance_database
from tests.responses import get_error

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = :name"
)


@contextmanager
def stop_database(database_url):
    name = parse_database_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(TERMINATE_CONNECTIONS, {"name": name})
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


@pytest.mark.parametrize("path", ["/health", "/entitlement"])
def test_requests_get_503_during_an_outage(client, database_url, free_user, path):
    client.get("/health")

    with stop_database(database_url):
        response = client.get(path, headers=free_user.headers)

    assert get_error(response) == (503, "database_unavailable")
    assert "DATABASE_URL" in response.json()["message"]


def test_the_first_request_after_a_restart_succeeds(client, database_url, free_user):
    client.get("/health")
    with stop_database(database_url):
        pass

    assert client.get("/entitlement", headers=free_user.headers).status_code == 200


def test_the_deletion_form_explains_an_outage(client, database_url):
    with stop_database(database_url):
        page = client.post("/delete-account", data={"email": "asha@example.com"})

    assert page.status_code == 503
    assert "Degchi is having trouble" in page.text
