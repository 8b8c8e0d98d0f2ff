"""Tells the sockets on every worker that a user changed, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import URL, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "user_changed"
RECONNECT_DELAY_SECONDS = 1
# The connection is idle for long periods, so only TCP keepalives detect a dead peer.
KEEPALIVE_IDLE_SECONDS = 30


async def notify_user_changed(session: AsyncSession, user_id: UUID) -> None:
    """PostgreSQL delivers the notification when `session` commits, and drops it on rollback."""
    await session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    """One listening connection, shared by all sockets of a worker."""

    def __init__(self, database_url: URL) -> None:
        self._conninfo = database_url.set(drivername="postgresql").render_as_string(False)
        self._events_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever `user_id` may have changed."""
        event = asyncio.Event()
        events = self._events_by_user_id[str(user_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be reopened: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while disconnected are lost, so any user may have changed.
            for user_id in self._events_by_user_id:
                self._set_events(user_id)
            async for notification in connection.notifies():
                self._set_events(notification.payload)

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
