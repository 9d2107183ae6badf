"""The production API: `uvicorn --factory canoplan.entrypoints.api:create_production_app`."""

import logging

import httpx
from fastapi import FastAPI

from canoplan.config import Settings
from canoplan.main import Clients, create_app
from canoplan.weather.open_meteo import OpenMeteoClient, WeatherSettings


def create_production_app() -> FastAPI:
    settings = Settings()
    # Uvicorn's access log would record coordinates and city searches from query strings.
    logging.getLogger("uvicorn.access").disabled = True
    http_client = httpx.AsyncClient()
    clients = Clients(
        weather_provider=OpenMeteoClient(WeatherSettings(), http_client),
    )
    return create_app(settings, clients)
