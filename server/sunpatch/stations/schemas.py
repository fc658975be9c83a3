from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sunpatch.events.schemas import EventType
from sunpatch.outdoor.schemas import Location
from sunpatch.schedules.schemas import Schedule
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


class RecordingFault(StrEnum):
    INVALID_VIDEO = "invalid_video"
    TOO_LARGE = "too_large"
    TOO_LONG = "too_long"
    QUOTA_EXCEEDED = "quota_exceeded"
    SERVER_STORAGE_FULL = "server_storage_full"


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
    # The owner's switch. The Station records only while `premium` and `monitoring` also hold.
    recording: bool
    # Why the latest segment was refused, or null if it was stored.
    recording_fault: RecordingFault | None
    motion_sensitivity: MotionSensitivity
    camera_facing: CameraFacing
    time_zone: str
    # Ordered by start time. They run only while `premium` holds.
    schedules: list[Schedule]
    location: Location | None
    last_event: LastEvent | None
    # Null unless the Station is listening. In the future while a sound Event's window is open.
    quiet_since: datetime | None
    last_heartbeat: datetime | None
    created_at: datetime


class StationUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    name: StationName | None = None
    monitoring: bool | None = None
    recording: bool | None = None
    motion_sensitivity: MotionSensitivity | None = None
    camera_facing: CameraFacing | None = None
    time_zone: TimeZoneName | None = None
