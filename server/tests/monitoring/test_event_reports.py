import pytest

from tests.monitoring.conftest import PAIRING_AGE_SEC
from tests.support.events import (
    create_event_fields,
    get_age_sec,
    list_events,
    pair_locked_station,
    report_event,
    report_interval,
)
from tests.support.socket import get_types


async def list_ages(server, owner):
    return [get_age_sec(server, event["occurredAt"]) for event in await list_events(server, owner)]


async def test_report_is_stored_and_sent_to_viewers(
    server, owner, station, station_socket, viewer_socket
):
    report = await report_event(station_socket, durationSec=3)
    event = (await viewer_socket.receive("event"))["event"]
    assert await list_events(server, owner) == [event]
    assert event.items() >= {"id": report["id"], "stationId": station.id, "type": "bark"}.items()
    assert (event["confidence"], event["durationSec"]) == (0.9, 3)


async def test_repeated_report_is_acknowledged_and_changes_nothing(
    server, owner, station_socket, viewer_socket
):
    report = await report_event(station_socket)
    events = await list_events(server, owner)
    await viewer_socket.drain()
    server.context.clock.advance(300)
    replies = await station_socket.request("event", **report)
    assert replies == [
        {"type": "report_ack", "id": report["id"], "durationSec": 1, "ongoing": False}
    ]
    assert await list_events(server, owner) == events
    assert await viewer_socket.drain() == []


async def test_longer_duration_updates_event_and_keeps_its_time(
    server, owner, station_socket, viewer_socket
):
    report = await report_event(station_socket)
    await viewer_socket.drain()
    await report_event(station_socket, **report | {"durationSec": 12, "ageSec": 500})
    [message] = await viewer_socket.drain()
    assert message["event"]["durationSec"] == 12
    assert await list_ages(server, owner) == [0]


async def test_earlier_version_does_not_shorten_event(server, owner, station_socket):
    report = await report_event(station_socket, durationSec=12)
    await report_event(station_socket, **report | {"durationSec": 1})
    assert (await list_events(server, owner))[0]["durationSec"] == 12


async def test_two_stations_can_use_one_id(server, owner, station_socket):
    report = await report_event(station_socket)
    await report_event(await server.connect(await server.pair_station(owner)), **report)
    assert len(await list_events(server, owner)) == 2


@pytest.mark.parametrize(
    ("second_age_sec", "expected_count"),
    [(600, 1), (543, 1), (657, 1), (542, 2), (658, 2)],
)
async def test_debounce_applies_in_both_directions(
    server, owner, station_socket, second_age_sec, expected_count
):
    await report_event(station_socket, ageSec=600)
    await report_event(station_socket, ageSec=second_age_sec)
    assert len(await list_events(server, owner)) == expected_count


async def test_debounced_report_is_acknowledged(station_socket):
    await report_event(station_socket)
    replies = await station_socket.request("event", **create_event_fields())
    assert get_types(replies) == ["report_ack"]


async def test_debounce_is_per_type(server, owner, station_socket):
    await report_event(station_socket)
    await report_event(station_socket, eventType="motion", confidence=None)
    assert len(await list_events(server, owner)) == 2


async def test_queued_report_keeps_its_time_and_not_last_event(server, owner, station_socket):
    await report_event(station_socket, eventType="meow")
    await report_event(station_socket, ageSec=3600)
    assert await list_ages(server, owner) == [0, 3600]
    assert (await server.list_stations(owner))[0]["lastEvent"]["type"] == "meow"


@pytest.mark.parametrize("age_sec", [PAIRING_AGE_SEC + 1, 1e308])
async def test_age_from_wrong_clock_stops_at_pairing(server, owner, station_socket, age_sec):
    await report_event(station_socket, ageSec=age_sec)
    assert await list_ages(server, owner) == [PAIRING_AGE_SEC]


@pytest.mark.parametrize(
    "overrides",
    [
        {"ageSec": -1},
        {"durationSec": 0},
        {"durationSec": 61},
        {"confidence": 1.1},
        {"eventType": "offline"},
        {"eventType": "battery_low"},
    ],
    ids=str,
)
async def test_invalid_report_is_refused(station_socket, overrides):
    [error] = await station_socket.request("event", **create_event_fields(**overrides))
    assert error["code"] == "invalid_message"


async def test_report_of_locked_station_is_acknowledged_and_discarded(server, owner, station):
    locked_socket = await server.connect(await pair_locked_station(server, owner))
    replies = await locked_socket.request("event", **create_event_fields())
    assert get_types(replies) == ["report_ack"]
    assert await list_events(server, owner) == []


@pytest.mark.parametrize(("event_type", "expected_age_sec"), [("sound", 40), ("motion", 600)])
async def test_only_sound_moves_quiet_since(
    server, owner, station_socket, event_type, expected_age_sec
):
    await station_socket.send_heartbeat()
    await report_interval(station_socket, ageSec=600, durationSec=600)
    await report_event(station_socket, eventType=event_type, ageSec=100)
    [station] = await server.list_stations(owner)
    assert get_age_sec(server, station["quietSince"]) == expected_age_sec


async def test_deleting_station_deletes_its_events(server, owner, station, station_socket):
    await report_event(station_socket)
    response = await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert response.status_code == 204
    assert await list_events(server, owner) == []
