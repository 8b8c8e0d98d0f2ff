"""Access and refresh tokens.

Both are JWTs that name their user, so a token of a deleted account is recognised without keeping
any row about that account.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from degchi.auth.errors import InvalidTokenError
from degchi.config import Settings


class TokenType(StrEnum):
    ACCESS = "degchi:access"
    REFRESH = "degchi:refresh"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    # Set only on a decoded access token.
    expires_at: datetime | None = None


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), "HS256")


def _encode_token(
    settings: Settings, token_type: TokenType, claims: TokenClaims, **extra_claims: object
) -> str:
    payload = {"aud": token_type, "sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode({**payload, **extra_claims}, _load_signing_key(settings))


def encode_access_token(settings: Settings, claims: TokenClaims) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_lifetime_seconds)
    return _encode_token(settings, TokenType.ACCESS, claims, exp=expires_at)


def encode_refresh_token(settings: Settings, claims: TokenClaims, nonce: str) -> str:
    """The token has no `exp` claim: `DeviceSession.expires_at` limits its lifetime."""
    return _encode_token(settings, TokenType.REFRESH, claims, jti=nonce)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_signing_key(settings), audience=token_type)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC) if "exp" in payload else None,
    )
