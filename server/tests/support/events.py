from datetime import UTC, datetime

from dev.clock import AdjustableClock
from dev.history import EventSeed, HistorySeed, IntervalSeed, seed_history
from tests.support.socket import create_id


class FrozenClock(AdjustableClock):
    """Moves only with `advance`, so that times can be compared exactly."""

    def __init__(self):
        super().__init__()
        self._start = datetime.now(UTC)

    def now(self):
        return self._start + self._offset


def create_event_fields(**overrides):
    fields = {"eventType": "bark", "confidence": 0.9, "durationSec": 1, "ageSec": 0}
    return {"id": create_id()} | fields | overrides


def create_interval_fields(**overrides):
    return {"id": create_id(), "durationSec": 0, "ageSec": 0, "ongoing": True} | overrides


async def report_event(station_socket, **overrides):
    """Return the report's fields, with which it can be repeated."""
    fields = create_event_fields(**overrides)
    await station_socket.request("event", **fields)
    return fields


async def report_interval(station_socket, **overrides):
    """Return the report's fields, with which it can be repeated."""
    fields = create_interval_fields(**overrides)
    await station_socket.request("monitoring_interval", **fields)
    return fields


async def pair_locked_station(server, owner):
    """Add two Stations to an account with one, and downgrade it, which locks the last."""
    await server.set_plan("premium")
    await server.pair_station(owner)
    # The oldest Stations stay unlocked, and a frozen clock would give these two the same age.
    server.context.clock.advance(1)
    locked_station = await server.pair_station(owner)
    await server.set_plan("free")
    return locked_station


def get_age_sec(server, time):
    """`time` is a datetime or its JSON text."""
    moment = datetime.fromisoformat(time) if isinstance(time, str) else time
    return (server.context.clock.now() - moment).total_seconds()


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
