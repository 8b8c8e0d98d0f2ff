import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import async_sessionmaker

from degchi import health
from degchi.accounts.router import router as accounts_router
from degchi.auth.router import router as auth_router
from degchi.body_limit import BodyLimitMiddleware
from degchi.config import Settings
from degchi.database import create_database_engine
from degchi.entitlements.router import router as entitlements_router
from degchi.entitlements.stores.base import StoreClients
from degchi.error_handlers import register_error_handlers
from degchi.errors import describe_errors
from degchi.exports.router import router as exports_router
from degchi.pages.router import router as pages_router
from degchi.sync.router import router as sync_router

# A full push allocates thousands of short-lived objects. At Python's default threshold, collecting
# during validation takes as long as the validation itself.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def manage_database_engine(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_app(settings: Settings, store_clients: StoreClients) -> FastAPI:
    """Build the API. No connection is opened until the application starts."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = FastAPI(
        title="Degchi API",
        version="1.0.0",
        lifespan=manage_database_engine,
        responses=describe_errors(),
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive documentation pages load their scripts from a third-party CDN.
        docs=None,
    )
    app.state.settings = settings
    app.state.store_clients = store_clients
    app.state.engine = create_database_engine(settings)
    app.state.session_factory = async_sessionmaker(app.state.engine, expire_on_commit=False)

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.include_router(health.router)
    app.include_router(auth_router)
    app.include_router(accounts_router)
    app.include_router(entitlements_router)
    app.include_router(sync_router)
    app.include_router(exports_router)
    app.include_router(pages_router)
    app.mount("/static", StaticFiles(packages=[("degchi.pages", "static")]))
    return app
