"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from canoplan.auth.router import router as auth_router
from canoplan.body_limit import BodyLimitMiddleware
from canoplan.config import Settings
from canoplan.database import create_database_engine
from canoplan.error_handlers import register_error_handlers
from canoplan.health.router import router as health_router


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def build_api() -> FastAPI:
    """Build the routes and error handlers, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Canoplan API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path_prefix={})
    app.include_router(health_router)
    app.include_router(auth_router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    return app
