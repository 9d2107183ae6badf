from canoplan.errors import ApiError, ErrorCode, UnsupportedFileTypeError


class ConsentRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.CONSENT_REQUIRED


class AiQuotaExceededError(ApiError):
    status_code = 429
    code = ErrorCode.AI_QUOTA_EXCEEDED


class ModelRefusedError(ApiError):
    status_code = 422
    code = ErrorCode.MODEL_REFUSED


class InvalidModelOutputError(ApiError):
    status_code = 502
    code = ErrorCode.INVALID_MODEL_OUTPUT


class ModelNotConfiguredError(ApiError):
    status_code = 503
    code = ErrorCode.MODEL_NOT_CONFIGURED


class ModelUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MODEL_UNAVAILABLE


class ModelTimeoutError(ApiError):
    status_code = 504
    code = ErrorCode.MODEL_TIMEOUT


class CorruptFileError(ApiError):
    status_code = 422
    code = ErrorCode.CORRUPT_FILE


class ImageTooLargeError(ApiError):
    status_code = 422
    code = ErrorCode.IMAGE_TOO_LARGE


class EncryptedPdfError(ApiError):
    status_code = 422
    code = ErrorCode.ENCRYPTED_PDF


class TooManyPagesError(ApiError):
    status_code = 422
    code = ErrorCode.TOO_MANY_PAGES


class NoChartFoundError(ApiError):
    status_code = 422
    code = ErrorCode.NO_CHART_FOUND


IMAGE_ERRORS: tuple[type[ApiError], ...] = (
    UnsupportedFileTypeError,
    CorruptFileError,
    ImageTooLargeError,
)
PDF_ERRORS: tuple[type[ApiError], ...] = (EncryptedPdfError, TooManyPagesError)
