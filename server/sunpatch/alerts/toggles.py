"""Which types of Event alert an account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.transaction import lock_account
from sunpatch.alerts.models import AlertToggleRow
from sunpatch.alerts.schemas import DEFAULT_ALERT_TYPES, AlertSettings, AlertToggle
from sunpatch.auth.identity import Role
from sunpatch.context import Context
from sunpatch.events.schemas import EventType
from sunpatch.realtime.messages.server import AlertSettingsMessage


async def list_enabled_types(database: AsyncSession, user_id: UUID) -> list[EventType]:
    rows = await database.scalars(select(AlertToggleRow).where(AlertToggleRow.user_id == user_id))
    choices = {row.type: row.enabled for row in rows}
    return [
        event_type
        for event_type in EventType
        if choices.get(event_type, event_type in DEFAULT_ALERT_TYPES)
    ]


async def get_settings(context: Context, user_id: UUID) -> AlertSettings:
    async with context.database() as database:
        return AlertSettings(enabled_types=await list_enabled_types(database, user_id))


async def set_toggle(context: Context, user_id: UUID, toggle: AlertToggle) -> AlertSettings:
    async with lock_account(context, user_id) as transaction:
        database = transaction.database
        await database.merge(
            AlertToggleRow(user_id=user_id, type=toggle.event_type, enabled=toggle.enabled)
        )
        settings = AlertSettings(enabled_types=await list_enabled_types(database, user_id))
        transaction.send_to_role(Role.VIEWER, AlertSettingsMessage(settings=settings))
    return settings
