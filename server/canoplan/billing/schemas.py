from datetime import datetime
from enum import StrEnum

from pydantic import Field

from canoplan.schemas import ApiSchema

MAX_PROOF_LENGTH = 20_000


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Tier(StrEnum):
    NONE = "none"
    PLUS = "plus"
    PREMIUM = "premium"


class BillingPeriod(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class EntitlementStatus(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class PurchaseRequest(ApiSchema):
    store: Store
    proof: str = Field(
        pattern=r"^[A-Za-z0-9_-][!-~]*$",
        max_length=MAX_PROOF_LENGTH,
        description="The signed StoreKit transaction (JWS), or the Google Play purchase token.",
    )
    signed_renewal_info: str | None = Field(
        default=None,
        max_length=MAX_PROOF_LENGTH,
        description="The signed StoreKit renewal info, which proves a grace period.",
    )


class EntitlementResponse(ApiSchema):
    """An account without a purchase has the tier `none` and the status `expired`."""

    tier: Tier
    period: BillingPeriod | None
    status: EntitlementStatus
    expires_at: datetime | None
