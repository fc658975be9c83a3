from uuid import UUID

from sqlalchemy import func, select

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.pets.models import PetRow
from sunpatch.pets.schemas import Pet, PetCreation, PetFields

MAX_PET_COUNT = 20


def serialize_pet(pet: PetRow) -> Pet:
    return Pet.model_validate(pet, from_attributes=True)


async def get_pet(transaction: AccountTransaction, pet_id: UUID) -> PetRow:
    pet = await transaction.database.get(PetRow, pet_id)
    if pet is None or pet.user_id != transaction.user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Pet {pet_id} not found")
    return pet


def apply_fields(transaction: AccountTransaction, pet: PetRow, fields: PetFields) -> None:
    if fields.station_id is not None:
        # Raises not_found for a Station of another account.
        transaction.get_station(fields.station_id)
    for name, value in fields:
        setattr(pet, name, value)


async def list_pets(context: Context, user_id: UUID) -> list[Pet]:
    async with context.database() as database:
        pets = await database.scalars(
            select(PetRow).where(PetRow.user_id == user_id).order_by(PetRow.created_at, PetRow.id)
        )
        return [serialize_pet(pet) for pet in pets]


async def require_pet_capacity(transaction: AccountTransaction) -> None:
    result = await transaction.database.execute(
        select(func.count()).where(PetRow.user_id == transaction.user.id)
    )
    if result.scalar_one() >= MAX_PET_COUNT:
        raise ApiError(ErrorCode.PET_LIMIT_REACHED, f"The account has {MAX_PET_COUNT} pets")


async def create_pet(context: Context, user_id: UUID, fields: PetCreation) -> Pet:
    async with lock_account(context, user_id) as transaction:
        if await transaction.database.get(PetRow, fields.id):
            pet = await get_pet(transaction, fields.id)
        else:
            await require_pet_capacity(transaction)
            pet = PetRow(user_id=user_id, created_at=transaction.now)
        apply_fields(transaction, pet, fields)
        transaction.database.add(pet)
    return serialize_pet(pet)


async def replace_pet(context: Context, user_id: UUID, pet_id: UUID, fields: PetFields) -> Pet:
    async with lock_account(context, user_id) as transaction:
        pet = await get_pet(transaction, pet_id)
        apply_fields(transaction, pet, fields)
    return serialize_pet(pet)


async def delete_pet(context: Context, user_id: UUID, pet_id: UUID) -> None:
    async with lock_account(context, user_id) as transaction:
        await transaction.database.delete(await get_pet(transaction, pet_id))
