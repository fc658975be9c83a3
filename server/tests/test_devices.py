import pytest

from tests.support.server import get_error


@pytest.fixture
async def second_device(server, owner):
    await server.advance_clock(30)
    return await server.sign_in()


async def list_devices(server, owner):
    return (await server.http.get("/account/devices", headers=owner.headers)).json()


async def sign_out_device(server, owner, device):
    return await server.http.delete(f"/account/devices/{device.id}", headers=owner.headers)


async def test_list_has_current_device_first_and_no_station(server, owner, station, second_device):
    devices = await list_devices(server, owner)
    expected = [(owner.id, True), (second_device.id, False)]
    assert [(device["id"], device["current"]) for device in devices] == expected


async def test_only_disconnected_device_has_last_seen_time(server, owner, second_device):
    await server.connect(owner)
    devices = await list_devices(server, owner)
    assert [device["lastSeenAt"] is None for device in devices] == [True, False]


async def test_remote_sign_out_revokes_token_and_closes_socket(server, owner, second_device):
    second_socket = await server.connect(second_device)
    assert (await sign_out_device(server, owner, second_device)).status_code == 204
    assert await second_socket.receive_close_code() == 4401
    response = await server.http.get("/account", headers=second_device.headers)
    assert get_error(response) == (401, "unauthorized")


async def test_remote_sign_out_removes_station_access(server, owner, second_device, station_socket):
    await sign_out_device(server, owner, second_device)
    viewers = (await station_socket.receive("access"))["viewers"]
    assert [viewer["deviceId"] for viewer in viewers] == [owner.id]


async def test_station_is_not_a_signed_in_device(server, owner, station):
    assert get_error(await sign_out_device(server, owner, station)) == (404, "not_found")


async def test_other_account_cannot_sign_out_device(server, owner):
    other_owner = await server.sign_in("other@example.com")
    assert get_error(await sign_out_device(server, other_owner, owner)) == (404, "not_found")
