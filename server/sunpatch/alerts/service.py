"""Sending an alert to an account's open apps and phones."""

from functools import partial

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.alerts.schemas import Alert, AlertMode
from sunpatch.alerts.toggles import list_enabled_types
from sunpatch.auth.identity import Role
from sunpatch.context import Context
from sunpatch.events.models import EventRow
from sunpatch.events.schemas import EventType
from sunpatch.realtime.messages.server import AlertMessage


async def is_alert_enabled(transaction: AccountTransaction, event_type: EventType) -> bool:
    return event_type in await list_enabled_types(transaction.database, transaction.user.id)


def send_alert(
    context: Context, transaction: AccountTransaction, event: EventRow, body: str, mode: AlertMode
) -> None:
    """Send it after the commit, over both routes: an open socket may be to a suspended app."""
    tag = f"{event.station_id}:{event.type}"
    alert = Alert(
        id=event.id,
        station_id=event.station_id,
        type=event.type,
        title=transaction.get_station(event.station_id).name,
        body=body,
        # Pushes can arrive out of order, and one for a late Event must not replace another.
        tag=f"{tag}:late" if mode is AlertMode.SILENT else tag,
        mode=mode,
    )
    transaction.send_to_role(Role.VIEWER, AlertMessage(alert=alert))
    transaction.call_after_commit(partial(context.push.dispatch, transaction.user.id, alert))
