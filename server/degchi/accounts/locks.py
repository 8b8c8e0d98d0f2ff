from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.models import User
from degchi.auth.errors import AccountDeletedError


async def block_user_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Make a deletion of `user_id` wait for this transaction. FOR KEY SHARE lets pushes proceed."""
    query = select(User.id).filter_by(id=user_id).with_for_update(read=True, key_share=True)
    if await session.scalar(query) is None:
        raise AccountDeletedError
