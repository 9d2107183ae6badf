from canoplan.errors import ApiError, ErrorCode


class PhotoNotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.PHOTO_NOT_FOUND


class PhotoQuotaExceededError(ApiError):
    status_code = 403
    code = ErrorCode.PHOTO_QUOTA_EXCEEDED


class StorageUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.STORAGE_UNAVAILABLE
