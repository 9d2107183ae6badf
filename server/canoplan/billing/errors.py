from canoplan.errors import ApiError, ErrorCode


class InvalidPurchaseError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_PURCHASE


class PremiumRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.PREMIUM_REQUIRED


class PurchaseInUseError(ApiError):
    status_code = 409
    code = ErrorCode.PURCHASE_IN_USE


class StoreUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.STORE_UNAVAILABLE
