from dev.history import EventSeed, HistorySeed, IntervalSeed, seed_history
from tests.support.socket import create_id


def create_event_fields(**overrides):
    fields = {"eventType": "bark", "confidence": 0.9, "durationSec": 1, "ageSec": 0}
    return {"id": create_id()} | fields | overrides


def create_interval_fields(**overrides):
    return {"id": create_id(), "durationSec": 0, "ageSec": 0, "ongoing": True} | overrides


async def seed_station(server, station, events=(), intervals=()):
    """Store `(type, age_sec)` Events and `(age_sec, duration_sec)` intervals.

    A `duration_sec` of None leaves the interval open.
    """
    history = HistorySeed(
        station_id=station.id,
        events=[EventSeed(type=event_type, age_sec=age_sec) for event_type, age_sec in events],
        intervals=[
            IntervalSeed(age_sec=age_sec, duration_sec=duration_sec)
            for age_sec, duration_sec in intervals
        ],
    )
    await seed_history(server.context, history)


async def get_event_page(server, owner, **params):
    response = await server.http.get("/events", headers=owner.headers, params=params)
    return response.raise_for_status().json()


async def list_events(server, owner, **params):
    return (await get_event_page(server, owner, **params))["events"]


async def get_summary(server, owner, **params):
    response = await server.http.get("/monitoring-summary", headers=owner.headers, params=params)
    return response.raise_for_status().json()
