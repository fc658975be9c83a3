from uuid import UUID

from sunpatch.accounts.transaction import lock_account
from sunpatch.context import Context
from sunpatch.outdoor.forecast import HOUR, ForecastUnavailableError, list_required_hours
from sunpatch.outdoor.schemas import Location, OutdoorSafety
from sunpatch.outdoor.verdict import assess_hour, get_threshold_offset_c
from sunpatch.pets.service import get_pet
from sunpatch.stations.changes import publish_station_changes, serialize_station
from sunpatch.stations.schemas import Station


async def set_station_location(
    context: Context, user_id: UUID, station_id: UUID, location: Location | None
) -> Station:
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        station = transaction.get_station(station_id)
        station.latitude = location.latitude if location else None
        station.longitude = location.longitude if location else None
    return serialize_station(transaction, station)


async def get_outdoor_safety(context: Context, user_id: UUID, pet_id: UUID) -> OutdoorSafety:
    async with lock_account(context, user_id) as transaction:
        pet = await get_pet(transaction, pet_id)
        location = transaction.get_station(pet.station_id).location if pet.station_id else None
    if location is None:
        raise ForecastUnavailableError(f"Pet {pet_id} has no Station with a location")
    if context.forecast_source is None:
        raise ForecastUnavailableError("FORECAST_URL is unset")

    forecast = await context.forecast_source.get_forecast(location)
    now = context.clock.now()
    start_times = list_required_hours(now)
    if not forecast.keys() >= set(start_times):
        raise ForecastUnavailableError("The forecast lacks a required hour")
    offset_c = get_threshold_offset_c(pet.size, pet.brachycephalic)
    return OutdoorSafety(
        hours=[assess_hour(start, forecast[start], offset_c) for start in start_times],
        expires_in_sec=(start_times[0] + HOUR - now).total_seconds(),
    )
