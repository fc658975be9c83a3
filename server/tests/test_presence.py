import pytest

from tests.support.server import run_server


async def receive_status(viewer_socket):
    return (await viewer_socket.receive("station_status"))["station"]["status"]


@pytest.fixture
async def online_socket(viewer_socket, station_socket):
    await station_socket.send_heartbeat()
    await viewer_socket.drain()
    return station_socket


async def test_station_is_offline_until_first_heartbeat(server, owner, station_socket):
    assert await server.get_status(owner) == "offline"


@pytest.mark.parametrize(
    ("heartbeat", "expected"),
    [
        ({"batteryPct": 41}, {"status": "online", "batteryPct": 41}),
        ({"batteryPct": None}, {"status": "online", "batteryPct": None}),
        ({"charging": True}, {"status": "online", "charging": True}),
        ({"cameraAvailable": False}, {"status": "camera_unavailable"}),
    ],
)
async def test_changed_heartbeat_is_pushed(viewer_socket, online_socket, heartbeat, expected):
    await online_socket.send_heartbeat(**heartbeat)
    [message] = await viewer_socket.drain()
    assert expected.items() <= message["station"].items()


async def test_unchanged_heartbeat_is_not_pushed(viewer_socket, online_socket):
    await online_socket.send_heartbeat()
    assert await viewer_socket.drain() == []


async def test_unchanged_heartbeat_postpones_timeout(server, owner, online_socket):
    await server.advance_clock(60)
    await online_socket.send_heartbeat()
    await server.advance_clock(60)
    assert await server.get_status(owner) == "online"


async def test_dropped_station_is_reconnecting_then_offline(
    server, owner, viewer_socket, online_socket
):
    online_socket.websocket.transport.abort()
    assert await receive_status(viewer_socket) == "reconnecting"
    await server.advance_clock(85)
    assert await server.get_status(owner) == "reconnecting"
    await server.advance_clock(5)
    assert await receive_status(viewer_socket) == "offline"


async def test_scheduler_marks_silent_station_offline(context, viewer_socket, online_socket):
    context.clock.advance(90)
    assert await receive_status(viewer_socket) == "offline"


async def test_heartbeat_restores_offline_station(server, owner, online_socket):
    await server.advance_clock(90)
    await online_socket.send_heartbeat()
    assert await server.get_status(owner) == "online"


async def test_stopped_station_stays_offline_after_close(
    server, owner, station, viewer_socket, online_socket
):
    await online_socket.send("station_stop")
    await server.disconnect(station, online_socket)
    assert await receive_status(viewer_socket) == "offline"
    assert await server.get_status(owner) == "offline"


async def test_replaced_socket_keeps_station_online(server, owner, station, online_socket):
    await server.connect(station)
    await online_socket.receive_close_code()
    assert await server.get_status(owner) == "online"


@pytest.mark.parametrize(("downtime_sec", "expected"), [(5, "reconnecting"), (90, "offline")])
async def test_status_is_corrected_after_crash(context, monkeypatch, downtime_sec, expected):
    async def skip_unregister(*_):
        """A crashed process records no disconnect."""

    monkeypatch.setattr("sunpatch.realtime.router.unregister_connection", skip_unregister)
    async with run_server(context) as server:
        owner = await server.sign_in()
        await (await server.connect(await server.pair_station(owner))).send_heartbeat()
    context.clock.advance(downtime_sec)
    async with run_server(context) as server:
        assert await server.get_status(owner) == expected
