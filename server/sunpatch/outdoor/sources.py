from sunpatch.clock import Clock
from sunpatch.outdoor.cache import CachedForecastSource
from sunpatch.outdoor.forecast import ForecastSource
from sunpatch.outdoor.open_meteo import OpenMeteoForecastSource
from sunpatch.settings import Settings


def create_forecast_source(settings: Settings) -> ForecastSource | None:
    """Return the source at FORECAST_URL, or None if that is unset."""
    if settings.forecast_url is None:
        return None
    return CachedForecastSource(OpenMeteoForecastSource(str(settings.forecast_url)), Clock())
