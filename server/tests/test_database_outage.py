import pytest

from tests.outages import stop_database
from tests.responses import get_error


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
