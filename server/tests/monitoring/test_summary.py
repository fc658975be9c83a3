import pytest

from sunpatch.events.summary import BUCKET_COUNT
from tests.support.events import get_age_sec, get_summary, report_interval, seed_station

HOUR_SEC = 3600
# An hour that began two hours ago.
PERIOD = (2 * HOUR_SEC, HOUR_SEC)


def create_events(minutes, event_type="bark"):
    """Return an Event at each of `minutes` after the start of PERIOD."""
    return [(event_type, PERIOD[0] - minute * 60) for minute in minutes]


async def test_station_that_never_listened_has_no_summary(server, owner, station):
    await seed_station(server, station, [("bark", 60)])
    assert await get_summary(server, owner) is None


@pytest.mark.parametrize(
    ("bark_minutes", "expected_outcome", "expected_settled_after_sec"),
    [
        ([], "calm_from_start", None),
        ([11], "calm_from_start", None),
        ([0, 1, 5], "settled", 6 * 60),
        ([2, 40], "settled", 3 * 60),
        (range(0, 50, 7), "settled", 50 * 60),
        (range(0, 60, 7), "not_settled", None),
    ],
)
async def test_outcome(
    server, owner, station, bark_minutes, expected_outcome, expected_settled_after_sec
):
    await seed_station(server, station, create_events(bark_minutes), [PERIOD])
    summary = await get_summary(server, owner)
    assert summary["outcome"] == expected_outcome
    assert summary["settledAfterSec"] == expected_settled_after_sec


async def test_period_beyond_24_hours_is_cut_and_has_unknown_outcome(server, owner, station):
    intervals = [(age_hours * HOUR_SEC, HOUR_SEC) for age_hours in range(1, 31)]
    await seed_station(server, station, intervals=intervals)
    summary = await get_summary(server, owner)
    assert (summary["outcome"], summary["monitoredSec"]) == ("unknown", 24 * HOUR_SEC)


async def test_overlapping_sounds_count_once(server, owner, station):
    events = create_events([5]) + create_events([5.5], "meow") + create_events([20], "crash")
    await seed_station(server, station, events, [PERIOD])
    assert (await get_summary(server, owner))["quietSec"] == HOUR_SEC - 150


@pytest.mark.parametrize("event_type", ["motion", "sound", "battery_low"])
async def test_unlabelled_event_counts_as_quiet(server, owner, station, event_type):
    await seed_station(server, station, create_events([1], event_type), [PERIOD])
    assert (await get_summary(server, owner))["quietSec"] == HOUR_SEC


async def test_sounds_are_clipped_to_period(server, owner, station):
    await seed_station(server, station, create_events([-5, -0.5, 59.75, 65]), [PERIOD])
    assert (await get_summary(server, owner))["quietSec"] == HOUR_SEC - 45


async def test_short_gap_joins_intervals_and_is_not_monitored(server, owner, station):
    await seed_station(server, station, create_events([0]), [(7200, 600), (6300, 1500)])
    summary = await get_summary(server, owner)
    assert (summary["monitoredSec"], summary["quietSec"]) == (2100, 2040)
    assert summary["noiseRatios"] == [1] + [0] * 9 + [None] * 5 + [0] * 25


async def test_long_gap_begins_new_period(server, owner, station):
    await seed_station(server, station, intervals=[(7200, 600), (6299, 1500)])
    summary = await get_summary(server, owner)
    assert get_age_sec(server, summary["startedAt"]) == 6299


async def test_period_without_duration_has_no_ratios(server, owner, station):
    await seed_station(server, station, intervals=[(60, 0)])
    assert (await get_summary(server, owner))["noiseRatios"] == [None] * BUCKET_COUNT


async def test_ongoing_period_ends_now(server, owner, station_socket):
    await station_socket.send_heartbeat()
    await report_interval(station_socket, ageSec=600, durationSec=580)
    summary = await get_summary(server, owner)
    assert (summary["ongoing"], summary["monitoredSec"]) == (True, 600)


async def test_period_of_disconnected_station_ends_at_last_report(
    server, owner, station, station_socket
):
    await station_socket.send_heartbeat()
    await report_interval(station_socket, ageSec=600, durationSec=580)
    await server.disconnect(station, station_socket)
    summary = await get_summary(server, owner)
    assert (summary["ongoing"], summary["monitoredSec"]) == (False, 580)


async def test_station_that_listened_last_is_chosen_unless_filtered(server, owner, station):
    sibling = await server.pair_station(owner)
    await seed_station(server, station, intervals=[PERIOD])
    await seed_station(server, sibling, intervals=[(600, 300)])
    assert (await get_summary(server, owner))["stationId"] == sibling.id
    assert (await get_summary(server, owner, stationId=station.id))["stationId"] == station.id


async def test_listening_station_outranks_later_end(server, owner, station, station_socket):
    await station_socket.send_heartbeat()
    await report_interval(station_socket, ageSec=600, durationSec=580)
    await seed_station(server, await server.pair_station(owner), intervals=[(60, 60)])
    assert (await get_summary(server, owner))["stationId"] == station.id


async def test_station_of_another_account_has_no_summary(server, station):
    await seed_station(server, station, intervals=[PERIOD])
    other_owner = await server.sign_in("other@example.com")
    assert await get_summary(server, other_owner, stationId=station.id) is None
