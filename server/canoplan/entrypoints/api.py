"""The production API: `uvicorn --factory canoplan.entrypoints.api:create_production_app`."""

import logging

import httpx
from fastapi import FastAPI

from canoplan.ai.chat_completions.client import ModelSettings, build_model_client
from canoplan.billing.app_store import AppStoreVerifier
from canoplan.billing.app_store_api import AppStoreSettings
from canoplan.billing.play_store import PlayStoreSettings, PlayStoreVerifier
from canoplan.billing.schemas import Store
from canoplan.billing.verifier import PurchaseVerifier, PurchaseVerifiers
from canoplan.config import EnvironmentSettings, Settings
from canoplan.main import Clients, create_app
from canoplan.weather.open_meteo import OpenMeteoClient, WeatherSettings


class BillingSettings(EnvironmentSettings):
    billing_stores: frozenset[Store] = frozenset(Store)


def build_purchase_verifiers(http_client: httpx.AsyncClient) -> PurchaseVerifiers:
    stores = BillingSettings().billing_stores
    verifiers: dict[Store, PurchaseVerifier] = {}
    if Store.APP_STORE in stores:
        verifiers[Store.APP_STORE] = AppStoreVerifier(AppStoreSettings(), http_client)
    if Store.PLAY_STORE in stores:
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(PlayStoreSettings(), http_client)
    return verifiers


def create_production_app() -> FastAPI:
    settings = Settings()
    # These loggers record URLs, which hold coordinates, city searches, keys and purchase tokens.
    for logger_name in ("uvicorn.access", "httpx"):
        logging.getLogger(logger_name).disabled = True
    http_client = httpx.AsyncClient()
    clients = Clients(
        weather_provider=OpenMeteoClient(WeatherSettings(), http_client),
        purchase_verifiers=build_purchase_verifiers(http_client),
        model_client=build_model_client(ModelSettings()),
    )
    return create_app(settings, clients)
