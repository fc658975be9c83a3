from fastapi import APIRouter

from sunpatch.accounts import service
from sunpatch.accounts.schemas import Account, AccountUpdate
from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(context: AppContext, owner: OwnerIdentity) -> Account:
    return await service.get_account(context, owner.user_id)


@router.patch("/account")
async def update_account(context: AppContext, owner: OwnerIdentity, body: AccountUpdate) -> Account:
    return await service.update_account(context, owner.user_id, body)
