"""Runs the development API on a free port and a temporary database until stdin closes.

The app's tests start it with `python -m dev.temporary_api`. It prints the API's URL.
"""

import os
import shutil
import signal
import sys
from threading import Thread

from dev.__main__ import run_api
from dev.database import DatabaseUnreachableError, create_temporary_database
from dev.mail_catcher import find_free_port
from dev.settings import get_state_directory


def terminate_on_end_of_input() -> None:
    """stdin also closes if the parent is killed, so no server or database is left behind."""
    sys.stdin.read()
    os.kill(os.getpid(), signal.SIGTERM)


def run_temporary_api() -> None:
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        port = find_free_port()
        print(f"http://127.0.0.1:{port}", flush=True)
        Thread(target=terminate_on_end_of_input, daemon=True).start()
        try:
            run_api(port=port, log_level="warning")
        finally:
            shutil.rmtree(get_state_directory(), ignore_errors=True)


if __name__ == "__main__":
    try:
        run_temporary_api()
    except DatabaseUnreachableError as error:
        raise SystemExit(str(error)) from None
