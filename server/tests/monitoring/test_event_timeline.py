import pytest

from sunpatch.events.timeline import PAGE_SIZE
from tests.support.events import get_age_sec, get_event_page, list_events, seed_station
from tests.support.server import get_error
from tests.support.socket import create_id

TYPES = ["bark", "motion", "offline"]


async def list_pages(server, owner, **params):
    pages = [await get_event_page(server, owner, **params)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await get_event_page(server, owner, cursor=cursor, **params))
    return [page["events"] for page in pages]


def get_ages(server, pages):
    return [get_age_sec(server, event["occurredAt"]) for page in pages for event in page]


async def test_account_without_events_has_empty_page(server, owner):
    assert await get_event_page(server, owner) == {"events": [], "nextCursor": None}


async def test_pages_merge_stations_and_types_newest_first(server, owner, station):
    sibling = await server.pair_station(owner)
    await seed_station(server, station, [(TYPES[age % 3], age) for age in range(0, 120, 2)])
    await seed_station(server, sibling, [(TYPES[age % 3], age) for age in range(1, 120, 2)])
    pages = await list_pages(server, owner)
    assert [len(page) for page in pages] == [50, 50, 20]
    assert get_ages(server, pages) == list(range(120))


async def test_exactly_one_page_has_no_cursor(server, owner, station):
    await seed_station(server, station, [("bark", age) for age in range(PAGE_SIZE)])
    assert (await get_event_page(server, owner))["nextCursor"] is None


async def test_events_with_equal_times_appear_once(server, owner, station):
    await seed_station(server, station, [(TYPES[index % 3], 5) for index in range(120)])
    ids = [event["id"] for page in await list_pages(server, owner) for event in page]
    assert len(ids) == len(set(ids)) == 120


async def test_new_event_does_not_shift_next_page(server, owner, station):
    await seed_station(server, station, [("bark", age) for age in range(1, PAGE_SIZE + 2)])
    cursor = (await get_event_page(server, owner))["nextCursor"]
    await seed_station(server, station, [("bark", 0)])
    assert get_ages(server, [await list_events(server, owner, cursor=cursor)]) == [PAGE_SIZE + 1]


async def test_cursor_needs_no_escaping(server, owner, station):
    await seed_station(server, station, [("bark", age) for age in range(PAGE_SIZE + 1)])
    cursor = (await get_event_page(server, owner))["nextCursor"]
    response = await server.http.get(f"/events?cursor={cursor}", headers=owner.headers)
    assert len(response.json()["events"]) == 1


async def test_type_filter_applies_to_every_page(server, owner, station):
    await seed_station(server, station, [(TYPES[age % 3], age) for age in range(120)])
    pages = await list_pages(server, owner, type=["bark", "motion", "bark"])
    assert get_ages(server, pages) == [age for age in range(120) if age % 3 != 2]


async def test_station_filter_excludes_siblings(server, owner, station):
    await seed_station(server, station, [("bark", 1)])
    await seed_station(server, await server.pair_station(owner), [("meow", 2)])
    [event] = await list_events(server, owner, stationId=station.id)
    assert event["type"] == "bark"


async def test_station_of_another_account_has_no_events(server, station):
    await seed_station(server, station, [("bark", 1)])
    other_owner = await server.sign_in("other@example.com")
    assert await list_events(server, other_owner, stationId=station.id) == []


@pytest.mark.parametrize(
    "params",
    [
        {"cursor": "next"},
        {"cursor": f"2027-01-01T00:00:00_{create_id()}"},
        {"cursor": f"2027-01-01T00:00:00Z_{create_id()}_1"},
        {"type": "howl"},
        {"stationId": "kitchen"},
    ],
)
async def test_invalid_parameter_is_refused(server, owner, params):
    response = await server.http.get("/events", headers=owner.headers, params=params)
    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("time", "expected_count"), [("0001-01-01T00:00:00+23:00", 0), ("9999-12-31T23:59:59-23:00", 1)]
)
async def test_cursor_with_extreme_time_is_handled(server, owner, station, time, expected_count):
    await seed_station(server, station, [("bark", 1)])
    assert len(await list_events(server, owner, cursor=f"{time}_{create_id()}")) == expected_count
