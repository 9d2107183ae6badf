from fastapi import APIRouter

from canoplan.auth.dependencies import CurrentAccountId
from canoplan.auth.errors import AUTHENTICATION_ERRORS
from canoplan.billing.dependencies import VerifiersDependency
from canoplan.billing.errors import InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError
from canoplan.billing.schemas import EntitlementResponse, PurchaseRequest
from canoplan.billing.service import build_entitlement, find_best_subscription, save_purchase
from canoplan.billing.verifier import get_verifier
from canoplan.database import SessionDependency
from canoplan.errors import describe_errors

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post(
    "/purchases",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, InvalidPurchaseError, PurchaseInUseError, StoreUnavailableError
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
