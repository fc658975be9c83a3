"""The messages of the WebSocket protocol."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from sunpatch.accounts.schemas import Account
from sunpatch.alerts.schemas import Alert, AlertSettings
from sunpatch.errors import ErrorCode
from sunpatch.events.schemas import EVENT_WINDOW_SEC, DetectedEventType, Event
from sunpatch.plans.schemas import Catalog
from sunpatch.recordings.schemas import Segment
from sunpatch.schemas import ApiModel
from sunpatch.sessions.schemas import AuthorizedViewer, SessionEndReason, SessionState
from sunpatch.stations.schemas import Station
from sunpatch.talkback.schemas import TalkbackAllowance, TalkbackReceipt

MAX_HELLO_SESSION_IDS = 16
MAX_TALKBACK_PRESS_SEC = 24 * 3600

ElapsedSec = Annotated[float, Field(ge=0, allow_inf_nan=False)]


class IceCandidate(ApiModel):
    candidate: str
    sdp_mid: str | None
    sdp_m_line_index: int | None


class IceServer(ApiModel):
    urls: list[str]
    username: str | None
    credential: str | None


# Relayed between a Viewer and a Station. `peer_id` names the recipient in a message to the
# server, and the sender in a message from it.


class OfferMessage(ApiModel):
    type: Literal["offer"]
    peer_id: UUID
    connection_id: UUID
    sdp: str
    session_id: UUID | None


class AnswerMessage(ApiModel):
    type: Literal["answer"]
    peer_id: UUID
    connection_id: UUID
    sdp: str


class IceMessage(ApiModel):
    type: Literal["ice"]
    peer_id: UUID
    connection_id: UUID
    candidate: IceCandidate


SignallingMessage = OfferMessage | AnswerMessage | IceMessage


# Sent by a device.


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


# Sent by the server.


class IceServersMessage(ApiModel):
    type: Literal["ice_servers"] = "ice_servers"
    ice_servers: list[IceServer]
    expires_in_sec: int
    server_time_ms: int


class PongMessage(ApiModel):
    type: Literal["pong"] = "pong"
    server_time_ms: int


class PeerHelloMessage(ApiModel):
    type: Literal["hello"] = "hello"
    peer_id: UUID


class AccountMessage(ApiModel):
    type: Literal["account"] = "account"
    account: Account


class AccountDeletedMessage(ApiModel):
    type: Literal["account_deleted"] = "account_deleted"
    account_id: UUID


class CatalogMessage(ApiModel):
    type: Literal["catalog"] = "catalog"
    catalog: Catalog


class StationStatusMessage(ApiModel):
    type: Literal["station_status"] = "station_status"
    station: Station


class StationRemovedMessage(ApiModel):
    type: Literal["station_removed"] = "station_removed"
    station_id: UUID


class AccessMessage(ApiModel):
    type: Literal["access"] = "access"
    viewers: list[AuthorizedViewer]


class SessionStartedMessage(ApiModel):
    type: Literal["session_started"] = "session_started"
    session_id: UUID
    station_id: UUID
    elapsed_sec: float
    expires_in_sec: float


class SessionEndedMessage(ApiModel):
    type: Literal["session_ended"] = "session_ended"
    session_id: UUID
    reason: SessionEndReason


class TalkbackAllowanceMessage(ApiModel):
    type: Literal["talkback_allowance"] = "talkback_allowance"
    allowance: TalkbackAllowance
    receipt: TalkbackReceipt | None


class EventMessage(ApiModel):
    type: Literal["event"] = "event"
    event: Event


class AlertMessage(ApiModel):
    type: Literal["alert"] = "alert"
    alert: Alert


class AlertSettingsMessage(ApiModel):
    type: Literal["alert_settings"] = "alert_settings"
    settings: AlertSettings


class ReportAckMessage(ApiModel):
    """Acknowledges one `event` or `monitoring_interval`, whether it was stored or discarded."""

    type: Literal["report_ack"] = "report_ack"
    id: UUID
    duration_sec: float
    # False for an `event`.
    ongoing: bool


class SegmentMessage(ApiModel):
    """Tells the Viewers that a segment was stored."""

    type: Literal["segment"] = "segment"
    station_id: UUID
    segment: Segment


class MonitoringAckMessage(ApiModel):
    """Acknowledges one `monitoring_change`. `monitoring` differs if a later toggle overrode it."""

    type: Literal["monitoring_ack"] = "monitoring_ack"
    id: UUID
    monitoring: bool


class ErrorMessage(ApiModel):
    type: Literal["error"] = "error"
    code: ErrorCode
    message: str
    session_id: UUID | None
    connection_id: UUID | None


AnyServerMessage = (
    IceServersMessage
    | PongMessage
    | PeerHelloMessage
    | AccountMessage
    | AccountDeletedMessage
    | CatalogMessage
    | StationStatusMessage
    | StationRemovedMessage
    | AccessMessage
    | SessionStartedMessage
    | SessionEndedMessage
    | TalkbackAllowanceMessage
    | EventMessage
    | AlertMessage
    | AlertSettingsMessage
    | ReportAckMessage
    | MonitoringAckMessage
    | SegmentMessage
    | ErrorMessage
    | SignallingMessage
)


class ServerMessage(RootModel[AnyServerMessage]):
    root: AnyServerMessage = Field(discriminator="type")
