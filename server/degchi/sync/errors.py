from degchi.errors import ErrorCode, ServiceError


class EpochMismatchError(ServiceError):
    status_code = 409
    code = ErrorCode.EPOCH_MISMATCH
    message = "The request's epoch is not the account's. GET /sync/state returns the current one."
