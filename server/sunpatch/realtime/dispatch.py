"""Parsing, authorizing and routing one message from a device."""

import logging
from typing import assert_never

from pydantic import ValidationError

from sunpatch.accounts.transaction import lock_account
from sunpatch.alerts.detections import alert_on_detection
from sunpatch.auth.identity import Role
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode, describe_validation_errors
from sunpatch.events.intervals import record_interval_report
from sunpatch.events.service import record_event_report
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.ice_servers import create_ice_servers_message
from sunpatch.realtime.lifecycle import handle_station_hello, handle_viewer_hello
from sunpatch.realtime.messages.client import (
    AnyClientMessage,
    ClientMessage,
    EventReportMessage,
    HeartbeatMessage,
    HelloMessage,
    IceServersRequestMessage,
    IntervalReportMessage,
    MonitoringChangeMessage,
    PingMessage,
    SessionStartMessage,
    SessionStateMessage,
    StationStopMessage,
    TalkbackUsageMessage,
)
from sunpatch.realtime.messages.server import ErrorMessage, PongMessage
from sunpatch.realtime.messages.signalling import (
    AnswerMessage,
    IceMessage,
    OfferMessage,
    SignallingMessage,
)
from sunpatch.realtime.relay import relay_message
from sunpatch.recordings.schemas import get_epoch_ms
from sunpatch.schedules.monitoring_changes import record_monitoring_change
from sunpatch.sessions.service import set_session_state, start_session
from sunpatch.stations import presence
from sunpatch.talkback.service import record_usage

MAX_MESSAGE_BYTES = 64 * 1024

REQUIRED_ROLE_BY_TYPE = {
    "heartbeat": Role.STATION,
    "station_stop": Role.STATION,
    "talkback_usage": Role.STATION,
    "event": Role.STATION,
    "monitoring_interval": Role.STATION,
    "monitoring_change": Role.STATION,
    "answer": Role.STATION,
    "session_start": Role.VIEWER,
    "session_state": Role.VIEWER,
    "offer": Role.VIEWER,
}

TransactionalMessage = (
    HelloMessage
    | StationStopMessage
    | SessionStartMessage
    | SessionStateMessage
    | TalkbackUsageMessage
    | EventReportMessage
    | MonitoringChangeMessage
)

logger = logging.getLogger(__name__)


async def handle_frame(context: Context, connection: Connection, text: str | None) -> None:
    """Handle one frame, where `text` is None for a binary one. A failure is sent as `error`."""
    message = None
    try:
        is_within_rate_limit = connection.count_received_message()
        # Parsed even beyond the rate limit, so that the error can name the refused message.
        message = parse_message(text)
        if not is_within_rate_limit:
            raise ApiError(ErrorCode.RATE_LIMITED, "Message rate limit exceeded")
        if required_role := REQUIRED_ROLE_BY_TYPE.get(message.type):
            connection.identity.require_role(required_role)
        await dispatch_message(context, connection, message)
    except ApiError as error:
        connection.send(create_error_message(error, message))
    except Exception:
        logger.exception("Handling a message of device %s failed", connection.identity.device_id)
        internal_error = ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error")
        connection.send(create_error_message(internal_error, message))


def parse_message(text: str | None) -> AnyClientMessage:
    if text is None:
        raise ApiError(ErrorCode.INVALID_MESSAGE, "Binary frames are not supported")
    payload = text.encode()
    if len(payload) > MAX_MESSAGE_BYTES:
        raise ApiError(ErrorCode.MESSAGE_TOO_LARGE, f"Message exceeds {MAX_MESSAGE_BYTES} bytes")
    try:
        return ClientMessage.model_validate_json(payload).root
    except ValidationError as error:
        description = describe_validation_errors(error.errors())
        raise ApiError(ErrorCode.INVALID_MESSAGE, description) from error


def create_error_message(error: ApiError, cause: AnyClientMessage | None) -> ErrorMessage:
    return ErrorMessage(
        code=error.code,
        message=error.message,
        session_id=cause.session_id if isinstance(cause, SessionStartMessage) else None,
        connection_id=cause.connection_id if isinstance(cause, SignallingMessage) else None,
    )


async def dispatch_message(
    context: Context, connection: Connection, message: AnyClientMessage
) -> None:
    identity = connection.identity
    match message:
        case OfferMessage() | AnswerMessage() | IceMessage():
            await relay_message(context.bus, connection, message)
        case PingMessage():
            connection.send(PongMessage(server_time_ms=get_epoch_ms(context.clock.now())))
        case IceServersRequestMessage():
            connection.send(create_ice_servers_message(context, identity.device_id))
        case HeartbeatMessage():
            await presence.record_heartbeat(context, connection, message)
        case IntervalReportMessage():
            await record_interval_report(context, connection, message)
        case HelloMessage() if identity.role is Role.STATION:
            await handle_station_hello(context, identity)
        case _:
            await dispatch_in_transaction(context, connection, message)


async def dispatch_in_transaction(
    context: Context, connection: Connection, message: TransactionalMessage
) -> None:
    identity = connection.identity
    device_id = identity.device_id
    async with lock_account(context, identity.user_id) as transaction:
        # The socket can be revoked or replaced while this call waits for the lock.
        if connection.closed.is_set():
            return
        match message:
            case HelloMessage():
                await handle_viewer_hello(transaction, identity, message)
            case StationStopMessage():
                await presence.mark_stopped(transaction, transaction.get_station(device_id))
            case SessionStartMessage():
                await start_session(transaction, device_id, message.session_id, message.station_id)
            case SessionStateMessage():
                await set_session_state(transaction, device_id, message.session_id, message.state)
            case TalkbackUsageMessage():
                await record_usage(transaction, device_id, message)
            case EventReportMessage():
                if event := await record_event_report(transaction, device_id, message):
                    await alert_on_detection(context, transaction, event)
            case MonitoringChangeMessage():
                await record_monitoring_change(transaction, device_id, message)
            case _:
                assert_never(message)
