from datetime import datetime
from uuid import UUID

from degchi.schemas import CamelModel


class UserResponse(CamelModel):
    id: UUID
    """Also the account ID that the app passes to the store with a purchase."""
    email: str
    created_at: datetime
