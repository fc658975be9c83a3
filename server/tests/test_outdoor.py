from datetime import UTC, datetime, timedelta

import pytest

from dev.forecast import FixedForecastSource
from sunpatch.outdoor.forecast import HOUR, HourlyWeather, list_required_hours
from sunpatch.rate_limits import RateLimits
from tests.support.pets import LOCATION, create_pet
from tests.support.server import get_error

UNAVAILABLE = (503, "forecast_unavailable")


class StoredForecastSource:
    def __init__(self, start_times):
        self.forecast = dict.fromkeys(start_times, HourlyWeather(20, 0))

    async def get_forecast(self, location):
        return self.forecast


async def put_location(server, device, station, location=LOCATION):
    path = f"/stations/{station.id}/location"
    return await server.http.put(path, json=location, headers=device.headers)


async def get_safety(server, owner, pet):
    return await server.http.get(f"/pets/{pet['id']}/outdoor-safety", headers=owner.headers)


@pytest.fixture
async def pet(server, owner, station):
    """A small dog at a Station with a location, at 20 minutes past an hour."""
    clock = server.context.clock
    now = clock.now()
    clock.advance((now.replace(minute=20, second=0, microsecond=0) + HOUR - now).total_seconds())
    server.context.forecast_source = FixedForecastSource(clock)
    await put_location(server, owner, station)
    return await create_pet(server, owner, size="small", stationId=station.id)


async def test_location_is_rounded_and_published(server, owner, station, viewer_socket):
    await put_location(server, owner, station, {"latitude": 51.507351, "longitude": -0.127758})
    [message] = await viewer_socket.drain()
    [stored] = await server.list_stations(owner)
    expected = {"latitude": 51.51, "longitude": -0.13}
    assert message["station"]["location"] == stored["location"] == expected


async def test_location_at_zero_degrees_is_kept(server, owner, station):
    location = {"latitude": 0, "longitude": 0}
    assert (await put_location(server, owner, station, location)).json()["location"] == location


async def test_location_can_be_removed(server, owner, station):
    await put_location(server, owner, station)
    await server.http.delete(f"/stations/{station.id}/location", headers=owner.headers)
    assert (await server.list_stations(owner))[0]["location"] is None


@pytest.mark.parametrize(
    "overrides", [{"latitude": 90.1}, {"longitude": -180.1}, {"latitude": "NaN"}]
)
async def test_location_rejects_coordinate(server, owner, station, overrides):
    response = await put_location(server, owner, station, LOCATION | overrides)
    assert get_error(response) == (400, "invalid_request")


async def test_station_cannot_set_its_location(server, station):
    assert get_error(await put_location(server, station, station)) == (403, "forbidden")


async def test_location_changes_are_rate_limited(server, owner, station):
    server.context.rate_limits = RateLimits(locations_per_account="1/hour")
    await put_location(server, owner, station)
    assert get_error(await put_location(server, owner, station)) == (429, "rate_limited")


async def test_small_dog_is_too_hot_at_30_degrees_in_sun(server, owner, pet):
    server.context.forecast_source.hours = [HourlyWeather(30, 800)]
    hour = (await get_safety(server, owner, pet)).json()["hours"][0]
    assert (hour["airTemperatureC"], hour["pavementTemperatureC"]) == (30, 42)
    assert (hour["verdict"], hour["reason"]) == ("too_hot", "air")


async def test_response_starts_and_expires_with_current_hour(server, owner, pet):
    body = (await get_safety(server, owner, pet)).json()
    current_hour = server.context.clock.now().replace(minute=0, second=0, microsecond=0)
    start_times = [datetime.fromisoformat(hour["startsAt"]) for hour in body["hours"]]
    assert start_times == [current_hour + timedelta(hours=index) for index in range(24)]
    assert 39 * 60 < body["expiresInSec"] <= 40 * 60


@pytest.mark.parametrize("missing_index", [0, 7, 23])
async def test_partial_forecast_is_unavailable(server, owner, pet, missing_index):
    start_times = list_required_hours(server.context.clock.now())
    del start_times[missing_index]
    server.context.forecast_source = StoredForecastSource(start_times)
    assert get_error(await get_safety(server, owner, pet)) == UNAVAILABLE


async def test_stale_forecast_is_unavailable(server, owner, pet):
    start_times = list_required_hours(datetime.now(UTC) - 3 * HOUR)
    server.context.forecast_source = StoredForecastSource(start_times)
    assert get_error(await get_safety(server, owner, pet)) == UNAVAILABLE


async def test_forecast_is_unavailable_without_source(server, owner, pet):
    server.context.forecast_source = None
    assert get_error(await get_safety(server, owner, pet)) == UNAVAILABLE


async def test_forecast_is_unavailable_without_location(server, owner, station, pet):
    await server.http.delete(f"/stations/{station.id}/location", headers=owner.headers)
    assert get_error(await get_safety(server, owner, pet)) == UNAVAILABLE
