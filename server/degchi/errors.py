"""The error body that every endpoint returns, and the errors that all features share."""

from collections import defaultdict
from collections.abc import Mapping
from enum import StrEnum
from typing import Any, ClassVar

from degchi.schemas import CamelModel


class ErrorCode(StrEnum):
    """Stable identifiers that clients branch on. Never rename a value."""

    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"

    INVALID_TOKEN = "invalid_token"
    ACCOUNT_DELETED = "account_deleted"
    WRONG_CODE = "wrong_code"
    CODE_EXPIRED = "code_expired"
    CODE_ATTEMPTS_EXHAUSTED = "code_attempts_exhausted"
    EMAIL_UNDELIVERABLE = "email_undeliverable"
    MAIL_UNAVAILABLE = "mail_unavailable"

    PLUS_REQUIRED = "plus_required"
    INVALID_PURCHASE = "invalid_purchase"
    PURCHASE_OWNED_BY_ANOTHER_ACCOUNT = "purchase_owned_by_another_account"
    STORE_UNAVAILABLE = "store_unavailable"

    EPOCH_MISMATCH = "epoch_mismatch"


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str
    """A technical description for developers. Clients word their own text from `code`."""


class ServiceError(Exception):
    """An expected failure. Subclasses set the HTTP status, the code and a default message."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    message: str
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


class InvalidRequestError(ServiceError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST
    message = "The request does not match its schema."


class NotFoundError(ServiceError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    message = "The resource does not exist."


class MethodNotAllowedError(ServiceError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    message = "The resource does not support this method."


class RequestTooLargeError(ServiceError):
    status_code = 413
    code = ErrorCode.REQUEST_TOO_LARGE
    message = "The request body exceeds the size limit."


class DatabaseUnavailableError(ServiceError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE
    message = "The PostgreSQL server of DATABASE_URL is unavailable."


class InternalError(ServiceError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR
    message = "The server failed to process the request."


COMMON_ERRORS: tuple[type[ServiceError], ...] = (
    InvalidRequestError,
    RequestTooLargeError,
    DatabaseUnavailableError,
)


def describe_errors(*error_types: type[ServiceError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from `error_types` and `COMMON_ERRORS`."""
    descriptions: defaultdict[int, list[str]] = defaultdict(list)
    for error_type in error_types + COMMON_ERRORS:
        descriptions[error_type.status_code].append(f"`{error_type.code}`: {error_type.message}")
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(lines)}
        for status_code, lines in sorted(descriptions.items())
    }
