"""Converts every exception to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from degchi.errors import (
    DatabaseUnavailableError,
    ErrorResponse,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
    ServiceError,
)

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 5
DATABASE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)
FRAMEWORK_ERRORS: dict[int, type[ServiceError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: RequestTooLargeError,
}


def convert_database_error(error: Exception) -> ServiceError:
    logger.error("%s %s", DatabaseUnavailableError.message, error)
    return DatabaseUnavailableError()


def build_error_response(error: ServiceError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_: Request, error: ServiceError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, field['loc']))}: {field['msg']}"
            for field in error.errors()[:MAX_REPORTED_FIELDS]
        )
        return build_error_response(InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, exception: HTTPException) -> JSONResponse:
        error = FRAMEWORK_ERRORS.get(exception.status_code, InvalidRequestError)(exception.detail)
        error.headers = exception.headers
        return build_error_response(error)

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(convert_database_error(error))

    for error_type in DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)

    # Starlette re-raises the exception after this handler, so the ASGI server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(InternalError())
