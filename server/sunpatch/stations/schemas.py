from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sunpatch.schemas import ApiModel, Platform, StationName


class StationStatus(StrEnum):
    ONLINE = "online"
    RECONNECTING = "reconnecting"
    OFFLINE = "offline"
    CAMERA_UNAVAILABLE = "camera_unavailable"


class CameraFacing(StrEnum):
    FRONT = "front"
    BACK = "back"


class Station(ApiModel):
    id: UUID
    name: str
    platform: Platform
    device_name: str
    status: StationStatus
    locked: bool
    battery_pct: int | None
    charging: bool
    monitoring: bool
    camera_facing: CameraFacing
    last_heartbeat: datetime | None
    created_at: datetime


class StationUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    name: StationName | None = None
    monitoring: bool | None = None
    camera_facing: CameraFacing | None = None
