"""Converts the exceptions of routes, FastAPI and SQLAlchemy to `ErrorResponse` bodies."""

import logging
from collections.abc import Iterable, Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from canoplan.database import DATABASE_OUTAGE_ERRORS
from canoplan.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorCode,
    ErrorResponse,
    InvalidRequestError,
    MalformedBodyError,
)
from canoplan.redaction import summarize_failure

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}


def format_validation_issues(issues: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule, without the submitted value."""
    return "; ".join(f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in issues)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidRequestError(format_validation_issues(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, detail=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return build_error_response(MalformedBodyError("the request body is incomplete"))

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database request failed: %s", summarize_failure(error))
        return build_error_response(DatabaseUnavailableError())

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
