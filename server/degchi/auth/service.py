from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.schemas import UserResponse
from degchi.accounts.service import get_or_create_user
from degchi.auth.schemas import SignInResponse
from degchi.auth.sessions import build_device_session
from degchi.config import Settings


async def sign_in(session: AsyncSession, settings: Settings, email: str) -> SignInResponse:
    """Start a session for a verified `email`, creating its account on first use, and commit."""
    user = await get_or_create_user(session, email)
    device_session, tokens = build_device_session(settings, user.id)
    session.add(device_session)
    await session.commit()
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=UserResponse.model_validate(user),
    )
