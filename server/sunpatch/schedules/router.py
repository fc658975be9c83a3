from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext
from sunpatch.plans.dependencies import PremiumOwnerIdentity
from sunpatch.schedules import service
from sunpatch.schedules.schemas import Schedule, ScheduleCreation, ScheduleRequest

router = APIRouter(prefix="/schedules", tags=["schedules"])

ScheduleId = Annotated[UUID, Path(alias="id")]


@router.post("")
async def create_schedule(
    context: AppContext, owner: PremiumOwnerIdentity, body: ScheduleCreation
) -> Schedule:
    return await service.create_schedule(context, owner.user_id, body)


@router.put("/{id}")
async def replace_schedule(
    context: AppContext, owner: PremiumOwnerIdentity, schedule_id: ScheduleId, body: ScheduleRequest
) -> Schedule:
    return await service.replace_schedule(context, owner.user_id, schedule_id, body)


@router.delete("/{id}", status_code=204)
async def delete_schedule(
    context: AppContext, owner: OwnerIdentity, schedule_id: ScheduleId
) -> None:
    await service.delete_schedule(context, owner.user_id, schedule_id)
