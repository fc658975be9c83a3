from uuid import UUID, uuid4

from sqlalchemy import delete, select

from sunpatch.accounts.service import serialize_account, upsert_user
from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.auth.emails import normalize_email
from sunpatch.auth.identity import Identity, Role
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.schemas import SignInResponse, VerifyRequest
from sunpatch.auth.sign_in_codes import consume_code
from sunpatch.auth.tokens import OWNER_TOKEN_LIFETIME, encode_token
from sunpatch.context import Context
from sunpatch.sessions.access import send_access
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.service import end_open_sessions
from sunpatch.time_zones import resolve_time_zone


async def sign_in(context: Context, request: VerifyRequest, address: str) -> SignInResponse:
    email = normalize_email(request.email)
    await consume_code(context, email, request.code, address)
    user_id = await upsert_user(
        context, email, request.locale, resolve_time_zone(request.time_zone)
    )
    async with lock_account(context, user_id) as transaction:
        device = DeviceRow(
            id=uuid4(),
            user_id=user_id,
            role=Role.VIEWER,
            name=request.device_name,
            platform=request.platform,
            created_at=transaction.now,
            expires_at=transaction.now + OWNER_TOKEN_LIFETIME,
            disconnected_at=transaction.now,
        )
        transaction.database.add(device)
        await send_access(transaction, transaction.stations)
    return SignInResponse(
        token=encode_token(context.settings, device),
        account=serialize_account(transaction.user, transaction.now),
    )


async def sign_out(context: Context, owner: Identity) -> None:
    async with lock_account(context, owner.user_id) as transaction:
        await revoke_viewer(transaction, owner.device_id)


async def revoke_expired_viewers(transaction: AccountTransaction) -> None:
    device_ids = await transaction.database.scalars(
        select(DeviceRow.id).where(
            DeviceRow.user_id == transaction.user.id, DeviceRow.expires_at <= transaction.now
        )
    )
    for device_id in device_ids:
        await revoke_viewer(transaction, device_id)


async def revoke_viewer(transaction: AccountTransaction, device_id: UUID) -> None:
    await end_open_sessions(transaction, SessionRow.viewer_device_id == device_id)
    await transaction.database.execute(delete(DeviceRow).where(DeviceRow.id == device_id))
    await send_access(transaction, transaction.stations)
    transaction.close_revoked_socket(device_id)
