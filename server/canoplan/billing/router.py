from fastapi import APIRouter, Depends

from canoplan.auth.dependencies import CurrentAccountId
from canoplan.auth.errors import AUTHENTICATION_ERRORS
from canoplan.billing.dependencies import VerifiersDependency
from canoplan.billing.entitlement import build_entitlement, find_best_subscription
from canoplan.billing.errors import InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError
from canoplan.billing.purchases import save_purchase
from canoplan.billing.schemas import EntitlementResponse, PurchaseRequest
from canoplan.billing.verifier import get_verifier
from canoplan.config import SettingsDependency
from canoplan.database import SessionDependency
from canoplan.errors import describe_errors
from canoplan.rate_limits.service import (
    RateLimit,
    RateLimitExceededError,
    build_rate_limit_key,
    consume_rate_limit,
)

router = APIRouter(prefix="/billing", tags=["billing"])


async def limit_purchase_requests(
    account_id: CurrentAccountId, session: SessionDependency, settings: SettingsDependency
) -> None:
    """One account must not exhaust a store's API quota, which would be an outage for all."""
    limit = RateLimit(
        key=build_rate_limit_key(settings.secret_key, "purchases", str(account_id)),
        max_requests=settings.purchase_requests_per_account_per_hour,
    )
    await consume_rate_limit(session, limit)


@router.post(
    "/purchases",
    dependencies=[Depends(limit_purchase_requests)],
    responses=describe_errors(
        *AUTHENTICATION_ERRORS,
        InvalidPurchaseError,
        PurchaseInUseError,
        RateLimitExceededError,
        StoreUnavailableError,
    ),
)
async def submit_purchase(
    body: PurchaseRequest,
    account_id: CurrentAccountId,
    session: SessionDependency,
    verifiers: VerifiersDependency,
) -> EntitlementResponse:
    """Verify a store's proof and return the resulting entitlement. A failure changes nothing."""
    purchase = await get_verifier(verifiers, body.store).verify_purchase(body)
    await save_purchase(session, account_id, body.store, purchase)
    return build_entitlement(await find_best_subscription(session, verifiers, account_id))


@router.get("/entitlement", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def get_entitlement(
    account_id: CurrentAccountId, session: SessionDependency, verifiers: VerifiersDependency
) -> EntitlementResponse:
    return build_entitlement(await find_best_subscription(session, verifiers, account_id))
