import asyncio
from datetime import datetime

import pytest

from tests.support.server import get_error

INVALID_PAIRING_CODE = (400, "invalid_pairing_code")
STATION_LIMIT_REACHED = (409, "station_limit_reached")


async def test_redeem_creates_offline_station(server, owner):
    code = (await server.create_pairing_code(owner))["code"]
    station = (await server.redeem_code(f"{code[:3]} {code[3:]}")).json()["station"]
    assert await server.list_stations(owner) == [station]
    assert station == {
        "id": station["id"],
        "name": "Kitchen",
        "platform": "tablet",
        "deviceName": "Old iPad",
        "status": "offline",
        "locked": False,
        "batteryPct": None,
        "charging": False,
        "microphoneAvailable": True,
        "premium": False,
        "monitoring": True,
        "motionSensitivity": "medium",
        "recording": False,
        "recordingFault": None,
        "schedules": [],
        "timeZone": "UTC",
        "location": None,
        "lastEvent": None,
        "quietSince": None,
        "cameraFacing": "back",
        "lastHeartbeat": None,
        "createdAt": station["createdAt"],
    }


async def test_code_and_station_share_a_clock(server, context, owner):
    context.clock.advance(3600)
    pairing_code = await server.create_pairing_code(owner)
    station = (await server.redeem_code(pairing_code["code"])).json()["station"]
    issued_at, paired_at = (datetime.fromisoformat(x["createdAt"]) for x in (pairing_code, station))
    assert 0 < (paired_at - issued_at).total_seconds() < 60


async def test_redeem_notifies_viewers(server, owner):
    viewer_socket = await server.connect(owner)
    station = await server.pair_station(owner)
    assert (await viewer_socket.receive("station_status"))["station"]["id"] == station.id


async def test_code_is_single_use_under_concurrency(server, owner):
    code = (await server.create_pairing_code(owner))["code"]
    responses = await asyncio.gather(*(server.redeem_code(code) for _ in range(8)))
    assert [get_error(r) for r in responses if r.is_error] == [INVALID_PAIRING_CODE] * 7


async def test_wrong_expired_and_used_codes_get_same_refusal(server, context, owner):
    used_code = (await server.create_pairing_code(owner))["code"]
    await server.redeem_code(used_code)
    expired_code = (await server.create_pairing_code(owner))["code"]
    context.clock.advance(600)
    responses = [await server.redeem_code(c) for c in (used_code, expired_code, "000000", "abc")]
    assert get_error(responses[0]) == INVALID_PAIRING_CODE
    assert len({response.text for response in responses}) == 1


async def test_new_code_replaces_earlier_code(server, owner):
    earlier_code = (await server.create_pairing_code(owner))["code"]
    await server.create_pairing_code(owner)
    assert get_error(await server.redeem_code(earlier_code)) == INVALID_PAIRING_CODE


async def test_cancel_invalidates_code_and_is_idempotent(server, owner):
    pairing_code = await server.create_pairing_code(owner)
    for _ in range(2):
        path = f"/pairing-codes/{pairing_code['id']}"
        assert (await server.http.delete(path, headers=owner.headers)).status_code == 204
    assert get_error(await server.redeem_code(pairing_code["code"])) == INVALID_PAIRING_CODE


async def test_colliding_code_is_regenerated(server, owner, monkeypatch):
    codes = iter(["111111", "111111", "222222"])
    monkeypatch.setattr("sunpatch.pairing.service.generate_code", lambda: next(codes))
    await server.create_pairing_code(owner)
    other_owner = await server.sign_in("other@example.com")
    assert (await server.create_pairing_code(other_owner))["code"] == "222222"


@pytest.mark.parametrize(("plan", "station_limit"), [("free", 2), ("premium", 3), ("founders", 3)])
async def test_create_code_is_refused_at_station_limit(server, owner, plan, station_limit):
    await server.set_plan(plan)
    for _ in range(station_limit):
        await server.pair_station(owner)
    response = await server.http.post("/pairing-codes", headers=owner.headers)
    assert get_error(response) == STATION_LIMIT_REACHED


async def test_redeem_checks_station_limit_again(server, owner, station):
    await server.set_plan("premium")
    await server.pair_station(owner)
    code = (await server.create_pairing_code(owner))["code"]
    await server.set_plan("free")
    assert get_error(await server.redeem_code(code)) == STATION_LIMIT_REACHED


async def test_station_limit_holds_under_concurrent_pairing(server, owner, station):
    async def pair_twice():
        for _ in range(2):
            response = await server.http.post("/pairing-codes", headers=owner.headers)
            if response.is_success:
                await server.redeem_code(response.json()["code"])

    await asyncio.gather(*(pair_twice() for _ in range(4)))
    assert len(await server.list_stations(owner)) == 2


async def test_guessing_codes_is_rate_limited(server, owner):
    code = (await server.create_pairing_code(owner))["code"]
    for _ in range(10):
        assert get_error(await server.redeem_code("wrong")) == INVALID_PAIRING_CODE
    assert get_error(await server.redeem_code(code)) == (429, "rate_limited")
