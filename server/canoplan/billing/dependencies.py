from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from canoplan.auth.dependencies import CurrentAccountId
from canoplan.billing.entitlement import find_best_subscription
from canoplan.billing.errors import PremiumRequiredError
from canoplan.billing.models import Subscription
from canoplan.billing.verifier import PurchaseVerifiers
from canoplan.database import SessionDependency


async def get_purchase_verifiers(connection: HTTPConnection) -> PurchaseVerifiers:
    verifiers: PurchaseVerifiers = connection.app.state.purchase_verifiers
    return verifiers


VerifiersDependency = Annotated[PurchaseVerifiers, Depends(get_purchase_verifiers)]


async def require_premium(
    account_id: CurrentAccountId, session: SessionDependency, verifiers: VerifiersDependency
) -> Subscription:
    subscription = await find_best_subscription(session, verifiers, account_id)
    if subscription is None or not subscription.grants_premium:
        raise PremiumRequiredError("this route needs a Premium entitlement")
    return subscription


PremiumSubscription = Annotated[Subscription, Depends(require_premium)]
