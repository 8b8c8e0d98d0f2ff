"""Creates, migrates and drops development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from degchi.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/degchi"


class DatabaseUnreachableError(Exception):
    pass


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        connection = engine.connect()
    except OperationalError as error:
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at {url.set(drivername='postgresql')}. "
            f"Start it, or set DATABASE_URL to its address.\n{error.orig}"
        ) from None
    with connection:
        yield connection


def _quote_database_name(connection: Connection, database_url: str) -> str:
    name = str(parse_database_url(database_url).database)
    return connection.dialect.identifier_preparer.quote(name)


def create_database_if_missing(database_url: str) -> None:
    query = text("SELECT 1 FROM pg_database WHERE datname = :name")
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.scalar(query, {"name": parse_database_url(database_url).database}):
            name = _quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name}"))


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        name = _quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database on the PostgreSQL of DATABASE_URL."""
    url = parse_database_url(get_database_url()).set(
        drivername="postgresql", database=f"degchi_test_{uuid4().hex}"
    )
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def prepare_database(database_url: str) -> None:
    """Create and migrate the database. The lock lets the API, worker and beat start together."""
    with connect_to_maintenance_database(database_url) as connection:
        name = parse_database_url(database_url).database
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), {"name": name})
        create_database_if_missing(database_url)
        migrate_database(database_url)
