"""The only path to the model. It enforces Premium, consent, the daily quota and the deadline."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from canoplan.ai import errors
from canoplan.ai.model import ModelClient
from canoplan.auth.errors import AUTHENTICATION_ERRORS
from canoplan.billing.dependencies import PremiumSubscription
from canoplan.billing.errors import PremiumRequiredError
from canoplan.config import SettingsDependency
from canoplan.database import SessionDependency
from canoplan.errors import ApiError, BodyTooLargeError
from canoplan.rate_limits.service import (
    RateLimit,
    build_rate_limit_key,
    consume_rate_limit,
    refund_rate_limit,
)

GATEWAY_ERRORS = (
    *AUTHENTICATION_ERRORS,
    PremiumRequiredError,
    errors.ConsentRequiredError,
    errors.AiQuotaExceededError,
    errors.ModelRefusedError,
    errors.InvalidModelOutputError,
    errors.ModelNotConfiguredError,
    errors.ModelUnavailableError,
    errors.ModelTimeoutError,
)
REFUNDED_ERRORS: tuple[type[ApiError], ...] = (
    errors.ModelUnavailableError,
    BodyTooLargeError,
    *errors.IMAGE_ERRORS,
    *errors.PDF_ERRORS,
)


@dataclass(frozen=True)
class ModelGateway:
    session: AsyncSession
    model_client: ModelClient | None
    quota: RateLimit
    timeout_seconds: float

    @asynccontextmanager
    async def acquire_model(self, *, has_consent: bool) -> AsyncIterator[ModelClient]:
        """Yield the client for one call. The block runs with no database connection held."""
        if not has_consent:
            raise errors.ConsentRequiredError("consent must be true")
        if self.model_client is None:
            raise errors.ModelNotConfiguredError("MODEL_BASE_URL is not set")
        await consume_rate_limit(self.session, self.quota)
        try:
            async with asyncio.timeout(self.timeout_seconds):
                yield self.model_client
        except TimeoutError as error:
            raise errors.ModelTimeoutError(f"no reply within {self.timeout_seconds} s") from error
        except REFUNDED_ERRORS:
            await refund_rate_limit(self.session, self.quota)
            raise


async def get_model_gateway(
    connection: HTTPConnection,
    subscription: PremiumSubscription,
    session: SessionDependency,
    settings: SettingsDependency,
) -> ModelGateway:
    # The quota follows the purchase, so that restoring it into a new account does not reset it.
    quota = RateLimit(
        key=build_rate_limit_key(settings.secret_key, "ai", subscription.purchase_id),
        max_requests=settings.ai_requests_per_day,
        window=timedelta(days=1),
        error_type=errors.AiQuotaExceededError,
    )
    model_client = connection.app.state.model_client
    return ModelGateway(session, model_client, quota, settings.ai_timeout_seconds)


GatewayDependency = Annotated[ModelGateway, Depends(get_model_gateway)]
