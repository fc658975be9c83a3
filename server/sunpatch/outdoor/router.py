from fastapi import APIRouter

from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext
from sunpatch.outdoor import service
from sunpatch.outdoor.schemas import Location, OutdoorSafety
from sunpatch.pets.router import PetId
from sunpatch.stations.router import StationId
from sunpatch.stations.schemas import Station

router = APIRouter(tags=["outdoor"])


@router.put("/stations/{id}/location")
async def set_station_location(
    context: AppContext, owner: OwnerIdentity, station_id: StationId, body: Location
) -> Station:
    # Each new location costs a request to the forecast source.
    await context.rate_limiter.consume(
        context.rate_limits.locations_per_account, "location", str(owner.user_id)
    )
    return await service.set_station_location(context, owner.user_id, station_id, body)


@router.delete("/stations/{id}/location")
async def delete_station_location(
    context: AppContext, owner: OwnerIdentity, station_id: StationId
) -> Station:
    return await service.set_station_location(context, owner.user_id, station_id, None)


@router.get("/pets/{id}/outdoor-safety")
async def get_outdoor_safety(
    context: AppContext, owner: OwnerIdentity, pet_id: PetId
) -> OutdoorSafety:
    return await service.get_outdoor_safety(context, owner.user_id, pet_id)
