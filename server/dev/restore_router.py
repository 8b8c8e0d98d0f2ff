"""Simulates a database restore for one user, so that parallel tests can share a database."""

from uuid import UUID

from fastapi import APIRouter, status
from sqlalchemy import delete, func, update

from degchi.accounts.models import User
from degchi.dependencies import DatabaseSession
from degchi.schemas import CamelModel
from degchi.sync.entities import ENTITIES

router = APIRouter(prefix="/dev", include_in_schema=False)


class RestoreRequest(CamelModel):
    user_id: UUID
    version: int


@router.post("/database-restores", status_code=status.HTTP_204_NO_CONTENT)
async def simulate_database_restore(body: RestoreRequest, session: DatabaseSession) -> None:
    """Delete the user's rows above `version`, then regenerate the epoch as an operator would."""
    await session.execute(
        update(User)
        .filter_by(id=body.user_id)
        .values(
            sync_version=func.least(User.sync_version, body.version),
            sync_epoch=func.gen_random_uuid(),
        )
    )
    for entity in ENTITIES.values():
        model = entity.model
        await session.execute(
            delete(model).where(model.user_id == body.user_id, model.version > body.version)
        )
    await session.commit()
