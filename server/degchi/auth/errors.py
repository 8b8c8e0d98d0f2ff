from types import MappingProxyType

from degchi.errors import ErrorCode, ServiceError


class AuthenticationError(ServiceError):
    status_code = 401
    headers = MappingProxyType({"WWW-Authenticate": "Bearer"})


class InvalidTokenError(AuthenticationError):
    code = ErrorCode.INVALID_TOKEN
    message = "The token is missing, malformed, expired or revoked."


class AccountDeletedError(AuthenticationError):
    code = ErrorCode.ACCOUNT_DELETED
    message = "The token's account has been deleted."


class WrongCodeError(ServiceError):
    status_code = 400
    code = ErrorCode.WRONG_CODE
    message = "The code does not match the latest one sent to this email."


class CodeExpiredError(ServiceError):
    status_code = 400
    code = ErrorCode.CODE_EXPIRED
    message = "The code has expired, was already used, or was never requested."


class CodeAttemptsExhaustedError(ServiceError):
    status_code = 400
    code = ErrorCode.CODE_ATTEMPTS_EXHAUSTED
    message = "The code has no attempts left."


AUTH_ERRORS = (InvalidTokenError, AccountDeletedError)
CODE_ERRORS = (WrongCodeError, CodeExpiredError, CodeAttemptsExhaustedError)
