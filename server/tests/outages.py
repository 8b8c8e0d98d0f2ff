"""Imitates a PostgreSQL restart on the test database alone, leaving the server running."""

from contextlib import contextmanager

from sqlalchemy import text

from degchi.database import parse_database_url
from dev.database import connect_to_maintenance_database

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = :name"
)


@contextmanager
def stop_database(database_url):
    name = parse_database_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(TERMINATE_CONNECTIONS, {"name": name})
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))
