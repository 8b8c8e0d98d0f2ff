import asyncio
import shutil
from contextlib import suppress

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.files import get_user_directory
from degchi.accounts.models import User
from degchi.auth.codes import CodeContext, consume_code, delete_codes
from degchi.config import Settings
from degchi.rate_limits import delete_counters
from degchi.sync.signals import notify_user_changed


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    # The no-op update makes RETURNING yield an existing row too.
    users = await session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return users.one()


async def delete_user(session: AsyncSession, settings: Settings, user: User) -> None:
    """Erase every row and file of `user`, and commit."""
    await delete_codes(session, settings, user.email)
    await delete_counters(session, settings, user.email)
    await delete_counters(session, settings, str(user.id))
    await session.execute(delete(User).filter_by(id=user.id))
    await notify_user_changed(session, user.id)
    # Files go before the commit: if their removal fails, the account remains and can retry.
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_user_directory(settings, user.id))
    await session.commit()


async def delete_user_with_code(
    session: AsyncSession, settings: Settings, context: CodeContext, code: str
) -> bool:
    """Delete the account of `context.email`. Return whether one existed."""
    await consume_code(session, settings, context, code)
    user = await session.scalar(select(User).filter_by(email=context.email))
    if user is None:
        await session.commit()
        return False
    await delete_user(session, settings, user)
    return True
