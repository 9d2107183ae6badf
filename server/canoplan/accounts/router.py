from fastapi import APIRouter

from canoplan.accounts.service import erase_account
from canoplan.auth.dependencies import CurrentAccountId
from canoplan.auth.errors import AUTHENTICATION_ERRORS
from canoplan.database import SessionDependency
from canoplan.errors import describe_errors

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(*AUTHENTICATION_ERRORS))
async def delete_account(account_id: CurrentAccountId, session: SessionDependency) -> None:
    """Delete the account. Its tokens then get `account_deleted`, which confirms the deletion."""
    await erase_account(session, account_id)
