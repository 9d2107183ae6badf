"""The formats of access and refresh tokens."""

import hmac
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


def sign_device_session_id(secret_key: SecretStr, device_session_id: str) -> str:
    return compute_keyed_hash(secret_key, "device-session-id", device_session_id)


def generate_refresh_token(secret_key: SecretStr, device_session_id: UUID) -> str:
    """Return `<session id>.<its signature>.<secret>`. Rotation replaces only the secret."""
    signature = sign_device_session_id(secret_key, str(device_session_id))
    return f"{device_session_id}.{signature}.{secrets.token_hex(32)}"


def derive_next_refresh_token(secret_key: SecretStr, refresh_token: str) -> str:
    """Derive the successor deterministically, so that a repeated refresh gets the same token."""
    prefix, _, _ = refresh_token.rpartition(".")
    return f"{prefix}.{compute_keyed_hash(secret_key, 'next-refresh-token', refresh_token)}"


def hash_refresh_token(secret_key: SecretStr, refresh_token: str) -> str:
    return compute_keyed_hash(secret_key, "refresh-token", refresh_token)


def decode_refresh_token(secret_key: SecretStr, refresh_token: str) -> UUID | None:
    """Return the id of the token's device session, or None if its signature is invalid."""
    device_session_id, _, signature = refresh_token.rpartition(".")[0].partition(".")
    expected_signature = sign_device_session_id(secret_key, device_session_id)
    is_signed = hmac.compare_digest(signature.encode(), expected_signature.encode())
    return UUID(device_session_id) if is_signed else None
