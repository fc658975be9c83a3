"""The owner's signed-in devices."""

from uuid import UUID

from sqlalchemy import Select, select

from sunpatch.accounts.schemas import SignedInDevice
from sunpatch.accounts.transaction import lock_account
from sunpatch.auth.identity import Identity, Role
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.service import revoke_viewer
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode


def select_viewers(user_id: UUID) -> Select[DeviceRow]:
    return select(DeviceRow).filter_by(user_id=user_id, role=Role.VIEWER)


async def list_devices(context: Context, owner: Identity) -> list[SignedInDevice]:
    """Return the caller's device, then the others, most recently seen first."""
    async with context.database() as database:
        devices = await database.scalars(
            select_viewers(owner.user_id).order_by(
                DeviceRow.id != owner.device_id, DeviceRow.disconnected_at.desc().nulls_first()
            )
        )
    return [
        SignedInDevice(
            id=device.id,
            name=device.name,
            platform=device.platform,
            current=device.id == owner.device_id,
            last_seen_at=device.disconnected_at,
        )
        for device in devices
    ]


async def sign_out_device(context: Context, user_id: UUID, device_id: UUID) -> None:
    async with lock_account(context, user_id) as transaction:
        if not await transaction.database.scalar(select_viewers(user_id).filter_by(id=device_id)):
            raise ApiError(ErrorCode.NOT_FOUND, f"Device {device_id} not found")
        await revoke_viewer(transaction, device_id)
