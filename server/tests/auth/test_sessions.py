import json
from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from sqlalchemy import text

from tests.auth.requests import get_with_token, post_refresh, post_verification
from tests.responses import get_error

INVALID_TOKEN = (401, "invalid_token")


def post_sign_out(client, refresh_token):
    return client.post("/auth/sign-out", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return post_refresh(client, refresh_token).raise_for_status().json()["refreshToken"]


def test_a_request_without_a_token_is_refused(client):
    response = client.get("/entitlement")

    assert get_error(response) == INVALID_TOKEN
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_that_we_did_not_sign_is_refused(client, free_user, key, algorithm):
    claims = jwt.decode(free_user.access_token, options={"verify_signature": False})

    assert get_error(get_with_token(client, jwt.encode(claims, key, algorithm))) == INVALID_TOKEN


def test_an_access_token_expires(client, free_user, advance_time):
    advance_time(minutes=15)

    assert get_error(get_with_token(client, free_user.access_token)) == INVALID_TOKEN


def test_a_refresh_token_is_not_an_access_token(client, free_user):
    assert get_error(get_with_token(client, free_user.refresh_token)) == INVALID_TOKEN


def test_an_access_token_is_not_a_refresh_token(client, free_user):
    assert get_error(post_refresh(client, free_user.access_token)) == INVALID_TOKEN


def test_refreshing_replaces_an_expired_access_token(client, free_user, advance_time):
    advance_time(days=1)

    tokens = post_refresh(client, free_user.refresh_token).json()

    assert get_with_token(client, tokens["accessToken"]).status_code == 200


def test_refreshing_rotates_the_refresh_token(client, free_user):
    assert rotate_token(client, free_user.refresh_token) != free_user.refresh_token


def test_a_lost_refresh_reply_signs_nobody_out(client, free_user):
    rotate_token(client, free_user.refresh_token)

    successor = rotate_token(client, free_user.refresh_token)

    assert post_refresh(client, successor).status_code == 200


def test_concurrent_refreshes_get_the_same_successor(client, free_user):
    with ThreadPoolExecutor(5) as executor:
        tokens = executor.map(lambda _: rotate_token(client, free_user.refresh_token), range(5))

    assert len(set(tokens)) == 1


def test_a_refresh_token_is_refused_once_its_successor_is_used(client, free_user):
    rotate_token(client, rotate_token(client, free_user.refresh_token))

    assert get_error(post_refresh(client, free_user.refresh_token)) == INVALID_TOKEN


def test_an_unused_session_expires(client, settings, free_user, advance_time):
    advance_time(days=settings.session_lifetime_days)

    assert get_error(post_refresh(client, free_user.refresh_token)) == INVALID_TOKEN


def test_refreshing_extends_the_session(client, settings, free_user, advance_time):
    advance_time(days=settings.session_lifetime_days - 1)
    successor = rotate_token(client, free_user.refresh_token)
    advance_time(days=2)

    assert post_refresh(client, successor).status_code == 200


def test_refresh_tokens_are_not_stored(client, free_user, database):
    successor = rotate_token(client, free_user.refresh_token)

    stored_row = database.scalar(text("SELECT device_sessions::text FROM device_sessions"))
    assert free_user.refresh_token not in stored_row
    assert successor not in stored_row


def test_signing_out_revokes_both_tokens(client, free_user):
    post_sign_out(client, free_user.refresh_token)

    assert get_error(get_with_token(client, free_user.access_token)) == INVALID_TOKEN
    assert get_error(post_refresh(client, free_user.refresh_token)) == INVALID_TOKEN


def test_signing_out_is_safe_to_repeat(client, free_user):
    post_sign_out(client, free_user.refresh_token)

    assert post_sign_out(client, free_user.refresh_token).status_code == 204


def test_signing_out_leaves_other_phones_signed_in(client, free_user, request_code):
    other_phone = post_verification(client, request_code(free_user.email), free_user.email).json()

    post_sign_out(client, other_phone["refreshToken"])

    assert post_refresh(client, free_user.refresh_token).status_code == 200


@pytest.mark.parametrize("token", ["", "a.b.c", "दाल", "\x00", "\ud800"])
def test_a_malformed_refresh_token_is_refused(client, token):
    response = client.post(
        "/auth/refresh",
        content=json.dumps({"refreshToken": token}),
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["code"] in ("invalid_token", "invalid_request")
