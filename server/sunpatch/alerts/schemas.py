from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from sunpatch.events.schemas import EventType
from sunpatch.schemas import ApiModel

MAX_DEVICE_TOKEN_LENGTH = 1024

DEFAULT_ALERT_TYPES = {
    EventType.BARK,
    EventType.MEOW,
    EventType.CRASH,
    EventType.OFFLINE,
    EventType.BATTERY_LOW,
}


class AlertMode(StrEnum):
    AUDIBLE = "audible"
    SILENT = "silent"
    # Silent, and only rewords the alert that has the same tag.
    UPDATE = "update"


class Alert(ApiModel):
    # The id of the Event that caused it.
    id: UUID
    station_id: UUID
    type: EventType
    title: str
    body: str
    # An alert replaces the earlier one with the same tag.
    tag: str
    mode: AlertMode


class AlertSettings(ApiModel):
    enabled_types: list[EventType]


class AlertToggle(ApiModel):
    event_type: EventType
    enabled: bool


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(ApiModel):
    # The gateway puts an APNs token in a URL path.
    token: Annotated[
        str, StringConstraints(max_length=MAX_DEVICE_TOKEN_LENGTH, pattern=r"^[A-Za-z0-9_:.\-]+$")
    ]
    platform: PushPlatform


class PushRegistration(ApiModel):
    # False on a server with no PushSender.
    push_enabled: bool
