"""The matrices are checked against the OpenAPI document, so a new route or message needs a row."""

import pytest

from sunpatch.export_openapi import create_openapi_document
from tests.support.events import create_event_fields, create_interval_fields
from tests.support.pets import LOCATION, create_pet_fields
from tests.support.server import get_error
from tests.support.socket import create_id, create_signalling_fields

DOCUMENT = create_openapi_document()
ROUTES = {(method.upper(), path) for path, item in DOCUMENT["paths"].items() for method in item}
PUBLIC_ROUTES = {
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
    ("POST", "/pairing-codes/redeem"),
    ("GET", "/health"),
    ("GET", "/ready"),
}
# These take a playback token in place of a bearer token; test_playback.py covers them.
SIGNED_ROUTES = {
    ("GET", "/stations/{id}/recordings/{segmentId}/video.mp4"),
    ("GET", "/stations/{id}/clips/{clipId}/video.mp4"),
}
PROTECTED_ROUTES = sorted(ROUTES - PUBLIC_ROUTES - SIGNED_ROUTES)
# The status for another account's owner. A route without an id acts on that account only.
OTHER_ACCOUNT_STATUS_BY_ROUTE = {
    ("PATCH", "/stations/{id}"): 404,
    ("DELETE", "/stations/{id}"): 404,
    ("DELETE", "/pairing-codes/{id}"): 204,
    ("POST", "/pairing-codes"): 200,
    ("GET", "/stations"): 200,
    ("POST", "/schedules"): 403,
    ("PUT", "/schedules/{id}"): 403,
    ("DELETE", "/schedules/{id}"): 404,
    ("GET", "/events"): 200,
    ("GET", "/monitoring-summary"): 200,
    ("GET", "/pets"): 200,
    ("POST", "/pets"): 200,
    ("PUT", "/pets/{id}"): 404,
    ("DELETE", "/pets/{id}"): 404,
    ("GET", "/pets/{id}/outdoor-safety"): 404,
    ("PUT", "/stations/{id}/location"): 404,
    ("DELETE", "/stations/{id}/location"): 404,
    ("GET", "/insights"): 403,
    ("PUT", "/stations/{id}/recordings/{segmentId}"): 403,
    ("GET", "/stations/{id}/timeline"): 403,
    ("POST", "/stations/{id}/recordings/playback-token"): 403,
    ("GET", "/clips"): 200,
    ("PUT", "/stations/{id}/clips/{clipId}"): 403,
    ("DELETE", "/stations/{id}/clips/{clipId}"): 404,
    ("POST", "/stations/{id}/clips/{clipId}/playback-token"): 404,
    ("GET", "/alert-settings"): 200,
    ("PATCH", "/alert-settings"): 200,
    ("PUT", "/device-token"): 200,
    ("DELETE", "/device-token"): 204,
    ("GET", "/account"): 200,
    ("PATCH", "/account"): 200,
    ("DELETE", "/account"): 204,
    ("GET", "/account/devices"): 200,
    ("DELETE", "/account/devices/{id}"): 404,
    ("GET", "/plans/catalog"): 200,
    ("POST", "/plans/receipts"): 400,
    ("POST", "/auth/sign-out"): 204,
}
BODY_BY_ROUTE = {
    ("PATCH", "/alert-settings"): {"eventType": "bark", "enabled": False},
    ("PUT", "/device-token"): {"token": "a1b2", "platform": "ios"},
    ("POST", "/pets"): create_pet_fields(),
    ("PUT", "/pets/{id}"): create_pet_fields(),
    ("PUT", "/stations/{id}/location"): LOCATION,
}

VIEWER_TYPES = ["offer", "session_start", "session_state"]
STATION_TYPES = [
    "answer",
    "event",
    "heartbeat",
    "monitoring_change",
    "monitoring_interval",
    "station_stop",
    "talkback_usage",
]
SHARED_TYPES = ["hello", "ice", "ice_servers_request", "ping"]


async def call_route(server, route, resource_id, headers):
    method, path = route
    patch_body = {"name": "Changed", "locale": "de", "timeZone": "Asia/Tokyo"}
    body = BODY_BY_ROUTE.get(route, patch_body if method == "PATCH" else None)
    url = path.format(id=resource_id, segmentId=create_id(), clipId=create_id())
    return await server.http.request(method, url, json=body, headers=headers)


def create_fields(message_type, peer_id=None, session_id=None):
    peer_id, session_id = peer_id or create_id(), session_id or create_id()
    if message_type in ("offer", "answer", "ice"):
        return create_signalling_fields(message_type, peer_id)
    return {
        "session_start": {"sessionId": session_id, "stationId": peer_id},
        "session_state": {"sessionId": session_id, "state": "ended"},
        "heartbeat": {"batteryPct": 1, "charging": False, "cameraAvailable": True},
        "station_stop": {},
        "monitoring_change": {"id": session_id, "monitoring": False, "ageSec": 0},
        "event": create_event_fields(),
        "monitoring_interval": create_interval_fields(),
        "talkback_usage": {"usageId": session_id, "usedSec": 1, "ageSec": 0},
    }[message_type]


async def get_refusal(socket, message_type, peer_id=None, session_id=None):
    [error] = await socket.request(message_type, **create_fields(message_type, peer_id, session_id))
    return error["code"]


@pytest.fixture
async def other_owner(server):
    return await server.sign_in("other@example.com")


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=" ".join)
async def test_route_refuses_missing_and_revoked_token(server, owner, station, route):
    await server.http.post("/auth/sign-out", headers=owner.headers)
    for headers in ({}, owner.headers):
        response = await call_route(server, route, station.id, headers)
        assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=" ".join)
async def test_route_refuses_token_of_another_station(server, owner, station, route):
    sibling = await server.pair_station(owner)
    response = await call_route(server, route, station.id, sibling.headers)
    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=" ".join)
async def test_route_isolates_accounts(server, owner, station, other_owner, route):
    pairing_code = await server.create_pairing_code(owner)
    stations = await server.list_stations(owner)
    resource_id = pairing_code["id"] if route[1].startswith("/pairing-codes") else station.id
    response = await call_route(server, route, resource_id, other_owner.headers)
    assert response.status_code == OTHER_ACCOUNT_STATUS_BY_ROUTE[route]
    assert owner.user_id not in response.text
    assert "Kitchen" not in response.text
    assert await server.list_stations(owner) == stations
    assert (await server.redeem_code(pairing_code["code"])).status_code == 200


def test_every_message_type_has_a_role():
    mapping = DOCUMENT["components"]["schemas"]["ClientMessage"]["discriminator"]["mapping"]
    assert sorted(mapping) == sorted(VIEWER_TYPES + STATION_TYPES + SHARED_TYPES)


@pytest.mark.parametrize("message_type", VIEWER_TYPES)
async def test_station_cannot_send_viewer_message(station, station_socket, message_type):
    assert await get_refusal(station_socket, message_type, station.id) == "forbidden"


@pytest.mark.parametrize("message_type", STATION_TYPES)
async def test_viewer_cannot_send_station_message(station, viewer_socket, message_type):
    assert await get_refusal(viewer_socket, message_type, station.id) == "forbidden"


@pytest.mark.parametrize(
    ("message_type", "expected_code"),
    [("offer", "peer_unavailable"), ("ice", "peer_unavailable"), ("session_start", "not_found")],
)
async def test_other_account_cannot_reach_station(
    server, station, station_socket, other_owner, message_type, expected_code
):
    other_socket = await server.connect(other_owner)
    assert await get_refusal(other_socket, message_type, station.id) == expected_code
    assert await station_socket.drain() == []


@pytest.mark.parametrize("message_type", ["answer", "ice"])
async def test_other_account_cannot_reach_viewer(
    server, owner, viewer_socket, other_owner, message_type
):
    other_socket = await server.connect(await server.pair_station(other_owner))
    assert await get_refusal(other_socket, message_type, owner.id) == "peer_unavailable"
    assert await viewer_socket.drain() == []


@pytest.mark.parametrize("message_type", ["answer", "ice"])
async def test_station_cannot_reach_station(server, owner, station, station_socket, message_type):
    sibling_socket = await server.connect(await server.pair_station(owner))
    assert await get_refusal(sibling_socket, message_type, station.id) == "peer_unavailable"
    assert await station_socket.drain() == []


@pytest.mark.parametrize("message_type", ["session_start", "session_state"])
async def test_other_account_cannot_use_session(
    server, station, viewer_socket, other_owner, message_type
):
    session_id = (await viewer_socket.start_session(station.id))["sessionId"]
    other_station = await server.pair_station(other_owner)
    other_socket = await server.connect(other_owner)
    assert (
        await get_refusal(other_socket, message_type, other_station.id, session_id) == "forbidden"
    )
    assert await viewer_socket.drain() == []


async def test_usage_id_is_scoped_to_account(server, station_socket, other_owner):
    fields = create_fields("talkback_usage")
    other_socket = await server.connect(await server.pair_station(other_owner))
    for socket in (other_socket, station_socket):
        [reply] = await socket.request("talkback_usage", **fields)
        assert reply["allowance"]["remainingSec"] == 299


async def test_broadcasts_stay_within_account(server, viewer_socket, station_socket, other_owner):
    other_station_socket = await server.connect(await server.pair_station(other_owner))
    await other_station_socket.request("hello", sessionIds=[])
    await other_station_socket.send_heartbeat()
    await other_station_socket.request("talkback_usage", **create_fields("talkback_usage"))
    await (await server.connect(other_owner)).request("hello", sessionIds=[])
    assert await viewer_socket.drain() == await station_socket.drain() == []
