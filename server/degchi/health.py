from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from degchi.dependencies import DatabaseSession
from degchi.errors import describe_errors
from degchi.schemas import CamelModel

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Succeeds when the server can query its database."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
