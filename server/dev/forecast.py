"""A fixed forecast, and the test control that replaces it."""

from fastapi import APIRouter

from sunpatch.clock import Clock
from sunpatch.outdoor.forecast import Forecast, HourlyWeather, list_required_hours
from sunpatch.outdoor.schemas import Location
from sunpatch.schemas import ApiModel

# Air temperature and solar radiation from the current hour on: a hot afternoon that cools down.
DEFAULT_HOURS = [(30, 800), (31, 800), (31, 700), (29, 750), (28, 450), (26, 250), (24, 100)]


class FixedForecastSource:
    """Returns `hours` for every location, and repeats the last one. No hours means no forecast."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.hours = [HourlyWeather(*values) for values in DEFAULT_HOURS]

    async def get_forecast(self, location: Location) -> Forecast:
        if not self.hours:
            return {}
        return {
            start: self.hours[min(index, len(self.hours) - 1)]
            for index, start in enumerate(list_required_hours(self._clock.now()))
        }


class ForecastRecord(ApiModel):
    temp: float
    solar_radiation: float


def create_forecast_router(source: FixedForecastSource) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/forecast", status_code=204)
    async def replace_forecast(body: list[ForecastRecord]) -> None:
        source.hours = [HourlyWeather(record.temp, record.solar_radiation) for record in body]

    return router
