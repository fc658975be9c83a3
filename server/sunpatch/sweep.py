"""The periodic job that applies every timeout."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, select, union

from sunpatch.accounts.transaction import lock_account
from sunpatch.alerts.station_health import alert_on_silence, is_offline_alert_due
from sunpatch.auth.models import DeviceRow, SignInCodeRow
from sunpatch.auth.service import revoke_expired_viewers
from sunpatch.context import Context
from sunpatch.errors import ApiError
from sunpatch.pairing.models import PairingCodeRow
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.service import expire_sessions
from sunpatch.stations.models import StationRow
from sunpatch.stations.presence import is_silent, mark_silent_stations_offline
from sunpatch.talkback.models import TalkbackUsageRow
from sunpatch.talkback.service import USAGE_RETENTION

SWEEP_INTERVAL_SEC = 2


async def run_sweep(context: Context) -> None:
    now = context.clock.now()
    async with context.database.begin() as database:
        await database.execute(delete(PairingCodeRow).where(PairingCodeRow.expires_at <= now))
        await database.execute(
            delete(SignInCodeRow).where(
                SignInCodeRow.expires_at <= now, SignInCodeRow.resend_at <= now
            )
        )
        await database.execute(
            delete(TalkbackUsageRow).where(TalkbackUsageRow.started_at < now - USAGE_RETENTION)
        )
        user_ids = await database.scalars(
            union(
                select(DeviceRow.user_id)
                .join(StationRow)
                .where(is_silent(now) | is_offline_alert_due(now)),
                select(DeviceRow.user_id)
                .join(SessionRow, SessionRow.viewer_device_id == DeviceRow.id)
                .where(SessionRow.ended_at.is_(None), SessionRow.expires_at <= now),
                select(DeviceRow.user_id).where(DeviceRow.expires_at <= now),
            )
        )
    for user_id in user_ids:
        # The account can be deleted meanwhile.
        with suppress(ApiError):
            await apply_timeouts(context, user_id)


async def apply_timeouts(context: Context, user_id: UUID) -> None:
    async with lock_account(context, user_id) as transaction:
        await expire_sessions(transaction)
        await mark_silent_stations_offline(transaction)
        await alert_on_silence(context, transaction)
        await revoke_expired_viewers(transaction)
