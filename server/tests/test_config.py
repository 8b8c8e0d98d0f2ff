import os
import secrets

import pytest
from pydantic import ValidationError

from degchi.config import Settings
from degchi.database import parse_database_url

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://degchi@db.example.com/degchi",
    "SECRET_KEY": secrets.token_hex(),
    "OPERATOR_NAME": "Degchi Test Kitchen",
    "SUPPORT_EMAIL": "support@example.com",
    "SMTP_HOST": "smtp.example.com",
    "MAIL_FROM": "Degchi <hello@example.com>",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setattr(os, "environ", dict(REQUIRED_VARIABLES))
    return os.environ


def test_mail_is_encrypted_by_default():
    assert Settings().smtp_security == "starttls"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_a_missing_variable_is_named(environment, name):
    environment[name] = ""

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    "secret_key", ["hunter2", "x" * 64, "change-me-before-deploying-0123456789"]
)
def test_a_weak_secret_key_is_refused_without_being_printed(environment, secret_key):
    environment["SECRET_KEY"] = secret_key

    with pytest.raises(ValidationError, match="SECRET_KEY must be") as raised:
        Settings()

    assert secret_key not in str(raised.value)


def test_another_database_system_is_refused(environment):
    environment["DATABASE_URL"] = "sqlite:///degchi.db"

    with pytest.raises(ValidationError, match="DATABASE_URL"):
        Settings()


def test_incomplete_store_credentials_are_refused(environment):
    environment["APPLE__ISSUER_ID"] = "issuer"

    with pytest.raises(ValidationError, match=r"apple\.key_id"):
        Settings()


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_every_postgresql_scheme_selects_psycopg(scheme):
    assert parse_database_url(f"{scheme}://db.example.com/degchi").get_driver_name() == "psycopg"
