"""A ForecastSource for a server that speaks Open-Meteo's /v1/forecast format."""

import asyncio
import logging
from datetime import timedelta
from typing import Annotated

import httpx
from pydantic import AwareDatetime, BaseModel, Field

from sunpatch.outdoor.forecast import (
    HOUR,
    REQUIRED_HOUR_COUNT,
    Forecast,
    ForecastUnavailableError,
    HourlyWeather,
)
from sunpatch.outdoor.schemas import Location

logger = logging.getLogger(__name__)

# Covers the whole exchange, and is shorter than the app's request timeout.
REQUEST_TIMEOUT = timedelta(seconds=5)
QUERY_PARAMETERS = {
    "hourly": "temperature_2m,shortwave_radiation",
    "temperature_unit": "celsius",
    "timeformat": "unixtime",
    "timezone": "GMT",
    # Tolerates a source whose clock is already in the next hour.
    "past_hours": "1",
    # One timestamp ends the last hour, and one keeps a cached forecast complete in the next hour.
    "forecast_hours": str(REQUIRED_HOUR_COUNT + 2),
}


class HourlySeries(BaseModel):
    """The bounds reject a value that no weather produces, such as a sentinel."""

    time: list[AwareDatetime]
    temperature_2m: list[Annotated[float, Field(ge=-100, le=70)] | None]
    shortwave_radiation: list[Annotated[float, Field(ge=-50, le=2000)] | None]


class ForecastResponse(BaseModel):
    hourly: HourlySeries


def parse_forecast(body: bytes) -> Forecast:
    """Raise ValueError unless `body` has three series of one length.

    A temperature is instantaneous, so an hour takes the higher of those at its start and end.
    A radiation value is the mean of the hour that ends at its timestamp.
    """
    series = ForecastResponse.model_validate_json(body).hourly
    temperatures = dict(zip(series.time, series.temperature_2m, strict=True))
    radiations = dict(zip(series.time, series.shortwave_radiation, strict=True))
    forecast: Forecast = {}
    for start, start_temperature in temperatures.items():
        end_temperature, radiation = temperatures.get(start + HOUR), radiations.get(start + HOUR)
        if start_temperature is None or end_temperature is None or radiation is None:
            continue
        forecast[start] = HourlyWeather(max(start_temperature, end_temperature), max(radiation, 0))
    return forecast


class OpenMeteoForecastSource:
    def __init__(self, url: str, timeout: timedelta = REQUEST_TIMEOUT) -> None:
        self._url = httpx.URL(url).copy_merge_params(QUERY_PARAMETERS)
        self._timeout = timeout
        self._ssl_context = httpx.create_ssl_context()

    async def get_forecast(self, location: Location) -> Forecast:
        url = self._url.copy_merge_params(location.model_dump())
        try:
            async with (
                asyncio.timeout(self._timeout.total_seconds()),
                httpx.AsyncClient(verify=self._ssl_context) as http,
            ):
                response = await http.get(url)
            return parse_forecast(response.raise_for_status().content)
        except (httpx.HTTPError, TimeoutError, ValueError, OverflowError) as error:
            # The error's text would reveal the URL, which has the location and may have an API key.
            is_refusal = isinstance(error, httpx.HTTPStatusError)
            cause = f"status {response.status_code}" if is_refusal else type(error).__name__
            logger.warning("The forecast request failed: %s", cause)
            raise ForecastUnavailableError("The forecast request failed") from None
