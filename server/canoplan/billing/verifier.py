"""The interface of a store's purchase verification, and the products that both stores sell."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from canoplan.billing.errors import InvalidPurchaseError, StoreUnavailableError
from canoplan.billing.schemas import BillingPeriod, EntitlementStatus, PurchaseRequest, Store, Tier

PLANS_BY_PRODUCT_ID = {
    "canoplan.plus.monthly": (Tier.PLUS, BillingPeriod.MONTHLY),
    "canoplan.plus.yearly": (Tier.PLUS, BillingPeriod.YEARLY),
    "canoplan.premium.monthly": (Tier.PREMIUM, BillingPeriod.MONTHLY),
    "canoplan.premium.yearly": (Tier.PREMIUM, BillingPeriod.YEARLY),
}


@dataclass(frozen=True)
class VerifiedPurchase:
    """A subscription's state as the store attested it at `attested_at`.

    `purchase_id` stays the same across renewals. `replaced_purchase_id` names the subscription
    that a plan change ended.
    """

    purchase_id: str
    tier: Tier
    period: BillingPeriod
    status: EntitlementStatus
    expires_at: datetime
    purchased_at: datetime
    attested_at: datetime
    replaced_purchase_id: str | None = None


class PurchaseVerifier(Protocol):
    """Raises `InvalidPurchaseError` for a bad purchase and `StoreUnavailableError` on an outage."""

    async def verify_purchase(self, request: PurchaseRequest) -> VerifiedPurchase:
        """Return the state that the app's proof attests."""
        ...

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        """Return the state that the store holds now."""
        ...


PurchaseVerifiers = Mapping[Store, PurchaseVerifier]


def get_verifier(verifiers: PurchaseVerifiers, store: Store) -> PurchaseVerifier:
    if store not in verifiers:
        raise StoreUnavailableError(f"verification is not configured for store={store}")
    return verifiers[store]


def get_plan(product_id: str) -> tuple[Tier, BillingPeriod]:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"productId {product_id!r} is unknown")
    return PLANS_BY_PRODUCT_ID[product_id]
