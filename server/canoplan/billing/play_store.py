"""Verifies purchase tokens with the Google Play Developer API."""

import logging
from datetime import UTC, datetime
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, Field, FilePath, ValidationError
from pydantic_settings import SettingsConfigDict

from canoplan.billing.errors import InvalidPurchaseError, StoreUnavailableError
from canoplan.billing.google_auth import ServiceAccountCredentials
from canoplan.billing.schemas import EntitlementStatus, PurchaseRequest
from canoplan.billing.verifier import VerifiedPurchase, get_plan
from canoplan.config import BaseUrl, EnvironmentSettings
from canoplan.redaction import summarize_failure
from canoplan.schemas import ApiSchema

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
INVALID_TOKEN_STATUS_CODES = {400, 404, 410}
GRACE_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
# A cancelled subscription stays paid for until its expiry time.
PAID_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_CANCELED"}
# The API omits the start and expiry times of a purchase whose payment is pending.
UNSET_TIME = datetime.fromtimestamp(0, UTC)


class PlayStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    package_name: str
    service_account_path: FilePath
    base_url: BaseUrl = "https://androidpublisher.googleapis.com"


class LineItem(ApiSchema):
    product_id: str
    expiry_time: AwareDatetime = UNSET_TIME
    offer_phase: dict[str, object] = Field(default_factory=dict)


class SubscriptionReply(ApiSchema):
    subscription_state: str
    start_time: AwareDatetime = UNSET_TIME
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None


def determine_status(state: str, line_item: LineItem) -> EntitlementStatus:
    if state == GRACE_STATE:
        return EntitlementStatus.GRACE
    if state not in PAID_STATES:
        return EntitlementStatus.EXPIRED
    is_trial = "freeTrial" in line_item.offer_phase
    return EntitlementStatus.TRIAL if is_trial else EntitlementStatus.ACTIVE


class PlayStoreVerifier:
    def __init__(self, settings: PlayStoreSettings, http_client: httpx.AsyncClient) -> None:
        self._tokens_url = (
            f"{settings.base_url}/androidpublisher/v3/applications/{settings.package_name}"
            "/purchases/subscriptionsv2/tokens"
        )
        self._http_client = http_client
        self._credentials = ServiceAccountCredentials(
            settings.service_account_path, OAUTH_SCOPE, http_client
        )

    async def verify_purchase(self, request: PurchaseRequest) -> VerifiedPurchase:
        return await self.fetch_purchase(request.proof)

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        reply = await self._fetch_subscription(purchase_id)
        line_item = max(reply.line_items, key=lambda item: item.expiry_time)
        tier, period = get_plan(line_item.product_id)
        status = determine_status(reply.subscription_state, line_item)
        # A plan change that is still unpaid leaves the previous subscription in force.
        is_in_force = status != EntitlementStatus.EXPIRED
        return VerifiedPurchase(
            purchase_id=purchase_id,
            tier=tier,
            period=period,
            status=status,
            expires_at=line_item.expiry_time,
            purchased_at=reply.start_time,
            attested_at=datetime.now(UTC),
            replaced_purchase_id=reply.linked_purchase_token if is_in_force else None,
        )

    async def _fetch_subscription(self, purchase_token: str) -> SubscriptionReply:
        try:
            access_token = await self._credentials.fetch_access_token()
            response = await self._http_client.get(
                f"{self._tokens_url}/{quote(purchase_token, safe='')}",
                headers={"Authorization": f"Bearer {access_token}"},
            )
            if response.status_code in INVALID_TOKEN_STATUS_CODES:
                raise InvalidPurchaseError("Google Play does not know the purchase token")
            return SubscriptionReply.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("Google Play verification failed: %s", summarize_failure(error))
            raise StoreUnavailableError("Google Play sent no valid reply") from error
