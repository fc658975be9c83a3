from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from sunpatch.auth.dependencies import DeviceIdentity, OwnerIdentity
from sunpatch.auth.identity import Role
from sunpatch.dependencies import AppContext
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.plans.dependencies import require_premium
from sunpatch.stations import service
from sunpatch.stations.schemas import Station, StationUpdate

router = APIRouter(prefix="/stations", tags=["stations"])


async def authorize_station_id(
    identity: DeviceIdentity, station_id: Annotated[UUID, Path(alias="id")]
) -> UUID:
    if identity.role is Role.STATION and identity.device_id != station_id:
        raise ApiError(ErrorCode.FORBIDDEN, "A Station token can act only on its own Station")
    return station_id


StationId = Annotated[UUID, Depends(authorize_station_id)]


@router.get("")
async def list_stations(context: AppContext, owner: OwnerIdentity) -> list[Station]:
    return await service.list_stations(context, owner.user_id)


@router.patch("/{id}")
async def update_station(
    context: AppContext, identity: DeviceIdentity, station_id: StationId, body: StationUpdate
) -> Station:
    if body.recording:
        if identity.role is Role.STATION:
            raise ApiError(ErrorCode.FORBIDDEN, "Only the owner can set recording to true")
        await require_premium(context, identity)
    return await service.update_station(context, identity.user_id, station_id, body)


@router.delete("/{id}", status_code=204)
async def delete_station(
    context: AppContext, identity: DeviceIdentity, station_id: StationId
) -> None:
    await service.delete_station(context, identity.user_id, station_id)
