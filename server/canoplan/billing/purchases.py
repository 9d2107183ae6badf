"""Stores verified purchases and keeps them current."""

from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.accounts.service import lock_account
from canoplan.billing.errors import InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError
from canoplan.billing.models import Subscription
from canoplan.billing.schemas import (
    EntitlementStatus,
    Store,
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
        # The row stays, so that no other account can claim the replaced purchase.
        await session.execute(
            update(Subscription)
            .filter_by(store=store, purchase_id=replaced_purchase_id)
            .values(status=EntitlementStatus.EXPIRED)
        )
    await session.commit()


def is_reverification_due(subscription: Subscription) -> bool:
    """The server asks the store itself, since an app can withhold a refund or miss a renewal."""
    if subscription.status == EntitlementStatus.EXPIRED:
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
        purchase = await get_verifier(verifiers, store).fetch_purchase(purchase_id)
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
