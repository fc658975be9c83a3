from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sunpatch.events.schemas import EventType
from sunpatch.schemas import ApiModel, Platform, StationName
from sunpatch.time_zones import TimeZoneName


class StationStatus(StrEnum):
    ONLINE = "online"
    RECONNECTING = "reconnecting"
    OFFLINE = "offline"
    CAMERA_UNAVAILABLE = "camera_unavailable"


class CameraFacing(StrEnum):
    FRONT = "front"
    BACK = "back"


class MotionSensitivity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class LastEvent(ApiModel):
    type: EventType
    occurred_at: datetime


class Station(ApiModel):
    id: UUID
    name: str
    platform: Platform
    device_name: str
    status: StationStatus
    locked: bool
    battery_pct: int | None
    charging: bool
    microphone_available: bool
    premium: bool
    monitoring: bool
    motion_sensitivity: MotionSensitivity
    camera_facing: CameraFacing
    time_zone: str
    last_event: LastEvent | None
    # Null unless the Station is listening. In the future while a sound Event's window is open.
    quiet_since: datetime | None
    last_heartbeat: datetime | None
    created_at: datetime


class StationUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    name: StationName | None = None
    monitoring: bool | None = None
    motion_sensitivity: MotionSensitivity | None = None
    camera_facing: CameraFacing | None = None
    time_zone: TimeZoneName | None = None
