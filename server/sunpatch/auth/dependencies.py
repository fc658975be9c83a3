from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sunpatch.auth.identity import Identity, Role
from sunpatch.auth.tokens import authenticate_device, decode_token
from sunpatch.dependencies import AppContext

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_identity(context: AppContext, credentials: Credentials) -> Identity:
    identity = decode_token(context.settings, credentials.credentials if credentials else None)
    async with context.database.begin() as database:
        await authenticate_device(database, identity, context.clock.now())
    return identity


DeviceIdentity = Annotated[Identity, Depends(get_identity)]


async def get_owner_identity(identity: DeviceIdentity) -> Identity:
    identity.require_role(Role.VIEWER)
    return identity


OwnerIdentity = Annotated[Identity, Depends(get_owner_identity)]
