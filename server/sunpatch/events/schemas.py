from datetime import datetime, timedelta
from enum import StrEnum
from typing import Literal
from uuid import UUID

from sunpatch.schemas import ApiModel

# A Station creates at most one Event of a type per window.
EVENT_WINDOW_SEC = 60
EVENT_WINDOW = timedelta(seconds=EVENT_WINDOW_SEC)


class EventType(StrEnum):
    MOTION = "motion"
    BARK = "bark"
    MEOW = "meow"
    CRASH = "crash"
    SOUND = "sound"
    OFFLINE = "offline"
    BATTERY_LOW = "battery_low"


DetectedEventType = Literal[
    EventType.MOTION, EventType.BARK, EventType.MEOW, EventType.CRASH, EventType.SOUND
]
LABELLED_SOUND_TYPES = (EventType.BARK, EventType.MEOW, EventType.CRASH)
SOUND_TYPES = (*LABELLED_SOUND_TYPES, EventType.SOUND)
STATUS_TYPES = (EventType.OFFLINE, EventType.BATTERY_LOW)


class Event(ApiModel):
    id: UUID
    station_id: UUID
    type: EventType
    confidence: float | None
    # The seconds of its window that had this type. Null for `offline` and `battery_low`.
    duration_sec: int | None
    occurred_at: datetime


class EventPage(ApiModel):
    events: list[Event]
    next_cursor: str | None


class SettlingOutcome(StrEnum):
    CALM_FROM_START = "calm_from_start"
    SETTLED = "settled"
    NOT_SETTLED = "not_settled"
    # The period began before the summary's range, so its first minutes are not included.
    UNKNOWN = "unknown"


class MonitoringSummary(ApiModel):
    station_id: UUID
    started_at: datetime
    ended_at: datetime
    ongoing: bool
    outcome: SettlingOutcome
    settled_after_sec: int | None
    monitored_sec: int
    quiet_sec: int
    # Equal parts of the period: the share of each with a labelled sound, or null if unmonitored.
    noise_ratios: list[float | None]
