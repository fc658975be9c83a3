import pytest

from tests.support.alerts import list_push_texts, list_pushes, set_toggle
from tests.support.events import get_age_sec, list_events, pair_locked_station
from tests.support.server import run_server

OFFLINE = ("Went offline. Check its power and Wi-Fi.", "audible")


async def count_pushes(context):
    return len(await list_pushes(context))


async def start_and_stop_server(context, stop_station=False):
    """Run a server with an online Station, and return the Station."""
    async with run_server(context) as server:
        station = await server.pair_station(await server.sign_in())
        station_socket = await server.connect(station)
        await station_socket.send_heartbeat()
        if stop_station:
            await station_socket.request("station_stop")
    return station


async def test_offline_alert_follows_two_minutes_of_silence(server, context, station_socket):
    await station_socket.send_heartbeat()
    await server.advance_clock(119)
    assert await count_pushes(context) == 0
    await server.advance_clock(1)
    assert await list_push_texts(context) == [OFFLINE]


async def test_offline_event_has_time_of_status_change(server, owner, station_socket):
    await station_socket.send_heartbeat()
    await server.advance_clock(600)
    [event] = await list_events(server, owner)
    assert (event["type"], get_age_sec(server, event["occurredAt"])) == ("offline", 510)


async def test_offline_alert_is_sent_once_per_outage(server, context, station_socket):
    for expected_count in (1, 2):
        await station_socket.send_heartbeat()
        await server.advance_clock(120)
        await server.advance_clock(3600)
        assert await count_pushes(context) == expected_count


async def test_unchanged_heartbeats_prevent_offline_alert(server, context, station_socket):
    for _ in range(4):
        await station_socket.send_heartbeat()
        await server.advance_clock(80)
    assert await count_pushes(context) == 0


async def test_stopped_station_causes_no_offline_event(server, owner, station_socket):
    await station_socket.send_heartbeat()
    await station_socket.request("station_stop")
    await server.advance_clock(3600)
    assert await list_events(server, owner) == []


async def test_station_that_never_started_causes_no_offline_event(server, owner, station):
    await server.advance_clock(3600)
    assert await list_events(server, owner) == []


async def test_offline_toggle_keeps_event(server, context, owner, station_socket):
    await set_toggle(server, owner, "offline", False)
    await station_socket.send_heartbeat()
    await server.advance_clock(120)
    assert (len(await list_events(server, owner)), await count_pushes(context)) == (1, 0)


async def test_locked_station_causes_no_events(server, owner, station):
    locked_socket = await server.connect(await pair_locked_station(server, owner))
    await locked_socket.send_heartbeat(batteryPct=5)
    await server.advance_clock(120)
    assert await list_events(server, owner) == []


async def test_offline_alert_survives_restart_after_grace_period(context):
    await start_and_stop_server(context)
    context.clock.advance(3600)
    async with run_server(context) as server:
        await server.advance_clock(119)
        assert await count_pushes(context) == 0
        await server.advance_clock(1)
        assert await list_push_texts(context) == [OFFLINE]


async def test_station_that_reconnects_after_restart_causes_no_alert(context):
    station = await start_and_stop_server(context)
    context.clock.advance(3600)
    async with run_server(context) as server:
        await server.advance_clock(100)
        await (await server.connect(station)).send_heartbeat()
        await server.advance_clock(80)
        assert await count_pushes(context) == 0


async def test_restart_does_not_repeat_offline_alert(context):
    await start_and_stop_server(context)
    for _ in range(2):
        async with run_server(context) as server:
            await server.advance_clock(600)
    assert await count_pushes(context) == 1


async def test_restart_does_not_alert_for_stopped_station(context):
    await start_and_stop_server(context, stop_station=True)
    async with run_server(context) as server:
        await server.advance_clock(600)
    assert await count_pushes(context) == 0


async def test_battery_alert_names_level_and_adds_event(server, context, owner, station_socket):
    await station_socket.send_heartbeat(batteryPct=15)
    expected = [("Battery is down to 15%. Plug it in soon.", "audible")]
    assert await list_push_texts(context) == expected
    assert [event["type"] for event in await list_events(server, owner)] == ["battery_low"]


@pytest.mark.parametrize(
    ("readings", "expected_count"),
    [
        pytest.param([(16, False)], 0, id="above threshold"),
        pytest.param([(16, False), (15, False), (14, False)], 1, id="discharge"),
        pytest.param([(5, True)], 0, id="charging"),
        pytest.param([(5, True), (5, False)], 1, id="unplugged while low"),
        pytest.param([(None, False)], 0, id="unknown level"),
        pytest.param([(15, False), (None, False), (15, False)], 1, id="briefly unknown"),
        pytest.param([(15, False), (16, False), (15, False)], 1, id="noisy reading"),
        pytest.param([(15, False), (19, True), (15, False)], 1, id="loose cable"),
        pytest.param([(15, False), (20, True), (15, False)], 2, id="recharged"),
        pytest.param([(15, False), (90, False), (15, False)], 2, id="recharged while off"),
    ],
)
async def test_battery_alert_is_sent_once_per_discharge_cycle(
    context, station_socket, readings, expected_count
):
    for battery_pct, charging in readings:
        await station_socket.send_heartbeat(batteryPct=battery_pct, charging=charging)
    assert await count_pushes(context) == expected_count


async def test_restart_does_not_repeat_battery_alert(context):
    station = await start_and_stop_server(context)
    for battery_pct in (15, 14):
        async with run_server(context) as server:
            await (await server.connect(station)).send_heartbeat(batteryPct=battery_pct)
    assert await count_pushes(context) == 1
