"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI

from canoplan.accounts.router import router as accounts_router
from canoplan.ai.model import ModelClient
from canoplan.ai.router import router as ai_router
from canoplan.ai.uploads import MAX_MULTIPART_BYTES, MAX_TEXT_FIELDS_BYTES
from canoplan.auth.router import router as auth_router
from canoplan.billing.router import router as billing_router
from canoplan.billing.verifier import PurchaseVerifiers
from canoplan.body_limit import BodyLimitMiddleware
from canoplan.config import Settings
from canoplan.database import create_database_engine
from canoplan.error_handlers import register_error_handlers
from canoplan.health.router import router as health_router
from canoplan.photos.router import MAX_PHOTO_BYTES
from canoplan.photos.router import router as photos_router
from canoplan.photos.storage import get_staging_directory
from canoplan.weather.provider import CachingWeatherProvider, WeatherProvider
from canoplan.weather.router import router as weather_router

MAX_BODY_BYTES_BY_PATH_PREFIX = {
    "/photos/": MAX_PHOTO_BYTES,
    "/ai/chat": MAX_TEXT_FIELDS_BYTES,
    "/ai/diagnose": MAX_MULTIPART_BYTES,
    "/ai/import-recipe": MAX_MULTIPART_BYTES,
}


@dataclass(frozen=True)
class Clients:
    """The clients of outside services, which an entry point supplies."""

    weather_provider: WeatherProvider
    purchase_verifiers: PurchaseVerifiers
    model_client: ModelClient | None


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    get_staging_directory(app.state.settings.photo_directory).mkdir(exist_ok=True)
    yield
    await app.state.engine.dispose()


def build_api() -> FastAPI:
    """Build the routes and error handlers, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Canoplan API",
        version="1.0.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path_prefix=MAX_BODY_BYTES_BY_PATH_PREFIX)
    # Routes are matched in order, so the busiest router is first.
    app.include_router(photos_router)
    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(accounts_router)
    app.include_router(weather_router)
    app.include_router(billing_router)
    app.include_router(ai_router)
    return app


def create_app(settings: Settings, clients: Clients) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.weather_provider = CachingWeatherProvider(clients.weather_provider)
    app.state.purchase_verifiers = clients.purchase_verifiers
    app.state.model_client = clients.model_client
    return app
