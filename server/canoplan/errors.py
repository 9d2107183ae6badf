"""The API's error family. Every failure is an `ErrorResponse` with a stable `code`."""

from enum import StrEnum
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    DATABASE_UNAVAILABLE = "database_unavailable"


class ErrorResponse(BaseModel):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the errors that it can raise."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), status_code=error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        return build_error_response(InvalidRequestError(detail))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, __: OperationalError) -> JSONResponse:
        return build_error_response(DatabaseUnavailableError("PostgreSQL is unavailable"))
