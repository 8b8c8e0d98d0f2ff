import secrets
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from degchi.database import Base, parse_database_url
from degchi.main import create_app
from dev.database import create_temporary_database, migrate_database
from dev.fake_stores.stores import FakeStores
from dev.mail_catcher import MailCatcher, run_smtp_server
from tests.settings import build_settings
from tests.users import create_signed_in_user


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(parse_database_url(database_url), pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A synchronous session whose commits are real. All tables are emptied after the test."""
    with Session(engine) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings(database_url, tmp_path):
    return build_settings(database_url, tmp_path, secret_key=secrets.token_hex())


@pytest.fixture
def mail_catcher(settings, tmp_path):
    """Runs the SMTP server of `settings`. Without this fixture, sending mail fails."""
    catcher = MailCatcher(tmp_path / "maildir")
    with run_smtp_server(catcher, settings.smtp_port):
        yield catcher


@pytest.fixture
def fake_stores(settings, tmp_path):
    return FakeStores(settings, tmp_path / "purchases")


@pytest.fixture
def app(settings, database, fake_stores):
    return create_app(settings, fake_stores.clients)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(database, settings):
    """`create_user(has_plus=True)` returns a new `SignedInUser`."""
    return partial(create_signed_in_user, database, settings)


@pytest.fixture
def free_user(create_user):
    return create_user()


@pytest.fixture
def plus_user(create_user):
    return create_user(has_plus=True)


@pytest.fixture
def request_code(client, mail_catcher):
    """`request_code(email)` asks for a sign-in code and returns it from the caught mail."""

    def request_and_read_code(email):
        client.post("/auth/code", json={"email": email}).raise_for_status()
        return mail_catcher.list_mail()[0].code

    return request_and_read_code


@pytest.fixture
def advance_time(time_machine):
    """`advance_time(minutes=10)` moves the clock of every thread forward."""
    return lambda **duration: time_machine.move_to(datetime.now(UTC) + timedelta(**duration))
