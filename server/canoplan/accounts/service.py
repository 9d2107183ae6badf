from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from canoplan.accounts.models import Account
from canoplan.auth.errors import AccountDeletedError
from canoplan.auth.models import DeviceSession
from canoplan.photos.models import PhotoCleanupJob

TOMBSTONE_LIFETIME = timedelta(days=365)
LOCK_ACCOUNT_QUERY = (
    select(Account.id).where(Account.id == bindparam("id")).with_for_update(key_share=True)
)


async def get_or_create_account(session: AsyncSession, email: str) -> Account:
    statement = (
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account)
    )
    return (await session.scalars(statement)).one()


async def lock_account(connection: AsyncConnection | AsyncSession, account_id: UUID) -> None:
    """Serialize the transaction with the account's other writes and with its deletion."""
    if await connection.scalar(LOCK_ACCOUNT_QUERY, {"id": account_id}) is None:
        raise AccountDeletedError


async def erase_account(session: AsyncSession, account_id: UUID) -> None:
    """Delete the account's rows, turn its sessions into tombstones and queue the photo cleanup."""
    await lock_account(session, account_id)
    await session.execute(
        update(DeviceSession)
        .where(DeviceSession.account_id == account_id)
        .values(expires_at=func.now() + TOMBSTONE_LIFETIME)
    )
    await session.execute(delete(Account).where(Account.id == account_id))
    session.add(PhotoCleanupJob(account_id=account_id))
    await session.commit()
