from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from sunpatch.accounts import deletion, devices, service
from sunpatch.accounts.schemas import Account, AccountUpdate, SignedInDevice
from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(context: AppContext, owner: OwnerIdentity) -> Account:
    return await service.get_account(context, owner.user_id)


@router.patch("/account")
async def update_account(context: AppContext, owner: OwnerIdentity, body: AccountUpdate) -> Account:
    return await service.update_account(context, owner.user_id, body)


@router.delete("/account", status_code=204)
async def delete_account(context: AppContext, owner: OwnerIdentity) -> None:
    await deletion.delete_account(context, owner.user_id)


@router.get("/account/devices")
async def list_devices(context: AppContext, owner: OwnerIdentity) -> list[SignedInDevice]:
    return await devices.list_devices(context, owner)


@router.delete("/account/devices/{id}", status_code=204)
async def sign_out_device(
    context: AppContext, owner: OwnerIdentity, device_id: Annotated[UUID, Path(alias="id")]
) -> None:
    await devices.sign_out_device(context, owner.user_id, device_id)
