from concurrent.futures import ThreadPoolExecutor

import pytest
from alembic import command

from dev.database import (
    DatabaseUnreachableError,
    create_alembic_config,
    create_temporary_database,
    drop_database,
    prepare_database,
)
from dev.mail_catcher import find_free_port


def test_concurrent_preparations_create_and_migrate_one_database():
    with create_temporary_database() as database_url:
        drop_database(database_url)

        with ThreadPoolExecutor(3) as executor:
            list(executor.map(prepare_database, [database_url] * 3))

        # Raises if the database is missing or not fully migrated.
        command.check(create_alembic_config(database_url))


def test_an_unreachable_server_names_the_setting_but_not_the_password():
    with pytest.raises(DatabaseUnreachableError, match="DATABASE_URL") as raised:
        prepare_database(f"postgresql://degchi:hunter2@127.0.0.1:{find_free_port()}/degchi")

    assert "hunter2" not in str(raised.value)
