"""A client of the App Store Server API."""

import logging
import time

import httpx
import jwt
from pydantic import FilePath, ValidationError
from pydantic_settings import SettingsConfigDict

from canoplan.billing.errors import InvalidPurchaseError, StoreUnavailableError
from canoplan.config import BaseUrl, EnvironmentSettings
from canoplan.redaction import summarize_failure
from canoplan.schemas import ApiSchema

logger = logging.getLogger(__name__)

TOKEN_AUDIENCE = "appstoreconnect-v1"
TOKEN_LIFETIME_SECONDS = 20 * 60


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    bundle_id: str
    root_certificate_path: FilePath
    issuer_id: str
    key_id: str
    private_key_path: FilePath
    allow_sandbox: bool = False
    base_url: BaseUrl = "https://api.storekit.apple.com"
    sandbox_base_url: BaseUrl = "https://api.storekit-sandbox.apple.com"


class LastTransaction(ApiSchema):
    original_transaction_id: str
    signed_transaction_info: str
    signed_renewal_info: str | None = None


class SubscriptionGroup(ApiSchema):
    last_transactions: list[LastTransaction]


class StatusReply(ApiSchema):
    data: list[SubscriptionGroup]


class AppStoreApiClient:
    def __init__(self, settings: AppStoreSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._signing_key = jwt.Key.load(settings.private_key_path.read_text(), "ES256")
        self._base_urls = [settings.base_url]
        if settings.allow_sandbox:
            self._base_urls.append(settings.sandbox_base_url)

    async def fetch_last_transaction(self, original_transaction_id: str) -> LastTransaction:
        for base_url in self._base_urls:
            url = f"{base_url}/inApps/v1/subscriptions/{original_transaction_id}"
            for transaction in await self._fetch_last_transactions(url):
                if transaction.original_transaction_id == original_transaction_id:
                    return transaction
        raise InvalidPurchaseError("the App Store does not know the originalTransactionId")

    async def _fetch_last_transactions(self, url: str) -> list[LastTransaction]:
        headers = {"Authorization": f"Bearer {self._sign_token()}"}
        try:
            response = await self._http_client.get(url, headers=headers)
            if response.status_code == httpx.codes.NOT_FOUND:
                return []
            reply = StatusReply.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("App Store verification failed: %s", summarize_failure(error))
            raise StoreUnavailableError("the App Store sent no valid reply") from error
        return [transaction for group in reply.data for transaction in group.last_transactions]

    def _sign_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.issuer_id,
            "aud": TOKEN_AUDIENCE,
            "bid": self._settings.bundle_id,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._signing_key, headers={"kid": self._settings.key_id})
