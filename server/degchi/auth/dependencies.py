from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from degchi.accounts.models import User
from degchi.auth.errors import InvalidTokenError
from degchi.auth.sessions import authenticate_access_token
from degchi.dependencies import AppSettings, DatabaseSession

bearer_scheme = HTTPBearer(scheme_name="AccessToken", bearerFormat="JWT", auto_error=False)


async def get_current_user(
    session: DatabaseSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> User:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_access_token(session, settings, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
