import pytest

from tests.support.server import get_error
from tests.support.socket import create_signalling_fields


async def update_station(server, device, station, **body):
    return await server.http.patch(f"/stations/{station.id}", json=body, headers=device.headers)


@pytest.fixture
async def third_station(server, owner, station):
    await server.set_plan("premium")
    await server.pair_station(owner)
    return await server.pair_station(owner)


async def test_update_changes_only_given_fields(server, owner, station):
    [before] = await server.list_stations(owner)
    await update_station(server, owner, station, monitoring=False, cameraFacing="front", name=None)
    expected = before | {"monitoring": False, "cameraFacing": "front"}
    assert await server.list_stations(owner) == [expected]


async def test_update_notifies_viewer_and_station(server, station, viewer_socket, station_socket):
    response = await update_station(server, station, station, name="  Hall ")
    expected = [{"type": "station_status", "station": response.json() | {"name": "Hall"}}]
    assert await viewer_socket.drain() == await station_socket.drain() == expected


@pytest.mark.parametrize("name", ["🐕" * 30, "🐕\u200d🦺 Room", "المطبخ"])
async def test_update_accepts_name(server, owner, station, name):
    assert (await update_station(server, owner, station, name=name)).json()["name"] == name


@pytest.mark.parametrize("name", ["", "   ", "a" * 31, "a\nb", "a\u2028b", "\u200d"])
async def test_update_rejects_name(server, owner, station, name):
    response = await update_station(server, owner, station, name=name)
    assert get_error(response) == (400, "invalid_request")


async def test_delete_notifies_viewers(server, owner, station, viewer_socket):
    session_id = (await viewer_socket.start_session(station.id))["sessionId"]
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert await viewer_socket.drain() == [
        {"type": "session_ended", "sessionId": session_id, "reason": "closed"},
        {"type": "station_removed", "stationId": station.id},
    ]


async def test_delete_revokes_token_and_socket(server, owner, station, station_socket):
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert await station_socket.receive_close_code() == 4401
    assert get_error(await update_station(server, station, station)) == (401, "unauthorized")


async def test_station_deletes_itself(server, owner, station):
    response = await server.http.delete(f"/stations/{station.id}", headers=station.headers)
    assert response.status_code == 204
    assert await server.list_stations(owner) == []


async def test_downgrade_locks_newest_station(server, owner, station, third_station):
    await server.set_plan("free")
    stations = await server.list_stations(owner)
    assert [item["locked"] for item in stations] == [False, False, True]
    assert (stations[0]["id"], stations[2]["id"]) == (station.id, third_station.id)


async def test_downgrade_ends_sessions_and_empties_access(server, third_station, viewer_socket):
    await viewer_socket.start_session(third_station.id)
    locked_socket = await server.connect(third_station)
    await server.set_plan("free")
    assert (await viewer_socket.receive("session_ended"))["reason"] == "closed"
    assert (await locked_socket.receive("access"))["viewers"] == []


async def test_locked_station_refuses_session(server, third_station, viewer_socket):
    await server.set_plan("free")
    assert (await viewer_socket.start_session(third_station.id))["code"] == "station_locked"


async def test_downgrade_refuses_relay_to_open_socket(server, third_station, viewer_socket):
    await server.connect(third_station)
    await server.set_plan("free")
    fields = create_signalling_fields("offer", third_station.id)
    [error] = await viewer_socket.request("offer", **fields)
    assert error["code"] == "station_locked"


async def test_locked_station_cannot_relay(server, owner, third_station, viewer_socket):
    await server.set_plan("free")
    locked_socket = await server.connect(third_station)
    [error] = await locked_socket.request("answer", **create_signalling_fields("answer", owner.id))
    assert error["code"] == "station_locked"


async def test_delete_unlocks_next_station(server, owner, station, third_station, viewer_socket):
    await server.set_plan("free")
    third_socket = await server.connect(third_station)
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    await viewer_socket.request("offer", **create_signalling_fields("offer", third_station.id))
    access, status, offer = await third_socket.drain()
    assert [viewer["deviceId"] for viewer in access["viewers"]] == [owner.id]
    assert status["station"]["locked"] is False
    assert offer["type"] == "offer"
