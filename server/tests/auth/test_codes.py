import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select

from degchi.accounts.models import User
from degchi.auth.models import OneTimeCode
from tests.auth.requests import (
    EMAIL,
    create_wrong_code,
    get_with_token,
    post_code_request,
    post_verification,
)
from tests.responses import get_error


def test_the_mailed_code_signs_in(client, request_code):
    body = post_verification(client, request_code(EMAIL)).json()

    assert body["user"]["email"] == EMAIL
    assert get_with_token(client, body["accessToken"]).status_code == 200


def test_a_returning_user_gets_the_same_account(client, request_code, free_user):
    response = post_verification(client, request_code(free_user.email), free_user.email)

    assert response.json()["user"]["id"] == str(free_user.id)


def test_requesting_a_code_creates_no_account(request_code, database):
    request_code(EMAIL)

    assert database.scalars(select(User)).all() == []


@pytest.mark.parametrize(
    "typed_email",
    ["Asha@Example.COM", "  asha@example.com\n", "asha @example. com", f"\u200b{EMAIL}"],
)
def test_case_and_spaces_in_the_email_are_ignored(client, request_code, typed_email):
    response = post_verification(client, request_code(typed_email), "ASHA@example.com ")

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "email", ["", "asha", "asha@", "a@b@example.com", f"{'a' * 300}@example.com"]
)
def test_a_malformed_email_is_refused(client, email):
    assert get_error(post_code_request(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize("separator", [" ", "-"])
def test_separators_in_the_code_are_ignored(client, request_code, separator):
    code = request_code(EMAIL)

    assert post_verification(client, f"{code[:3]}{separator}{code[3:]}").status_code == 200


def test_a_wrong_code_is_refused(client, request_code):
    response = post_verification(client, create_wrong_code(request_code(EMAIL)))

    assert get_error(response) == (400, "wrong_code")


def test_a_code_does_not_work_for_another_email(client, request_code):
    response = post_verification(client, request_code(EMAIL), "ravi@example.com")

    assert get_error(response) == (400, "code_expired")


def test_a_code_works_after_nine_minutes(client, request_code, advance_time):
    code = request_code(EMAIL)
    advance_time(minutes=9)

    assert post_verification(client, code).status_code == 200


def test_a_code_expires_after_ten_minutes(client, request_code, advance_time):
    code = request_code(EMAIL)
    advance_time(minutes=10)

    assert get_error(post_verification(client, code)) == (400, "code_expired")


def test_a_code_works_only_once(client, request_code):
    code = request_code(EMAIL)
    post_verification(client, code)

    assert get_error(post_verification(client, code)) == (400, "code_expired")


def test_a_new_code_replaces_the_previous_one(client, request_code, monkeypatch):
    numbers = iter([42, 123456])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    previous_code = request_code(EMAIL)
    request_code(EMAIL)

    assert get_error(post_verification(client, previous_code)) == (400, "wrong_code")


def test_the_fifth_attempt_can_succeed(client, request_code):
    code = request_code(EMAIL)
    for _ in range(4):
        post_verification(client, create_wrong_code(code))

    assert post_verification(client, code).status_code == 200


def test_the_sixth_attempt_fails_even_with_the_right_code(client, request_code):
    code = request_code(EMAIL)
    for _ in range(5):
        post_verification(client, create_wrong_code(code))

    assert get_error(post_verification(client, code)) == (400, "code_attempts_exhausted")


def test_only_five_of_twenty_concurrent_guesses_are_compared(client, request_code):
    code = request_code(EMAIL)
    guesses = [create_wrong_code(code, offset) for offset in range(1, 21)]

    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda guess: post_verification(client, guess), guesses)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"wrong_code": 5, "code_attempts_exhausted": 15}


def test_concurrent_uses_of_the_right_code_sign_in_once(client, request_code):
    codes = [request_code(EMAIL)] * 8

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda code: post_verification(client, code), codes)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 7}


def test_replies_do_not_reveal_whether_an_account_exists(client, mail_catcher, free_user):
    def collect_replies(email):
        responses = [post_verification(client, "000000", email), post_code_request(client, email)]
        wrong_code = create_wrong_code(mail_catcher.list_mail(email)[0].code)
        responses.append(post_verification(client, wrong_code, email))
        return [(response.status_code, response.content) for response in responses]

    assert collect_replies(free_user.email) == collect_replies("stranger@example.com")


def test_the_stored_hash_cannot_be_checked_without_the_secret_key(request_code, database):
    code = request_code(EMAIL)

    assert not pbkdf2_sha256.verify(code, database.scalar(select(OneTimeCode.code_hash)))


def test_logs_hold_no_code_token_or_email(client, request_code, caplog):
    caplog.set_level(logging.INFO)
    # The SMTP catcher runs in this process and logs each recipient.
    logging.getLogger("mail.log").setLevel(logging.WARNING)
    code = request_code(EMAIL)
    post_verification(client, create_wrong_code(code))
    body = post_verification(client, code).json()

    for secret in (EMAIL, code, body["accessToken"], body["refreshToken"]):
        assert secret not in caplog.text
