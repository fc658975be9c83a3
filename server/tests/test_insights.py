from datetime import datetime, timedelta
from uuid import UUID, uuid4

import pytest

from sunpatch.events.models import EventRow, MonitoringIntervalRow
from sunpatch.events.schemas import EventType
from sunpatch.insights.calm_score import DayDurations, calculate_calm_score
from tests.support.server import get_error

# The week of Monday 2 March 2026.
DEFAULT_QUERY = {"weekStart": "2026-03-02", "timeZone": "UTC"}


def parse_time(text):
    """`text` is "MM-DD HH:MM[:SS]" in 2026, UTC."""
    return datetime.fromisoformat(f"2026-{text}+00:00")


async def add_history(server, station, intervals=(), **times_by_type):
    station_id = UUID(station.id)
    async with server.context.database.begin() as database:
        database.add_all(
            MonitoringIntervalRow(
                station_id=station_id,
                id=uuid4(),
                started_at=parse_time(start),
                ended_at=parse_time(end),
            )
            for start, end in intervals
        )
        database.add_all(
            EventRow(
                station_id=station_id,
                id=uuid4(),
                type=EventType(event_type),
                occurred_at=parse_time(time),
            )
            for event_type, times in times_by_type.items()
            for time in times
        )


async def request_insights(server, owner, **query):
    return await server.http.get("/insights", params=DEFAULT_QUERY | query, headers=owner.headers)


async def get_insights(server, owner, **query):
    return (await request_insights(server, owner, **query)).raise_for_status().json()


def get_column(insights, name):
    return [day[name] for day in insights["days"]]


@pytest.fixture
async def owner(server, owner):
    await server.set_plan("premium")
    return owner


@pytest.fixture
async def monitored_station(server, station):
    """Listens for 50 minutes on Monday, so each noisy minute costs 2 points."""
    await add_history(server, station, [("03-02 10:00", "03-02 10:50")])
    return station


@pytest.mark.parametrize(
    ("monitored_sec", "noisy_sec", "expected_score"),
    [(1799, 0, None), (1800, 0, 100), (1800, 1800, 0), (12000, 180, 99), (12000, 181, 98)],
)
def test_calm_score_at_boundary(monitored_sec, noisy_sec, expected_score):
    day = DayDurations(timedelta(seconds=monitored_sec), timedelta(seconds=noisy_sec))
    assert calculate_calm_score([day]) == expected_score


async def test_free_account_is_refused(server, owner):
    await server.set_plan("free")
    assert get_error(await request_insights(server, owner)) == (403, "premium_required")


@pytest.mark.parametrize(
    "query", [{"weekStart": "0001-01-01"}, {"weekStart": "9999-12-31"}, {"timeZone": "Mars/Base"}]
)
async def test_invalid_query_is_refused(server, owner, query):
    assert get_error(await request_insights(server, owner, **query)) == (400, "invalid_request")


async def test_account_without_stations_has_no_scores(server, owner):
    insights = await get_insights(server, owner)
    assert get_column(insights, "calmScore") == [None] * 7
    assert (insights["calmScore"], insights["monitoredSec"]) == (None, 0)


async def test_counts_cover_only_the_week(server, owner, station):
    await add_history(
        server,
        station,
        bark=["03-01 23:59:59", "03-02 00:00", "03-08 23:59:59", "03-09 00:00"],
        meow=["03-03 08:00"],
        motion=["03-03 08:00", "03-03 08:01", "03-04 08:00"],
        sound=["03-03 09:00"],
    )
    insights = await get_insights(server, owner)
    assert insights["counts"] == {"bark": 2, "meow": 1, "crash": 0, "motion": 3}
    assert insights["days"][1]["counts"] == {"bark": 0, "meow": 1, "crash": 0, "motion": 2}


async def test_minute_with_several_types_counts_once(server, owner, monitored_station):
    times = ["03-02 10:10"]
    await add_history(server, monitored_station, bark=times, meow=times, crash=times)
    assert (await get_insights(server, owner))["calmScore"] == 98


async def test_motion_and_generic_sound_do_not_lower_score(server, owner, monitored_station):
    await add_history(server, monitored_station, motion=["03-02 10:10"], sound=["03-02 10:20"])
    assert (await get_insights(server, owner))["calmScore"] == 100


async def test_only_noise_inside_monitored_time_counts(server, owner, monitored_station):
    await add_history(server, monitored_station, bark=["03-02 09:00", "03-02 10:49:30"])
    assert (await get_insights(server, owner))["calmScore"] == 99


async def test_week_score_is_weighted_and_skips_short_days(server, owner, monitored_station):
    await add_history(
        server,
        monitored_station,
        [("03-03 10:00", "03-03 12:30"), ("03-04 10:00", "03-04 10:29")],
        bark=[f"03-{day} 10:0{minute}" for day in ("02", "04") for minute in range(10)],
    )
    insights = await get_insights(server, owner)
    assert get_column(insights, "calmScore") == [80, 100, None, None, None, None, None]
    assert insights["calmScore"] == 95


async def test_previous_week_has_its_own_score(server, owner, monitored_station):
    await add_history(server, monitored_station, bark=["03-02 10:10"])
    insights = await get_insights(server, owner, weekStart="2026-03-09")
    assert (insights["calmScore"], insights["previousCalmScore"]) == (None, 98)


async def test_all_stations_count_shared_time_once(server, owner, monitored_station):
    await add_history(server, monitored_station, bark=["03-02 10:30", "03-02 11:10"])
    other_station = await server.pair_station(owner)
    await add_history(
        server, other_station, [("03-02 10:20", "03-02 11:40")], bark=["03-02 10:30", "03-02 11:00"]
    )
    insights = await get_insights(server, owner)
    assert (insights["monitoredSec"], insights["calmScore"]) == (100 * 60, 98)
    assert insights["counts"]["bark"] == 4


async def test_station_filter_excludes_other_stations(server, owner, monitored_station):
    other_station = await server.pair_station(owner)
    await add_history(server, other_station, [("03-02 10:00", "03-02 12:00")], bark=["03-02 10:10"])
    insights = await get_insights(server, owner, stationId=monitored_station.id)
    assert (insights["monitoredSec"], insights["counts"]["bark"]) == (50 * 60, 0)


async def test_station_of_other_account_yields_nothing(server, owner):
    other_station = await server.pair_station(await server.sign_in("other@example.com"))
    await add_history(server, other_station, [("03-02 10:00", "03-02 12:00")], bark=["03-02 10:10"])
    for query in ({}, {"stationId": other_station.id}):
        insights = await get_insights(server, owner, **query)
        assert (insights["monitoredSec"], insights["counts"]["bark"]) == (0, 0)


@pytest.mark.parametrize(("week_start", "expected_hours"), [("2026-03-23", 23), ("2026-10-19", 25)])
async def test_day_of_clock_change_has_its_real_length(
    server, owner, station, week_start, expected_hours
):
    await add_history(server, station, [("01-01 00:00", "12-31 00:00")])
    insights = await get_insights(server, owner, weekStart=week_start, timeZone="Europe/Berlin")
    assert get_column(insights, "monitoredSec") == [24 * 3600] * 6 + [expected_hours * 3600]


async def test_days_and_hours_follow_time_zone(server, owner, station):
    # Midnight in Kathmandu is 18:15 UTC.
    await add_history(server, station, bark=["03-02 18:14:59", "03-02 18:15", "03-03 19:14"])
    insights = await get_insights(server, owner, timeZone="Asia/Kathmandu")
    assert [counts["bark"] for counts in get_column(insights, "counts")] == [1, 1, 1, 0, 0, 0, 0]
    assert insights["barkCountsByHour"] == [2] + [0] * 22 + [1]
