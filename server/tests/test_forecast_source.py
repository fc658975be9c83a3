"""The Open-Meteo adapter against a loopback server, and the cache in front of it."""

import asyncio
import json
from datetime import UTC, datetime, timedelta

import pytest
from fastapi import FastAPI, Request, Response

from dev.clock import AdjustableClock
from sunpatch.outdoor.cache import FAILURE_TTL, FORECAST_TTL, CachedForecastSource
from sunpatch.outdoor.forecast import HOUR, ForecastUnavailableError, HourlyWeather
from sunpatch.outdoor.open_meteo import OpenMeteoForecastSource, parse_forecast
from sunpatch.outdoor.schemas import Location
from sunpatch.outdoor.sources import create_forecast_source
from sunpatch.server import create_server
from sunpatch.settings import Settings
from tests.support.server import find_free_port, wait_until

START = datetime(2026, 7, 1, 8, tzinfo=UTC)
BERLIN = Location(latitude=52.520008, longitude=13.404954)


def create_body(temperatures=(20, 22, 21), radiations=(100, 300, 500)):
    times = [int((START + index * HOUR).timestamp()) for index in range(len(temperatures))]
    hourly = {"time": times, "temperature_2m": temperatures, "shortwave_radiation": radiations}
    return json.dumps({"utc_offset_seconds": 0, "hourly": hourly}).encode()


class WeatherServer:
    def __init__(self):
        self.url = ""
        self.queries = []
        self.response = Response(create_body())
        self.may_respond = asyncio.Event()
        self.may_respond.set()

    async def handle_request(self, request: Request):
        self.queries.append(dict(request.query_params))
        await self.may_respond.wait()
        return self.response


@pytest.fixture
async def weather_server(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    weather_server, app, port = WeatherServer(), FastAPI(), find_free_port()
    weather_server.url = f"http://127.0.0.1:{port}/v1/forecast?apikey=secret"
    app.add_api_route("/v1/forecast", weather_server.handle_request)
    server = create_server(app, "127.0.0.1", port)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield weather_server
    weather_server.may_respond.set()
    server.should_exit = True
    await task


@pytest.fixture
def clock():
    return AdjustableClock()


@pytest.fixture
def source(weather_server, clock):
    return CachedForecastSource(OpenMeteoForecastSource(weather_server.url), clock)


def test_hour_takes_radiation_from_its_end():
    forecast = parse_forecast(create_body())
    assert [forecast[start].solar_radiation_w_m2 for start in (START, START + HOUR)] == [300, 500]


def test_hour_takes_higher_of_its_two_temperatures():
    forecast = parse_forecast(create_body(temperatures=(20, 22, 21)))
    assert [weather.air_temperature_c for weather in forecast.values()] == [22, 22]


@pytest.mark.parametrize(
    ("body", "expected_start_times"),
    [
        (create_body(radiations=(100, None, 500)), [START + HOUR]),
        (create_body(temperatures=(20, 22, None)), [START]),
        (create_body(temperatures=(20, None, 21)), []),
    ],
)
def test_hour_with_null_value_is_absent(body, expected_start_times):
    assert list(parse_forecast(body)) == expected_start_times


def test_zero_is_not_treated_as_null():
    assert parse_forecast(create_body((0, 0), (0, 0))) == {START: HourlyWeather(0, 0)}


async def test_request_has_rounded_location_and_operator_parameters(weather_server, source):
    await source.get_forecast(BERLIN)
    assert weather_server.queries == [
        {
            "apikey": "secret",
            "latitude": "52.52",
            "longitude": "13.4",
            "hourly": "temperature_2m,shortwave_radiation",
            "temperature_unit": "celsius",
            "timeformat": "unixtime",
            "timezone": "GMT",
            "past_hours": "1",
            "forecast_hours": "26",
        }
    ]


@pytest.mark.parametrize(
    "response",
    [
        Response(b'{"error": true, "reason": "Limit exceeded"}', 429),
        Response(b"<html>"),
        Response(b'{"hourly": {"time": []}}'),
        Response(create_body(radiations=(100, 300))),
        Response(create_body(temperatures=(20, -999, 21))),
        Response(create_body(temperatures=(20, float("nan"), 21))),
    ],
)
async def test_bad_response_is_unavailable(weather_server, source, response, caplog):
    weather_server.response = response
    with pytest.raises(ForecastUnavailableError):
        await source.get_forecast(BERLIN)
    assert "secret" not in caplog.messages[-1]


async def test_silent_server_times_out(weather_server):
    weather_server.may_respond.clear()
    source = OpenMeteoForecastSource(weather_server.url, timedelta(milliseconds=50))
    with pytest.raises(ForecastUnavailableError):
        await source.get_forecast(BERLIN)


async def test_nearby_locations_share_one_request(weather_server, source):
    nearby = Location(latitude=52.523, longitude=13.396)
    await asyncio.gather(source.get_forecast(BERLIN), source.get_forecast(nearby))
    await source.get_forecast(BERLIN)
    assert len(weather_server.queries) == 1


async def test_each_location_has_its_own_request(weather_server, source):
    await source.get_forecast(BERLIN)
    await source.get_forecast(Location(latitude=52.53, longitude=13.4))
    assert [query["latitude"] for query in weather_server.queries] == ["52.52", "52.53"]


async def test_expired_forecast_is_not_served_when_source_fails(weather_server, source, clock):
    await source.get_forecast(BERLIN)
    weather_server.response = Response(status_code=500)
    clock.advance(FORECAST_TTL.total_seconds())
    with pytest.raises(ForecastUnavailableError):
        await source.get_forecast(BERLIN)


async def test_failure_is_retried_after_its_ttl(weather_server, source, clock):
    weather_server.response = Response(status_code=500)
    for _ in range(2):
        with pytest.raises(ForecastUnavailableError):
            await source.get_forecast(BERLIN)
    weather_server.response = Response(create_body())
    clock.advance(FAILURE_TTL.total_seconds())
    assert START in await source.get_forecast(BERLIN)
    assert len(weather_server.queries) == 2


def test_there_is_no_default_source():
    assert create_forecast_source(Settings(database_url="", token_secret="0123456789" * 4)) is None


async def test_source_uses_forecast_url(weather_server, settings):
    settings.forecast_url = weather_server.url
    assert START in await create_forecast_source(settings).get_forecast(BERLIN)
