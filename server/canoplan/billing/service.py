"""Stores verified purchases and derives an account's entitlement from them."""

from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.accounts.service import lock_account
from canoplan.billing.errors import InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError
from canoplan.billing.models import Subscription
from canoplan.billing.schemas import (
    EntitlementResponse,
    EntitlementStatus,
    PurchaseRequest,
    Store,
    Tier,
)
from canoplan.billing.verifier import PurchaseVerifiers, VerifiedPurchase, get_verifier

REVERIFICATION_INTERVAL = timedelta(days=1)
OUTAGE_EXTENSION = timedelta(hours=1)


async def save_purchase(
    session: AsyncSession, account_id: UUID, store: Store, purchase: VerifiedPurchase
) -> None:
    """Bind `purchase` to the account. A replayed older proof never overwrites a newer one."""
    await lock_account(session, account_id)
    values = asdict(purchase)
    replaced_purchase_id = values.pop("replaced_purchase_id")
    await session.execute(
        insert(Subscription)
        .values(store=store, account_id=account_id, **values)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.purchase_id],
            set_=values,
            where=tuple_(Subscription.purchased_at, Subscription.attested_at)
            <= (purchase.purchased_at, purchase.attested_at),
        )
    )
    owner_id = await session.scalar(
        select(Subscription.account_id).filter_by(store=store, purchase_id=purchase.purchase_id)
    )
    if owner_id != account_id:
        raise PurchaseInUseError("the purchase belongs to another account")
    if replaced_purchase_id:
        await session.execute(
            delete(Subscription).filter_by(store=store, purchase_id=replaced_purchase_id)
        )
    await session.commit()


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


def is_reverification_due(subscription: Subscription) -> bool:
    """Google Play reports renewals and refunds only to the server; StoreKit tells the app."""
    if subscription.store != Store.PLAY_STORE or subscription.status == EntitlementStatus.EXPIRED:
        return False
    due_at = min(subscription.expires_at, subscription.attested_at + REVERIFICATION_INTERVAL)
    return due_at <= datetime.now(UTC)


async def reverify_subscription(
    session: AsyncSession, verifiers: PurchaseVerifiers, subscription: Subscription
) -> None:
    """Store the current state. During a store outage, extend access instead."""
    store, purchase_id = subscription.store, subscription.purchase_id
    statement = update(Subscription).filter_by(store=store, purchase_id=purchase_id)
    try:
        request = PurchaseRequest(store=store, proof=purchase_id)
        purchase = await get_verifier(verifiers, store).verify_purchase(request)
    except InvalidPurchaseError:
        await session.execute(statement.values(status=EntitlementStatus.EXPIRED))
    except StoreUnavailableError:
        expires_at = func.greatest(Subscription.expires_at, func.now() + OUTAGE_EXTENSION)
        await session.execute(
            statement.values(expires_at=expires_at, attested_at=datetime.now(UTC))
        )
    else:
        await save_purchase(session, subscription.account_id, store, purchase)
    await session.commit()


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
