"""The socket messages that a device sends."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from sunpatch.events.schemas import EVENT_WINDOW_SEC, DetectedEventType
from sunpatch.realtime.messages.signalling import SignallingMessage
from sunpatch.schemas import ApiModel
from sunpatch.sessions.schemas import SessionState

MAX_HELLO_SESSION_IDS = 16
MAX_TALKBACK_PRESS_SEC = 24 * 3600

ElapsedSec = Annotated[float, Field(ge=0, allow_inf_nan=False)]


class HelloMessage(ApiModel):
    type: Literal["hello"]
    session_ids: Annotated[list[UUID], Field(max_length=MAX_HELLO_SESSION_IDS)]


class PingMessage(ApiModel):
    type: Literal["ping"]


class IceServersRequestMessage(ApiModel):
    type: Literal["ice_servers_request"]


class HeartbeatMessage(ApiModel):
    type: Literal["heartbeat"]
    battery_pct: Annotated[int, Field(ge=0, le=100)] | None
    charging: bool
    camera_available: bool
    microphone_available: bool = True


class StationStopMessage(ApiModel):
    type: Literal["station_stop"]


class SessionStartMessage(ApiModel):
    type: Literal["session_start"]
    session_id: UUID
    station_id: UUID


class SessionStateMessage(ApiModel):
    type: Literal["session_state"]
    session_id: UUID
    state: SessionState


class TalkbackUsageMessage(ApiModel):
    """`usedSec` is cumulative over one press, which began `ageSec` ago."""

    type: Literal["talkback_usage"]
    usage_id: UUID
    used_sec: Annotated[int, Field(ge=1, le=MAX_TALKBACK_PRESS_SEC)]
    age_sec: ElapsedSec


class EventReportMessage(ApiModel):
    """An Event that began `ageSec` ago. A repeat with the same `id` updates it."""

    type: Literal["event"]
    id: UUID
    event_type: DetectedEventType
    confidence: Annotated[float, Field(ge=0, le=1)] | None
    duration_sec: Annotated[int, Field(ge=1, le=EVENT_WINDOW_SEC)]
    age_sec: ElapsedSec


class IntervalReportMessage(ApiModel):
    """A period of listening that began `ageSec` ago. A repeat with the same `id` extends it."""

    type: Literal["monitoring_interval"]
    id: UUID
    duration_sec: ElapsedSec
    age_sec: ElapsedSec
    ongoing: bool


class MonitoringChangeMessage(ApiModel):
    """A schedule or a toggle on the Station set `monitoring` `ageSec` ago."""

    type: Literal["monitoring_change"]
    id: UUID
    monitoring: bool
    age_sec: ElapsedSec


AnyClientMessage = (
    HelloMessage
    | PingMessage
    | IceServersRequestMessage
    | HeartbeatMessage
    | StationStopMessage
    | SessionStartMessage
    | SessionStateMessage
    | TalkbackUsageMessage
    | EventReportMessage
    | IntervalReportMessage
    | MonitoringChangeMessage
    | SignallingMessage
)


class ClientMessage(RootModel[AnyClientMessage]):
    root: AnyClientMessage = Field(discriminator="type")
