from sqlalchemy import select

from degchi.accounts.files import get_user_directory
from degchi.database import Base
from degchi.rate_limits import RateLimitCounter
from tests.auth.requests import get_with_token, post_refresh, post_verification
from tests.entitlements.requests import post_receipt
from tests.responses import get_error

ACCOUNT_DELETED = (401, "account_deleted")


def delete_account(client, user):
    client.delete("/account", headers=user.headers).raise_for_status()


def test_deletion_leaves_no_row_of_the_user(client, database, plus_user, request_code):
    request_code(plus_user.email)
    post_receipt(client, plus_user, {"store": "google", "token": "unknown"})

    delete_account(client, plus_user)

    rows = {
        name: database.execute(select(table)).all() for name, table in Base.metadata.tables.items()
    }
    # The one remaining counter belongs to the client address.
    assert {name: len(rows) for name, rows in rows.items() if rows} == {
        RateLimitCounter.__tablename__: 1
    }


def test_every_table_with_a_user_id_cascades_from_users():
    for table in Base.metadata.tables.values():
        if "user_id" in table.columns:
            references = {(key.target_fullname, key.ondelete) for key in table.foreign_keys}
            assert ("users.id", "CASCADE") in references, table.name


def test_deletion_removes_the_users_files(client, settings, free_user):
    directory = get_user_directory(settings, free_user.id)
    directory.mkdir(parents=True)
    (directory / "export.zip").touch()

    delete_account(client, free_user)

    assert not directory.exists()


def test_deletion_leaves_other_users_alone(client, free_user, plus_user):
    delete_account(client, free_user)

    assert get_with_token(client, plus_user.access_token).json()["plan"] == "plus"


def test_an_unexpired_access_token_reports_the_deletion(client, free_user):
    delete_account(client, free_user)

    assert get_error(get_with_token(client, free_user.access_token)) == ACCOUNT_DELETED


def test_a_refresh_token_reports_the_deletion_much_later(client, free_user, advance_time):
    delete_account(client, free_user)
    advance_time(days=400)

    assert get_error(post_refresh(client, free_user.refresh_token)) == ACCOUNT_DELETED


def test_the_same_email_then_gets_a_new_account(client, free_user, request_code):
    delete_account(client, free_user)

    response = post_verification(client, request_code(free_user.email), free_user.email)

    assert response.json()["user"]["id"] != str(free_user.id)
    assert get_error(get_with_token(client, free_user.access_token)) == ACCOUNT_DELETED
