import os

from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the application registers the tables of every feature on `Base.metadata`.
import degchi.main  # noqa: F401
from degchi.database import Base, parse_database_url


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that the Celery broker creates in the same database."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
    if not database_url:
        raise SystemExit("DATABASE_URL must be set to the PostgreSQL database to migrate.")
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection, target_metadata=Base.metadata, include_name=is_managed_name)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
