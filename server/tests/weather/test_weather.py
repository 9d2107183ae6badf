"""The weather routes over the real Open-Meteo client."""

import asyncio

import httpx
import pytest

from canoplan.weather.open_meteo import OpenMeteoClient, WeatherSettings
from tests.support.logs import list_server_messages
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("session")

WEATHER_UNAVAILABLE = (503, "weather_unavailable")
DAILY = {
    "time": ["2026-08-01", "2026-08-02"],
    "temperature_2m_min": [12.5, None],
    "temperature_2m_max": [30.1, None],
    "precipitation_sum": [0.4, None],
    "precipitation_probability_max": [35, None],
    "relative_humidity_2m_mean": [61, None],
    "wind_gusts_10m_max": [50.4, None],
    "weather_code": [3, None],
}


class FakeOpenMeteo:
    """`reply` is a response, an exception to raise, or None to never answer."""

    def __init__(self):
        self.reply = httpx.Response(200, json={"daily": DAILY})
        self.urls = []

    async def handle_request(self, request):
        self.urls.append(request.url)
        if isinstance(self.reply, Exception):
            raise self.reply
        return self.reply or await asyncio.Future()


@pytest.fixture
def source():
    return FakeOpenMeteo()


@pytest.fixture
def weather_settings():
    return WeatherSettings(
        forecast_base_url="http://localhost/forecast",
        geocoding_base_url="http://localhost/geocoding/",
        api_key="weather-key",
        timeout_seconds=60,
    )


@pytest.fixture
def weather_provider(source, weather_settings):
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(source.handle_request))
    return OpenMeteoClient(weather_settings, http_client)


async def fetch_forecast(client, latitude=52.52, longitude=13.41):
    return await client.get("/weather", params={"lat": latitude, "lon": longitude})


async def search_locations(client, query="Berlin", language="de"):
    return await client.get("/locations", params={"query": query, "language": language})


async def test_forecast_has_one_record_a_day(client):
    days = (await fetch_forecast(client)).json()["days"]

    assert days[0] == {
        "date": "2026-08-01",
        "minTemperatureC": 12.5,
        "maxTemperatureC": 30.1,
        "precipitationMm": 0.4,
        "precipitationProbabilityPct": 35,
        "meanHumidityPct": 61,
        "maxWindGustKmh": 50.4,
        "weatherCode": 3,
    }


async def test_any_number_can_be_null(client):
    days = (await fetch_forecast(client)).json()["days"]

    assert set(days[1].values()) == {"2026-08-02", None}


async def test_unknown_weather_code_is_passed_on(client, source):
    source.reply = httpx.Response(200, json={"daily": DAILY | {"weather_code": [42, 42]}})

    assert (await fetch_forecast(client)).json()["days"][0]["weatherCode"] == 42


async def test_source_gets_rounded_coordinates_and_the_key(client, source):
    await fetch_forecast(client)

    assert source.urls[0].path == "/forecast/v1/forecast"
    assert dict(source.urls[0].params) == {
        "latitude": "52.5",
        "longitude": "13.4",
        "timezone": "auto",
        "forecast_days": "7",
        "daily": ",".join(name for name in DAILY if name != "time"),
        "apikey": "weather-key",
    }


@pytest.mark.parametrize(("latitude", "expected_request_count"), [(52.48, 1), (52.6, 2)])
async def test_cache_key_is_the_rounded_location(client, source, latitude, expected_request_count):
    await fetch_forecast(client, 52.52)
    await fetch_forecast(client, latitude)

    assert len(source.urls) == expected_request_count


@pytest.mark.parametrize("status_code", [400, 401, 403, 429, 503])
async def test_error_status_is_an_outage(client, source, status_code):
    source.reply = httpx.Response(status_code, json={"error": True, "reason": "refused"})

    assert get_error(await fetch_forecast(client)) == WEATHER_UNAVAILABLE


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(httpx.Response(200, text='{"daily": {"time": ["2026-'), id="truncated"),
        pytest.param(
            httpx.Response(200, json={"daily": DAILY | {"weather_code": []}}), id="uneven"
        ),
        pytest.param(httpx.Response(200, json={"daily": {}}), id="no days"),
    ],
)
async def test_malformed_forecast_is_an_outage(client, source, reply):
    source.reply = reply

    assert get_error(await fetch_forecast(client)) == WEATHER_UNAVAILABLE


async def test_unresponsive_source_times_out(client, source, weather_settings):
    source.reply = None
    weather_settings.timeout_seconds = 0.01

    assert get_error(await fetch_forecast(client)) == WEATHER_UNAVAILABLE


async def test_forecast_recovers_after_an_outage(client, source):
    source.reply = httpx.ConnectError("connection refused")
    assert get_error(await fetch_forecast(client)) == WEATHER_UNAVAILABLE

    source.reply = httpx.Response(200, json={"daily": DAILY})

    assert (await fetch_forecast(client)).status_code == 200


async def test_failure_log_holds_no_key_or_coordinates(client, source, caplog):
    source.reply = httpx.Response(401)

    await fetch_forecast(client)

    assert list_server_messages(caplog) == [
        "The weather request failed: HTTPStatusError (status 401)"
    ]


@pytest.mark.parametrize("latitude", [90.1, "nan", "north"])
async def test_invalid_latitude_is_refused(client, latitude):
    assert get_error(await fetch_forecast(client, latitude)) == (422, "invalid_request")


async def test_weather_requests_are_rate_limited(client, settings):
    settings.weather_requests_per_account_per_hour = 1
    await fetch_forecast(client)

    assert get_error(await search_locations(client)) == (429, "rate_limit_exceeded")


async def test_search_returns_the_matches(client, source):
    city = {"id": 1, "name": "Köln", "country": "Deutschland", "latitude": 50.9, "longitude": 6.9}
    source.reply = httpx.Response(200, json={"results": [city | {"admin1": "NRW"}]})

    assert (await search_locations(client)).json() == {"locations": [city | {"region": "NRW"}]}


async def test_absent_results_mean_no_match(client, source):
    source.reply = httpx.Response(200, json={"generationtime_ms": 0.4})

    assert (await search_locations(client)).json() == {"locations": []}


async def test_absent_location_fields_get_defaults(client, source):
    source.reply = httpx.Response(200, json={"results": [{"id": 1, "name": "Tema"}]})

    assert (await search_locations(client)).json()["locations"] == [
        {"id": 1, "name": "Tema", "region": None, "country": None, "latitude": 0, "longitude": 0}
    ]


async def test_search_text_stays_one_parameter(client, source):
    await search_locations(client, "a&count=99", "nl")

    assert dict(source.urls[0].params) == {
        "name": "a&count=99",
        "count": "10",
        "language": "nl",
        "apikey": "weather-key",
    }


async def test_search_needs_2_characters(client):
    assert get_error(await search_locations(client, "B")) == (422, "invalid_request")
