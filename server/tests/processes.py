import os
import subprocess
import sys
import time
from contextlib import contextmanager

from dev.database import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s."
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_python_process(arguments, settings):
    """Run Python with the required `settings` in its environment, and stop it afterwards."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "OPERATOR_NAME": settings.operator_name,
        "SUPPORT_EMAIL": settings.support_email,
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM": str(settings.mail_from),
    }
    command = [sys.executable, *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            process.terminate()
