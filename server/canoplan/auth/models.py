from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from canoplan.database import Base


class SignInCode(Base):
    """The one pending code of an email address."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    """One sign-in on one device.

    Deleting the account sets `account_id` to NULL. The row is then a tombstone: it holds no
    personal data, and tells the device that presents its token that the account was deleted.
    """

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    refresh_token_hash: Mapped[str]
    expires_at: Mapped[datetime]
