"""Verifies the proofs of the app's fake Billing: `fake:<tier>:<period>:<status>:<purchase id>`."""

import re
from datetime import UTC, datetime, timedelta

from canoplan.billing.errors import InvalidPurchaseError, StoreUnavailableError
from canoplan.billing.schemas import BillingPeriod, EntitlementStatus, PurchaseRequest, Tier
from canoplan.billing.verifier import VerifiedPurchase

PROOF_PATTERN = re.compile(
    r"fake:(plus|premium):(monthly|yearly):(trial|active|grace|expired):(.{1,200})"
)
ACTIVE_DAYS_BY_PERIOD = {"monthly": 30, "yearly": 365}
REMAINING_DAYS_BY_STATUS = {"trial": 7, "grace": 3, "expired": -1}


class FakePurchaseVerifier:
    """Sets the expiry from the status, since the app's dev clock can differ from the server's."""

    async def verify_purchase(self, request: PurchaseRequest) -> VerifiedPurchase:
        match = PROOF_PATTERN.fullmatch(request.proof)
        if match is None:
            raise InvalidPurchaseError(f"proof must match {PROOF_PATTERN.pattern}")
        tier, period, status, purchase_id = match.groups()
        now = datetime.now(UTC)
        remaining_days = REMAINING_DAYS_BY_STATUS.get(status, ACTIVE_DAYS_BY_PERIOD[period])
        return VerifiedPurchase(
            purchase_id=purchase_id,
            tier=Tier(tier),
            period=BillingPeriod(period),
            status=EntitlementStatus(status),
            expires_at=now + timedelta(days=remaining_days),
            purchased_at=now,
            attested_at=now,
        )

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        raise StoreUnavailableError("the fake store keeps no state to reverify")
