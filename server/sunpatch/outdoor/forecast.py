"""The interface to a weather forecast."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from sunpatch.errors import ApiError, ErrorCode
from sunpatch.outdoor.schemas import Location

HOUR = timedelta(hours=1)
# A forecast that lacks one of this many hours, counted from the current one, is unusable.
REQUIRED_HOUR_COUNT = 24


@dataclass(frozen=True)
class HourlyWeather:
    air_temperature_c: float
    solar_radiation_w_m2: float


# By the start of the hour. An hour with an unknown value is absent.
Forecast = dict[datetime, HourlyWeather]


class ForecastUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.FORECAST_UNAVAILABLE, message)


class ForecastSource(Protocol):
    async def get_forecast(self, location: Location) -> Forecast:
        """Return the forecast at `location`, or raise ForecastUnavailableError."""


def list_required_hours(now: datetime) -> list[datetime]:
    """Return the start of each required hour. `now` is in UTC."""
    current_hour = now.replace(minute=0, second=0, microsecond=0)
    return [current_hour + index * HOUR for index in range(REQUIRED_HOUR_COUNT)]
