import asyncio

import pytest

from tests.support.socket import create_id, create_signalling_fields, get_types

SESSION_SEC = 4 * 3600


def get_granted_ids(access):
    return {viewer["session"]["id"] for viewer in access["viewers"] if viewer["session"]}


def create_ended_message(session_id, reason):
    return {"type": "session_ended", "sessionId": session_id, "reason": reason}


@pytest.fixture
async def session_id(station, viewer_socket, station_socket):
    started = await viewer_socket.start_session(station.id)
    await station_socket.drain()
    return started["sessionId"]


@pytest.fixture
async def fourth_socket(server, station, session_id):
    """A fourth Viewer's socket, while three Viewers have open Sessions."""
    for _ in range(2):
        await (await server.connect(await server.sign_in())).start_session(station.id)
    return await server.connect(await server.sign_in())


async def test_session_starts_while_station_is_offline(station, viewer_socket):
    session_id = create_id()
    assert await viewer_socket.start_session(station.id, session_id) == {
        "type": "session_started",
        "sessionId": session_id,
        "stationId": station.id,
        "elapsedSec": 0,
        "expiresInSec": SESSION_SEC,
    }


async def test_grant_precedes_following_offer(owner, station, viewer_socket, station_socket):
    session_id = create_id()
    await viewer_socket.send("session_start", sessionId=session_id, stationId=station.id)
    await viewer_socket.send("offer", **create_signalling_fields("offer", station.id))
    grant = {"id": session_id, "expiresInSec": SESSION_SEC}
    assert await station_socket.receive() == {
        "type": "access",
        "viewers": [{"deviceId": owner.id, "deviceName": "Pixel 9", "session": grant}],
    }
    assert (await station_socket.receive())["type"] == "offer"


async def test_repeated_start_does_not_extend(context, station, viewer_socket, session_id):
    context.clock.advance(3600)
    started = await viewer_socket.start_session(station.id, session_id)
    assert started["elapsedSec"] == pytest.approx(3600, abs=10)
    assert started["expiresInSec"] == pytest.approx(SESSION_SEC - 3600, abs=10)


async def test_repeated_start_reports_expiry(context, station, viewer_socket, session_id):
    context.clock.advance(SESSION_SEC)
    for _ in range(2):
        reply = await viewer_socket.start_session(station.id, session_id)
        assert reply == create_ended_message(session_id, "expired")


async def test_session_id_cannot_move_to_another_station(server, owner, viewer_socket, session_id):
    other_station = await server.pair_station(owner)
    reply = await viewer_socket.start_session(other_station.id, session_id)
    assert reply["code"] == "invalid_message"


async def test_new_session_replaces_own_session(station, viewer_socket, station_socket, session_id):
    ended, started = await viewer_socket.request(
        "session_start", sessionId=create_id(), stationId=station.id
    )
    assert ended == create_ended_message(session_id, "closed")
    assert get_granted_ids(await station_socket.receive("access")) == {started["sessionId"]}


async def test_session_expires_after_four_hours(server, viewer_socket, station_socket, session_id):
    await server.advance_clock(SESSION_SEC - 30)
    assert await viewer_socket.drain() == []
    await server.advance_clock(30)
    assert await viewer_socket.drain() == [create_ended_message(session_id, "expired")]
    assert get_granted_ids(await station_socket.receive("access")) == set()


async def test_free_account_watches_for_24_hours(server, station, viewer_socket):
    for _ in range(6):
        assert (await viewer_socket.start_session(station.id))["expiresInSec"] == SESSION_SEC
        await server.advance_clock(SESSION_SEC)
        assert (await viewer_socket.receive("session_ended"))["reason"] == "expired"


async def test_ended_state_withdraws_grant(viewer_socket, station_socket, session_id):
    await viewer_socket.send("session_state", sessionId=session_id, state="ended")
    assert get_granted_ids(await station_socket.receive("access")) == set()


async def test_state_does_not_reopen_ended_session(station, viewer_socket, session_id):
    await viewer_socket.send("session_state", sessionId=session_id, state="ended")
    assert not await viewer_socket.request("session_state", sessionId=session_id, state="connected")
    assert (await viewer_socket.start_session(station.id, session_id))["type"] == "session_ended"


async def test_state_of_unknown_session_is_ignored(viewer_socket):
    assert await viewer_socket.request("session_state", sessionId=create_id(), state="ended") == []


@pytest.mark.parametrize("is_listed", [True, False])
async def test_hello_keeps_only_listed_sessions(
    viewer_socket, station_socket, session_id, is_listed
):
    session_ids = [session_id] if is_listed else []
    await viewer_socket.request("hello", sessionIds=session_ids)
    messages = await station_socket.drain()
    assert get_types(messages) == ["access", "hello"]
    assert get_granted_ids(messages[0]) == set(session_ids)


async def test_reconnecting_station_receives_grant(server, station, session_id):
    new_socket = await server.open_socket(station.token)
    assert get_granted_ids(await new_socket.receive("access")) == {session_id}


async def test_sign_out_withdraws_access(server, owner, station_socket, session_id):
    await server.http.post("/auth/sign-out", headers=owner.headers)
    assert await station_socket.drain() == [{"type": "access", "viewers": []}]


async def test_sign_in_grants_access(server, owner, station_socket):
    new_device = await server.sign_in()
    [access] = await station_socket.drain()
    assert [viewer["deviceId"] for viewer in access["viewers"]] == [owner.id, new_device.id]


async def test_concurrent_sign_outs_leave_current_access(server, owner, station_socket):
    devices = [await server.sign_in() for _ in range(6)]
    await station_socket.drain()
    await asyncio.gather(*(server.http.post("/auth/sign-out", headers=d.headers) for d in devices))
    viewer_counts = [len(access["viewers"]) for access in await station_socket.drain()]
    assert viewer_counts == [6, 5, 4, 3, 2, 1]


async def test_viewer_limit_holds_under_concurrency(server, station):
    sockets = [await server.connect(await server.sign_in()) for _ in range(6)]
    replies = await asyncio.gather(*(socket.start_session(station.id) for socket in sockets))
    assert sorted(get_types(replies)) == ["error"] * 3 + ["session_started"] * 3


async def test_fourth_viewer_is_refused(server, station, fourth_socket):
    await server.advance_clock(120)
    refused_id = create_id()
    error = await fourth_socket.start_session(station.id, refused_id)
    assert (error["code"], error["sessionId"]) == ("viewer_limit_reached", refused_id)


async def test_viewer_replaces_own_session_at_limit(station, viewer_socket, fourth_socket):
    assert (await viewer_socket.start_session(station.id))["type"] == "session_started"


@pytest.mark.parametrize(
    ("disconnected_sec", "expected_types"),
    [(50, ["error", "session_started"]), (61, ["session_started", "session_ended"])],
)
async def test_viewer_disconnected_for_60_seconds_is_evicted(
    server,
    owner,
    station,
    viewer_socket,
    session_id,
    fourth_socket,
    disconnected_sec,
    expected_types,
):
    await server.disconnect(owner, viewer_socket)
    await server.advance_clock(disconnected_sec)
    fourth_reply = await fourth_socket.start_session(station.id)
    first_reply = await (await server.connect(owner)).start_session(station.id, session_id)
    assert get_types([fourth_reply, first_reply]) == expected_types
