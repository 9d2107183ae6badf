import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, purpose: str, value: str) -> str:
    """Return the HMAC of `value`. A hash made for one `purpose` never matches another's."""
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()
