"""The interface of background jobs.

A killed worker loses its task, so each job is an idempotent scan that the next run completes.
"""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from degchi.config import Settings
from degchi.database import create_database_engine
from degchi.entitlements.stores.base import StoreClients


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    store_clients: StoreClients
    session_factory: async_sessionmaker[AsyncSession]


Job = Callable[[JobContext], Awaitable[None]]


def run_job(job: Job, settings: Settings, store_clients: StoreClients) -> None:
    """Run `job` in a new event loop, with an engine of its own."""

    async def run_with_engine() -> None:
        engine = create_database_engine(settings)
        try:
            session_factory = async_sessionmaker(engine, expire_on_commit=False)
            await job(JobContext(settings, store_clients, session_factory))
        finally:
            await engine.dispose()

    asyncio.run(run_with_engine())
