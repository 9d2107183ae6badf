"""OAuth access tokens of a Google service account, by the JWT bearer grant."""

import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict

GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 60


class ServiceAccountKey(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: str
    token_uri: str


class TokenReply(BaseModel):
    access_token: str
    expires_in: int


class ServiceAccountCredentials:
    def __init__(self, key_path: Path, scope: str, http_client: httpx.AsyncClient) -> None:
        self._account = ServiceAccountKey.model_validate_json(key_path.read_bytes())
        self._signing_key = jwt.Key.load(self._account.private_key, "RS256")
        self._scope = scope
        self._http_client = http_client
        self._access_token = ""
        self._renew_at = 0.0

    async def fetch_access_token(self) -> str:
        """Return the cached token, or request a new one shortly before it expires."""
        if time.time() >= self._renew_at:
            form = {"grant_type": GRANT_TYPE, "assertion": self._sign_assertion()}
            response = await self._http_client.post(self._account.token_uri, data=form)
            reply = TokenReply.model_validate_json(response.raise_for_status().content)
            self._access_token = reply.access_token
            self._renew_at = time.time() + reply.expires_in - EXPIRY_MARGIN_SECONDS
        return self._access_token

    def _sign_assertion(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._account.client_email,
            "aud": self._account.token_uri,
            "scope": self._scope,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._signing_key)
