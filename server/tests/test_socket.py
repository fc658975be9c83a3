import base64
import hmac
import time

import pytest
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import async_sessionmaker

from sunpatch.database import create_database_engine
from sunpatch.realtime.connection import MAX_MESSAGES_PER_WINDOW
from tests.support.socket import create_signalling_fields, get_types


@pytest.fixture
async def missing_database(create_database_url):
    engine = create_database_engine(create_database_url())
    yield async_sessionmaker(engine)
    await engine.dispose()


async def test_server_selects_sunpatch_subprotocol(viewer_socket):
    assert viewer_socket.websocket.subprotocol == "sunpatch"


async def test_authorization_header_is_accepted(server, owner):
    socket = await server.open_socket(additional_headers=owner.headers)
    assert await socket.receive() == {
        "type": "ice_servers",
        "iceServers": [],
        "expiresInSec": 3600,
        "serverTimeMs": pytest.approx(server.context.clock.now().timestamp() * 1000, abs=10_000),
    }


async def test_pong_has_server_time(server, viewer_socket):
    await viewer_socket.drain()
    await viewer_socket.send("ping")
    expected_time_ms = server.context.clock.now().timestamp() * 1000
    pong = await viewer_socket.receive("pong")
    assert pong["serverTimeMs"] == pytest.approx(expected_time_ms, abs=10_000)


async def test_station_receives_access_status_and_allowance_on_connect(server, station):
    socket = await server.open_socket(station.token)
    assert get_types(await socket.drain()) == [
        "ice_servers",
        "access",
        "station_status",
        "talkback_allowance",
    ]


@pytest.mark.parametrize("token", [None, "invalid"])
async def test_invalid_token_closes_with_4401(server, token):
    assert await (await server.open_socket(token)).receive_close_code() == 4401


async def test_revoked_token_closes_with_4401(server, owner, station):
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert await (await server.open_socket(station.token)).receive_close_code() == 4401


async def test_database_failure_closes_with_1011(server, context, station, missing_database):
    context.database = missing_database
    assert await (await server.open_socket(station.token)).receive_close_code() == 1011


async def test_database_failure_keeps_open_socket(
    context, station, viewer_socket, missing_database, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(context, "database", missing_database)
        assert (await viewer_socket.start_session(station.id))["code"] == "internal_error"
    assert (await viewer_socket.start_session(station.id))["type"] == "session_started"


async def test_newer_socket_replaces_unresponsive_socket(
    server, station, viewer_socket, station_socket
):
    station_socket.websocket.transport.pause_reading()
    new_socket = await server.connect(station)
    await viewer_socket.send("offer", **create_signalling_fields("offer", station.id))
    assert (await new_socket.receive())["type"] == "offer"
    station_socket.websocket.transport.resume_reading()
    assert await station_socket.receive_close_code() == 4409


async def test_station_hello_reaches_viewers(station, viewer_socket, station_socket):
    await station_socket.send("hello", sessionIds=[])
    assert await viewer_socket.receive() == {"type": "hello", "peerId": station.id}


async def test_viewer_hello_reaches_stations(owner, viewer_socket, station_socket):
    await viewer_socket.send("hello", sessionIds=[])
    assert (await station_socket.receive("hello"))["peerId"] == owner.id


async def test_ice_servers_carry_coturn_credentials(settings, owner, viewer_socket):
    settings.stun_urls = ["stun:turn.example.com"]
    settings.turn_urls = ["turn:turn.example.com?transport=tcp"]
    settings.turn_secret = SecretStr("shared secret")
    [message] = await viewer_socket.request("ice_servers_request")
    stun, turn = message["iceServers"]
    expiry, device_id = turn["username"].split(":")
    digest = hmac.digest(b"shared secret", turn["username"].encode(), "sha1")
    assert stun == {"urls": settings.stun_urls, "username": None, "credential": None}
    assert (turn["urls"], device_id) == (settings.turn_urls, owner.id)
    assert int(expiry) == pytest.approx(time.time() + 3600, abs=10)
    assert base64.b64decode(turn["credential"]) == digest


@pytest.mark.parametrize("kind", ["offer", "ice"])
async def test_relay_to_station_rewrites_peer_id(
    owner, station, viewer_socket, station_socket, kind
):
    fields = create_signalling_fields(kind, station.id)
    await viewer_socket.send(kind, **fields)
    assert await station_socket.receive() == fields | {"type": kind, "peerId": owner.id}


@pytest.mark.parametrize("kind", ["answer", "ice"])
async def test_relay_to_viewer_rewrites_peer_id(
    owner, station, viewer_socket, station_socket, kind
):
    fields = create_signalling_fields(kind, owner.id)
    await station_socket.send(kind, **fields)
    assert await viewer_socket.receive() == fields | {"type": kind, "peerId": station.id}


async def test_relay_preserves_order(station, viewer_socket, station_socket):
    messages = [create_signalling_fields("ice", station.id) for _ in range(100)]
    for fields in messages:
        await viewer_socket.send("ice", **fields)
    for fields in messages:
        assert (await station_socket.receive())["connectionId"] == fields["connectionId"]


async def test_relay_needs_no_database(
    context, station, viewer_socket, station_socket, missing_database, monkeypatch
):
    monkeypatch.setattr(context, "database", missing_database)
    await viewer_socket.send("offer", **create_signalling_fields("offer", station.id))
    assert (await station_socket.receive())["type"] == "offer"


async def test_relay_to_disconnected_peer_is_refused(station, viewer_socket):
    fields = create_signalling_fields("offer", station.id)
    [error] = await viewer_socket.request("offer", **fields)
    assert (error["code"], error["connectionId"]) == ("peer_unavailable", fields["connectionId"])


async def test_stalled_receiver_is_dropped_without_blocking_sender(
    station, viewer_socket, station_socket
):
    station_socket.websocket.transport.pause_reading()
    fields = create_signalling_fields("offer", station.id) | {"sdp": "a" * 60_000}
    for _ in range(300):
        await viewer_socket.send("offer", **fields)
    assert (await viewer_socket.receive("error"))["code"] == "peer_unavailable"


async def test_messages_are_rate_limited_per_socket(viewer_socket, station_socket):
    for _ in range(MAX_MESSAGES_PER_WINDOW):
        await viewer_socket.send("ping")
    assert (await viewer_socket.receive("error"))["code"] == "rate_limited"
    assert await station_socket.drain() == []
