"""Development values for the settings that a deployment must supply."""

import os
from pathlib import Path

from degchi.config import Settings
from degchi.database import parse_database_url
from dev.database import SERVER_DIRECTORY, get_database_url

# All browsers of a parallel test run share one address. The per-email limits keep their defaults.
UNLIMITED_REQUESTS = "1000000"


def get_state_directory() -> Path:
    """Return the directory for the files that belong to the database of DATABASE_URL."""
    return SERVER_DIRECTORY / "var" / "dev" / str(parse_database_url(get_database_url()).database)


def load_dev_settings() -> Settings:
    """Return the settings, with development values for unset environment variables."""
    os.environ["DATABASE_URL"] = get_database_url()
    defaults = {
        "SECRET_KEY": "development-only-key-0123456789-0123456789",
        "USER_FILES_DIRECTORY": str(get_state_directory() / "user-files"),
        "OPERATOR_NAME": "the Degchi team",
        "SUPPORT_EMAIL": "support@example.com",
        "MAIL_FROM": "Degchi <hello@example.com>",
        "CODE_REQUESTS_PER_ADDRESS_PER_HOUR": UNLIMITED_REQUESTS,
        "CODE_ATTEMPTS_PER_ADDRESS_PER_HOUR": UNLIMITED_REQUESTS,
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    # Mail always goes to the catcher.
    return Settings(smtp_host="127.0.0.1", smtp_security="none", smtp_username=None)
