"""The interface of a weather source, and the cache in front of it."""

from typing import Protocol

from cachetools import TTLCache

from canoplan.errors import ApiError, ErrorCode
from canoplan.schemas import Language
from canoplan.weather.schemas import DailyForecast, Location

COORDINATE_DECIMALS = 1
FORECAST_TTL_SECONDS = 30 * 60
LOCATIONS_TTL_SECONDS = 24 * 60 * 60
MAX_CACHE_ENTRIES = 2_000


class WeatherUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.WEATHER_UNAVAILABLE


class WeatherProvider(Protocol):
    """Both methods raise `WeatherUnavailableError` on any failure."""

    async def fetch_forecast(self, latitude: float, longitude: float) -> list[DailyForecast]: ...

    async def search_locations(self, query: str, language: Language) -> list[Location]: ...


class CachingWeatherProvider:
    """Rounds coordinates and keeps successful replies in this process's memory."""

    def __init__(self, provider: WeatherProvider) -> None:
        self._provider = provider
        self._forecasts: TTLCache[tuple[float, float], list[DailyForecast]] = TTLCache(
            MAX_CACHE_ENTRIES, FORECAST_TTL_SECONDS
        )
        self._locations: TTLCache[tuple[str, Language], list[Location]] = TTLCache(
            MAX_CACHE_ENTRIES, LOCATIONS_TTL_SECONDS
        )

    async def fetch_forecast(self, latitude: float, longitude: float) -> list[DailyForecast]:
        key = (round(latitude, COORDINATE_DECIMALS), round(longitude, COORDINATE_DECIMALS))
        forecast = self._forecasts.get(key)
        if forecast is None:
            forecast = self._forecasts[key] = await self._provider.fetch_forecast(*key)
        return forecast

    async def search_locations(self, query: str, language: Language) -> list[Location]:
        key = (query.strip().lower(), language)
        locations = self._locations.get(key)
        if locations is None:
            locations = self._locations[key] = await self._provider.search_locations(*key)
        return locations
