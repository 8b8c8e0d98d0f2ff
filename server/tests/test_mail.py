from dataclasses import dataclass

import pytest

from dev.mail_catcher import find_free_port, run_smtp_server
from tests.auth.requests import EMAIL, post_code_request, post_verification
from tests.responses import get_error


@dataclass
class RefusingHandler:
    reply_code: int

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        return f"{self.reply_code} <{address}> refused"


def test_the_mail_has_the_code_in_text_and_html(request_code, mail_catcher):
    code = request_code(EMAIL)

    [mail] = mail_catcher.list_mail(EMAIL)
    assert mail.subject == f"{code} is your Degchi sign-in code"
    assert code in mail.text
    assert code in mail.html


@pytest.mark.parametrize("email", ["o'neil+dal@example.com", "आशा@example.com"])
def test_an_unusual_address_gets_its_code(client, request_code, email):
    response = post_verification(client, request_code(email), email)

    assert response.json()["user"]["email"] == email


def test_an_unreachable_smtp_server_is_reported(client):
    assert get_error(post_code_request(client)) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    ("reply_code", "expected_error"),
    [(550, (400, "email_undeliverable")), (451, (503, "mail_unavailable"))],
)
def test_a_refused_recipient_is_reported(client, settings, reply_code, expected_error):
    with run_smtp_server(RefusingHandler(reply_code), settings.smtp_port):
        assert get_error(post_code_request(client)) == expected_error


def test_a_failure_is_logged_without_the_recipient(client, settings, caplog):
    with run_smtp_server(RefusingHandler(550), settings.smtp_port):
        post_code_request(client)

    assert "reply code 550" in caplog.text
    assert EMAIL not in caplog.text


def test_mail_is_not_sent_unencrypted_when_starttls_is_set(client, settings, mail_catcher):
    settings.smtp_security = "starttls"

    assert get_error(post_code_request(client)) == (503, "mail_unavailable")
    assert mail_catcher.list_mail() == []


def test_a_failed_mail_leaves_the_previous_code_valid(client, settings, request_code):
    code = request_code(EMAIL)
    settings.smtp_port = find_free_port()
    post_code_request(client)

    assert post_verification(client, code).status_code == 200


def test_failed_mails_do_not_use_up_the_email_rate_limit(client, settings):
    for _ in range(settings.code_requests_per_email_per_hour):
        post_code_request(client)

    assert get_error(post_code_request(client)) == (503, "mail_unavailable")
