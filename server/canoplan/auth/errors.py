from canoplan.errors import ApiError, ErrorCode


class InvalidSignInCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_SIGN_IN_CODE


class MailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, detail: str) -> None:
        super().__init__(detail, headers={"WWW-Authenticate": "Bearer"})


class InvalidAccessTokenError(UnauthorizedError):
    code = ErrorCode.INVALID_ACCESS_TOKEN


class InvalidRefreshTokenError(UnauthorizedError):
    code = ErrorCode.INVALID_REFRESH_TOKEN


class AccountDeletedError(UnauthorizedError):
    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self) -> None:
        super().__init__("the account was deleted")


AUTHENTICATION_ERRORS = (InvalidAccessTokenError, AccountDeletedError)
