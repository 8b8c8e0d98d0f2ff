from degchi.errors import ErrorCode, ServiceError


class PlusRequiredError(ServiceError):
    status_code = 403
    code = ErrorCode.PLUS_REQUIRED
    message = "The account has no active Plus entitlement."


class InvalidPurchaseError(ServiceError):
    status_code = 400
    code = ErrorCode.INVALID_PURCHASE
    message = "The store does not know this token as a Plus purchase."


class PurchaseOwnedByAnotherAccountError(ServiceError):
    status_code = 409
    code = ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT
    message = "The purchase belongs to another account."


class StoreUnavailableError(ServiceError):
    status_code = 503
    code = ErrorCode.STORE_UNAVAILABLE
    message = "The store gave no usable reply. The entitlement is unchanged; retry later."
