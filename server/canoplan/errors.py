"""The API's error family. Every failure is an `ErrorResponse` with a stable `code`."""

from enum import StrEnum
from typing import Any, ClassVar

from pydantic import BaseModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    BODY_TOO_LARGE = "body_too_large"
    DATABASE_UNAVAILABLE = "database_unavailable"
    RATE_LIMIT_EXCEEDED = "rate_limit_exceeded"

    INVALID_SIGN_IN_CODE = "invalid_sign_in_code"
    MAIL_UNAVAILABLE = "mail_unavailable"
    INVALID_ACCESS_TOKEN = "invalid_access_token"
    INVALID_REFRESH_TOKEN = "invalid_refresh_token"
    ACCOUNT_DELETED = "account_deleted"

    PHOTO_NOT_FOUND = "photo_not_found"
    PHOTO_QUOTA_EXCEEDED = "photo_quota_exceeded"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    STORAGE_UNAVAILABLE = "storage_unavailable"

    WEATHER_UNAVAILABLE = "weather_unavailable"

    INVALID_PURCHASE = "invalid_purchase"
    PURCHASE_IN_USE = "purchase_in_use"
    STORE_UNAVAILABLE = "store_unavailable"
    PREMIUM_REQUIRED = "premium_required"

    CONSENT_REQUIRED = "consent_required"
    AI_QUOTA_EXCEEDED = "ai_quota_exceeded"
    MODEL_REFUSED = "model_refused"
    MODEL_TIMEOUT = "model_timeout"
    INVALID_MODEL_OUTPUT = "invalid_model_output"
    MODEL_NOT_CONFIGURED = "model_not_configured"
    MODEL_UNAVAILABLE = "model_unavailable"
    CORRUPT_FILE = "corrupt_file"
    IMAGE_TOO_LARGE = "image_too_large"
    ENCRYPTED_PDF = "encrypted_pdf"
    TOO_MANY_PAGES = "too_many_pages"
    NO_CHART_FOUND = "no_chart_found"


class ErrorResponse(BaseModel):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class MalformedBodyError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_REQUEST


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class BodyTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.BODY_TOO_LARGE


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = ErrorCode.UNSUPPORTED_FILE_TYPE


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("PostgreSQL is unavailable")


COMMON_ERRORS: tuple[type[ApiError], ...] = (
    MalformedBodyError,
    BodyTooLargeError,
    InvalidRequestError,
    DatabaseUnavailableError,
)


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from `COMMON_ERRORS` and its own `error_types`."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in (*COMMON_ERRORS, *error_types):
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in sorted(codes_by_status.items())
    }
