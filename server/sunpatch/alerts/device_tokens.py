from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from sunpatch.accounts.transaction import lock_account
from sunpatch.alerts.models import DeviceTokenRow
from sunpatch.alerts.schemas import DeviceToken
from sunpatch.auth.identity import Identity
from sunpatch.auth.tokens import authenticate_device
from sunpatch.context import Context


async def register_token(context: Context, owner: Identity, device_token: DeviceToken) -> None:
    """Replace the device's token. One that another device or account registered moves here."""
    async with lock_account(context, owner.user_id) as transaction:
        database = transaction.database
        # The device can sign out while this call waits for the lock.
        await authenticate_device(database, owner, transaction.now)
        await database.execute(
            delete(DeviceTokenRow).where(DeviceTokenRow.device_id == owner.device_id)
        )
        values = {
            "user_id": owner.user_id,
            "device_id": owner.device_id,
            "platform": device_token.platform,
        }
        await database.execute(
            insert(DeviceTokenRow)
            .values(token=device_token.token, **values)
            .on_conflict_do_update(index_elements=[DeviceTokenRow.token], set_=values)
        )


async def remove_token(context: Context, owner: Identity) -> None:
    async with context.database.begin() as database:
        await database.execute(
            delete(DeviceTokenRow).where(DeviceTokenRow.device_id == owner.device_id)
        )
