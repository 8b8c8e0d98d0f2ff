from fastapi import APIRouter, status

from degchi.accounts.service import delete_user
from degchi.auth.dependencies import CurrentUser
from degchi.auth.errors import AUTH_ERRORS
from degchi.dependencies import AppSettings, DatabaseSession
from degchi.errors import describe_errors

router = APIRouter(tags=["account"])


@router.delete(
    "/account", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(*AUTH_ERRORS)
)
async def delete_account(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> None:
    """Erases the account with all its rows and files. A repeated call gets `account_deleted`."""
    await delete_user(session, settings, user)
