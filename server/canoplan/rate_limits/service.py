"""Fixed-window rate limits in PostgreSQL, shared by all API processes."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from pydantic import SecretStr
from sqlalchemy import case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.errors import ApiError, ErrorCode
from canoplan.hashing import compute_keyed_hash
from canoplan.rate_limits.models import RateLimitCounter


class RateLimitExceededError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMIT_EXCEEDED


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_requests: int
    window: timedelta = timedelta(hours=1)
    error_type: type[ApiError] = RateLimitExceededError


def build_rate_limit_key(secret_key: SecretStr, scope: str, subject: str) -> str:
    """Hash `subject`, so that no counter names an account, an email or a network address."""
    return f"{scope}:{compute_keyed_hash(secret_key, scope, subject)}"


async def consume_rate_limit(session: AsyncSession, limit: RateLimit) -> None:
    """Count one request and commit, or raise `limit.error_type` when the window is full."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    next_expiry = func.now() + limit.window
    is_counted = await session.scalar(
        insert(RateLimitCounter)
        .values(key=limit.key, request_count=1, expires_at=next_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, next_expiry), else_=RateLimitCounter.expires_at),
            },
            where=is_expired | (RateLimitCounter.request_count < limit.max_requests),
        )
        .returning(RateLimitCounter.key.is_not(None))
    )
    if not is_counted:
        raise await build_limit_error(session, limit)
    await session.commit()


async def build_limit_error(session: AsyncSession, limit: RateLimit) -> ApiError:
    query = select(RateLimitCounter.expires_at, func.now()).where(RateLimitCounter.key == limit.key)
    expires_at, now = (await session.execute(query)).one()
    retry_after_seconds = ceil((expires_at - now).total_seconds())
    return limit.error_type(
        f"limit of {limit.max_requests} requests reached; retry in {retry_after_seconds} s",
        headers={"Retry-After": str(retry_after_seconds)},
    )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit) -> None:
    """Subtract a request that failed through an outage, so that retries lock nobody out."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.key, RateLimitCounter.request_count > 0)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
    await session.commit()
