from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from canoplan.database import Base


class RateLimitCounter(Base):
    """The number of requests in a window that starts with the first of them."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
