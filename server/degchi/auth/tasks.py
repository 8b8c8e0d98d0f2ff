from datetime import UTC, datetime

from sqlalchemy import delete

from degchi.auth.models import DeviceSession, OneTimeCode
from degchi.jobs import JobContext
from degchi.rate_limits import RateLimitCounter


async def delete_expired_auth_rows(context: JobContext) -> None:
    now = datetime.now(UTC)
    for model in (OneTimeCode, DeviceSession, RateLimitCounter):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= now))
