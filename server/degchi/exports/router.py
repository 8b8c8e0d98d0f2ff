from uuid import UUID

from fastapi import APIRouter, status
from fastapi.responses import FileResponse

from degchi.auth.dependencies import CurrentUser
from degchi.auth.errors import AUTH_ERRORS
from degchi.dependencies import AppSettings, DatabaseSession
from degchi.errors import NotFoundError, describe_errors
from degchi.exports.schemas import ExportResponse
from degchi.exports.service import DOWNLOAD_FILE_NAME, create_archive, find_archive
from degchi.rate_limits import RateLimitedError

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/exports", tags=["exports"], responses=describe_errors(*AUTH_ERRORS))


@router.post("", status_code=status.HTTP_201_CREATED, responses=describe_errors(RateLimitedError))
async def create_export(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> ExportResponse:
    """Write an archive of everything that the server holds for the user, on any plan."""
    return await create_archive(session, settings, user.id)


@router.get(
    "/{export_id}",
    response_class=FileResponse,
    responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}, **describe_errors(NotFoundError)},
)
async def download_export(
    settings: AppSettings, user: CurrentUser, export_id: UUID
) -> FileResponse:
    return FileResponse(
        find_archive(settings, user.id, export_id),
        media_type=ZIP_MEDIA_TYPE,
        filename=DOWNLOAD_FILE_NAME,
        headers={"Cache-Control": "no-store"},
    )
