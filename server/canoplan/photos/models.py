from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from canoplan.database import Base


class Photo(Base):
    """The size of one stored file, which counts toward its account's quota."""

    __tablename__ = "photos"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]


class PhotoCleanupJob(Base):
    """A deleted account whose photo directory the worker has yet to remove."""

    __tablename__ = "photo_cleanup_jobs"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
