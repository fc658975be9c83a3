import base64
import hmac
import time
from uuid import UUID

from sunpatch.context import Context
from sunpatch.realtime.messages.server import IceServer, IceServersMessage
from sunpatch.recordings.schemas import get_epoch_ms


def create_ice_servers_message(context: Context, device_id: UUID) -> IceServersMessage:
    """List the STUN and TURN servers, with credentials for coturn's `use-auth-secret`."""
    settings = context.settings
    ice_servers = []
    if settings.stun_urls:
        ice_servers.append(IceServer(urls=settings.stun_urls, username=None, credential=None))
    if settings.turn_urls and settings.turn_secret:
        # coturn compares the expiry with its system time, so the injected Clock does not apply.
        username = f"{int(time.time()) + settings.turn_credential_ttl_sec}:{device_id}"
        key = settings.turn_secret.get_secret_value().encode()
        credential = base64.b64encode(hmac.digest(key, username.encode(), "sha1")).decode()
        ice_servers.append(
            IceServer(urls=settings.turn_urls, username=username, credential=credential)
        )
    return IceServersMessage(
        ice_servers=ice_servers,
        expires_in_sec=settings.turn_credential_ttl_sec,
        server_time_ms=get_epoch_ms(context.clock.now()),
    )
