from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext
from sunpatch.pets import service
from sunpatch.pets.schemas import Pet, PetCreation, PetFields

router = APIRouter(prefix="/pets", tags=["pets"])

PetId = Annotated[UUID, Path(alias="id")]


@router.get("")
async def list_pets(context: AppContext, owner: OwnerIdentity) -> list[Pet]:
    return await service.list_pets(context, owner.user_id)


@router.post("")
async def create_pet(context: AppContext, owner: OwnerIdentity, body: PetCreation) -> Pet:
    return await service.create_pet(context, owner.user_id, body)


@router.put("/{id}")
async def replace_pet(
    context: AppContext, owner: OwnerIdentity, pet_id: PetId, body: PetFields
) -> Pet:
    return await service.replace_pet(context, owner.user_id, pet_id, body)


@router.delete("/{id}", status_code=204)
async def delete_pet(context: AppContext, owner: OwnerIdentity, pet_id: PetId) -> None:
    await service.delete_pet(context, owner.user_id, pet_id)
