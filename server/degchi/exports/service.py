"""Creates, finds and removes archives. The files are the only record of them."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from degchi.accounts.files import get_user_directory
from degchi.accounts.locks import block_user_deletion
from degchi.config import Settings
from degchi.errors import NotFoundError
from degchi.exports.archive import write_archive
from degchi.exports.schemas import ExportResponse
from degchi.rate_limits import RateLimit, enforce_rate_limit

DOWNLOAD_FILE_NAME = "degchi-account.zip"
EXPORT_LIFETIME = timedelta(hours=1)
MAX_EXPORTS_PER_HOUR = 10


def _get_export_path(settings: Settings, user_id: UUID, export_id: UUID) -> Path:
    return get_user_directory(settings, user_id) / f"export-{export_id}.zip"


def _get_expiry(path: Path) -> datetime:
    return datetime.fromtimestamp(path.stat().st_mtime, UTC) + EXPORT_LIFETIME


async def create_archive(
    session: AsyncSession, settings: Settings, user_id: UUID
) -> ExportResponse:
    limit = RateLimit("export", str(user_id), MAX_EXPORTS_PER_HOUR, timedelta(hours=1))
    await enforce_rate_limit(session, settings, limit)

    # All tables are read from one snapshot. A deletion waits, so that it also removes this file.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    await block_user_deletion(session, user_id)

    export_id = uuid4()
    path = _get_export_path(settings, user_id, export_id)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    await write_archive(session, user_id, path)
    return ExportResponse(
        id=export_id,
        file_name=DOWNLOAD_FILE_NAME,
        size_bytes=path.stat().st_size,
        expires_at=_get_expiry(path),
    )


def find_archive(settings: Settings, user_id: UUID, export_id: UUID) -> Path:
    path = _get_export_path(settings, user_id, export_id)
    if not path.is_file() or _get_expiry(path) <= datetime.now(UTC):
        raise NotFoundError(f"Export {export_id} does not exist or has expired.")
    return path


def delete_expired_archives(settings: Settings) -> None:
    for path in settings.user_files_directory.glob("*/export-*.zip"):
        # A concurrent account deletion may have removed the file.
        with suppress(FileNotFoundError):
            if _get_expiry(path) <= datetime.now(UTC):
                path.unlink()
