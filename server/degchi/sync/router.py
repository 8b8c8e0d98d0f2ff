from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Response

from degchi.auth.errors import AUTH_ERRORS
from degchi.dependencies import DatabaseSession
from degchi.entitlements.dependencies import PlusUser
from degchi.entitlements.errors import PlusRequiredError
from degchi.errors import describe_errors
from degchi.sync.entities import EntityName
from degchi.sync.errors import EpochMismatchError
from degchi.sync.live import serve_socket
from degchi.sync.pull import read_page_json, read_sync_state, summarize_backup
from degchi.sync.push import apply_push
from degchi.sync.schemas import (
    BackupSummary,
    PullResponse,
    PushRequest,
    PushResponse,
    SyncState,
)
from degchi.sync.signals import ChangeListener

MAX_SAFE_JSON_INTEGER = 2**53 - 1


@asynccontextmanager
async def manage_change_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.change_listener = ChangeListener(app.state.engine.url)
    async with app.state.change_listener.run_in_background():
        yield


router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    lifespan=manage_change_listener,
    responses=describe_errors(*AUTH_ERRORS, PlusRequiredError),
)
router.add_api_websocket_route("/live", serve_socket)


@router.get("", response_model=PullResponse)
async def pull_rows(
    session: DatabaseSession,
    user: PlusUser,
    entity: EntityName,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_JSON_INTEGER)] = 0,
) -> Response:
    """Return one page of the rows of `entity` with a version above `since`, in version order."""
    page_json = await read_page_json(session, user, entity, since)
    return Response(page_json, media_type="application/json")


@router.post("/push", responses=describe_errors(EpochMismatchError))
async def push_ops(session: DatabaseSession, user: PlusUser, request: PushRequest) -> PushResponse:
    """Apply the valid ops in one transaction and list the invalid ones. Safe to repeat."""
    return await apply_push(session, user.id, request)


@router.get("/state")
async def get_sync_state(session: DatabaseSession, user: PlusUser) -> SyncState:
    """Return the epoch and versions, from which a device decides what to pull."""
    return await read_sync_state(session, user)


@router.get("/summary")
async def get_backup_summary(session: DatabaseSession, user: PlusUser) -> BackupSummary:
    """Count the stored rows, for a device that is about to restore them."""
    return await summarize_backup(session, user.id)
