import asyncio

import pytest
from sqlalchemy import func, select

from sunpatch.schedules.models import ScheduleRow
from sunpatch.schedules.schemas import MAX_SCHEDULES_PER_STATION
from tests.support.server import get_error
from tests.support.socket import create_id

WINDOW = {"days": [1, 2, 3], "start": "22:00", "end": "06:00", "enabled": True}


@pytest.fixture(autouse=True)
async def premium_plan(server, owner):
    await server.set_plan("premium")


@pytest.fixture
async def schedule(server, owner, station):
    return (await post_schedule(server, owner, station)).raise_for_status().json()


async def post_schedule(server, owner, station, **overrides):
    body = WINDOW | {"stationId": station.id} | overrides
    return await server.http.post("/schedules", json=body, headers=owner.headers)


async def put_schedule(server, owner, schedule, **overrides):
    path = f"/schedules/{schedule['id']}"
    return await server.http.put(path, json=schedule | overrides, headers=owner.headers)


async def delete_schedule(server, owner, schedule):
    return await server.http.delete(f"/schedules/{schedule['id']}", headers=owner.headers)


async def list_schedules(server, owner):
    return [station["schedules"] for station in await server.list_stations(owner)]


async def count_rows(context):
    async with context.database() as database:
        return await database.scalar(select(func.count()).select_from(ScheduleRow))


async def toggle_monitoring(server, owner, station, monitoring):
    response = await server.http.patch(
        f"/stations/{station.id}", json={"monitoring": monitoring}, headers=owner.headers
    )
    response.raise_for_status()


async def report_change(station_socket, monitoring, age_sec):
    """Return the `monitoring` value that the server acknowledges."""
    change_id = create_id()
    *_, acknowledgement = await station_socket.request(
        "monitoring_change", id=change_id, monitoring=monitoring, ageSec=age_sec
    )
    assert (acknowledgement["type"], acknowledgement["id"]) == ("monitoring_ack", change_id)
    return acknowledgement["monitoring"]


async def test_create_lists_schedule_with_its_station(server, owner, station, schedule):
    assert schedule == WINDOW | {"id": schedule["id"], "stationId": station.id}
    assert await list_schedules(server, owner) == [[schedule]]


async def test_create_with_repeated_id_replaces_schedule(server, owner, station):
    schedule_id = create_id()
    (await post_schedule(server, owner, station, id=schedule_id)).raise_for_status()
    await post_schedule(server, owner, station, id=schedule_id, end="07:00")
    expected = WINDOW | {"id": schedule_id, "stationId": station.id, "end": "07:00"}
    assert await list_schedules(server, owner) == [[expected]]


async def test_create_refuses_id_of_other_account(server, owner, schedule):
    other_owner = await server.sign_in("other@example.com")
    await server.set_plan("premium", "other@example.com")
    other_station = await server.pair_station(other_owner)
    response = await post_schedule(server, other_owner, other_station, id=schedule["id"])
    assert get_error(response) == (404, "not_found")
    assert await list_schedules(server, owner) == [[schedule]]


async def test_create_sorts_and_deduplicates_days(server, owner, station):
    response = await post_schedule(server, owner, station, days=[6, 0, 6])
    assert response.json()["days"] == [0, 6]


async def test_schedules_are_ordered_by_start(server, owner, station, schedule):
    earlier = (await post_schedule(server, owner, station, start="09:00")).json()
    assert await list_schedules(server, owner) == [[earlier, schedule]]


@pytest.mark.parametrize(
    "overrides",
    [
        {"end": "22:00"},
        {"start": "24:00"},
        {"start": "9:00"},
        {"start": "09:00\n"},
        {"end": "06:60"},
        {"days": []},
        {"days": [7]},
        {"days": [True]},
        {"days": [0] * 8},
    ],
    ids=str,
)
async def test_create_refuses_invalid_window(server, owner, station, overrides):
    response = await post_schedule(server, owner, station, **overrides)
    assert get_error(response) == (400, "invalid_request")


async def test_concurrent_creates_respect_limit(server, owner, station, context):
    requests = [post_schedule(server, owner, station) for _ in range(MAX_SCHEDULES_PER_STATION + 2)]
    errors = [
        get_error(response) for response in await asyncio.gather(*requests) if response.is_error
    ]
    assert errors == [(409, "schedule_limit_reached")] * 2
    assert await count_rows(context) == MAX_SCHEDULES_PER_STATION


async def test_replace_works_at_limit(server, owner, station, schedule):
    for _ in range(MAX_SCHEDULES_PER_STATION - 1):
        await post_schedule(server, owner, station)
    await put_schedule(server, owner, schedule, start="01:00", enabled=False)
    [schedules] = await list_schedules(server, owner)
    assert schedules[0] == schedule | {"start": "01:00", "enabled": False}


async def test_replace_moves_schedule_to_another_station(server, owner, schedule):
    sibling = await server.pair_station(owner)
    await put_schedule(server, owner, schedule, stationId=sibling.id)
    assert await list_schedules(server, owner) == [[], [schedule | {"stationId": sibling.id}]]


async def test_refused_move_keeps_schedule(server, owner, schedule):
    foreign_station = await server.pair_station(await server.sign_in("other@example.com"))
    response = await put_schedule(server, owner, schedule, stationId=foreign_station.id)
    assert get_error(response) == (404, "not_found")
    assert await list_schedules(server, owner) == [[schedule]]


async def test_other_account_cannot_delete_schedule(server, schedule):
    response = await delete_schedule(server, await server.sign_in("other@example.com"), schedule)
    assert get_error(response) == (404, "not_found")


async def test_deleting_station_deletes_schedules(server, owner, station, schedule, context):
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert await count_rows(context) == 0


async def test_change_reaches_station_and_viewers(
    server, owner, station, station_socket, viewer_socket
):
    schedule = (await post_schedule(server, owner, station)).json()
    for socket in (station_socket, viewer_socket):
        assert (await socket.receive("station_status"))["station"]["schedules"] == [schedule]


async def test_station_receives_schedules_on_connecting(server, station, schedule):
    socket = await server.open_socket(station.token)
    assert (await socket.receive("station_status"))["station"]["schedules"] == [schedule]


async def test_free_account_cannot_create_or_replace(server, owner, station, schedule):
    await server.set_plan("free")
    assert get_error(await post_schedule(server, owner, station)) == (403, "premium_required")
    assert get_error(await put_schedule(server, owner, schedule)) == (403, "premium_required")


async def test_free_account_can_list_and_delete(server, owner, schedule, context):
    await server.set_plan("free")
    assert await list_schedules(server, owner) == [[schedule]]
    assert (await delete_schedule(server, owner, schedule)).status_code == 204
    assert await count_rows(context) == 0


async def test_monitoring_change_reaches_viewers(station_socket, viewer_socket):
    assert await report_change(station_socket, False, 3600) is False
    assert (await viewer_socket.receive("station_status"))["station"]["monitoring"] is False


@pytest.mark.parametrize(("age_sec", "expected"), [(300, True), (900, False), (1e300, False)])
async def test_later_of_toggle_and_change_wins(
    server, owner, station, station_socket, age_sec, expected
):
    await toggle_monitoring(server, owner, station, False)
    await server.advance_clock(600)
    assert await report_change(station_socket, True, age_sec) is expected
    assert (await server.list_stations(owner))[0]["monitoring"] is expected


async def test_changes_of_station_apply_in_order_whatever_their_age(station_socket):
    await report_change(station_socket, False, 0)
    assert await report_change(station_socket, True, 3600) is True


async def test_editing_schedules_ends_precedence_of_toggle(server, owner, station, station_socket):
    await toggle_monitoring(server, owner, station, False)
    await post_schedule(server, owner, station)
    assert await report_change(station_socket, True, 3600) is True
