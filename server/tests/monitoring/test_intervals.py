from uuid import UUID

import pytest
from sqlalchemy import select

from sunpatch.accounts.transaction import lock_account
from sunpatch.events.models import MonitoringIntervalRow
from tests.monitoring.conftest import PAIRING_AGE_SEC
from tests.support.events import get_age_sec, pair_locked_station, report_interval


@pytest.fixture
async def station_socket(station_socket):
    await station_socket.send_heartbeat()
    return station_socket


async def list_ages(server):
    """Return the ages of the start and the end of each interval, oldest first."""
    async with server.context.database() as database:
        rows = await database.scalars(
            select(MonitoringIntervalRow).order_by(MonitoringIntervalRow.started_at)
        )
    return [(get_age_sec(server, r.started_at), get_age_sec(server, r.ended_at)) for r in rows]


async def get_quiet_age(server, owner, index=0):
    quiet_since = (await server.list_stations(owner))[index]["quietSince"]
    return quiet_since and get_age_sec(server, quiet_since)


async def test_ongoing_report_opens_interval(server, station_socket, viewer_socket):
    await report_interval(station_socket, ageSec=10, durationSec=8)
    message = await viewer_socket.receive("station_status")
    assert get_age_sec(server, message["station"]["quietSince"]) == 10
    assert await list_ages(server) == [(10, 2)]


async def test_ongoing_report_extends_interval_without_account_lock(server, owner, station_socket):
    report = await report_interval(station_socket)
    server.context.clock.advance(31)
    async with lock_account(server.context, UUID(owner.user_id)):
        replies = await station_socket.request(
            "monitoring_interval", **report | {"durationSec": 30.5}
        )
    assert replies == [
        {"type": "report_ack", "id": report["id"], "durationSec": 30.5, "ongoing": True}
    ]
    assert await list_ages(server) == [(31, 0.5)]


@pytest.mark.parametrize("ongoing", [True, False])
@pytest.mark.parametrize(("duration_sec", "expected_end_age"), [(5, 70), (1e308, 0)])
async def test_repeat_neither_shortens_nor_passes_now(
    server, station_socket, ongoing, duration_sec, expected_end_age
):
    report = await report_interval(station_socket, ageSec=100, durationSec=30)
    await report_interval(
        station_socket, **report | {"durationSec": duration_sec, "ongoing": ongoing}
    )
    assert await list_ages(server) == [(100, expected_end_age)]


async def test_final_report_ends_quiet_time(server, owner, station_socket):
    report = await report_interval(station_socket, ageSec=100)
    await report_interval(station_socket, **report | {"durationSec": 90, "ongoing": False})
    assert await list_ages(server) == [(100, 10)]
    assert await get_quiet_age(server, owner) is None


async def test_repeat_of_earlier_interval_keeps_latest_open(server, owner, station_socket):
    earlier = await report_interval(station_socket, ageSec=100, durationSec=100, ongoing=False)
    await report_interval(station_socket)
    await report_interval(station_socket, **earlier)
    assert await get_quiet_age(server, owner) == 0


async def test_late_interval_is_stored_before_open_one(server, owner, station_socket):
    await report_interval(station_socket, ageSec=100, durationSec=50)
    await report_interval(station_socket, ageSec=900, durationSec=300, ongoing=False)
    assert await list_ages(server) == [(900, 600), (100, 50)]
    assert await get_quiet_age(server, owner) == 100


async def test_late_interval_ends_where_next_begins(server, station_socket):
    await report_interval(station_socket, ageSec=100, durationSec=50)
    await report_interval(station_socket, ageSec=200, durationSec=180, ongoing=False)
    assert await list_ages(server) == [(200, 100), (100, 50)]


@pytest.mark.parametrize("age_sec", [90, 5000])
async def test_ongoing_interval_starts_after_all_others(server, station_socket, age_sec):
    await report_interval(station_socket, ageSec=100, durationSec=60, ongoing=False)
    await report_interval(station_socket, ageSec=age_sec, durationSec=10)
    assert await list_ages(server) == [(100, 40), (40, 30)]


async def test_wrong_clock_cannot_start_interval_before_pairing(server, station_socket):
    await report_interval(station_socket, ageSec=1e308, durationSec=60, ongoing=False)
    assert await list_ages(server) == [(PAIRING_AGE_SEC, PAIRING_AGE_SEC - 60)]


async def test_new_socket_is_not_listening_until_it_reports(server, owner, station, station_socket):
    report = await report_interval(station_socket, ageSec=100)
    new_socket = await server.connect(station)
    await new_socket.send_heartbeat()
    assert await get_quiet_age(server, owner) is None
    await report_interval(new_socket, **report | {"durationSec": 100})
    assert await get_quiet_age(server, owner) == 100


async def test_heartbeat_after_silence_does_not_restore_quiet_time(server, owner, station_socket):
    await report_interval(station_socket)
    await server.advance_clock(90)
    await station_socket.send_heartbeat()
    assert await get_quiet_age(server, owner) is None


async def test_heartbeat_after_stop_does_not_restore_quiet_time(server, owner, station_socket):
    await report_interval(station_socket)
    await station_socket.request("station_stop")
    await station_socket.send_heartbeat()
    assert await get_quiet_age(server, owner) is None


async def test_lock_stops_extending_open_interval(server, owner, station):
    third_station = await pair_locked_station(server, owner)
    await server.set_plan("premium")
    third_socket = await server.connect(third_station)
    await third_socket.send_heartbeat()
    report = await report_interval(third_socket)
    await server.set_plan("free")
    server.context.clock.advance(30)
    await report_interval(third_socket, **report | {"durationSec": 30})
    assert await list_ages(server) == [(30, 30)]
    assert await get_quiet_age(server, owner, index=2) is None
