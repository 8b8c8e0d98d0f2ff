import pytest
from fastapi.testclient import TestClient

from degchi.main import create_app
from tests.auth.requests import EMAIL, create_wrong_code, post_code_request, post_verification
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("mail_catcher")


@pytest.fixture
def exhaust_email_limit(client, settings, mail_catcher):
    for _ in range(settings.code_requests_per_email_per_hour):
        post_code_request(client).raise_for_status()


@pytest.mark.usefixtures("exhaust_email_limit")
class TestAfterFiveCodesForOneEmail:
    def test_the_next_request_gets_429_with_retry_after(self, client):
        response = post_code_request(client, EMAIL.upper())

        assert get_error(response) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 3600

    def test_another_email_is_unaffected(self, client):
        assert post_code_request(client, "ravi@example.com").status_code == 200

    def test_the_limit_ends_after_retry_after(self, client, advance_time):
        advance_time(seconds=int(post_code_request(client).headers["Retry-After"]))

        assert post_code_request(client).status_code == 200

    def test_another_worker_enforces_the_limit_too(self, settings):
        with TestClient(create_app(settings, {}), client=("192.0.2.1", 1)) as other_worker:
            assert get_error(post_code_request(other_worker)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_code_requests_are_limited_per_subscriber_address(
    app, settings, first_address, second_address, expected_status
):
    settings.code_requests_per_address_per_hour = 1
    with TestClient(app, client=(first_address, 1)) as client:
        post_code_request(client, "asha@example.com")

    with TestClient(app, client=(second_address, 1)) as client:
        assert post_code_request(client, "ravi@example.com").status_code == expected_status


def test_a_forwarded_for_header_does_not_change_the_address(client, settings):
    settings.code_requests_per_address_per_hour = 1
    post_code_request(client)
    client.headers["X-Forwarded-For"] = "192.0.2.9"

    assert post_code_request(client, "ravi@example.com").status_code == 429


def test_attempts_are_limited_per_address(client, settings):
    settings.code_attempts_per_address_per_hour = 1
    post_verification(client, "000000", "asha@example.com")

    assert post_verification(client, "000000", "ravi@example.com").status_code == 429


def test_new_codes_do_not_give_unlimited_attempts(client, settings, request_code):
    settings.code_attempts_per_email_per_day = 2
    for _ in range(2):
        post_verification(client, create_wrong_code(request_code(EMAIL)))

    assert get_error(post_verification(client, request_code(EMAIL))) == (429, "rate_limited")
