from typing import Annotated

from fastapi import Depends, Request

from degchi.accounts.models import User
from degchi.auth.dependencies import CurrentUser
from degchi.dependencies import DatabaseSession
from degchi.entitlements.access import has_plus
from degchi.entitlements.errors import PlusRequiredError
from degchi.entitlements.stores.base import StoreClients


async def require_plus(session: DatabaseSession, user: CurrentUser) -> User:
    if not await has_plus(session, user.id):
        raise PlusRequiredError
    return user


async def get_store_clients(request: Request) -> StoreClients:
    store_clients: StoreClients = request.app.state.store_clients
    return store_clients


PlusUser = Annotated[User, Depends(require_plus)]
AppStoreClients = Annotated[StoreClients, Depends(get_store_clients)]
