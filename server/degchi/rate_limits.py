"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from degchi.config import Settings
from degchi.database import Base
from degchi.digests import compute_digest
from degchi.errors import ErrorCode, ServiceError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    subject_digest: Mapped[str] = mapped_column(primary_key=True)
    scope: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitedError(ServiceError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    message = "Too many requests. The Retry-After header gives the seconds to wait."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.retry_after_seconds = retry_after_seconds
        self.headers = {"Retry-After": str(retry_after_seconds)}


@dataclass(frozen=True)
class RateLimit:
    """At most `max_requests` per `window` for `subject`: an email, address or user ID."""

    scope: str
    subject: str
    max_requests: int
    window: timedelta


def _digest_subject(settings: Settings, subject: str) -> str:
    return compute_digest(settings, "rate-limit", subject)


async def enforce_rate_limit(session: AsyncSession, settings: Settings, limit: RateLimit) -> None:
    """Count one request and commit, then raise `RateLimitedError` if it exceeds `limit`."""
    now = datetime.now(UTC)
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    result = await session.execute(
        insert(counter)
        .values(
            subject_digest=_digest_subject(settings, limit.subject),
            scope=limit.scope,
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[counter.subject_digest, counter.scope],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at)
    )
    request_count, expires_at = result.one()
    await session.commit()
    if request_count > limit.max_requests:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


async def refund_request(session: AsyncSession, settings: Settings, limit: RateLimit) -> None:
    """Uncount one request that failed through no fault of the client, and commit."""
    await session.execute(
        update(RateLimitCounter)
        .filter_by(subject_digest=_digest_subject(settings, limit.subject), scope=limit.scope)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
    await session.commit()


async def delete_counters(session: AsyncSession, settings: Settings, subject: str) -> None:
    await session.execute(
        delete(RateLimitCounter).filter_by(subject_digest=_digest_subject(settings, subject))
    )
