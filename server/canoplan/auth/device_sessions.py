"""Starts, refreshes, checks and ends device sessions."""

import hmac
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from canoplan.accounts.models import Account
from canoplan.auth import tokens
from canoplan.auth.errors import (
    AccountDeletedError,
    InvalidAccessTokenError,
    InvalidRefreshTokenError,
)
from canoplan.auth.models import DeviceSession
from canoplan.auth.schemas import AccountResponse, SessionResponse

REFRESH_TOKEN_LIFETIME = timedelta(days=180)
ACCOUNT_ID_QUERY = select(DeviceSession.account_id).where(DeviceSession.id == bindparam("id"))


async def start_device_session(
    session: AsyncSession, secret_key: SecretStr, account: Account
) -> SessionResponse:
    device_session = DeviceSession(id=uuid4(), account_id=account.id)
    session.add(device_session)
    refresh_token = tokens.generate_refresh_token(secret_key, device_session.id)
    response = issue_tokens(secret_key, device_session, account, refresh_token)
    await session.commit()
    return response


async def refresh_device_session(
    session: AsyncSession, secret_key: SecretStr, refresh_token: str
) -> SessionResponse:
    """Rotate `refresh_token`. Reuse of an outdated token indicates theft and ends the session."""
    device_session = await lock_device_session(session, secret_key, refresh_token)
    if device_session is None:
        raise InvalidRefreshTokenError("refreshToken is unknown")
    if device_session.account_id is None:
        raise AccountDeletedError
    is_expired = device_session.expires_at <= datetime.now(UTC)
    if is_expired or not is_current_or_previous_token(secret_key, device_session, refresh_token):
        await session.delete(device_session)
        await session.commit()
        raise InvalidRefreshTokenError("refreshToken is expired or outdated")

    account = await session.get_one(Account, device_session.account_id)
    next_token = tokens.derive_next_refresh_token(secret_key, refresh_token)
    response = issue_tokens(secret_key, device_session, account, next_token)
    await session.commit()
    return response


async def end_device_session(
    session: AsyncSession, secret_key: SecretStr, refresh_token: str
) -> None:
    device_session = await lock_device_session(session, secret_key, refresh_token)
    if device_session is not None:
        await session.delete(device_session)
        await session.commit()


async def authenticate_access_token(
    engine: AsyncEngine, secret_key: SecretStr, access_token: str
) -> UUID:
    """Return the token's account id. The connection is back in the pool when this returns."""
    device_session_id = tokens.decode_access_token(secret_key, access_token)
    async with engine.connect() as connection:
        # Every request runs this query, and autocommit saves the BEGIN and ROLLBACK round trips.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        row = (await connection.execute(ACCOUNT_ID_QUERY, {"id": device_session_id})).first()
    if row is None:
        raise InvalidAccessTokenError("the access token's session has ended")
    account_id: UUID | None = row.account_id
    if account_id is None:
        raise AccountDeletedError
    return account_id


async def lock_device_session(
    session: AsyncSession, secret_key: SecretStr, refresh_token: str
) -> DeviceSession | None:
    device_session_id = tokens.decode_refresh_token(secret_key, refresh_token)
    if device_session_id is None:
        return None
    return await session.get(DeviceSession, device_session_id, with_for_update=True)


def is_current_or_previous_token(
    secret_key: SecretStr, device_session: DeviceSession, refresh_token: str
) -> bool:
    """The previous token stays valid until its successor is used, since a reply can be lost."""
    return any(
        hmac.compare_digest(
            device_session.refresh_token_hash, tokens.hash_refresh_token(secret_key, candidate)
        )
        for candidate in (
            refresh_token,
            tokens.derive_next_refresh_token(secret_key, refresh_token),
        )
    )


def issue_tokens(
    secret_key: SecretStr, device_session: DeviceSession, account: Account, refresh_token: str
) -> SessionResponse:
    """Make `refresh_token` the current token of `device_session` and sign an access token."""
    device_session.refresh_token_hash = tokens.hash_refresh_token(secret_key, refresh_token)
    device_session.expires_at = datetime.now(UTC) + REFRESH_TOKEN_LIFETIME
    return SessionResponse(
        access_token=tokens.encode_access_token(secret_key, account.id, device_session.id),
        refresh_token=refresh_token,
        account=AccountResponse(id=account.id, email=account.email),
    )
