import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta

from sunpatch.clock import Clock
from sunpatch.outdoor.forecast import Forecast, ForecastSource
from sunpatch.outdoor.schemas import Location

FORECAST_TTL = timedelta(minutes=15)
# Limits the requests to a failing source, and is short enough for a manual retry.
FAILURE_TTL = timedelta(seconds=10)


@dataclass(frozen=True)
class CacheEntry:
    requested_at: datetime
    request: asyncio.Task[Forecast]

    def is_fresh(self, now: datetime) -> bool:
        has_failed = self.request.done() and self.request.exception() is not None
        return now - self.requested_at < (FAILURE_TTL if has_failed else FORECAST_TTL)


class CachedForecastSource:
    """Caches `source` by location. Concurrent callers share one request."""

    def __init__(self, source: ForecastSource, clock: Clock) -> None:
        self._source = source
        self._clock = clock
        self._entries: dict[Location, CacheEntry] = {}

    async def get_forecast(self, location: Location) -> Forecast:
        now = self._clock.now()
        entry = self._entries.get(location)
        if entry is None or not entry.is_fresh(now):
            self._evict_expired_entries(now)
            entry = CacheEntry(now, asyncio.create_task(self._source.get_forecast(location)))
            self._entries[location] = entry
        # A cancelled caller must not cancel the request that others await.
        return await asyncio.shield(entry.request)

    def _evict_expired_entries(self, now: datetime) -> None:
        self._entries = {
            location: entry for location, entry in self._entries.items() if entry.is_fresh(now)
        }
