import asyncio
from uuid import UUID

import pytest

from sunpatch.accounts.group_commit import apply_change
from sunpatch.accounts.transaction import lock_account
from sunpatch.batcher import MAX_BATCH_SIZE, Batcher
from sunpatch.realtime.admission import HandshakeLimiter
from tests.support.events import create_interval_fields
from tests.support.socket import TIMEOUT_SEC


async def set_time_zones(_, entries):
    for transaction, time_zone in entries:
        if time_zone is None:
            raise ValueError("time_zone is None")
        transaction.user.time_zone = time_zone


def change_time_zone(context, owner, time_zone):
    return apply_change(context, UUID(owner.user_id), set_time_zones, time_zone)


async def get_time_zone(server, owner):
    return (await server.http.get("/account", headers=owner.headers)).json()["timeZone"]


@pytest.fixture
async def other_owner(server):
    return await server.sign_in("other@example.com")


async def test_batcher_combines_concurrent_items():
    sizes = []

    async def handle_even_items(_, items):
        sizes.append(len(items))
        return [item % 2 == 0 for item in items]

    batcher, items = Batcher(None), range(MAX_BATCH_SIZE + 1)
    results = await asyncio.gather(*(batcher.submit(handle_even_items, item) for item in items))
    assert (sizes, results) == ([MAX_BATCH_SIZE, 1], [item % 2 == 0 for item in items])


async def test_failed_change_does_not_affect_its_batch(server, context, owner, other_owner):
    results = await asyncio.gather(
        change_time_zone(context, owner, "Asia/Tokyo"),
        change_time_zone(context, other_owner, None),
        return_exceptions=True,
    )
    assert [type(result) for result in results] == [type(None), ValueError]
    assert await get_time_zone(server, owner) == "Asia/Tokyo"


async def test_locked_account_does_not_delay_its_batch(server, context, owner, other_owner):
    async with asyncio.timeout(TIMEOUT_SEC), lock_account(context, UUID(owner.user_id)):
        blocked_change = asyncio.create_task(change_time_zone(context, owner, "Asia/Tokyo"))
        await change_time_zone(context, other_owner, "Europe/Rome")
        assert not blocked_change.done()
    await blocked_change
    assert await get_time_zone(server, owner) == "Asia/Tokyo"


async def test_concurrent_handshakes_receive_only_their_own_viewers(server, owner, other_owner):
    owners = [owner, other_owner] * 2
    stations = [await server.pair_station(viewer) for viewer in owners]
    sockets = await asyncio.gather(*(server.open_socket(station.token) for station in stations))
    for viewer, socket in zip(owners, sockets, strict=True):
        access = await socket.receive("access")
        assert [entry["deviceId"] for entry in access["viewers"]] == [viewer.id]


async def test_concurrent_reports_change_their_own_stations(server, owner):
    sockets = [await server.connect(await server.pair_station(owner)) for _ in range(2)]
    for battery_pcts in [(50, None), (50, 70)]:
        await asyncio.gather(
            *(
                socket.send_heartbeat(batteryPct=battery_pct)
                for socket, battery_pct in zip(sockets, battery_pcts, strict=True)
            )
        )
    await asyncio.gather(
        sockets[0].request("monitoring_interval", **create_interval_fields() | {"ongoing": False}),
        sockets[1].request("monitoring_interval", **create_interval_fields() | {"ongoing": True}),
    )
    states = [
        (station["batteryPct"], station["quietSince"] is not None)
        for station in await server.list_stations(owner)
    ]
    assert states == [(50, False), (70, True)]


async def test_overloaded_server_closes_handshake_with_1013(server, context, station, monkeypatch):
    monkeypatch.setattr("sunpatch.realtime.admission.MAX_CONCURRENT_HANDSHAKES", 1)
    monkeypatch.setattr("sunpatch.realtime.admission.ADMISSION_TIMEOUT_SEC", 0)
    context.hub.handshake_limiter = HandshakeLimiter()
    async with context.hub.handshake_limiter.admit():
        assert await (await server.open_socket(station.token)).receive_close_code() == 1013
    assert (await (await server.open_socket(station.token)).receive())["type"] == "ice_servers"


async def test_abandoned_handshake_keeps_current_socket(server, context, station, station_socket):
    async with lock_account(context, UUID(station.user_id)):
        await (await server.open_socket(station.token)).websocket.close()
    await station_socket.send_heartbeat()
    assert await station_socket.drain() == []
