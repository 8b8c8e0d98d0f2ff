from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import delete, text

from degchi.entitlements.models import Entitlement
from degchi.main import create_app
from degchi.sync import live
from tests.sync.ops import build_op
from tests.users import create_signed_in_user


@contextmanager
def open_socket(client, access_token):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_json({"accessToken": access_token})
        yield socket


def receive_changed_signal(socket):
    """Return the first signal with a version above 0. The server may repeat a signal."""
    while (signal := socket.receive_json())["version"] == 0:
        pass
    return signal


def receive_until_closed(socket):
    try:
        while True:
            socket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code, disconnect.reason


def test_the_socket_signals_the_current_version_on_connect(client, phone):
    phone.push(build_op())

    with open_socket(client, phone.user.access_token) as socket:
        assert socket.receive_json() == {"epoch": phone.epoch, "version": 1}


def test_a_push_signals_a_socket_on_another_worker(phone, settings):
    with (
        TestClient(create_app(settings, store_clients={})) as other_worker,
        open_socket(other_worker, phone.user.access_token) as socket,
    ):
        socket.receive_json()

        phone.push(build_op())

        assert receive_changed_signal(socket) == {"epoch": phone.epoch, "version": 1}


def test_a_push_of_another_user_is_not_signalled(client, phone, other_users_phone):
    with open_socket(client, phone.user.access_token) as socket:
        socket.receive_json()

        other_users_phone.push(build_op(), build_op())
        phone.push(build_op())

        assert receive_changed_signal(socket) == {"epoch": phone.epoch, "version": 1}


def test_a_push_while_the_listener_reconnects_is_signalled(client, phone, database):
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
    )
    with open_socket(client, phone.user.access_token) as socket:
        socket.receive_json()
        while not database.scalar(terminate_listener):
            database.rollback()

        phone.push(build_op())

        assert receive_changed_signal(socket)["version"] == 1


@pytest.mark.parametrize("message", ['{"accessToken": "x"}', "{}", "not JSON"])
def test_invalid_credentials_close_the_socket(client, message):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_text(message)

        assert receive_until_closed(socket) == (4401, "invalid_token")


def test_missing_credentials_close_the_socket(client, monkeypatch):
    monkeypatch.setattr(live, "CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/sync/live") as socket:
        assert receive_until_closed(socket) == (4401, "invalid_token")


def test_the_free_plan_closes_the_socket(client, free_user):
    with open_socket(client, free_user.access_token) as socket:
        assert receive_until_closed(socket) == (4403, "plus_required")


def test_a_lapsed_plan_closes_the_socket_at_the_next_change(client, phone, database):
    with open_socket(client, phone.user.access_token) as socket:
        socket.receive_json()
        database.execute(delete(Entitlement))

        database.execute(text("SELECT pg_notify('user_changed', :id)"), {"id": str(phone.user.id)})
        database.commit()

        assert receive_until_closed(socket) == (4403, "plus_required")


def test_token_expiry_closes_the_socket(client, database, settings):
    short_lived = settings.model_copy(update={"access_token_lifetime_seconds": 2})
    user = create_signed_in_user(database, short_lived, has_plus=True)

    with open_socket(client, user.access_token) as socket:
        assert receive_until_closed(socket) == (4401, "invalid_token")


def test_account_deletion_closes_the_socket(client, plus_user):
    with open_socket(client, plus_user.access_token) as socket:
        socket.receive_json()

        client.delete("/account", headers=plus_user.headers).raise_for_status()

        assert receive_until_closed(socket) == (4401, "account_deleted")
