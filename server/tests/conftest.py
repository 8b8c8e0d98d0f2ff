import secrets
from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from degchi.config import Settings
from degchi.database import Base, parse_database_url
from degchi.main import create_app
from dev.database import create_temporary_database, migrate_database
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
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(),
        user_files_directory=tmp_path / "user-files",
        operator_name="Degchi Test Kitchen",
        support_email="support@example.com",
        smtp_host="127.0.0.1",
        smtp_security="none",
        mail_from="Degchi <hello@example.com>",
    )


@pytest.fixture
def app(settings, database):
    return create_app(settings, store_clients={})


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
