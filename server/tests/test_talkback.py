import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev.controls import set_remaining_talkback
from sunpatch.talkback.models import TalkbackUsageRow
from tests.support.server import EMAIL, get_error
from tests.support.socket import create_id

DAY_SEC = 24 * 3600
WEDNESDAY = datetime(2027, 3, 10, 12, tzinfo=UTC)


@pytest.fixture
def context(context):
    context.clock.advance((WEDNESDAY - context.clock.now()).total_seconds())
    return context


async def report_usage(socket, used_sec, usage_id=None, age_sec=0):
    [reply] = await socket.request(
        "talkback_usage", usageId=usage_id or create_id(), usedSec=used_sec, ageSec=age_sec
    )
    return reply


def get_result(reply):
    return reply["receipt"]["grantedSec"], reply["allowance"]["remainingSec"]


async def get_allowance(server, owner):
    return (await server.http.get("/account", headers=owner.headers)).json()["talkback"]


async def update_account(server, owner, **body):
    return await server.http.patch("/account", json=body, headers=owner.headers)


async def test_ten_second_press_with_five_remaining_is_granted_five(context, station_socket):
    await set_remaining_talkback(context, EMAIL, 5)
    usage_id = create_id()
    replies = [await report_usage(station_socket, used, usage_id) for used in range(1, 11)]
    expected = [(1, 4), (2, 3), (3, 2), (4, 1)] + [(5, 0)] * 6
    assert [get_result(reply) for reply in replies] == expected


async def test_repeated_report_on_new_socket_is_charged_once(server, station, station_socket):
    usage_id = create_id()
    await report_usage(station_socket, 7, usage_id)
    assert get_result(await report_usage(await server.connect(station), 7, usage_id)) == (7, 293)


async def test_stale_report_refunds_nothing(station_socket):
    usage_id = create_id()
    await report_usage(station_socket, 7, usage_id)
    reply = await report_usage(station_socket, 3, usage_id)
    assert reply["receipt"] == {"usageId": usage_id, "usedSec": 3, "grantedSec": 3}
    assert get_result(await report_usage(station_socket, 8, usage_id)) == (8, 292)


async def test_two_stations_share_the_last_second(server, context, owner, station_socket):
    sockets = [station_socket, await server.connect(await server.pair_station(owner))]

    async def request_second(socket):
        await socket.send("talkback_usage", usageId=create_id(), usedSec=1, ageSec=0)
        [receipt] = [item["receipt"] for item in await socket.drain() if item.get("receipt")]
        return receipt["grantedSec"]

    for _ in range(10):
        await set_remaining_talkback(context, EMAIL, 1)
        assert sorted(await asyncio.gather(*map(request_second, sockets))) == [0, 1]


async def test_other_sockets_get_allowance_without_receipt(viewer_socket, station_socket):
    await report_usage(station_socket, 2)
    [message] = await viewer_socket.drain()
    assert (message["allowance"]["remainingSec"], message["receipt"]) == (298, None)


async def test_unchanged_allowance_is_not_broadcast(viewer_socket, station_socket):
    await report_usage(station_socket, 300)
    await viewer_socket.drain()
    await report_usage(station_socket, 1)
    assert await viewer_socket.drain() == []


async def test_pairing_again_gains_no_seconds(server, owner, station, station_socket):
    await report_usage(station_socket, 120)
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    socket = await server.open_socket((await server.pair_station(owner)).token)
    assert (await socket.receive("talkback_allowance"))["allowance"]["remainingSec"] == 180


@pytest.mark.parametrize("plan", ["premium", "founders"])
async def test_paid_plan_has_no_limit(server, station_socket, plan):
    await server.set_plan(plan)
    assert get_result(await report_usage(station_socket, 1000)) == (1000, None)


async def test_premium_press_is_not_charged_after_downgrade(server, station_socket):
    usage_id = create_id()
    await server.set_plan("premium")
    await report_usage(station_socket, 1000, usage_id)
    await server.set_plan("free")
    assert get_result(await report_usage(station_socket, 1000, usage_id)) == (1000, 300)


async def test_plan_change_reaches_every_socket(server, viewer_socket, station_socket):
    await server.set_plan("premium")
    for socket in (viewer_socket, station_socket):
        assert (await socket.receive("talkback_allowance"))["allowance"]["remainingSec"] is None


async def test_allowance_resets_on_monday(server, context, owner, station_socket):
    resets_in_sec = (await report_usage(station_socket, 300))["allowance"]["resetsInSec"]
    context.clock.advance(resets_in_sec - 60)
    assert (await get_allowance(server, owner))["remainingSec"] == 0
    context.clock.advance(60)
    allowance = await get_allowance(server, owner)
    assert (allowance["remainingSec"], allowance["resetsAt"]) == (300, "2027-03-22T00:00:00Z")


async def test_queued_report_charges_the_week_of_its_press(server, station_socket):
    await report_usage(station_socket, 290)
    await server.advance_clock(6 * DAY_SEC)
    assert get_result(await report_usage(station_socket, 25, age_sec=3 * DAY_SEC)) == (10, 300)


async def test_queued_report_of_current_week_is_charged(station_socket):
    assert get_result(await report_usage(station_socket, 25, age_sec=2 * DAY_SEC)) == (25, 275)


async def test_press_held_across_reset_keeps_its_limit(server, station_socket):
    usage_id = create_id()
    reply = await report_usage(station_socket, 299, usage_id)
    await server.advance_clock(reply["allowance"]["resetsInSec"])
    assert get_result(await report_usage(station_socket, 310, usage_id)) == (300, 300)


async def test_report_of_any_age_is_acknowledged(station_socket):
    assert get_result(await report_usage(station_socket, 5, age_sec=1e300)) == (5, 300)


async def test_pruned_press_is_not_charged_again(server, context, station_socket):
    usage_id = create_id()
    await report_usage(station_socket, 5, usage_id)
    await server.advance_clock(22 * DAY_SEC)
    async with context.database() as database:
        assert await database.scalar(select(func.count()).select_from(TalkbackUsageRow)) == 0
    assert get_result(await report_usage(station_socket, 5, usage_id, 22 * DAY_SEC)) == (5, 300)


@pytest.mark.parametrize(
    ("used_sec", "age_sec"), [(0, 0), (1.5, 0), (2**31, 0), (1, -1), (1, float("nan"))]
)
async def test_invalid_report_is_refused(station_socket, used_sec, age_sec):
    reply = await report_usage(station_socket, used_sec, age_sec=age_sec)
    assert reply["code"] == "invalid_message"


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Asia/Calcutta", ("Asia/Calcutta", "2027-03-14T18:30:00Z")),
        ("Mars/Olympus", ("UTC", "2027-03-15T00:00:00Z")),
    ],
)
async def test_new_account_takes_known_time_zone(server, time_zone, expected):
    response = await server.verify_code(await server.obtain_code(), timeZone=time_zone)
    account = response.json()["account"]
    assert (account["timeZone"], account["talkback"]["resetsAt"]) == expected


async def test_sign_in_keeps_time_zone_of_existing_account(server, owner):
    response = await server.verify_code(await server.obtain_code(), timeZone="Asia/Tokyo")
    assert response.json()["account"]["timeZone"] == "UTC"


@pytest.mark.parametrize("time_zone", ["", "Mars/Olympus", "America", "../UTC", "UTC\x00"])
async def test_update_refuses_unknown_time_zone(server, owner, time_zone):
    response = await update_account(server, owner, timeZone=time_zone)
    assert get_error(response) == (400, "invalid_request")


async def test_update_keeps_absent_field(server, owner):
    await update_account(server, owner, timeZone="Asia/Calcutta")
    account = (await update_account(server, owner, locale="de")).json()
    assert (account["locale"], account["timeZone"]) == ("de", "Asia/Calcutta")


async def test_time_zone_change_reaches_every_socket(server, owner, viewer_socket, station_socket):
    await update_account(server, owner, timeZone="America/Los_Angeles")
    for socket in (viewer_socket, station_socket):
        assert (await socket.receive())["allowance"]["resetsAt"] == "2027-03-15T07:00:00Z"


async def test_moving_east_on_sunday_does_not_reset(server, context, owner, station_socket):
    reply = await report_usage(station_socket, 300)
    context.clock.advance(reply["allowance"]["resetsInSec"] - 3600)
    allowance = (await update_account(server, owner, timeZone="Asia/Tokyo")).json()["talkback"]
    assert (allowance["remainingSec"], allowance["resetsAt"]) == (0, "2027-03-15T00:00:00Z")
