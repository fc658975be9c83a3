import logging
from uuid import UUID

import jwt
import pytest

from sunpatch.auth.models import DeviceRow
from tests.support.server import get_error

DAY_SEC = 24 * 3600
UNAUTHORIZED = (401, "unauthorized")


async def get_account(server, device):
    return await server.http.get("/account", headers=device.headers)


async def get_expiry(context, device):
    async with context.database() as database:
        return (await database.get(DeviceRow, UUID(device.id))).expires_at


async def test_update_account_stores_locale(server, owner):
    await server.http.patch("/account", json={"locale": "zh-Hant"}, headers=owner.headers)
    assert (await get_account(server, owner)).json()["locale"] == "zh-Hant"


async def test_owner_token_expires_after_90_idle_days(server, context, owner):
    context.clock.advance(90 * DAY_SEC)
    assert get_error(await get_account(server, owner)) == UNAUTHORIZED


async def test_owner_token_renews_with_use(server, owner):
    for _ in range(2):
        await server.advance_clock(89 * DAY_SEC)
        assert (await get_account(server, owner)).status_code == 200


async def test_expiry_is_not_rewritten_within_an_hour(server, context, owner):
    expiry = await get_expiry(context, owner)
    context.clock.advance(1800)
    await get_account(server, owner)
    assert await get_expiry(context, owner) == expiry


async def test_expired_viewer_loses_socket_and_access(server, viewer_socket, station_socket):
    await server.advance_clock(90 * DAY_SEC)
    assert await viewer_socket.receive_close_code() == 4401
    assert (await station_socket.receive("access"))["viewers"] == []


async def test_station_token_does_not_expire(server, station):
    await server.advance_clock(1000 * DAY_SEC)
    response = await server.http.patch(f"/stations/{station.id}", json={}, headers=station.headers)
    assert response.status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_with_wrong_signature_is_refused(server, owner, key, algorithm):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    owner.token = jwt.encode(claims, key, algorithm)
    assert get_error(await get_account(server, owner)) == UNAUTHORIZED


async def test_sign_out_revokes_only_that_device(server, owner):
    other_device = await server.sign_in()
    assert (await server.http.post("/auth/sign-out", headers=owner.headers)).status_code == 204
    assert get_error(await get_account(server, owner)) == UNAUTHORIZED
    assert (await get_account(server, other_device)).status_code == 200


async def test_sign_out_closes_socket(server, owner, viewer_socket):
    await server.http.post("/auth/sign-out", headers=owner.headers)
    assert await viewer_socket.receive_close_code() == 4401


async def test_logs_contain_no_token_or_code(server, caplog):
    caplog.set_level(logging.INFO)
    code = await server.obtain_code()
    await server.verify_code(code)
    owner = await server.sign_in()
    pairing_code = (await server.create_pairing_code(owner))["code"]
    station_token = (await server.redeem_code(pairing_code)).json()["token"]
    await server.connect(owner)
    await (await server.open_socket(station_token)).drain()
    await (await server.open_socket(f"{owner.token}x")).receive_close_code()
    assert "/socket" in caplog.text
    for secret in (code, pairing_code, owner.token, station_token):
        assert secret not in caplog.text
