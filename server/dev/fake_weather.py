"""A fixed list of cities, and a forecast that triggers each of the app's weather warnings."""

from datetime import UTC, datetime, timedelta

from canoplan.schemas import Language
from canoplan.weather.schemas import DailyForecast, Location

CITY_ROWS = [
    ("Amsterdam", "North Holland", "Netherlands", 52.37, 4.89),
    ("Barcelona", "Catalonia", "Spain", 41.39, 2.16),
    ("Berkeley", "California", "United States", 37.87, -122.27),
    ("Berlin", "Berlin", "Germany", 52.52, 13.41),
    ("Hamburg", "Hamburg", "Germany", 53.55, 9.99),
    ("London", "England", "United Kingdom", 51.51, -0.13),
    ("Los Angeles", "California", "United States", 34.05, -118.24),
    ("Madrid", "Madrid", "Spain", 40.42, -3.70),
    ("Manchester", "England", "United Kingdom", 53.48, -2.24),
    ("Munich", "Bavaria", "Germany", 48.14, 11.58),
    ("Rotterdam", "South Holland", "Netherlands", 51.92, 4.48),
    ("San Diego", "California", "United States", 32.72, -117.16),
    ("San Francisco", "California", "United States", 37.77, -122.42),
    ("Sydney", "New South Wales", "Australia", -33.87, 151.21),
    ("Valencia", "Valencia", "Spain", 39.47, -0.38),
]

# Minimum °C, maximum °C, rain mm, rain %, humidity %, gust km/h, WMO code.
FORECAST_ROWS = [
    (16.2, 27.4, 0.0, 5, 52, 21.0, 1),
    (18.9, 31.6, 0.0, 3, 44, 18.0, 0),
    (16.4, 24.8, 11.2, 85, 81, 58.0, 95),
    (11.7, 18.3, 6.8, 90, 88, 36.0, 63),
    (8.1, 17.0, 0.0, 20, 70, 24.0, 3),
    (4.6, 16.5, 0.0, 8, 63, 15.0, 2),
    (9.3, 21.2, 0.0, 4, 57, 17.0, 0),
]


class FakeWeatherProvider:
    async def fetch_forecast(self, latitude: float, longitude: float) -> list[DailyForecast]:
        today = datetime.now(UTC).astimezone().date()
        return [
            DailyForecast(
                date=today + timedelta(days=index),
                min_temperature_c=low,
                max_temperature_c=high,
                precipitation_mm=rain,
                precipitation_probability_pct=probability,
                mean_humidity_pct=humidity,
                max_wind_gust_kmh=gust,
                weather_code=code,
            )
            for index, (low, high, rain, probability, humidity, gust, code) in enumerate(
                FORECAST_ROWS
            )
        ]

    async def search_locations(self, query: str, language: Language) -> list[Location]:
        return [
            Location(
                id=index,
                name=name,
                region=region,
                country=country,
                latitude=latitude,
                longitude=longitude,
            )
            for index, (name, region, country, latitude, longitude) in enumerate(CITY_ROWS, start=1)
            if name.lower().startswith(query.lower())
        ]
