"""Application-wide FastAPI dependencies. They work for HTTP and WebSocket routes."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from degchi.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield one session per request. Services commit; anything uncommitted is rolled back."""
    async with connection.app.state.session_factory() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
# The function scope returns the connection to the pool before the response body is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
