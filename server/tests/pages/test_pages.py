import re

import pytest

from tests.auth.requests import create_wrong_code, get_with_token, post_verification
from tests.responses import get_error


@pytest.fixture
def request_deletion_code(client, mail_catcher):
    def submit_email(email):
        client.post("/delete-account", data={"email": email}).raise_for_status()
        return mail_catcher.list_mail()[0].code

    return submit_email


def confirm_deletion(client, email, code):
    return client.post("/delete-account/confirm", data={"email": email, "code": code})


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
def test_a_policy_names_the_operator_and_the_contact(client, settings, path):
    page = client.get(path).text

    assert settings.operator_name in page
    assert f"mailto:{settings.support_email}" in page


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])
def test_every_local_link_and_asset_exists(client, path):
    targets = set(re.findall(r'(?:href|src)="(/[^"]*)"', client.get(path).text))

    assert {client.get(target).status_code for target in targets} == {200}


def test_the_mailed_code_deletes_the_account(client, free_user, request_deletion_code):
    code = request_deletion_code(f" {free_user.email.upper()} ")

    page = confirm_deletion(client, free_user.email, code)

    assert "Your account is deleted" in page.text
    assert get_error(get_with_token(client, free_user.access_token)) == (401, "account_deleted")


def test_a_wrong_code_deletes_nothing(client, free_user, request_deletion_code):
    code = request_deletion_code(free_user.email)

    page = confirm_deletion(client, free_user.email, create_wrong_code(code))

    assert "That code is not right" in page.text
    assert get_with_token(client, free_user.access_token).status_code == 200


def test_a_sign_in_code_cannot_delete(client, free_user, request_code):
    page = confirm_deletion(client, free_user.email, request_code(free_user.email))

    assert "That code has expired" in page.text


def test_a_deletion_code_cannot_sign_in(client, free_user, request_deletion_code):
    response = post_verification(client, request_deletion_code(free_user.email), free_user.email)

    assert get_error(response) == (400, "code_expired")


@pytest.mark.usefixtures("mail_catcher")
def test_the_form_does_not_reveal_whether_an_account_exists(client, free_user):
    def submit_email(email):
        return client.post("/delete-account", data={"email": email}).text.replace(email, "")

    assert submit_email(free_user.email) == submit_email("stranger@example.com")


def test_a_verified_email_without_an_account_is_told_so(client, request_deletion_code):
    code = request_deletion_code("stranger@example.com")

    assert "Nothing to delete" in confirm_deletion(client, "stranger@example.com", code).text


def test_a_malformed_email_is_shown_again_as_text(client):
    page = client.post("/delete-account", data={"email": '"><b>asha'})

    assert "Enter an email address" in page.text
    assert 'value="&#34;&gt;&lt;b&gt;asha"' in page.text


def test_a_short_code_asks_for_six_digits(client, free_user):
    assert "Enter the 6 digits" in confirm_deletion(client, free_user.email, "123").text


def test_a_mail_failure_is_shown(client, free_user):
    page = client.post("/delete-account", data={"email": free_user.email})

    assert page.status_code == 503
    assert "We could not send the email" in page.text


def test_a_rate_limit_says_how_long_to_wait(client, settings, free_user, request_deletion_code):
    settings.code_requests_per_email_per_hour = 1
    request_deletion_code(free_user.email)

    page = client.post("/delete-account", data={"email": free_user.email})

    assert "Retry-After" in page.headers
    assert re.search(r"Try again in \d+ minutes", page.text)
