import datetime

from pydantic import Field

from canoplan.schemas import ApiSchema


class DailyForecast(ApiSchema):
    date: datetime.date = Field(description="The calendar date at the location.")
    min_temperature_c: float | None
    max_temperature_c: float | None
    precipitation_mm: float | None
    precipitation_probability_pct: float | None
    mean_humidity_pct: float | None
    max_wind_gust_kmh: float | None
    weather_code: int | None = Field(description="A WMO code; unknown values are passed on.")


class ForecastResponse(ApiSchema):
    days: list[DailyForecast]


class Location(ApiSchema):
    id: int
    name: str
    region: str | None
    country: str | None
    latitude: float
    longitude: float


class LocationsResponse(ApiSchema):
    locations: list[Location]
