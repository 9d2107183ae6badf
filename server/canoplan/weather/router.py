from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from canoplan.auth.dependencies import CurrentAccountId
from canoplan.auth.errors import AUTHENTICATION_ERRORS
from canoplan.config import SettingsDependency
from canoplan.database import SessionDependency
from canoplan.errors import describe_errors
from canoplan.rate_limits.service import (
    RateLimit,
    RateLimitExceededError,
    build_rate_limit_key,
    consume_rate_limit,
)
from canoplan.schemas import Language
from canoplan.weather.provider import WeatherProvider, WeatherUnavailableError
from canoplan.weather.schemas import ForecastResponse, LocationsResponse


async def get_weather_provider(request: Request) -> WeatherProvider:
    provider: WeatherProvider = request.app.state.weather_provider
    return provider


async def limit_weather_requests(
    account_id: CurrentAccountId, session: SessionDependency, settings: SettingsDependency
) -> None:
    limit = RateLimit(
        key=build_rate_limit_key(settings.secret_key, "weather", str(account_id)),
        max_requests=settings.weather_requests_per_account_per_hour,
    )
    await consume_rate_limit(session, limit)


WeatherProviderDependency = Annotated[WeatherProvider, Depends(get_weather_provider)]

router = APIRouter(
    tags=["weather"],
    dependencies=[Depends(limit_weather_requests)],
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, RateLimitExceededError, WeatherUnavailableError
    ),
)


@router.get("/weather")
async def get_forecast(
    latitude: Annotated[float, Query(alias="lat", ge=-90, le=90)],
    longitude: Annotated[float, Query(alias="lon", ge=-180, le=180)],
    provider: WeatherProviderDependency,
) -> ForecastResponse:
    """Return the 7-day forecast for the coordinates, rounded to 0.1°."""
    return ForecastResponse(days=await provider.fetch_forecast(latitude, longitude))


@router.get("/locations")
async def search_locations(
    query: Annotated[str, Query(min_length=2, max_length=80)],
    language: Language,
    provider: WeatherProviderDependency,
) -> LocationsResponse:
    """Find up to 10 cities by name."""
    return LocationsResponse(locations=await provider.search_locations(query, language))
