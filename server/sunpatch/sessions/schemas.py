from enum import StrEnum
from uuid import UUID

from sunpatch.schemas import ApiModel


class SessionState(StrEnum):
    CONNECTING = "connecting"
    CONNECTED = "connected"
    RECONNECTING = "reconnecting"
    OFFLINE = "offline"
    ENDED = "ended"


class SessionEndReason(StrEnum):
    EXPIRED = "expired"
    CLOSED = "closed"


class SessionGrant(ApiModel):
    id: UUID
    expires_in_sec: float


class AuthorizedViewer(ApiModel):
    device_id: UUID
    device_name: str
    session: SessionGrant | None
