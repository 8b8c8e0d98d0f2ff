"""Issues and checks one-time codes. Nothing here depends on whether an account exists."""

import asyncio
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.auth.code_mail import send_code_mail
from degchi.auth.errors import CodeAttemptsExhaustedError, CodeExpiredError, WrongCodeError
from degchi.auth.models import CodePurpose, OneTimeCode
from degchi.config import Settings
from degchi.digests import compute_digest
from degchi.mail import MailUnavailableError
from degchi.rate_limits import RateLimit, enforce_rate_limit, refund_request

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class CodeContext:
    email: str
    purpose: CodePurpose
    client_address: str


def _digest_email(settings: Settings, email: str) -> str:
    return compute_digest(settings, "email", email)


def _digest_code(settings: Settings, code: str) -> str:
    """Key the code before hashing: a leaked plain hash of six digits is quickly brute-forced."""
    return compute_digest(settings, "code", code)


async def issue_code(session: AsyncSession, settings: Settings, context: CodeContext) -> None:
    """Mail a new code, which replaces the previous one only if the mail was accepted."""
    address_limit = RateLimit(
        "code-request", context.client_address, settings.code_requests_per_address_per_hour, HOUR
    )
    email_limit = RateLimit(
        "code-request", context.email, settings.code_requests_per_email_per_hour, HOUR
    )
    await enforce_rate_limit(session, settings, address_limit)
    await enforce_rate_limit(session, settings, email_limit)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, _digest_code(settings, code))
    try:
        await send_code_mail(
            settings,
            email=context.email,
            purpose=context.purpose,
            code=code,
            lifetime=CODE_LIFETIME,
        )
    except MailUnavailableError:
        await refund_request(session, settings, email_limit)
        raise

    key = {"email_digest": _digest_email(settings, context.email), "purpose": context.purpose}
    values = {
        "code_hash": code_hash,
        "failed_attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    await session.execute(
        insert(OneTimeCode)
        .values(**key, **values)
        .on_conflict_do_update(index_elements=list(key), set_=values)
    )
    await session.commit()


async def consume_code(
    session: AsyncSession, settings: Settings, context: CodeContext, code: str
) -> None:
    """Check `code` and delete it. The caller commits that together with the authorised action."""
    address_limit = RateLimit(
        "code-attempt", context.client_address, settings.code_attempts_per_address_per_hour, HOUR
    )
    # Spans all codes of the email, so requesting new codes does not give unlimited attempts.
    email_limit = RateLimit(
        "code-attempt", context.email, settings.code_attempts_per_email_per_day, DAY
    )
    await enforce_rate_limit(session, settings, address_limit)
    await enforce_rate_limit(session, settings, email_limit)

    # The row lock serialises concurrent attempts.
    key = (_digest_email(settings, context.email), context.purpose)
    stored_code = await session.get(OneTimeCode, key, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
        raise CodeExpiredError
    if stored_code.failed_attempt_count >= MAX_ATTEMPTS:
        raise CodeAttemptsExhaustedError

    code_digest = _digest_code(settings, code)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code_digest, stored_code.code_hash):
        stored_code.failed_attempt_count += 1
        # Committed before raising, or the rollback would discard the attempt.
        await session.commit()
        raise WrongCodeError
    await session.delete(stored_code)
    await session.flush()


async def delete_codes(session: AsyncSession, settings: Settings, email: str) -> None:
    await session.execute(
        delete(OneTimeCode).filter_by(email_digest=_digest_email(settings, email))
    )
