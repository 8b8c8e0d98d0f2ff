"""Development commands: `poetry run python -m dev --help`."""

import os
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.app import MAIL_DIRECTORY_VARIABLE, create_dev_celery_app
from dev.database import DatabaseUnreachableError, get_database_url, prepare_database
from dev.mail_catcher import MailCatcher, find_free_port, run_smtp_server
from dev.openapi import OPENAPI_PATH, render_openapi

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database_or_exit() -> None:
    """Create and migrate the database of DATABASE_URL. The next three commands do this too."""
    try:
        prepare_database(get_database_url())
    except DatabaseUnreachableError as error:
        raise SystemExit(str(error)) from None


@cli.command("api")
def run_api(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    workers: Annotated[int, typer.Option(envvar="API_WORKERS")] = 1,
    smtp_port: Annotated[
        int | None, typer.Option(envvar="SMTP_CATCHER_PORT", show_default="any free port")
    ] = None,
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = False,
    access_log: bool = True,
    log_level: str = "info",
) -> None:
    """Run the API with the fake stores and the SMTP catcher."""
    prepare_database_or_exit()
    # Uvicorn re-raises SIGTERM after its shutdown; by default that would skip the cleanup below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    smtp_port = smtp_port or find_free_port()
    with TemporaryDirectory(prefix="degchi-mail-") as temporary_directory:
        mail_directory = Path(temporary_directory, "maildir")
        # Uvicorn's worker processes inherit the environment.
        os.environ[MAIL_DIRECTORY_VARIABLE] = str(mail_directory)
        os.environ["SMTP_PORT"] = str(smtp_port)
        with run_smtp_server(MailCatcher(mail_directory), smtp_port):
            uvicorn.run(
                "dev.app:create_dev_app",
                factory=True,
                host=host,
                port=port,
                workers=workers,
                reload=reload,
                access_log=access_log,
                log_level=log_level,
            )


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker with the fake stores."""
    prepare_database_or_exit()
    create_dev_celery_app().start(["--quiet", "worker", "--pool=solo", "--loglevel=WARNING"])


@cli.command("beat")
def run_beat() -> None:
    """Run Celery beat."""
    prepare_database_or_exit()
    create_dev_celery_app().start(["--quiet", "beat"])


@cli.command("openapi")
def export_openapi(
    check: Annotated[bool, typer.Option(help="Only fail if the file is stale.")] = False,
) -> None:
    """Write openapi.json."""
    if not check:
        OPENAPI_PATH.write_text(render_openapi())
    elif OPENAPI_PATH.read_text() != render_openapi():
        raise SystemExit("server/openapi.json is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    cli()
