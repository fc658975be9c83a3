from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 16 * 1024
LIMIT_DISABLED_KEY = "sunpatch.body_limit_disabled"


def disable_body_limit(request: Request) -> None:
    """For a route that streams its body and enforces its own limit. Call it before reading."""
    request.scope[LIMIT_DISABLED_KEY] = True


class BodyLimitMiddleware:
    """Refuse a body over MAX_BODY_BYTES with an ErrorResponse; Starlette's sends plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES and not scope.get(LIMIT_DISABLED_KEY):
                raise HTTPException(413, f"Request body exceeds {MAX_BODY_BYTES} bytes")
            return message

        await self.app(scope, receive_with_limit if scope["type"] == "http" else receive, send)
