"""The formats of access and refresh tokens."""

import secrets
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from canoplan.auth.errors import InvalidAccessTokenError
from canoplan.hashing import compute_keyed_hash

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ACCESS_TOKEN_ALGORITHM = "HS256"


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def encode_access_token(secret_key: SecretStr, account_id: UUID, device_session_id: UUID) -> str:
    claims = {
        "sub": str(account_id),
        "sid": str(device_session_id),
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(secret_key))


def decode_access_token(secret_key: SecretStr, access_token: str) -> UUID:
    """Verify `access_token` and return the id of its device session."""
    try:
        claims = jwt.decode(
            access_token, load_signing_key(secret_key), options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidAccessTokenError("the access token is invalid or expired") from error
    return UUID(claims["sid"])


def generate_refresh_token(device_session_id: UUID) -> str:
    return f"{device_session_id}.{secrets.token_hex(32)}"


def derive_next_refresh_token(secret_key: SecretStr, refresh_token: str) -> str:
    """Derive the successor deterministically, so that a repeated refresh gets the same token."""
    prefix, _, _ = refresh_token.partition(".")
    return f"{prefix}.{compute_keyed_hash(secret_key, 'next-refresh-token', refresh_token)}"


def hash_refresh_token(secret_key: SecretStr, refresh_token: str) -> str:
    return compute_keyed_hash(secret_key, "refresh-token", refresh_token)


def parse_device_session_id(refresh_token: str) -> UUID | None:
    try:
        return UUID(refresh_token.partition(".")[0])
    except ValueError:
        return None
