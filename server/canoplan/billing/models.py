from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from canoplan.billing.schemas import BillingPeriod, EntitlementStatus, Store, Tier
from canoplan.database import Base


class Subscription(Base):
    """The newest `VerifiedPurchase` of one store subscription."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    tier: Mapped[Tier]
    period: Mapped[BillingPeriod]
    status: Mapped[EntitlementStatus]
    expires_at: Mapped[datetime]
    purchased_at: Mapped[datetime]
    attested_at: Mapped[datetime]

    @property
    def grants_access(self) -> bool:
        return self.status != EntitlementStatus.EXPIRED and self.expires_at > datetime.now(UTC)

    @property
    def grants_premium(self) -> bool:
        return self.grants_access and self.tier == Tier.PREMIUM
