from typing import Annotated

from fastapi import Depends

from sunpatch.accounts.models import UserRow
from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.auth.identity import Identity
from sunpatch.dependencies import AppContext
from sunpatch.errors import ApiError, ErrorCode


async def require_premium(context: AppContext, identity: Identity) -> None:
    async with context.database() as database:
        user = await database.get(UserRow, identity.user_id)
    if user is None or not user.is_premium:
        raise ApiError(ErrorCode.PREMIUM_REQUIRED, "The account's plan is not Premium or Founders")


async def get_premium_owner_identity(context: AppContext, owner: OwnerIdentity) -> Identity:
    await require_premium(context, owner)
    return owner


PremiumOwnerIdentity = Annotated[Identity, Depends(get_premium_owner_identity)]
