"""Operator command: `python -m degchi.sync.regenerate_epochs`.

Run it after restoring the database from a backup, before the API starts. Every device then uploads
all of its rows again, which recovers those that were written after the backup.
"""

import asyncio

from sqlalchemy import func, update

from degchi.accounts.models import User
from degchi.config import Settings
from degchi.database import create_database_engine


async def regenerate_epochs(settings: Settings) -> int:
    """Give every user a new epoch, and return the number of users."""
    engine = create_database_engine(settings)
    try:
        async with engine.begin() as connection:
            result = await connection.execute(
                update(User).values(sync_epoch=func.gen_random_uuid())
            )
            return result.rowcount
    finally:
        await engine.dispose()


if __name__ == "__main__":
    user_count = asyncio.run(regenerate_epochs(Settings()))
    print(f"Regenerated the sync epoch of {user_count} users.")
