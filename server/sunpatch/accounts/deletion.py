from uuid import UUID

from sqlalchemy import delete, select

from sunpatch.accounts.models import UserRow
from sunpatch.accounts.transaction import lock_account
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow, SignInCodeRow
from sunpatch.context import Context
from sunpatch.realtime.messages.server import AccountDeletedMessage


async def delete_account(context: Context, user_id: UUID) -> None:
    """Delete the account's rows and files, and close its sockets. Foreign keys cascade."""
    async with lock_account(context, user_id) as transaction:
        database = transaction.database
        transaction.send_to_role(Role.VIEWER, AccountDeletedMessage(account_id=user_id))
        for device_id in await database.scalars(select(DeviceRow.id).filter_by(user_id=user_id)):
            transaction.close_revoked_socket(device_id)
        await database.execute(delete(SignInCodeRow).filter_by(email=transaction.user.email))
        await database.execute(delete(UserRow).filter_by(id=user_id))
    for station in transaction.stations:
        await context.blob_store.delete_directory(str(station.id))
