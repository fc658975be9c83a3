"""Every route in the OpenAPI document is called, so a new Premium route needs a row here."""

import pytest

from tests.support.server import get_error
from tests.test_authorization import PROTECTED_ROUTES, call_route

PREMIUM_ROUTES = [
    ("GET", "/insights"),
    ("GET", "/stations/{id}/timeline"),
    ("POST", "/schedules"),
    ("POST", "/stations/{id}/recordings/playback-token"),
    ("PUT", "/schedules/{id}"),
    ("PUT", "/stations/{id}/clips/{clipId}"),
    ("PUT", "/stations/{id}/recordings/{segmentId}"),
]
STATION_ROUTES = {("PUT", "/stations/{id}/recordings/{segmentId}")}
PREMIUM_REQUIRED = (403, "premium_required")


async def is_refused_for_plan(server, owner, station, route):
    device = station if route in STATION_ROUTES else owner
    response = await call_route(server, route, station.id, device.headers)
    return response.is_error and get_error(response) == PREMIUM_REQUIRED


def test_every_listed_route_exists():
    assert set(PREMIUM_ROUTES) <= set(PROTECTED_ROUTES)


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=" ".join)
async def test_free_account_is_refused_by_exactly_the_premium_routes(server, owner, station, route):
    assert await is_refused_for_plan(server, owner, station, route) == (route in PREMIUM_ROUTES)


@pytest.mark.parametrize("plan", ["premium", "founders"])
async def test_paid_plan_passes_every_premium_route(server, owner, station, plan):
    await server.set_plan(plan)
    for route in PREMIUM_ROUTES:
        assert not await is_refused_for_plan(server, owner, station, route), route


async def test_free_account_cannot_switch_recording_on(server, owner, station):
    path, body = f"/stations/{station.id}", {"recording": True}
    response = await server.http.patch(path, json=body, headers=owner.headers)
    assert get_error(response) == PREMIUM_REQUIRED
