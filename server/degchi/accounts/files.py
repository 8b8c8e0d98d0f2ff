from pathlib import Path
from uuid import UUID

from degchi.config import Settings


def get_user_directory(settings: Settings, user_id: UUID) -> Path:
    """Return the directory for all files of `user_id`. Account deletion removes it."""
    return settings.user_files_directory / str(user_id)
