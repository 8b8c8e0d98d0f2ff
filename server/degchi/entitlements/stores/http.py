"""HTTP handling that both store clients share."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
import jwt
from pydantic import ValidationError

from degchi.entitlements.errors import StoreUnavailableError
from degchi.entitlements.models import Store

logger = logging.getLogger(__name__)

# httpx logs each URL at INFO, and the stores' URLs contain purchase tokens.
logging.getLogger("httpx").setLevel(logging.WARNING)

# Two sequential requests must fit in the app's 10-second timeout.
STORE_TIMEOUT_SECONDS = 4


@asynccontextmanager
async def connect_to_store(
    store: Store, transport: httpx.AsyncBaseTransport | None
) -> AsyncIterator[httpx.AsyncClient]:
    """Yield a client. Network errors, error statuses and malformed replies become an outage.

    The client is not kept, because each Celery job runs in its own event loop.
    """
    try:
        async with httpx.AsyncClient(transport=transport, timeout=STORE_TIMEOUT_SECONDS) as client:
            yield client
    # The exceptions' own text would quote the URL or the reply.
    except httpx.HTTPStatusError as error:
        response = error.response
        logger.error("%s answered HTTP %s", response.url.host, response.status_code)
        raise StoreUnavailableError from None
    except (httpx.HTTPError, ValidationError, jwt.InvalidTokenError) as error:
        logger.error("The %s store request failed: %s", store, type(error).__name__)
        raise StoreUnavailableError from None
