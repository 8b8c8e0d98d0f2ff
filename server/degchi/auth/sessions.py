"""Creates, authenticates, rotates and revokes device sessions."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.models import User
from degchi.auth.errors import AccountDeletedError, InvalidTokenError
from degchi.auth.models import DeviceSession
from degchi.auth.tokens import (
    TokenClaims,
    TokenType,
    decode_token,
    encode_access_token,
    encode_refresh_token,
)
from degchi.config import Settings
from degchi.digests import compute_digest

# Built once, because it runs on every request.
SIGNED_IN_USER_QUERY = select(
    User, select(DeviceSession).filter_by(id=bindparam("session_id")).exists()
).where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str


def _digest_refresh_token(settings: Settings, refresh_token: str) -> str:
    return compute_digest(settings, "refresh-token", refresh_token)


def _compute_session_expiry(settings: Settings) -> datetime:
    return datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)


def build_device_session(settings: Settings, user_id: UUID) -> tuple[DeviceSession, SessionTokens]:
    """Return an unsaved session for `user_id` and its first tokens."""
    claims = TokenClaims(user_id=user_id, session_id=uuid4())
    refresh_token = encode_refresh_token(settings, claims, nonce=secrets.token_hex())
    device_session = DeviceSession(
        id=claims.session_id,
        user_id=user_id,
        refresh_token_digest=_digest_refresh_token(settings, refresh_token),
        expires_at=_compute_session_expiry(settings),
    )
    return device_session, SessionTokens(encode_access_token(settings, claims), refresh_token)


async def authenticate_access_token(
    session: AsyncSession, settings: Settings, access_token: str
) -> User:
    claims = decode_token(settings, TokenType.ACCESS, access_token)
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    result = await session.execute(SIGNED_IN_USER_QUERY, parameters)
    row = result.one_or_none()
    if row is None:
        raise AccountDeletedError
    user, is_signed_in = row
    if not is_signed_in:
        raise InvalidTokenError
    return user


async def rotate_tokens(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> SessionTokens:
    """Exchange `refresh_token` for its successor and a new access token.

    A token stays valid until its successor is used, and always yields the same successor. A lost,
    repeated or delayed request therefore never invalidates the token that the device holds.
    """
    claims = decode_token(settings, TokenType.REFRESH, refresh_token)
    device_session = await session.get(DeviceSession, claims.session_id, with_for_update=True)
    if device_session is None:
        is_deleted = await session.get(User, claims.user_id) is None
        raise AccountDeletedError if is_deleted else InvalidTokenError

    digest = _digest_refresh_token(settings, refresh_token)
    valid_digests = (
        device_session.refresh_token_digest,
        device_session.previous_refresh_token_digest,
    )
    if digest not in valid_digests or device_session.expires_at <= datetime.now(UTC):
        raise InvalidTokenError

    nonce = compute_digest(settings, "refresh-successor", refresh_token)
    successor = encode_refresh_token(settings, claims, nonce)
    device_session.previous_refresh_token_digest = digest
    device_session.refresh_token_digest = _digest_refresh_token(settings, successor)
    device_session.expires_at = _compute_session_expiry(settings)
    await session.commit()
    return SessionTokens(encode_access_token(settings, claims), successor)


async def revoke_session(session: AsyncSession, settings: Settings, refresh_token: str) -> None:
    claims = decode_token(settings, TokenType.REFRESH, refresh_token)
    await session.execute(delete(DeviceSession).filter_by(id=claims.session_id))
    await session.commit()
