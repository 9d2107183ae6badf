"""Issues and verifies one-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.auth.errors import InvalidSignInCodeError, MailUnavailableError
from canoplan.auth.mail import build_sign_in_mail, send_mail
from canoplan.auth.models import SignInCode
from canoplan.config import Settings
from canoplan.hashing import compute_keyed_hash
from canoplan.rate_limits.service import (
    RateLimit,
    build_rate_limit_key,
    consume_rate_limit,
    refund_rate_limit,
)
from canoplan.schemas import Language

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings.secret_key, "email", email)


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings.secret_key, "sign-in-code", f"{email}:{code}")


async def send_sign_in_code(
    session: AsyncSession, settings: Settings, email: str, language: Language
) -> None:
    """Mail a new code, which replaces any pending one. No account is looked up."""
    limit = RateLimit(
        key=build_rate_limit_key(settings.secret_key, "sign-in-email", email),
        max_requests=settings.sign_in_codes_per_email_per_hour,
    )
    await consume_rate_limit(session, limit)

    code = f"{secrets.randbelow(1_000_000):06d}"
    message = build_sign_in_mail(
        sender=settings.mail_sender,
        recipient=email,
        language=language,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    try:
        await send_mail(settings, message)
    except MailUnavailableError:
        await refund_rate_limit(session, limit)
        raise
    # Stored only after delivery: a refunded request must not grant a new set of attempts.
    await store_sign_in_code(session, settings, email, code)


async def store_sign_in_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> None:
    values = {
        "code_hash": hash_code(settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email_hash=hash_email(settings, email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    await session.commit()


async def consume_sign_in_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> None:
    """Delete the pending code if it equals `code`; the caller commits.

    The row lock serializes concurrent attempts, so each is counted and only one can succeed.
    """
    pending_code = await session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email_hash == hash_email(settings, email),
            SignInCode.expires_at > func.now(),
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .with_for_update()
    )
    if pending_code is not None:
        if hmac.compare_digest(pending_code.code_hash, hash_code(settings, email, code)):
            await session.delete(pending_code)
            return
        pending_code.failed_attempt_count += 1
        await session.commit()
    raise InvalidSignInCodeError("code is wrong, expired or already used")
