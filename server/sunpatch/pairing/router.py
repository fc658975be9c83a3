from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext, ClientAddress
from sunpatch.pairing import service
from sunpatch.pairing.schemas import PairingCode, RedeemRequest, RedeemResponse

router = APIRouter(prefix="/pairing-codes", tags=["pairing"])


@router.post("")
async def create_pairing_code(context: AppContext, owner: OwnerIdentity) -> PairingCode:
    limit = context.rate_limits.pairing_codes_per_account
    await context.rate_limiter.consume(limit, "pairing-account", str(owner.user_id))
    return await service.create_pairing_code(context, owner.user_id)


@router.post("/redeem")
async def redeem_pairing_code(
    context: AppContext, address: ClientAddress, body: RedeemRequest
) -> RedeemResponse:
    limit = context.rate_limits.redemptions_per_address
    await context.rate_limiter.consume(limit, "redeem-address", address)
    return await service.redeem_pairing_code(context, body)


@router.delete("/{id}", status_code=204)
async def cancel_pairing_code(
    context: AppContext, owner: OwnerIdentity, pairing_code_id: Annotated[UUID, Path(alias="id")]
) -> None:
    await service.cancel_pairing_code(context, owner.user_id, pairing_code_id)
