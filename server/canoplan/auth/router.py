from fastapi import APIRouter, Depends

from canoplan.accounts.service import get_or_create_account
from canoplan.auth import device_sessions, sign_in_codes
from canoplan.auth.address_limit import limit_client_address
from canoplan.auth.errors import (
    AccountDeletedError,
    InvalidRefreshTokenError,
    InvalidSignInCodeError,
    MailUnavailableError,
)
from canoplan.auth.schemas import (
    RefreshTokenRequest,
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
    VerifyCodeRequest,
)
from canoplan.config import SettingsDependency
from canoplan.database import SessionDependency
from canoplan.errors import describe_errors
from canoplan.rate_limits.service import RateLimitExceededError

RESEND_AFTER_SECONDS = 30

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=202,
    dependencies=[Depends(limit_client_address)],
    responses=describe_errors(RateLimitExceededError, MailUnavailableError),
)
async def request_sign_in_code(
    body: SignInCodeRequest, session: SessionDependency, settings: SettingsDependency
) -> SignInCodeResponse:
    """Mail a six-digit code. The reply is the same whether or not the account exists."""
    await sign_in_codes.send_sign_in_code(session, settings, body.email, body.language)
    return SignInCodeResponse(resend_after_seconds=RESEND_AFTER_SECONDS)


@router.post(
    "/verify",
    dependencies=[Depends(limit_client_address)],
    responses=describe_errors(InvalidSignInCodeError, RateLimitExceededError),
)
async def verify_sign_in_code(
    body: VerifyCodeRequest, session: SessionDependency, settings: SettingsDependency
) -> SessionResponse:
    """Exchange a code for a session. The first sign-in creates the account."""
    await sign_in_codes.consume_sign_in_code(session, settings, body.email, body.code)
    account = await get_or_create_account(session, body.email)
    return await device_sessions.start_device_session(session, settings.secret_key, account)


@router.post("/refresh", responses=describe_errors(InvalidRefreshTokenError, AccountDeletedError))
async def refresh_session(
    body: RefreshTokenRequest, session: SessionDependency, settings: SettingsDependency
) -> SessionResponse:
    """Rotate the refresh token. The call can be repeated until the new token has been used."""
    return await device_sessions.refresh_device_session(
        session, settings.secret_key, body.refresh_token
    )


@router.post("/sign-out", status_code=204, responses=describe_errors())
async def end_session(
    body: RefreshTokenRequest, session: SessionDependency, settings: SettingsDependency
) -> None:
    """End the session and its access tokens. An unknown token succeeds too."""
    await device_sessions.end_device_session(session, settings.secret_key, body.refresh_token)
