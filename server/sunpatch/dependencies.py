from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection

from sunpatch.context import Context
from sunpatch.rate_limits import get_address_key


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    return get_address_key(request.client.host) if request.client else "unknown"


AppContext = Annotated[Context, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
