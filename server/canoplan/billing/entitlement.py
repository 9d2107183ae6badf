"""Derives an account's entitlement from its subscriptions."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.billing.models import Subscription
from canoplan.billing.purchases import is_reverification_due, reverify_subscription
from canoplan.billing.schemas import (
    EntitlementResponse,
    EntitlementStatus,
    Tier,
)
from canoplan.billing.verifier import PurchaseVerifiers


async def find_best_subscription(
    session: AsyncSession, verifiers: PurchaseVerifiers, account_id: UUID
) -> Subscription | None:
    """Return the subscription that grants the most, after reverifying those that are due."""
    subscriptions = await list_subscriptions(session, account_id)
    due_subscriptions = [item for item in subscriptions if is_reverification_due(item)]
    for subscription in due_subscriptions:
        await reverify_subscription(session, verifiers, subscription)
    if due_subscriptions:
        subscriptions = await list_subscriptions(session, account_id)
    return max(subscriptions, key=rank_subscription, default=None)


async def list_subscriptions(session: AsyncSession, account_id: UUID) -> list[Subscription]:
    """Return detached rows and release the connection, since a store or model call can follow."""
    subscriptions = list(
        await session.scalars(select(Subscription).filter_by(account_id=account_id))
    )
    await session.close()
    return subscriptions


def rank_subscription(subscription: Subscription) -> tuple[bool, bool, datetime]:
    return subscription.grants_premium, subscription.grants_access, subscription.expires_at


def build_entitlement(subscription: Subscription | None) -> EntitlementResponse:
    if subscription is None:
        return EntitlementResponse(
            tier=Tier.NONE, period=None, status=EntitlementStatus.EXPIRED, expires_at=None
        )
    return EntitlementResponse(
        tier=subscription.tier,
        period=subscription.period,
        status=subscription.status if subscription.grants_access else EntitlementStatus.EXPIRED,
        expires_at=subscription.expires_at.astimezone(UTC),
    )
