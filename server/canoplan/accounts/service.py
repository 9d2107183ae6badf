from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.accounts.models import Account


async def get_or_create_account(session: AsyncSession, email: str) -> Account:
    statement = (
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account)
    )
    return (await session.scalars(statement)).one()
