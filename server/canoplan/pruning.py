"""The worker's deletion of rows that are no longer needed."""

from sqlalchemy import Engine, delete, func, text

from canoplan.auth.models import DeviceSession, SignInCode
from canoplan.rate_limits.models import RateLimitCounter


def delete_expired_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for model in (SignInCode, DeviceSession, RateLimitCounter):
            connection.execute(delete(model).where(model.expires_at <= func.now()))


def delete_consumed_messages(engine: Engine) -> None:
    """Celery's SQLAlchemy transport marks a consumed message invisible and never deletes it."""
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
