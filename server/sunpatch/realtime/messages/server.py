"""The socket messages that the server sends."""

from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from sunpatch.accounts.schemas import Account
from sunpatch.alerts.schemas import Alert, AlertSettings
from sunpatch.errors import ErrorCode
from sunpatch.events.schemas import Event
from sunpatch.plans.schemas import Catalog
from sunpatch.realtime.messages.signalling import SignallingMessage
from sunpatch.recordings.schemas import Segment
from sunpatch.schemas import ApiModel
from sunpatch.sessions.schemas import AuthorizedViewer, SessionEndReason
from sunpatch.stations.schemas import Station
from sunpatch.talkback.schemas import TalkbackAllowance, TalkbackReceipt


class IceServer(ApiModel):
    urls: list[str]
    username: str | None
    credential: str | None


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
