"""Runs the development API on a temporary database, for the app's end-to-end tests."""

import os

from dev.__main__ import cli
from dev.database import DatabaseUnreachableError, create_temporary_database


def run_api_on_temporary_database() -> None:
    try:
        with create_temporary_database() as database_url:
            os.environ["DATABASE_URL"] = database_url
            cli(["api", "--no-access-log"])
    except DatabaseUnreachableError as error:
        raise SystemExit(str(error)) from None


if __name__ == "__main__":
    run_api_on_temporary_database()
