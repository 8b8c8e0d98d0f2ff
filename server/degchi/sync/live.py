"""The WebSocket that signals a change of the user's version. It never carries rows."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from degchi.auth.errors import InvalidTokenError
from degchi.auth.sessions import authenticate_access_token
from degchi.auth.tokens import TokenType, decode_token
from degchi.entitlements.dependencies import require_plus
from degchi.error_handlers import DATABASE_ERRORS
from degchi.errors import DatabaseUnavailableError, ServiceError
from degchi.sync.schemas import SocketCredentials, VersionSignal

CREDENTIALS_TIMEOUT_SECONDS = 10
# Close codes from 4000 are for applications. This server adds the HTTP status: 4401, 4403, 4503.
APPLICATION_CLOSE_CODE_BASE = 4000


async def _receive_access_token(socket: WebSocket) -> str:
    try:
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
            message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(status.WS_1000_NORMAL_CLOSURE)
        return SocketCredentials.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error


async def _read_signal(socket: WebSocket, access_token: str) -> VersionSignal:
    """Authenticates again, so that a deleted account or a lapsed plan closes the socket."""
    state = socket.app.state
    try:
        async with state.session_factory() as session:
            user = await authenticate_access_token(session, state.settings, access_token)
            await require_plus(session, user)
    except DATABASE_ERRORS as error:
        raise DatabaseUnavailableError from error
    return VersionSignal(epoch=user.sync_epoch, version=user.sync_version)


async def _wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass


async def _stream_signals(socket: WebSocket) -> None:
    access_token = await _receive_access_token(socket)
    claims = decode_token(socket.app.state.settings, TokenType.ACCESS, access_token)
    if claims.expires_at is None:
        raise InvalidTokenError

    with socket.app.state.change_listener.subscribe(claims.user_id) as change:
        disconnect = asyncio.create_task(_wait_for_disconnect(socket))
        disconnect.add_done_callback(lambda _: change.set())
        try:
            while not disconnect.done():
                change.clear()
                signal = await _read_signal(socket, access_token)
                await socket.send_text(signal.model_dump_json())
                token_lifetime = claims.expires_at - datetime.now(UTC)
                await asyncio.wait_for(change.wait(), token_lifetime.total_seconds())
        except TimeoutError:
            raise InvalidTokenError from None
        finally:
            disconnect.cancel()


async def serve_socket(socket: WebSocket) -> None:
    """Send a `VersionSignal` after the client's credentials, and again after each change."""
    # A close code reaches the client only on an accepted socket.
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _stream_signals(socket)
        except ServiceError as error:
            await socket.close(APPLICATION_CLOSE_CODE_BASE + error.status_code, error.code)
