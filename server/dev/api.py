"""The real API with a local inbox, fake outside services and CORS for the browser preview."""

import asyncio
from contextlib import suppress

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from canoplan.ai.chat_completions.client import ModelSettings, build_model_client
from canoplan.billing.schemas import Store
from canoplan.main import Clients, create_app
from dev.database import prepare_dev_database
from dev.fake_model import FakeModelClient
from dev.fake_purchases import FakePurchaseVerifier
from dev.fake_weather import FakeWeatherProvider
from dev.inbox import Inbox
from dev.settings import DevSettings

BANNER = """
Canoplan API: http://localhost:{port}
Open the app: http://localhost:8081, or scan the QR code with Expo Go.
Sign in with any email address; its code is printed here.
The dev menu signs in as the test grower, grower@example.com.
"""


def build_dev_clients() -> Clients:
    return Clients(
        weather_provider=FakeWeatherProvider(),
        purchase_verifiers=dict.fromkeys(Store, FakePurchaseVerifier()),
        model_client=build_model_client(ModelSettings()) or FakeModelClient(),
    )


def create_dev_app(settings: DevSettings, inbox: Inbox) -> FastAPI:
    app = create_app(settings, build_dev_clients())
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/inbox/latest-code", include_in_schema=False)
    async def get_latest_code(email: str) -> dict[str, str]:
        return {"code": inbox.get_latest_code(email)}

    return app


async def serve_dev_api(database_url: str) -> None:
    inbox = Inbox()
    async with inbox.serve_smtp():
        settings = DevSettings(database_url=database_url, **inbox.build_mail_settings())
        app = create_dev_app(settings, inbox)
        config = uvicorn.Config(app, host="0.0.0.0", port=settings.api_port, log_level="warning")
        print(BANNER.format(port=settings.api_port), flush=True)
        await uvicorn.Server(config).serve()


def run_dev_api() -> None:
    database_url = prepare_dev_database()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_dev_api(database_url))
