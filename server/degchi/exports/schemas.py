from datetime import datetime
from uuid import UUID

from degchi.schemas import CamelModel


class ExportResponse(CamelModel):
    id: UUID
    file_name: str
    size_bytes: int
    expires_at: datetime
