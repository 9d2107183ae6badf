"""A client of the Open-Meteo forecast and geocoding APIs."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from pydantic import BaseModel, PositiveFloat, SecretStr
from pydantic_settings import SettingsConfigDict

from canoplan.config import BaseUrl, EnvironmentSettings
from canoplan.redaction import summarize_failure
from canoplan.schemas import Language
from canoplan.weather.provider import WeatherUnavailableError
from canoplan.weather.schemas import DailyForecast, Location

logger = logging.getLogger(__name__)

FORECAST_DAY_COUNT = 7
MAX_LOCATION_COUNT = 10
FIELDS_BY_DAILY_VARIABLE = {
    "temperature_2m_min": "min_temperature_c",
    "temperature_2m_max": "max_temperature_c",
    "precipitation_sum": "precipitation_mm",
    "precipitation_probability_max": "precipitation_probability_pct",
    "relative_humidity_2m_mean": "mean_humidity_pct",
    "wind_gusts_10m_max": "max_wind_gust_kmh",
    "weather_code": "weather_code",
}


class WeatherSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="WEATHER_")

    forecast_base_url: BaseUrl
    geocoding_base_url: BaseUrl
    api_key: SecretStr | None = None
    timeout_seconds: PositiveFloat = 5


class ForecastReply(BaseModel):
    daily: dict[str, list[object]]

    def list_days(self) -> list[DailyForecast]:
        """Transpose the parallel arrays of `daily` into one record a day."""
        if not self.daily.get("time"):
            raise ValueError("daily.time must not be empty")
        fields = ["date", *FIELDS_BY_DAILY_VARIABLE.values()]
        columns = [self.daily.get(name, []) for name in ["time", *FIELDS_BY_DAILY_VARIABLE]]
        return [
            DailyForecast.model_validate(dict(zip(fields, row, strict=True)))
            for row in zip(*columns, strict=True)
        ]


class GeocodingResult(BaseModel):
    """The API omits empty strings and a coordinate of exactly 0."""

    id: int
    name: str
    admin1: str | None = None
    country: str | None = None
    latitude: float = 0
    longitude: float = 0


class GeocodingReply(BaseModel):
    results: list[GeocodingResult] = []


@contextmanager
def translate_failures() -> Iterator[None]:
    try:
        yield
    except (httpx.HTTPError, TimeoutError, ValueError) as error:
        logger.warning("The weather request failed: %s", summarize_failure(error))
        raise WeatherUnavailableError("the weather source sent no valid reply") from error


class OpenMeteoClient:
    def __init__(self, settings: WeatherSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def fetch_forecast(self, latitude: float, longitude: float) -> list[DailyForecast]:
        with translate_failures():
            content = await self._fetch_content(
                f"{self._settings.forecast_base_url}/v1/forecast",
                latitude=latitude,
                longitude=longitude,
                timezone="auto",
                forecast_days=FORECAST_DAY_COUNT,
                daily=",".join(FIELDS_BY_DAILY_VARIABLE),
            )
            return ForecastReply.model_validate_json(content).list_days()

    async def search_locations(self, query: str, language: Language) -> list[Location]:
        with translate_failures():
            content = await self._fetch_content(
                f"{self._settings.geocoding_base_url}/v1/search",
                name=query,
                count=MAX_LOCATION_COUNT,
                language=language,
            )
            results = GeocodingReply.model_validate_json(content).results
        return [
            Location(region=result.admin1, **result.model_dump(exclude={"admin1"}))
            for result in results
        ]

    async def _fetch_content(self, url: str, **parameters: str | float) -> bytes:
        if self._settings.api_key:
            parameters["apikey"] = self._settings.api_key.get_secret_value()
        async with asyncio.timeout(self._settings.timeout_seconds):
            response = await self._http_client.get(url, params=parameters, timeout=None)
        return response.raise_for_status().content
